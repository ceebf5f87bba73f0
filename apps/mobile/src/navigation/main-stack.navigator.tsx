import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { EarningsScreen } from '../modules/driver/screens/earnings/earnings.screen';
import { EditProfileScreen } from '../modules/settings/screens/edit-profile/edit-profile.screen';
import type { StackRoutes } from './routes';
import { Tabs } from './tabs.navigator';
import { useSessionTasks } from './use-session-tasks.hook';

const Stack = createNativeStackNavigator<StackRoutes>();

/** A component of its own, so that the tasks' state redraws no screen. */
function SessionTasks(): null {
  useSessionTasks();
  return null;
}

export function MainStack(): ReactElement {
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Earnings" component={EarningsScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      </Stack.Navigator>
      <SessionTasks />
    </>
  );
}
