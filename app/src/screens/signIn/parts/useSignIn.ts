import { requestCode, verifyCode } from '@gym/core/accounts/api';
import type { SignedIn } from '@gym/core/accounts/schemas';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';

import { currentLocale } from '../../../i18n/translate';
import { call } from '../../../services/api/call';
import { signIn } from '../../../store/accountActions';

export function useRequestCode(): UseMutationResult<undefined, Error, string> {
  return useMutation({
    mutationFn: (email: string) =>
      call(requestCode, { body: { email, locale: currentLocale() } }),
  });
}

interface Attempt {
  email: string;
  code: string;
}

export function useVerifyCode(): UseMutationResult<void, Error, Attempt> {
  // A code works once: if the signal drops right after it, a retry must not send it again.
  const accepted = useRef<Attempt & { reply: SignedIn }>(undefined);
  return useMutation({
    async mutationFn(body: Attempt) {
      if (
        accepted.current?.email !== body.email ||
        accepted.current.code !== body.code
      ) {
        accepted.current = { ...body, reply: await call(verifyCode, { body }) };
      }
      await signIn(accepted.current.reply);
    },
  });
}
