import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import { Row } from '../layout/Row';
import { type Action, Button } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  action?: Action;
}

export function Heading({ title, action }: Props): ReactElement {
  return (
    <Row justify="space-between" style={styles.heading}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {action && (
        <Button
          {...action}
          variant="ghost"
          size="small"
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.sm },
  action: {
    marginVertical: -space.ms,
    marginRight: -space.sm,
    maxWidth: '50%',
  },
});
