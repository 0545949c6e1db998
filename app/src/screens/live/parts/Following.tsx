import { leaveSession } from '@gym/core/sessions/api';
import type { Session } from '@gym/core/sessions/schemas';
import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/layout/EmptyState';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { confirm } from '../../../components/ui/confirm';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { Text } from '../../../components/ui/Text';
import { CueButton } from '../../../components/workout/CueButton';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { useCommand } from '../../../services/api/useCommand';
import { useScreenOn } from '../../../services/cues/useScreenOn';
import { useLinkUp } from '../../../services/live/studioLink';
import { useLiveClass } from '../../../services/live/useLiveClass';
import { ClassClock } from './ClassClock';

export function Following({ session }: { session: Session }): ReactElement {
  const t = useT();
  const nav = useNav();
  const up = useLinkUp();
  const { exercise, timer, participants } = useLiveClass(session.id);
  const leave = useCommand(leaveSession);
  useScreenOn();

  async function askToLeave(): Promise<void> {
    const sure = await confirm({
      title: t('live.leaveQuestion'),
      message: t('live.leaveWarning'),
      confirmLabel: t('live.leave'),
      destructive: true,
    });
    if (!sure) return;
    leave.mutate(
      { params: { studioId: session.studioId, sessionId: session.id } },
      { onSuccess: nav.back }
    );
  }

  return (
    <Screen
      title={session.title}
      action={<CueButton />}
      offlineBanner={up || 'shown'}
      footer={
        <Button
          variant="secondary"
          label={t('live.leave')}
          busy={leave.isPending}
          onPress={askToLeave}
        />
      }
    >
      <Text variant="small" color="textSecondary" center>
        {t('live.participants', { count: participants.length })}
      </Text>
      <ErrorNotice error={leave.error} />
      {exercise ? (
        <ClassClock exercise={exercise} timer={timer} />
      ) : (
        <EmptyState
          icon="hourglass"
          title={t('live.youAreIn')}
          message={t('live.waiting')}
        />
      )}
    </Screen>
  );
}
