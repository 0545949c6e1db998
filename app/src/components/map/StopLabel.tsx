import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { fonts } from '../../theme';
import { Text } from '../ui/Text';
import type { StopWords } from './stopWords';

interface Props extends Omit<StopWords, 'spoken'> {
  title: string;
  textAlign: TextStyle['textAlign'];
}

export function StopLabel({
  state,
  caption,
  title,
  detail,
  textAlign,
}: Props): ReactElement {
  const isOpen = state === 'available' || state === 'underWay';
  return (
    <>
      <Text
        variant="strong"
        color={state === 'locked' ? 'textSecondary' : 'text'}
        numberOfLines={2}
        style={[styles.whole, { textAlign }]}
      >
        {title}
      </Text>
      <Text
        variant="caption"
        color={isOpen ? 'accentText' : 'textMuted'}
        style={[styles.caption, { textAlign }]}
      >
        {caption}
      </Text>
      {detail !== '' && (
        <Text
          variant="caption"
          color={isOpen ? 'textSecondary' : 'textMuted'}
          style={[styles.whole, { textAlign }]}
        >
          {detail}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 0, fontFamily: fonts.semibold },
  whole: { flexShrink: 0 },
});
