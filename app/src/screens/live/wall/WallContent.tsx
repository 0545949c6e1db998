import type { WallView } from '@gym/core/sessions/events';
import type { ReactElement } from 'react';

import { formatDate, formatTime } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import { WallExercise } from './WallExercise';
import { WallText } from './WallText';

export function WallContent({ view }: { view: WallView }): ReactElement {
  const t = useT();
  const [live] = view.live;
  if (!live) {
    return (
      <>
        <WallText large role="heading">
          {view.studioName}
        </WallText>
        {view.upcoming.length === 0 && (
          <WallText>{t('live.wall.idle')}</WallText>
        )}
        {view.upcoming.map(({ sessionId, title, startsAt }) => (
          <WallText key={sessionId}>
            {[
              formatDate(startsAt, view.timeZone, 'weekday'),
              formatTime(startsAt, view.timeZone),
              title,
            ].join(' · ')}
          </WallText>
        ))}
      </>
    );
  }
  return (
    <>
      <WallText role="heading">
        {live.title} ·{' '}
        {t('live.participants', { count: live.participantCount })}
      </WallText>
      {live.exercise ? (
        <WallExercise
          key={live.exercise.videoKey}
          live={live}
          exercise={live.exercise}
        />
      ) : (
        <WallText large>{t('live.wall.soon')}</WallText>
      )}
    </>
  );
}
