import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { profileQuery } from '../core/query/profile.query';
import { DriverScreen } from '../modules/driver/screens/driver/driver.screen';
import { HomeScreen } from '../modules/home/screens/home/home.screen';
import { RecentOrdersScreen } from '../modules/orders/screens/recent-orders/recent-orders.screen';
import { PaymentMethodsScreen } from '../modules/payments/screens/payment-methods/payment-methods.screen';
import { SettingsScreen } from '../modules/settings/screens/settings/settings.screen';
import { useTheme } from '../shared/theme';
import { Icon, type IconName } from '../shared/ui';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const icons = {
  Home: 'home',
  Orders: 'cube',
  Payment: 'card',
  Driver: 'car',
  Settings: 'settings',
} as const satisfies Record<keyof TabRoutes, IconName>;

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const { colors, space } = useTheme();
  const insets = useSafeAreaInsets();
  const isDriver = useQuery(profileQuery).data?.roles.includes('driver');

  const optionsOf = (tab: keyof TabRoutes): BottomTabNavigationOptions => ({
    headerShown: false,
    title: t(`tabs.${tab}`),
    tabBarAccessibilityLabel: t(`tabs.${tab}`),
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarStyle: { height: space(14) + insets.bottom },
    tabBarLabelPosition: 'below-icon',
    // Five labels share the width of the narrowest phone.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: { minWidth: space(16), fontSize: 11, lineHeight: 15 },
    tabBarIcon: ({ focused }) => (
      <Icon
        size={24}
        name={focused ? icons[tab] : `${icons[tab]}-outline`}
        color={focused ? 'link' : 'textSecondary'}
      />
    ),
  });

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
