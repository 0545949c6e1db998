import type { Role } from '@gym/core/studios/schemas';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { ToastHost } from '../../components/ui/ToastHost';
import { queryClient } from '../../services/api/queryClient';
import { beSignedIn } from './account';

const Stack = createNativeStackNavigator();

export async function renderInApp(element: ReactElement) {
  const rendered = render(
    <QueryClientProvider client={queryClient}>
      {element}
      <ToastHost />
    </QueryClientProvider>
  );
  await act(async () => {});
  return rendered;
}

/** Shows the element as a screen, to someone signed in to a studio. */
export async function renderScreen(
  element: ReactElement,
  { role, params }: { role?: Role; params?: object } = {}
) {
  await beSignedIn(role);
  return renderInApp(
    <NavigationContainer onUnhandledAction={() => {}}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="UnderTest" initialParams={params}>
          {() => element}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
