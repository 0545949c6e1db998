import * as z from 'zod';

import { endpoint } from '../api/endpoint';
import { id, locale, title } from '../api/fields';
import { membership, studio, timeZone, typedStudioCode } from './schemas';

export const createStudio = endpoint({
  method: 'POST',
  path: '/studios',
  access: 'user',
  summary: 'Create a studio, with the caller as its admin',
  body: z.object({
    id: id.optional(),
    name: title,
    defaultLocale: locale,
    timeZone,
  }),
  reply: z.object({ studio: studio.extend({ code: z.string() }), membership }),
});

export const joinStudio = endpoint({
  method: 'POST',
  path: '/studios/join',
  access: 'user',
  summary: 'Join a studio by its code',
  body: z.object({ code: typedStudioCode }),
  reply: z.object({ studio, membership }),
});
