import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { profileQuery } from '../core/query/profile.query';
import { sessionSlice } from '../core/session/session.slice';
import { keepSendingSignOuts } from '../core/session/sign-out';
import { CodeScreen } from '../modules/sign-in/screens/code/code.screen';
import { ProfileSetupScreen } from '../modules/sign-in/screens/profile-setup/profile-setup.screen';
import { WelcomeScreen } from '../modules/sign-in/screens/welcome/welcome.screen';
import { QueryPlaceholder, Screen } from '../shared/ui';
import { useAppSelector } from '../store/hooks';
import { MainStack } from './main-stack.navigator';
import type { SignInRoutes } from './routes';

const Stack = createNativeStackNavigator<SignInRoutes>();

/** The session picks the stack, so no screen navigates in or out of sign-in. */
export function SessionNavigator(): ReactElement {
  useEffect(() => keepSendingSignOuts(), []);
  const isSignedIn = useAppSelector(sessionSlice.selectors.isSignedIn);
  return isSignedIn ? <SignedIn /> : <SignInStack />;
}

function SignedIn(): ReactElement {
  const profile = useQuery(profileQuery);

  if (!profile.data) {
    return (
      <Screen>
        <QueryPlaceholder query={profile} />
      </Screen>
    );
  }
  return profile.data.name ? <MainStack /> : <ProfileSetupScreen />;
}

function SignInStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
