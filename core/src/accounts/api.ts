import * as z from 'zod';

import { endpoint } from '../api/endpoint';
import { locale, title } from '../api/fields';
import { membership, role, studio } from '../studios/schemas';
import { email, signedIn, signInCode, user } from './schemas';

export const getSignInOptions = endpoint({
  method: 'GET',
  path: '/auth/options',
  access: 'public',
  summary: 'What the sign-in screen offers on this server',
  reply: z.object({
    privacyUrl: z.string().nullable(),
    providers: z.array(z.object({ id: z.string(), name: z.string() })),
    /** Only in the demo on loopback, where one fixed code signs anyone in. */
    demo: z
      .object({
        code: z.string(),
        studioCode: z.string(),
        accounts: z.array(
          z.object({ email: z.string(), displayName: z.string(), role })
        ),
      })
      .nullable(),
  }),
});

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/code/request',
  access: 'public',
  summary: 'Mail a sign-in code',
  body: z.object({ email, locale: locale.optional() }),
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/auth/code/verify',
  access: 'public',
  summary: 'Exchange a sign-in code for a token',
  body: z.object({ email, code: signInCode }),
  reply: signedIn,
});

export const revokeToken = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  access: 'user',
  summary: 'Revoke the token that makes this call',
});

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  access: 'user',
  summary: 'The caller and their active memberships',
  reply: z.object({
    user,
    memberships: z.array(membership.extend({ studio })),
  }),
});

export const updateMe = endpoint({
  method: 'PATCH',
  path: '/me',
  access: 'user',
  summary: 'Change display name or language',
  body: z.object({
    displayName: title.optional(),
    locale: locale.nullable().optional(),
  }),
  reply: z.object({ user }),
});
