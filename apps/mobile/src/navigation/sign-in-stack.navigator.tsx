import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CodeScreen } from '../modules/sign-in/screens/code/code.screen';
import { WelcomeScreen } from '../modules/sign-in/screens/welcome/welcome.screen';
import type { SignInRoutes } from './routes';

const Stack = createNativeStackNavigator<SignInRoutes>();

export function SignInStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
