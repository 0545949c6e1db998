import {
  getMe,
  getSignInOptions,
  requestCode,
  verifyCode,
} from '@gym/core/accounts/api';
import type { User } from '@gym/core/accounts/schemas';
import { Refusal } from '@gym/core/api/refusals';

import { TOKEN, USER } from './account';
import { answer } from './fakeServer';

/** Sign-in without a server: the code 000000 gives a fixed token. */
export function standInForSignIn(user: User = USER) {
  answer(getSignInOptions, { privacyUrl: null, demo: null });
  answer(requestCode, undefined);
  answer(verifyCode, ({ body }) => {
    if (body.code !== '000000') throw new Refusal('invalid_code');
    return { token: TOKEN, user };
  });
  answer(getMe, ({ token }) => {
    if (token !== TOKEN) throw new Refusal('unauthenticated');
    return { user, memberships: [] };
  });
}
