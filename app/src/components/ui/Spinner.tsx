import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useT } from '../../i18n/useT';
import { colors, space } from '../../theme';

export function Spinner(): ReactElement {
  const t = useT();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.accentText}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.xl },
});
