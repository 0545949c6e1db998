import type { ReactElement } from 'react';

import { useT } from '../../i18n/useT';
import { Row } from '../layout/Row';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface Props {
  fraction: number;
  onCancel: () => void;
}

export function UploadProgress({ fraction, onCancel }: Props): ReactElement {
  const t = useT();
  const percent = Math.floor((fraction || 0) * 100);
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="strong">{t('media.uploading', { percent })}</Text>
        <Button
          label={t('common.cancel')}
          accessibilityLabel={t('media.cancel')}
          variant="ghost"
          size="small"
          onPress={onCancel}
        />
      </Row>
      <ProgressBar fraction={fraction} label={t('media.label')} />
      <Text variant="caption" color="textSecondary">
        {t('media.stay')}
      </Text>
    </Card>
  );
}
