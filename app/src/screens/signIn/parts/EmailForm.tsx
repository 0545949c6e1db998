import { requestCode } from '@gym/core/accounts/api';
import type { ReactElement } from 'react';

import { FormText } from '../../../components/form/FormText';
import { useZodForm } from '../../../components/form/useZodForm';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { useT } from '../../../i18n/useT';
import { Unreachable } from '../../../services/api/errors';
import { useRequestCode } from './useSignIn';

interface Props {
  initialEmail: string;
  onSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onSent }: Props): ReactElement {
  const t = useT();
  const form = useZodForm(requestCode.body, { email: initialEmail });
  const request = useRequestCode();
  const submit = form.handleSubmit(({ email }) =>
    request.mutate(email, { onSuccess: () => onSent(email) })
  );
  return (
    <>
      <FormText
        control={form.control}
        name="email"
        label={t('signIn.email')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={request.error} />
      <Button
        label={t(
          request.error instanceof Unreachable
            ? 'common.retry'
            : 'signIn.sendCode'
        )}
        busy={request.isPending}
        onPress={submit}
      />
    </>
  );
}
