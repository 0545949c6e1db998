import type { Path } from '@gym/core/paths/schemas';
import { videoKeysOf } from '@gym/core/sync/videos';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../../components/layout/Row';
import { Ring } from '../../../components/map/Ring';
import { confirm } from '../../../components/ui/confirm';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { showToast } from '../../../components/ui/toast';
import { useT } from '../../../i18n/useT';
import { isRefusal } from '../../../services/api/errors';
import { canKeepVideos } from '../../../services/videos/videoFiles';
import { useStudio } from '../../../store/account';
import {
  downloadPath,
  freePath,
  stopDownload,
  useKeptVideos,
} from '../../../store/trainingVideos';
import { showFailure } from './showFailure';

const BYTES_PER_MB = 1_000_000;

export function OfflineVideos({ path }: { path: Path }): ReactElement | null {
  const t = useT();
  const owner = useStudio();
  const { sizes, downloading, unavailable } = useKeptVideos();
  const keys = videoKeysOf(path.stages).filter(
    (key) => !unavailable.includes(key)
  );
  const kept = keys.filter((key) => key in sizes);
  const isReady = kept.length === keys.length;
  const isBusy = downloading.includes(path.id);

  if (!canKeepVideos) {
    return (
      <Text variant="caption" color="textMuted">
        {t('sync.videos.needsHttps')}
      </Text>
    );
  }
  if (keys.length === 0) return null;

  function download(): void {
    downloadPath(owner, path).catch((error: unknown) =>
      isRefusal(error)
        ? showFailure(error)
        : showToast(t('sync.videos.failed'), { tone: 'bad' })
    );
  }

  async function free(): Promise<void> {
    const bytes = kept.reduce((sum, key) => sum + (sizes[key] ?? 0), 0);
    const megabytes = Math.ceil((10 * bytes) / BYTES_PER_MB) / 10;
    const isSure = await confirm({
      title: t('sync.videos.freeTitle'),
      message: t('sync.videos.freeMessage', { megabytes }),
      confirmLabel: t('sync.videos.free'),
    });
    if (isSure) await freePath(owner, path).catch(showFailure);
  }

  return (
    <Row gap="xs">
      {isReady ? (
        <Icon name="checkmark-circle" size={18} color="good" />
      ) : (
        <Ring size={18} thickness={3} fraction={kept.length / keys.length} />
      )}
      <Text
        variant="caption"
        color="textSecondary"
        aria-live="polite"
        style={styles.status}
      >
        {isReady
          ? t('sync.videos.ready')
          : t('sync.videos.kept', { kept: kept.length, total: keys.length })}
      </Text>
      {isBusy && (
        <IconButton
          icon="stop-circle-outline"
          color="accentText"
          label={t('sync.videos.stop')}
          onPress={() => stopDownload(path)}
        />
      )}
      {!isBusy && !isReady && (
        <IconButton
          icon="cloud-download-outline"
          color="accentText"
          label={t('sync.videos.downloadLabel', { title: path.title })}
          onPress={download}
        />
      )}
      {!isBusy && kept.length > 0 && (
        <IconButton
          icon="trash-outline"
          color="textMuted"
          label={t('sync.videos.free')}
          onPress={free}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1 },
});
