import { getProvider } from '@gym/core/social/api';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { refusalText } from '../../../i18n/refusalText';
import { useT } from '../../../i18n/useT';
import { call } from '../../../services/api/call';
import { Unreachable } from '../../../services/api/errors';
import { useCall } from '../../../services/api/useCall';
import { signInAt } from '../../../services/social/signInAt';

export function ProviderButton({
  id,
  name,
}: {
  id: string;
  name: string;
}): ReactElement {
  const t = useT();
  const input = { params: { provider: id } };
  // Read ahead: a browser opens a window only right after a tap.
  const { data: known } = useCall(getProvider, input);
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () =>
      signInAt(id, known ?? (await call(getProvider, input))),
  });
  return (
    <>
      <Button
        label={t('social.continueWith', { name })}
        variant="secondary"
        busy={isPending}
        onPress={mutate}
      />
      {error && (
        <Notice
          tone="bad"
          text={
            error instanceof Unreachable
              ? refusalText(error)
              : t('social.failed', { name })
          }
        />
      )}
    </>
  );
}
