import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { rowStyle } from './rowStyle';
import { RowText } from './RowText';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  hint?: string;
  icon?: IconName;
  left?: ReactNode;
  value?: string;
  right?: ReactNode;
  danger?: boolean;
  onPress?: () => void;
}

export function LinkRow({
  title,
  hint,
  icon,
  left,
  value,
  right,
  danger,
  onPress,
}: Props): ReactElement {
  const color = danger ? 'bad' : undefined;
  const content = (
    <>
      {icon ? <IconDisc name={icon} color={color} /> : left}
      <RowText title={title} hint={hint} color={color} />
      {value ? (
        <Text variant="label" color="textSecondary">
          {value}
        </Text>
      ) : null}
      {right}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={rowStyle}>
      {content}
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}
