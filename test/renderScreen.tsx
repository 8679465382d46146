// Renders one screen for a signed-in user, inside the app's providers and a stack of its own.
import { type NavigationAction, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render } from '@testing-library/react-native';
import type { ComponentType, ReactNode } from 'react';

import type { User } from '../api/generated';
import { AppProviders } from '../app/AppProviders';
import { Text } from '../components/Text';
import { useConnectivityMonitor } from '../hooks/useConnectivityMonitor';
import { buildUser, signInAs } from './builders/user';
import { createFakeServices, type FakeServices } from './fakes/services';

/** The text that appears once the screen under test has gone back. */
export const PREVIOUS_SCREEN_TEXT = 'Previous screen';

interface RenderOptions {
  params?: object;
  user?: User;
  services?: FakeServices;
  /** Components that run beside the screen, such as a queue's runner. */
  background?: ReactNode;
}

const Stack = createStackNavigator();

function PreviousScreen() {
  return <Text>{PREVIOUS_SCREEN_TEXT}</Text>;
}

function ConnectivityMonitor() {
  useConnectivityMonitor();
  return null;
}

/** `navigations` collects the screen's attempts to open other routes, as `{ name, params }`. */
export async function renderScreen<Props>(
  component: ComponentType<Props>,
  { params, user = buildUser(), services = createFakeServices(), background }: RenderOptions = {},
) {
  signInAs(user);
  const navigations: NavigationAction['payload'][] = [];
  await render(
    <AppProviders services={services}>
      <ConnectivityMonitor />
      <NavigationContainer
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
        onUnhandledAction={(action) => navigations.push(action.payload)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
          <Stack.Screen name="Previous" component={PreviousScreen} />
          <Stack.Screen name="Subject" component={component as ComponentType} />
        </Stack.Navigator>
        {background}
      </NavigationContainer>
    </AppProviders>,
  );
  return { services, navigations };
}
