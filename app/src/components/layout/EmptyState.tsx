import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import { type Action, Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconDisc } from '../ui/IconDisc';
import { Text } from '../ui/Text';
import { Column } from './Column';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
}: Props): ReactElement {
  return (
    <Column gap="md" align="center" justify="center" style={styles.state}>
      <IconDisc name={icon} size={72} />
      <Column>
        <Text variant="heading" center>
          {title}
        </Text>
        {message ? (
          <Text variant="small" color="textSecondary" center>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    paddingVertical: space.xl,
    paddingHorizontal: space.md,
  },
});
