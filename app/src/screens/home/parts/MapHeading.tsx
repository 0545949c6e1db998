import type { Path } from '@gym/core/paths/schemas';
import type { Training } from '@gym/core/sync/predict';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/ui/Text';
import { useT } from '../../../i18n/useT';
import { space } from '../../../theme';
import { OfflineVideos } from './OfflineVideos';
import { PathPicker } from './PathPicker';
import { progressOn } from './pathProgress';

interface Props {
  training: Training;
  path: Path;
  onChoose: (pathId: string) => void;
}

export function MapHeading({ training, path, onChoose }: Props): ReactElement {
  const t = useT();
  return (
    <View style={styles.heading}>
      {training.rules.paths.length > 1 ? (
        <PathPicker
          training={training}
          chosenId={path.id}
          onChoose={onChoose}
        />
      ) : (
        <Row wrap justify="space-between">
          <Text variant="heading" role="heading">
            {path.title}
          </Text>
          <Text variant="small" color="textSecondary">
            {t('home.paths.progress', progressOn(path, training.standing))}
          </Text>
        </Row>
      )}
      <OfflineVideos path={path} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.md, paddingBottom: space.xs },
});
