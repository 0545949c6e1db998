import { getVideo } from '@gym/core/media/api';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { refusalText } from '../../i18n/refusalText';
import { useT } from '../../i18n/useT';
import { call } from '../../services/api/call';
import { isRefusal } from '../../services/api/errors';
import { colors, radius, space } from '../../theme';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { LoopingVideo } from '../workout/LoopingVideo';

const POLL_MS = 1500;

/** Null while the server is converting. */
async function addressOf(key: string): Promise<string | null> {
  try {
    return (await call(getVideo, { params: { key } })).url;
  } catch (error) {
    if (isRefusal(error, 'video_processing')) return null;
    throw error;
  }
}

export function VideoPreview({ videoKey }: { videoKey: string }): ReactElement {
  const t = useT();
  const {
    data: uri,
    error,
    refetch,
  } = useQuery({
    queryKey: ['videoPreview', videoKey],
    queryFn: () => addressOf(videoKey),
    refetchInterval: ({ state }) =>
      state.data === null && !isRefusal(state.error) && POLL_MS,
    // The address expires.
    gcTime: 0,
  });

  if (uri) return <LoopingVideo uri={uri} />;
  if (isRefusal(error, 'video_failed'))
    return <Notice tone="bad" text={refusalText(error)} />;
  if (isRefusal(error, 'not_found'))
    return <Notice tone="bad" text={t('media.gone')} />;
  if (error) {
    const action = { label: t('common.retry'), onPress: () => void refetch() };
    return <Notice tone="warning" text={refusalText(error)} action={action} />;
  }
  return (
    <View aria-live="polite" style={styles.waiting}>
      <ActivityIndicator aria-hidden color={colors.accentText} />
      <Text variant="strong" center>
        {t(uri === null ? 'media.converting' : 'common.loading')}
      </Text>
      {uri === null && (
        <Text variant="small" color="textSecondary" center>
          {t('media.convertingHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 160,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
