import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useT } from '../../i18n/useT';
import { colors, radius, space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Row } from './Row';

export function ConnectionBanner(): ReactElement {
  const t = useT();
  return (
    <Row role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline" size={16} color="onWarning" />
      <Text variant="label" color="onWarning">
        {t('common.offline')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: 'center',
    marginVertical: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.ms,
    borderRadius: radius.pill,
    backgroundColor: colors.warning,
  },
});
