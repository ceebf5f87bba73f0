import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../shared/theme';
import { Icon, type IconName } from '../shared/ui';
import type { TabRoutes } from './routes';

type TabName = keyof TabRoutes;

const icons = {
  Home: 'home',
  Orders: 'cube',
  Payment: 'card',
  Driver: 'car',
  Settings: 'settings',
} as const satisfies Record<TabName, IconName>;

export function useTabOptions(): (tab: TabName) => BottomTabNavigationOptions {
  const { t } = useTranslation();
  const { colors, space } = useTheme();
  const insets = useSafeAreaInsets();

  return tab => ({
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
}
