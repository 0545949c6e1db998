import { LIMITS } from '@gym/core/api/limits';
import { type ReactElement, useEffect } from 'react';

import { refusalText } from '../../i18n/refusalText';
import { useT } from '../../i18n/useT';
import { isRefusal } from '../../services/api/errors';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { AddCard } from '../ui/AddCard';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { UploadProgress } from './UploadProgress';
import { useVideoUpload } from './useVideoUpload';
import { VideoPreview } from './VideoPreview';

const MAXIMUM = {
  minutes: LIMITS.videoSec / 60,
  megabytes: LIMITS.videoBytes / 1024 ** 2,
};

interface Props {
  studioId: string;
  value: string | null;
  /** A new key comes once the file is on the server, before it is converted. */
  onChange: (videoKey: string | null) => void;
  /** Leaving the form ends an upload, so the form should wait for it. */
  onBusyChange?: (uploading: boolean) => void;
}

export function VideoField({
  studioId,
  value,
  onChange,
  onBusyChange,
}: Props): ReactElement {
  const t = useT();
  const { upload, choose, cancel } = useVideoUpload(studioId, onChange);
  const uploading = upload.step === 'sending';
  useEffect(() => {
    onBusyChange?.(uploading);
  }, [onBusyChange, uploading]);

  function explain(error: unknown): string {
    if (isRefusal(error, 'invalid_input')) return t('media.notAVideo');
    if (isRefusal(error, 'too_large')) return t('media.tooLarge', MAXIMUM);
    return refusalText(error);
  }

  return (
    <Column gap="sm">
      <Text variant="label">{t('media.label')}</Text>
      {uploading && (
        <UploadProgress fraction={upload.fraction} onCancel={cancel} />
      )}
      {upload.step === 'failed' && (
        <Notice
          tone="bad"
          text={explain(upload.error)}
          action={
            upload.retry && { label: t('common.retry'), onPress: upload.retry }
          }
        />
      )}
      {!uploading && !value && (
        <>
          <AddCard label={t('media.add')} onPress={choose} />
          <Text variant="caption" color="textSecondary">
            {t('media.hint', MAXIMUM)}
          </Text>
        </>
      )}
      {!uploading && value && (
        <>
          <VideoPreview videoKey={value} />
          <Row gap="sm" justify="space-between" wrap>
            <Button
              label={t('media.replace')}
              icon="swap-horizontal"
              variant="secondary"
              size="small"
              onPress={choose}
            />
            <Button
              label={t('common.remove')}
              accessibilityLabel={t('media.remove')}
              variant="ghost"
              size="small"
              onPress={() => {
                cancel();
                onChange(null);
              }}
            />
          </Row>
        </>
      )}
    </Column>
  );
}
