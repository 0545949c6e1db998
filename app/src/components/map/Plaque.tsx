import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import { Card } from '../ui/Card';

const OVERLAP = 28;

interface Props {
  isLit: boolean;
  children: ReactNode;
}

/** The card that an emblem sits on. */
export function Plaque({ isLit, children }: Props): ReactElement {
  return (
    <Card selected={isLit} style={styles.plaque}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  plaque: {
    gap: 0,
    minWidth: 220,
    maxWidth: '100%',
    marginTop: -OVERLAP,
    paddingTop: OVERLAP + space.sm,
    paddingBottom: space.ms,
  },
});
