import {
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useT } from '../../i18n/useT';
import { colors, layout, motion, radius, space } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Row } from './Row';
import { useGutter } from './useListInsets';

interface Props {
  open: boolean;
  title: string;
  /** The person wants it closed. */
  onClose: () => void;
  /** It has left the screen: the moment to navigate. */
  onClosed?: () => void;
  children?: ReactNode;
  footer?: ReactNode;
}

/**
 * The sheet brings its own providers, so screens without one load none of its
 * code. The Modal around it holds focus and answers Escape and Android's Back.
 */
export function Sheet({
  open,
  title,
  onClose,
  onClosed,
  children,
  footer,
}: Props): ReactElement | null {
  const t = useT();
  const sheet = useRef<BottomSheetModal>(null);
  const { top, bottom } = useSafeAreaInsets();
  const sideMargin = Math.max(
    0,
    (useWindowDimensions().width - layout.column) / 2
  );
  const paddingHorizontal = useGutter();
  const duration = useReducedMotion() ? 1 : motion.slideMs;

  const [shown, setShown] = useState(open);
  if (open && !shown) setShown(true);

  const finishClosing = useEffectEvent(() => {
    setShown(false);
    onClosed?.();
  });
  useEffect(() => {
    if (!shown) return undefined;
    if (open) return sheet.current?.present();
    sheet.current?.close();
    // The library reports no end for a slide that had not yet begun.
    const timer = setTimeout(() => finishClosing(), duration);
    return () => clearTimeout(timer);
  }, [open, shown, duration]);

  if (!shown) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={() => sheet.current?.present()}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <GestureHandlerRootView style={styles.fill}>
          <BottomSheetModalProvider>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              style={styles.fill}
            />
            <BottomSheetModal
              ref={sheet}
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel={null}
              topInset={top + space.lg}
              animationConfigs={{ duration }}
              onDismiss={() => open && onClose()}
              handleComponent={Grip}
              backgroundComponent={null}
              style={[styles.sheet, { marginHorizontal: sideMargin }]}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View
                  style={[
                    styles.content,
                    { paddingHorizontal, paddingBottom: bottom + space.lg },
                  ]}
                >
                  <Row justify="space-between">
                    <Text variant="title" role="heading">
                      {title}
                    </Text>
                    <IconButton
                      icon="close"
                      label={t('common.close')}
                      onPress={onClose}
                      filled
                    />
                  </Row>
                  {children}
                  {footer}
                </View>
              </BottomSheetScrollView>
            </BottomSheetModal>
          </BottomSheetModalProvider>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function Grip(): ReactElement {
  return <View style={styles.grip} />;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.field,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: space.xs,
    marginVertical: space.ms,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  content: { gap: space.md },
});
