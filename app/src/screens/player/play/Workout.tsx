import { type ReactElement, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { Screen } from '../../../components/layout/Screen';
import { Notice } from '../../../components/ui/Notice';
import { useT } from '../../../i18n/useT';
import { useLeaveGuard } from '../../../navigation/useLeaveGuard';
import { useValues } from '../values/useValues';
import { ValueSheet } from '../values/ValueSheet';
import type { Play } from './createPlay';
import { Player } from './Player';

interface Props {
  play: Play;
  /** Absent in a preview. */
  runId?: string;
  /** Shown once the last exercise is safely stored. */
  finale: (openValues: () => void) => ReactNode;
}

/** Holds the value sheet, which stays open when the stage ends beneath it. */
export function Workout({ play, runId, finale }: Props): ReactElement {
  const t = useT();
  const position = useStore(play.store, (state) => state.position);
  const saved = useStore(play.store, (state) => state.unsaved.length === 0);
  const saveFailed = useStore(play.store, (state) => state.saveFailed);
  const values = useValues(play, runId);
  const [sheet, setSheet] = useState({ open: false, index: 0 });
  const [ended, setEnded] = useState(false);
  if (!ended && !position && saved) setEnded(true);

  useLeaveGuard(!!runId && (!ended || saveFailed), {
    title: t('player.leave.title'),
    message: t(saveFailed ? 'player.leave.unsaved' : 'player.leave.message'),
    confirmLabel: t('player.leave.confirm'),
    cancelLabel: t('player.leave.cancel'),
  });

  const { exercises } = play;
  const reached = position
    ? exercises.findIndex(({ id }) => id === position.exercise.id)
    : exercises.length - 1;
  const exercise = exercises[reached];
  const openValues = (): void => setSheet({ open: true, index: reached });
  const failure = saveFailed && (
    <Notice
      tone="bad"
      text={t('player.saveFailed')}
      action={{ label: t('common.retry'), onPress: play.save }}
    />
  );

  return (
    <>
      {position && exercise ? (
        <Player
          {...{ play, position, exercise, failure }}
          isPreview={!runId}
          value={values(exercise)}
          onOpenValues={openValues}
        />
      ) : ended && !saveFailed ? (
        finale(openValues)
      ) : (
        failure && <Screen offlineBanner={false}>{failure}</Screen>
      )}
      <ValueSheet
        {...sheet}
        exercises={exercises.slice(0, reached + 1)}
        values={values}
        onTurn={(index) => setSheet({ open: true, index })}
        onClose={() => setSheet({ ...sheet, open: false })}
      />
    </>
  );
}
