import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n/translate';
import { colors } from '../../theme';
import { EmptyState } from './EmptyState';

interface Props {
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <View role="alert" style={styles.page}>
        <EmptyState
          icon="alert-circle"
          title={t('common.crashed.title')}
          message={t('common.crashed.message')}
          action={{
            label: t('common.retry'),
            onPress: () => this.setState({ failed: false }),
          }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});
