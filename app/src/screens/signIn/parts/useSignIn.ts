import { requestCode, verifyCode } from '@gym/core/accounts/api';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { currentLocale } from '../../../i18n/translate';
import { call } from '../../../services/api/call';
import { signIn } from '../../../store/accountActions';

export function useRequestCode(): UseMutationResult<undefined, Error, string> {
  return useMutation({
    mutationFn: (email: string) =>
      call(requestCode, { body: { email, locale: currentLocale() } }),
  });
}

export function useVerifyCode(): UseMutationResult<
  void,
  Error,
  { email: string; code: string }
> {
  return useMutation({
    mutationFn: async (body: { email: string; code: string }) =>
      signIn(await call(verifyCode, { body })),
  });
}
