import * as z from 'zod';

// The web app's content security policy forbids the eval that zod would try.
z.config({ jitless: true });
