import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { useT } from '../../i18n/useT';
import { colors, radius, space } from '../../theme';
import { Button } from './Button';
import { useQuestion } from './question';
import { Text } from './Text';

/** Shows `confirm` on the web, where React Native's Alert does nothing. */
export function ConfirmHost(): ReactElement | null {
  const t = useT();
  const question = useQuestion((state) => state.open);
  if (!question) return null;
  const decline = (): void => question.answer(false);
  return (
    <Modal transparent aria-label={question.title} onRequestClose={decline}>
      <View style={styles.scrim}>
        <View
          role="alertdialog"
          aria-label={question.title}
          style={styles.dialog}
        >
          <Text variant="heading" role="heading" center>
            {question.title}
          </Text>
          {question.message ? (
            <Text color="textSecondary" center>
              {question.message}
            </Text>
          ) : null}
          <View style={styles.answers}>
            <Button
              label={question.cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={decline}
            />
            <Button
              label={question.confirmLabel}
              variant={question.destructive ? 'danger' : 'primary'}
              onPress={() => question.answer(true)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  // Reversed, so that focus starts on the harmless answer.
  answers: {
    flexDirection: 'column-reverse',
    gap: space.sm,
    marginTop: space.md,
  },
});
