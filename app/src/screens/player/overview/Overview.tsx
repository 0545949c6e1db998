import type { Exercise } from '@gym/core/paths/schemas';
import type { Amounts } from '@gym/core/rewards/ledger';
import { formatDuration } from '@gym/core/workout/duration';
import { stageMinutes, stageSeconds } from '@gym/core/workout/estimate';
import type { ReactElement, ReactNode } from 'react';

import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Screen } from '../../../components/layout/Screen';
import { Heading } from '../../../components/ui/Heading';
import { Icon } from '../../../components/ui/Icon';
import { type Stat, StatRow } from '../../../components/ui/StatRow';
import { Text } from '../../../components/ui/Text';
import { CueButton } from '../../../components/workout/CueButton';
import { useT } from '../../../i18n/useT';
import { gainStats } from '../../reward/gainStats';
import { ExerciseRow } from './ExerciseRow';

interface Props {
  title: string;
  pathTitle?: string;
  exercises: Exercise[];
  doneIds?: string[];
  /** What finishing it will pay. */
  pays?: Amounts;
  notice?: ReactNode;
  footer?: ReactNode;
}

export function Overview({
  title,
  pathTitle,
  exercises,
  doneIds = [],
  pays,
  notice,
  footer,
}: Props): ReactElement {
  const t = useT();
  const left = exercises.filter(({ id }) => !doneIds.includes(id));
  const begun = left.length < exercises.length;
  const allTimed = left.every(({ mode }) => mode === 'timed');
  const stats: Stat[] = [
    {
      icon: 'timer-outline',
      label: t(`player.overview.${begun ? 'timeLeft' : 'time'}`),
      value: allTimed
        ? formatDuration(stageSeconds(left))
        : t('player.overview.about', { count: stageMinutes(left) }),
    },
    ...(pays ? gainStats(pays, ['xp', 'stars']) : []),
  ];

  return (
    <Screen action={<CueButton />} footer={footer} offlineBanner={false}>
      <Column gap="xs">
        {pathTitle ? (
          <Text variant="label" color="accentText">
            {pathTitle}
          </Text>
        ) : null}
        <Text variant={title.length > 30 ? 'title' : 'display'} role="heading">
          {title}
        </Text>
      </Column>
      {notice}
      <StatRow stats={stats} />
      <Heading title={t('player.overview.exercises')} />
      <Column role="list">
        {exercises.map((exercise, index) => (
          <ExerciseRow
            key={exercise.id}
            exercise={exercise}
            number={index + 1}
            done={doneIds.includes(exercise.id)}
            upNext={begun && exercise === left[0]}
          />
        ))}
      </Column>
      {allTimed && left.length > 0 && (
        <Row>
          <Icon name="headset-outline" color="textSecondary" />
          <Text variant="small" color="textSecondary">
            {t('player.overview.handsFree')}
          </Text>
        </Row>
      )}
    </Screen>
  );
}
