import { getSignInOptions } from '@gym/core/accounts/api';
import { joinStudio } from '@gym/core/studios/api';
import type { ReactElement } from 'react';

import { FormText } from '../../../components/form/FormText';
import { useZodForm } from '../../../components/form/useZodForm';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { useT } from '../../../i18n/useT';
import { isRefusal } from '../../../services/api/errors';
import { useCall } from '../../../services/api/useCall';
import { useCommand } from '../../../services/api/useCommand';
import type { StudioMembership } from '../../../store/account';
import { codeStyle } from './codeStyle';

export function JoinStudioForm({
  onJoined,
}: {
  onJoined: (membership: StudioMembership) => void;
}): ReactElement {
  const t = useT();
  const demo = useCall(getSignInOptions, {}).data?.demo;
  const form = useZodForm(joinStudio.body, { code: '' });
  const join = useCommand(joinStudio);
  const submit = form.handleSubmit((body) =>
    join.mutate(
      { body },
      {
        onSuccess: ({ studio, membership }) =>
          onJoined({ ...membership, studio }),
        onError(error) {
          if (
            !isRefusal(error, 'not_found') &&
            !isRefusal(error, 'invalid_code')
          )
            return;
          form.setError('code', { message: t('signIn.join.unknown') });
          join.reset();
        },
      }
    )
  );
  return (
    <>
      <FormText
        control={form.control}
        name="code"
        label={t('signIn.join.code')}
        hint={
          demo
            ? t('signIn.demo.studioCode', { code: demo.studioCode })
            : t('signIn.join.hint')
        }
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        inputStyle={codeStyle}
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={join.error} />
      <Button
        label={t('signIn.join.submit')}
        busy={join.isPending}
        onPress={submit}
      />
    </>
  );
}
