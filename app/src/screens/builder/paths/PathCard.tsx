import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../../components/layout/Row';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { space } from '../../../theme';
import { pathName, pathSize } from '../entryTexts';
import { StatusChips } from './StatusChips';
import type { ListedPath } from './usePathList';

export function PathCard({
  path,
  controls,
}: {
  path: ListedPath;
  controls: ReactNode;
}): ReactElement {
  const t = useT();
  const nav = useNav();
  return (
    <Card stripe={path.published ? 'good' : 'outline'} style={styles.card}>
      <Touchable
        onPress={() => nav.go('PathEditor', { pathId: path.id })}
        style={styles.body}
      >
        <Text variant="heading">{pathName(path)}</Text>
        <Text variant="small" color="textSecondary">
          {pathSize(path.stageCount, path.gateCount)}
        </Text>
        <Row wrap gap="xs" style={styles.chips}>
          <StatusChips {...path} />
          {path.memberCount > 0 && (
            <Chip
              icon="people"
              label={t('builder.paths.members', { count: path.memberCount })}
            />
          )}
        </Row>
      </Touchable>
      {controls}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingHorizontal: space.xs,
  },
  body: { flex: 1, gap: 2, padding: space.md, paddingRight: 0 },
  chips: { marginTop: space.sm },
});
