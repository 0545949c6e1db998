import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useT } from '../../i18n/useT';
import { useIsPushed, useNav } from '../../navigation/useNav';
import { useOnline } from '../../services/api/connection';
import { colors, layout, space } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { ConnectionBanner } from './ConnectionBanner';
import { Glow } from './Glow';
import { TitleBar } from './TitleBar';
import { useListInsets } from './useListInsets';

interface Props {
  children?: ReactNode;
  title?: string;
  /** Takes the place of the back button. */
  left?: ReactNode;
  action?: ReactNode;
  /** Takes the place of the whole title bar; null for none. */
  header?: ReactNode;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  padded?: boolean;
  wide?: boolean;
  /** True where the screen's own connection is down; false never to show it. */
  offlineBanner?: boolean | 'shown';
  onRefresh?: () => unknown;
}

export function Screen({
  children,
  title,
  left,
  action,
  header,
  footer,
  scroll = true,
  scrollRef,
  padded = true,
  wide,
  offlineBanner = true,
  onRefresh,
}: Props): ReactElement {
  const t = useT();
  const nav = useNav();
  const online = useOnline();
  const insets = useListInsets();
  const { top } = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);

  const back = useIsPushed() && (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      onPress={nav.back}
    />
  );
  const column = [styles.column, wide && styles.wide];
  const content = [
    column,
    padded && [styles.spaced, insets],
    padded && !!footer && styles.aboveFooter,
  ];

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await Promise.allSettled([onRefresh?.()]);
    setRefreshing(false);
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingTop: top }]}
    >
      <Glow />
      <View style={column}>
        {header === undefined ? (
          <TitleBar title={title} left={left ?? back} action={action} />
        ) : (
          header
        )}
      </View>
      {(offlineBanner === 'shown' || (offlineBanner && !online)) && (
        <ConnectionBanner />
      )}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[content, styles.grow]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={refreshing}
                onRefresh={refresh}
                tintColor={colors.accentText}
              />
            )
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[content, styles.fill]}>{children}</View>
      )}
      {footer ? (
        <View style={[column, styles.footer, insets]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { alignSelf: 'center', width: '100%', maxWidth: layout.column },
  wide: { maxWidth: layout.wide },
  spaced: { gap: space.md, paddingTop: space.sm },
  aboveFooter: { paddingBottom: space.md },
  grow: { flexGrow: 1 },
  fill: { flex: 1 },
  footer: { gap: space.sm, paddingTop: space.sm },
});
