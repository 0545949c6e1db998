import type { Economy } from '@gym/core/shop/api';
import type { Currency } from '@gym/core/shop/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/layout/Row';
import { AMOUNT_LOOK } from '../../../components/ui/amountLook';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { formatDay, formatNumber } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import { colors, radius, space } from '../../../theme';

const FLOWS = ['earned', 'spent'] as const;
const FEWEST_WEEKS = 4;

interface Props {
  weeks: Economy['weeks'];
  currency: Currency;
}

/** Newest first, on one scale, and without the weeks before anything happened. */
export function WeeklyFlow({ weeks, currency }: Props): ReactElement {
  const t = useT();
  const rows = weeks.map(({ monday, earned, spent }) => ({
    date: formatDay(monday, 'short'),
    earned: earned[currency],
    spent: spent[currency],
  }));
  const quiet = rows.findIndex(({ earned, spent }) => earned > 0 || spent > 0);
  const shown = rows.slice(
    -Math.max(FEWEST_WEEKS, quiet < 0 ? 0 : rows.length - quiet)
  );
  const most = Math.max(
    1,
    ...rows.flatMap(({ earned, spent }) => [earned, spent])
  );
  const fills = {
    earned: { backgroundColor: colors[AMOUNT_LOOK[currency].color] },
    spent: { backgroundColor: colors.freeze },
  };

  return (
    <Card style={styles.card}>
      <Row gap="md" wrap>
        {FLOWS.map((flow) => (
          <Row key={flow}>
            <View style={[styles.bar, fills[flow]]} />
            <Text variant="small" color="textSecondary">
              {t(`shopAdmin.economy.${flow}`)}
            </Text>
          </Row>
        ))}
      </Row>
      {shown.reverse().map((week) => (
        <Row
          key={week.date}
          accessible
          role="img"
          aria-label={t('shopAdmin.economy.week', week)}
        >
          <Text variant="caption" color="textSecondary" style={styles.date}>
            {week.date}
          </Text>
          <View style={styles.plot}>
            {FLOWS.map((flow) => (
              <Row key={flow}>
                {week[flow] > 0 && (
                  <View
                    style={[
                      styles.bar,
                      fills[flow],
                      { width: `${(80 * week[flow]) / most}%` },
                    ]}
                  />
                )}
                <Text
                  variant="caption"
                  color={week[flow] > 0 ? 'text' : 'textMuted'}
                >
                  {formatNumber(week[flow])}
                </Text>
              </Row>
            ))}
          </View>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.ms },
  date: { width: 56 },
  plot: { flex: 1 },
  bar: { minWidth: space.sm, height: space.sm, borderRadius: radius.pill },
});
