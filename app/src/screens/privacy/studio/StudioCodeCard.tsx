import { regenerateStudioCode } from '@gym/core/studios/settingsApi';
import type { ReactElement } from 'react';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { confirm } from '../../../components/ui/confirm';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { Text } from '../../../components/ui/Text';
import { useT } from '../../../i18n/useT';
import { useCommand } from '../../../services/api/useCommand';

interface Props {
  studioId: string;
  code: string;
}

export function StudioCodeCard({ studioId, code }: Props): ReactElement {
  const t = useT();
  const regenerating = useCommand(regenerateStudioCode);

  async function regenerate(): Promise<void> {
    const isSure = await confirm({
      title: t('privacy.studio.newCodeQuestion'),
      message: t('privacy.studio.newCodeEffect'),
      confirmLabel: t('privacy.studio.newCode'),
      destructive: true,
    });
    if (isSure) regenerating.mutate({ params: { studioId } });
  }

  return (
    <Card>
      <Text variant="label" color="textSecondary" center>
        {t('signIn.join.code')}
      </Text>
      <Text variant="display" center selectable>
        {code}
      </Text>
      <Text variant="small" color="textSecondary" center>
        {t('privacy.studio.codeHint')}
      </Text>
      <ErrorNotice error={regenerating.error} />
      <Button
        variant="secondary"
        icon="refresh"
        label={t('privacy.studio.newCode')}
        busy={regenerating.isPending}
        onPress={() => void regenerate()}
      />
    </Card>
  );
}
