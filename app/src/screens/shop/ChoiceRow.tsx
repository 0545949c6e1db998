import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { rowStyle } from '../../components/ui/rowStyle';
import { RowText } from '../../components/ui/RowText';
import { Touchable } from '../../components/ui/Touchable';
import { colors } from '../../theme';

interface Props {
  title: string;
  hint: string;
  left: ReactNode;
  chosen: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  title,
  hint,
  left,
  chosen,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      role="radio"
      checked={chosen}
      onPress={onPress}
      style={[rowStyle, chosen && styles.chosen]}
    >
      {left}
      <RowText title={title} hint={hint} />
      <Icon
        name={chosen ? 'radio-button-on' : 'radio-button-off'}
        color={chosen ? 'accentText' : 'textMuted'}
        size={24}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chosen: {
    backgroundColor: colors.selected,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
});
