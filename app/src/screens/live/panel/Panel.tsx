import type { Exercise } from '@gym/core/paths/schemas';
import { startSession, updateSession } from '@gym/core/sessions/api';
import { mayControl } from '@gym/core/sessions/lifecycle';
import type { Session } from '@gym/core/sessions/schemas';
import { type ReactElement, useState } from 'react';

import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Notice } from '../../../components/ui/Notice';
import { CueButton } from '../../../components/workout/CueButton';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { useCommand } from '../../../services/api/useCommand';
import { useScreenOn } from '../../../services/cues/useScreenOn';
import { useLinkUp } from '../../../services/live/studioLink';
import { useLiveClass } from '../../../services/live/useLiveClass';
import { useStudio } from '../../../store/account';
import { ClassClock } from '../parts/ClassClock';
import { ParticipantList } from '../parts/ParticipantList';
import { ClassControls } from './ClassControls';
import { EndSheet } from './EndSheet';

interface Props {
  session: Session;
  plan: Exercise[];
}

export function Panel({ session, plan }: Props): ReactElement {
  const t = useT();
  const nav = useNav();
  const { studioId, membershipId, role } = useStudio();
  const up = useLinkUp();
  const state = useLiveClass(session.id);
  const start = useCommand(startSession);
  const takeOver = useCommand(updateSession);
  const [ending, setEnding] = useState(false);
  useScreenOn();

  const params = { studioId, sessionId: session.id };
  const inControl = mayControl(session.trainerId, { id: membershipId, role });
  const live = session.status === 'live';
  const controls = live ? (
    <ClassControls sessionId={session.id} plan={plan} state={state} />
  ) : (
    <Button
      size="large"
      icon="play"
      label={t('live.start')}
      busy={start.isPending}
      onPress={() => start.mutate({ params })}
    />
  );

  return (
    <Screen
      title={session.title}
      action={<CueButton />}
      offlineBanner={up || 'shown'}
      footer={inControl && controls}
    >
      <ErrorNotice error={start.error ?? takeOver.error} />
      {session.trainerId !== membershipId && (
        <Notice
          tone="info"
          text={t('live.ledByOther')}
          action={
            inControl
              ? {
                  label: t('live.takeOver'),
                  onPress: () =>
                    takeOver.mutate({
                      params,
                      body: { trainerId: membershipId },
                    }),
                }
              : undefined
          }
        />
      )}
      {state.exercise && (
        <ClassClock exercise={state.exercise} timer={state.timer} compact />
      )}
      {inControl && (
        <LinkRow
          icon="checkbox"
          title={t('live.rollCall')}
          onPress={() => nav.go('RollCall', { sessionId: session.id })}
        />
      )}
      {inControl && live && (
        <LinkRow
          icon="flag"
          title={t('live.end')}
          danger
          onPress={() => setEnding(true)}
        />
      )}
      <ParticipantList participants={state.participants} />
      {ending && <EndSheet params={params} onClosed={() => setEnding(false)} />}
    </Screen>
  );
}
