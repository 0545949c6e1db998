import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Icon } from '../../../components/ui/Icon';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { useT } from '../../../i18n/useT';

interface Props {
  title: string;
  /** Absent once it is met. */
  missing?: string;
  fraction: number;
}

export function Requirement({ title, missing, fraction }: Props): ReactElement {
  const t = useT();
  return (
    <Row gap="ms" align="flex-start">
      <Icon
        name={missing ? 'ellipse-outline' : 'checkmark-circle'}
        color={missing ? 'textMuted' : 'good'}
        size={24}
      />
      <Column style={styles.body}>
        <Row wrap justify="space-between" gap="xs">
          <Text variant="strong">{title}</Text>
          <Text variant="small" color={missing ? 'textSecondary' : 'good'}>
            {missing ?? t('shop.gate.met')}
          </Text>
        </Row>
        {missing ? <ProgressBar fraction={fraction} label={title} /> : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
