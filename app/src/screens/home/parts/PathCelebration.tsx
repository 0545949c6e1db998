import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { Column } from '../../../components/layout/Column';
import { Emblem } from '../../../components/map/Emblem';
import { Button } from '../../../components/ui/Button';
import { FadeIn } from '../../../components/ui/FadeIn';
import { Text } from '../../../components/ui/Text';
import { useT } from '../../../i18n/useT';
import { colors, faded, space } from '../../../theme';
import { Confetti } from './Confetti';

interface Props {
  title: string;
  onClose: () => void;
}

export function PathCelebration({ title, onClose }: Props): ReactElement {
  const t = useT();
  const heading = t('home.finished.title');
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={heading}
      onRequestClose={onClose}
    >
      <View style={styles.page}>
        <FadeIn style={styles.content}>
          <View style={styles.trophy}>
            <Confetti />
            <Emblem icon="trophy" color="star" fraction={1} isLit isCalling />
          </View>
          <Column>
            <Text variant="display" role="heading" center>
              {heading}
            </Text>
            <Text color="textSecondary" center>
              {t('home.finished.message', { title })}
            </Text>
          </Column>
          <Button label={t('common.continue')} onPress={onClose} />
        </FadeIn>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    overflow: 'hidden',
    backgroundColor: faded(colors.page, 0.96),
  },
  content: { width: '100%', maxWidth: 360, gap: space.xl },
  trophy: {
    alignSelf: 'center',
    marginBottom: space.lg,
    transform: [{ scale: 1.5 }],
  },
});
