import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from '../../../components/ui/Button';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { colors, radius } from '../../../theme';

interface Props extends Action {
  icon?: IconName;
  text?: string;
  main?: boolean;
  disabled?: boolean;
}

export function RoundButton({
  label,
  onPress,
  icon,
  text,
  main,
  disabled,
}: Props): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, main && styles.main]}
    >
      {icon && <Icon name={icon} size={main ? 32 : 22} />}
      {text ? (
        <Text variant="strong" allowFontScaling={false}>
          {text}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 50,
    height: 50,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  main: { width: 72, height: 72, backgroundColor: colors.accent },
});
