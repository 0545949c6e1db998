import { type Economy, getEconomy } from '@gym/core/shop/api';
import { CURRENCIES, type Currency } from '@gym/core/shop/schemas';
import { type ReactElement, useState } from 'react';

import { Column } from '../../components/layout/Column';
import { Loadable } from '../../components/layout/Loadable';
import { Screen } from '../../components/layout/Screen';
import { AMOUNT_LOOK } from '../../components/ui/amountLook';
import { Heading } from '../../components/ui/Heading';
import { PillSelector } from '../../components/ui/PillSelector';
import { type Stat, StatRow } from '../../components/ui/StatRow';
import { Text } from '../../components/ui/Text';
import { useT } from '../../i18n/useT';
import { useCall } from '../../services/api/useCall';
import { useStudio } from '../../store/account';
import { Sales } from './economy/Sales';
import { WeeklyFlow } from './economy/WeeklyFlow';

export function EconomyScreen(): ReactElement {
  const t = useT();
  const { studioId } = useStudio();
  const economy = useCall(getEconomy, { params: { studioId } });
  const [currency, setCurrency] = useState<Currency>('stars');

  function statsOf({ weeks, held }: Economy): Stat[] {
    const total = (flow: 'earned' | 'spent'): number =>
      weeks.reduce((sum, week) => sum + week[flow][currency], 0);
    return [
      {
        label: t('shopAdmin.economy.earned'),
        value: total('earned'),
        icon: 'trending-up',
        color: AMOUNT_LOOK[currency].color,
      },
      {
        label: t('shopAdmin.economy.spent'),
        value: total('spent'),
        icon: 'bag-handle',
        color: 'freeze',
      },
      {
        label: t('shopAdmin.economy.held'),
        value: held[currency],
        icon: 'wallet',
      },
    ];
  }

  return (
    <Screen title={t('shopAdmin.economy.title')} onRefresh={economy.refetch}>
      <Loadable query={economy}>
        {(data) => (
          <>
            <PillSelector
              label={t('shopAdmin.economy.currency')}
              options={CURRENCIES.map((value) => ({
                value,
                label: t(`shop.currencies.${value}`),
              }))}
              value={currency}
              onChange={setCurrency}
            />
            <Column>
              <StatRow stats={statsOf(data)} />
              <Text variant="caption" color="textSecondary" center>
                {t('shopAdmin.economy.period', { count: data.weeks.length })}
              </Text>
            </Column>
            <Heading title={t('shopAdmin.economy.perWeek')} />
            <WeeklyFlow weeks={data.weeks} currency={currency} />
            <Heading title={t('shopAdmin.economy.sales')} />
            <Sales sales={data.sales} />
          </>
        )}
      </Loadable>
    </Screen>
  );
}
