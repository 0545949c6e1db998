import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, radius, space } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { hideToast, useToast } from './toast';
import { TONES } from './tones';

const READ_MS = 4000;
const DECIDE_MS = 8000;

export function ToastHost(): ReactElement {
  const toast = useToast((state) => state.toast);
  const bottom = useSafeAreaInsets().bottom + layout.tabBar + space.xl;

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, toast.action ? DECIDE_MS : READ_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const { icon, color } = TONES[toast?.tone ?? 'good'];
  return (
    <View role="status" style={[styles.host, { bottom }]}>
      {toast && (
        <View style={[styles.toast, !toast.action && styles.untouchable]}>
          <Icon name={icon} color={color} />
          <Text variant="small" style={styles.text}>
            {toast.text}
          </Text>
          {toast.action && (
            <Button
              label={toast.action.label}
              variant="ghost"
              size="small"
              onPress={() => {
                hideToast();
                toast.action?.onPress();
              }}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.track,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  untouchable: { pointerEvents: 'none' },
  text: { paddingVertical: space.ms },
});
