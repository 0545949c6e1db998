import { updateMe } from '@gym/core/accounts/api';
import type { ReactElement } from 'react';

import { FormText } from '../../components/form/FormText';
import { useZodForm } from '../../components/form/useZodForm';
import { Button } from '../../components/ui/Button';
import { ErrorNotice } from '../../components/ui/ErrorNotice';
import { useT } from '../../i18n/useT';
import { useCommand } from '../../services/api/useCommand';
import { saveUser, signOut } from '../../store/accountActions';
import { EntryFrame } from './parts/EntryFrame';

export function DisplayNameScreen(): ReactElement {
  const t = useT();
  const form = useZodForm(updateMe.body, { displayName: '' });
  const update = useCommand(updateMe);
  const submit = form.handleSubmit((body) =>
    update.mutate({ body }, { onSuccess: ({ user }) => saveUser(user) })
  );
  return (
    <EntryFrame title={t('signIn.name.title')} lead={t('signIn.name.lead')}>
      <FormText
        control={form.control}
        name="displayName"
        label={t('signIn.name.label')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={update.error} />
      <Button
        label={t('common.continue')}
        busy={update.isPending}
        onPress={submit}
      />
      <Button label={t('signIn.signOut')} variant="ghost" onPress={signOut} />
    </EntryFrame>
  );
}
