import type { Forecast, Week } from '@gym/core/tuning/forecast';
import type { ReactElement } from 'react';

import { BarChart } from '../../../components/ui/BarChart';
import { Card } from '../../../components/ui/Card';
import { Heading } from '../../../components/ui/Heading';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { useT } from '../../../i18n/useT';
import { ITEM_LOOK, itemName } from '../../shop/itemLook';

export function ForecastResult({ result }: { result: Forecast }): ReactElement {
  const t = useT();
  const { weeks, gates, items, slowGates, unreachableItems } = result;
  const when = (event: 'opens' | 'affordable', week: Week): string =>
    week === null ? t('tuning.notReached') : t(`tuning.${event}`, { week });
  const warnings = [
    slowGates.length > 0 &&
      t('tuning.slowGates', {
        names: slowGates.map(({ gate }) => gate.title).join(', '),
      }),
    unreachableItems.length > 0 &&
      t('tuning.unreachable', {
        names: unreachableItems.map(itemName).join(', '),
      }),
    result.classesEarnNoStars && t('tuning.noStars'),
  ];
  return (
    <>
      <Card>
        <Text variant="label">{t('tuning.levels')}</Text>
        <BarChart
          label={t('tuning.levels')}
          bars={weeks.map(({ level }, index) => ({
            label: String(index + 1),
            value: level,
          }))}
        />
      </Card>
      {warnings.map(
        (text) => text && <Notice key={text} tone="warning" text={text} />
      )}
      {gates.length > 0 && <Heading title={t('tuning.gates')} />}
      {gates.map(({ path, gate, opensIn, affordableIn }) => (
        <LinkRow
          key={`${path.id}/${gate.id}`}
          icon="lock-closed"
          title={`${gate.title} · ${path.title}`}
          hint={[
            when('opens', opensIn),
            affordableIn && when('affordable', affordableIn),
          ]
            .filter(Boolean)
            .join('\n')}
        />
      ))}
      {items.length > 0 && <Heading title={t('tuning.items')} />}
      {items.map(({ item, affordableIn }) => (
        <LinkRow
          key={item.id}
          icon={ITEM_LOOK[item.kind].icon}
          title={itemName(item)}
          hint={when('affordable', affordableIn)}
        />
      ))}
    </>
  );
}
