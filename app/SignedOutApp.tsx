// The screens before sign-in.
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';

import { CodeScreen } from '../views/auth/CodeScreen';
import { SignInScreen } from '../views/auth/SignInScreen';
import type { AuthStackParamList } from './routes';
import { useNavigationTheme } from './useNavigationTheme';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<AuthStackParamList>();

export function SignedOutApp() {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
