import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/layout/Row';
import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { measureText } from '../../../components/workout/measureText';
import { Sparks } from '../../../components/workout/Sparks';
import { useT } from '../../../i18n/useT';
import { colors, faded, radius, space } from '../../../theme';
import { StepButton } from './StepButton';
import type { ValueEntry } from './useValues';

const LOOKS = {
  notLogged: { icon: 'checkmark', color: 'accentText' },
  logged: { icon: 'checkmark-done', color: 'good' },
  firstBest: { icon: 'trophy', color: 'star' },
  newBest: { icon: 'trophy', color: 'star' },
} as const;

interface Props {
  entry: ValueEntry;
  /** The exercise's name, for when the screen already shows the next one. */
  about?: string;
  onOpen: () => void;
}

export function ValueStrip({ entry, about, onOpen }: Props): ReactElement {
  const t = useT();
  const { value, unit, held, status, problem } = entry;
  if (entry.unitIsGuessed) {
    return (
      <Button
        variant="ghost"
        size="small"
        icon="add"
        label={t('player.value.add')}
        onPress={onOpen}
      />
    );
  }

  const { icon, color } = LOOKS[status];
  const isOpen = status === 'notLogged';
  const shown = value === null || problem ? null : measureText({ value, unit });
  const hint = held
    ? t('player.value.best', { value: measureText(held) })
    : t('common.optional');
  const offer = shown
    ? t('player.value.logThis', { value: shown })
    : t('player.value.add');

  return (
    <Row
      gap="xs"
      style={[styles.strip, !isOpen && { borderColor: colors[color] }]}
    >
      <StepButton entry={entry} direction={-1} />
      <Touchable
        onPress={onOpen}
        accessibilityHint={t('player.value.open')}
        style={styles.value}
      >
        <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {shown ?? t(`player.value.units.${unit}`)}
        </Text>
        <Text
          variant="caption"
          color={isOpen ? 'textSecondary' : color}
          aria-live="polite"
          center
          numberOfLines={isOpen && about ? 1 : 2}
          maxFontSizeMultiplier={1.2}
        >
          {isOpen ? (about ?? hint) : t(`player.value.${status}`)}
        </Text>
      </Touchable>
      <StepButton entry={entry} direction={1} />
      <View>
        {status === 'newBest' && <Sparks reach={110} />}
        <Touchable
          label={isOpen ? offer : t('player.value.logged')}
          onPress={shown ? entry.confirm : onOpen}
          style={[
            styles.confirm,
            isOpen
              ? styles.waiting
              : { backgroundColor: faded(colors[color], 0.16) },
          ]}
        >
          <Icon name={icon} color={color} size={24} />
        </Touchable>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    padding: space.xs,
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  value: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  confirm: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 50,
    height: 50,
    borderRadius: radius.pill,
  },
  waiting: { borderWidth: 2, borderColor: colors.accentText },
});
