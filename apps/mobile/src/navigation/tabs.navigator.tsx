import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { profileQuery } from '../core/query/profile.query';
import { DriverScreen } from '../modules/driver/screens/driver/driver.screen';
import { HomeScreen } from '../modules/home/screens/home/home.screen';
import { RecentOrdersScreen } from '../modules/orders/screens/recent-orders/recent-orders.screen';
import { PaymentMethodsScreen } from '../modules/payments/screens/payment-methods/payment-methods.screen';
import { SettingsScreen } from '../modules/settings/screens/settings/settings.screen';
import type { TabRoutes } from './routes';
import { useTabOptions } from './use-tab-options.hook';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const optionsOf = useTabOptions();
  const isDriver = useQuery(profileQuery).data?.roles.includes('driver');
  return (
    <Tab.Navigator screenOptions={({ route }) => optionsOf(route.name)}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Orders" component={RecentOrdersScreen} />
      <Tab.Screen name="Payment" component={PaymentMethodsScreen} />
      {isDriver && <Tab.Screen name="Driver" component={DriverScreen} />}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
