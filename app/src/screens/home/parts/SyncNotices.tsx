import type { Training } from '@gym/core/sync/predict';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../../components/layout/Row';
import { Chip } from '../../../components/ui/Chip';
import { Notice } from '../../../components/ui/Notice';
import { useT } from '../../../i18n/useT';
import { useOnline } from '../../../services/api/connection';
import { useSyncStatus } from '../../../store/training';
import { dismissNotice } from '../../../store/trainingActions';
import { showFailure } from './showFailure';

export function SyncNotices({
  training,
}: {
  training: Training;
}): ReactElement {
  const t = useT();
  const online = useOnline();
  const { error } = useSyncStatus();
  // With a good line the queue is gone in a moment, and the page would jump.
  const isDelayed = training.waiting > 0 && (!online || error !== null);
  return (
    <>
      {isDelayed && (
        <Row role="status" style={styles.waiting}>
          <Chip
            icon="cloud-upload"
            color="warning"
            label={t('sync.waiting', { count: training.waiting })}
          />
        </Row>
      )}
      {training.notices.map(({ runId, code, stageTitle }) => (
        <Notice
          key={runId}
          tone="warning"
          text={t(`sync.refused.${code}`, { title: stageTitle })}
          action={{
            label: t('sync.understood'),
            onPress: () => void dismissNotice(runId).catch(showFailure),
          }}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  waiting: { justifyContent: 'center' },
});
