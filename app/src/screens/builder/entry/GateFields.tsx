import type { EntryOutline } from '@gym/core/builder/outline';
import type { StageInput } from '@gym/core/paths/schemas';
import { levelOf, xpForLevel } from '@gym/core/rewards/levels';
import { getShop } from '@gym/core/shop/api';
import { cheaperSkip } from '@gym/core/shop/offers';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { FieldErrors } from '../../../components/form/fieldErrors';
import {
  NumberField,
  type NumberFieldProps,
} from '../../../components/form/NumberField';
import { Row } from '../../../components/layout/Row';
import { Heading } from '../../../components/ui/Heading';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { useT } from '../../../i18n/useT';
import { useCall } from '../../../services/api/useCall';
import { useStudio } from '../../../store/account';

interface Props {
  outline: EntryOutline;
  errors: FieldErrors<StageInput>;
  onChange: (fields: Partial<StageInput>) => void;
}

export function GateFields({ outline, errors, onChange }: Props): ReactElement {
  const t = useT();
  const { studioId } = useStudio();
  const items = useCall(getShop, { params: { studioId } }).data?.items;
  const { entry, xpBefore } = outline;
  const hasCost = (entry.unlockCostStars ?? entry.unlockCostHearts) != null;
  const skip =
    items && !errors.unlockCostStars && !errors.unlockCostHearts
      ? cheaperSkip(entry, items)
      : undefined;

  const xpMissing = errors.minLevel
    ? 0
    : xpForLevel(entry.minLevel || 1) - xpBefore;
  const arrival = t('builder.gate.arrival', {
    xp: xpBefore,
    level: levelOf(xpBefore),
  });
  const bind = (
    field: 'minLevel' | 'unlockCostStars' | 'unlockCostHearts'
  ): NumberFieldProps => ({
    label: t(`builder.gate.${field}`),
    value: entry[field],
    error: errors[field],
    placeholder: '–',
    onChange: (value: number | null) => onChange({ [field]: value }),
  });

  return (
    <>
      <NumberField
        {...bind('minLevel')}
        hint={
          xpMissing > 0
            ? `${arrival} ${t('builder.gate.missing', { xp: xpMissing })}`
            : arrival
        }
      />
      <Heading title={t('builder.gate.early')} />
      <Row align="flex-start">
        <NumberField
          {...bind('unlockCostStars')}
          icon="star"
          style={styles.cost}
        />
        <NumberField
          {...bind('unlockCostHearts')}
          icon="heart"
          style={styles.cost}
        />
      </Row>
      <Text variant="caption" color="textSecondary">
        {t(hasCost ? 'builder.gate.costHint' : 'builder.gate.noCost')}
      </Text>
      {skip && (
        <Notice
          tone="warning"
          text={t('builder.gate.skipCheaper', {
            price: t(`common.${skip.currency}`, { count: skip.price }),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cost: { flex: 1, minWidth: 0 },
});
