import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/layout/ErrorBoundary';
import { ConfirmHost } from './src/components/ui/ConfirmHost';
import { ToastHost } from './src/components/ui/ToastHost';
import { RootNavigator } from './src/navigation/RootNavigator';
import { queryClient } from './src/services/api/queryClient';
import { finishLaunch } from './src/services/launch/launch';
import { startApp } from './src/services/startApp';

const started = startApp();

export function App(): ReactElement | null {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void started.then(() => {
      setReady(true);
      finishLaunch();
    });
  }, []);

  if (!ready) return null;
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <ErrorBoundary>
        <QueryClientProvider client={queryClient}>
          <RootNavigator />
          <ToastHost />
          <ConfirmHost />
        </QueryClientProvider>
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}
