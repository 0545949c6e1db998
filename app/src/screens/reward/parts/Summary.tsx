import { totalOf } from '@gym/core/rewards/ledger';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { CountingNumber } from '../../../components/ui/CountingNumber';
import { FadeIn } from '../../../components/ui/FadeIn';
import { Icon } from '../../../components/ui/Icon';
import { type Stat, StatRow } from '../../../components/ui/StatRow';
import { Text } from '../../../components/ui/Text';
import { Announcer } from '../../../components/workout/Announcer';
import { Sparks } from '../../../components/workout/Sparks';
import { formatNumber } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import { space } from '../../../theme';
import { type Celebration, linesOf } from '../celebration';
import { gainStats } from '../gainStats';
import { Emblem } from './Emblem';
import { LevelBar } from './LevelBar';

const BEAT_MS = 180;
const ROOMY_FROM = 760;

const EMBLEMS = {
  stage: 'checkmark-sharp',
  path: 'flag',
  class: 'people',
} as const;
const LINE_ICONS = {
  exercise: 'barbell',
  stage: 'flag',
  session: 'people',
  streak: 'flame',
} as const;

interface Props {
  celebration: Celebration;
  waiting?: boolean;
}

export function Summary({ celebration, waiting }: Props): ReactElement {
  const t = useT();
  const roomy = useWindowDimensions().height >= ROOMY_FROM;
  const { kind, title, rewards, xpBefore, streakDays } = celebration;
  const total = totalOf(rewards);
  const lines = linesOf(rewards);
  const headline = t(`reward.headline.${kind}`);
  const gain = (count: number): string => t('reward.gain', { count });
  const streak: Stat = {
    icon: 'flame',
    label: t('reward.tiles.streak', { count: streakDays }),
    value: streakDays,
  };
  const tiles = [
    ...gainStats(total, ['stars', 'hearts']),
    ...(streakDays > 0 ? [streak] : []),
  ];
  const afterLinesMs = (lines.length + 1) * BEAT_MS;

  return (
    <Column gap={roomy ? 'md' : 'sm'}>
      {roomy && (
        <Emblem size={88} color="accentText">
          <Icon name={EMBLEMS[kind]} size={44} color="accentText" />
        </Emblem>
      )}
      <Column gap="xs">
        {!roomy && <Sparks reach={140} />}
        <Text variant="title" role="heading" center>
          {headline}
        </Text>
        <Text variant="small" color="textSecondary" center numberOfLines={2}>
          {title}
        </Text>
      </Column>
      {total.xp > 0 ? (
        <CountingNumber
          from={0}
          value={total.xp}
          format={gain}
          variant="display"
          center
          maxFontSizeMultiplier={1.1}
          style={roomy ? styles.gain : styles.smallerGain}
        />
      ) : (
        <Text center>{t('reward.nothingPaid')}</Text>
      )}
      <Card>
        {lines.map(({ reason, count, xp }, index) => (
          <FadeIn key={reason} delayMs={(index + 1) * BEAT_MS}>
            <Row accessible gap="ms">
              <Icon name={LINE_ICONS[reason]} color="accentText" size={18} />
              <Text style={styles.reason}>
                {t(`reward.lines.${reason}`, { count })}
              </Text>
              <Text variant="strong">+{formatNumber(xp)}</Text>
            </Row>
          </FadeIn>
        ))}
        <Column style={lines.length > 0 && styles.level}>
          <LevelBar
            xpBefore={xpBefore}
            xp={xpBefore + total.xp}
            delayMs={afterLinesMs}
          />
        </Column>
      </Card>
      <FadeIn delayMs={afterLinesMs}>
        <StatRow stats={tiles} />
      </FadeIn>
      {waiting && (
        <Row justify="center">
          <Chip icon="cloud-upload-outline" label={t('reward.waiting')} />
        </Row>
      )}
      <Announcer text={`${headline} ${gain(total.xp)}`} />
    </Column>
  );
}

const styles = StyleSheet.create({
  gain: { fontSize: 56, lineHeight: 64 },
  smallerGain: { fontSize: 44, lineHeight: 52 },
  reason: { flex: 1 },
  level: { marginTop: space.sm },
});
