import { type ReactElement, useEffect, useState } from 'react';

import { EmptyState } from '../../components/layout/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useT } from '../../i18n/useT';
import { useNav } from '../../navigation/useNav';
import { Overview } from './overview/Overview';
import { createPlay, type Play } from './play/createPlay';
import { Workout } from './play/Workout';
import { usePreviewed } from './previewStage';

export function StagePreviewScreen(): ReactElement | null {
  const t = useT();
  const nav = useNav();
  const draft = usePreviewed();
  const [play, setPlay] = useState<Play>();

  // A reload loses the draft.
  useEffect(() => {
    if (!draft) nav.back();
  }, [draft, nav]);

  if (!draft) return null;
  if (play) {
    const end = (
      <Screen title={draft.title} offlineBanner={false}>
        <EmptyState
          icon="flag"
          title={t('player.preview.ended')}
          action={{ label: t('common.close'), onPress: nav.back }}
        />
      </Screen>
    );
    return <Workout play={play} finale={() => end} />;
  }
  return (
    <Overview
      {...draft}
      notice={<Notice text={t('player.preview.label')} />}
      footer={
        <Button
          label={t('player.overview.start')}
          icon="play"
          disabled={draft.exercises.length === 0}
          onPress={() => setPlay(createPlay(draft.exercises))}
        />
      }
    />
  );
}
