import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { queryClient } from '../core/query/query-client';
import { useTheme, type Theme } from '../shared/theme';
import { TapShield, ToastHost } from '../shared/ui';
import type { AppStore } from '../store/store';

const navigationThemeOf = ({ dark, colors, fonts }: Theme) => ({
  dark,
  colors: {
    primary: colors.link,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.danger,
  },
  fonts: {
    ...DefaultTheme.fonts,
    medium: { fontFamily: fonts.medium, fontWeight: 'normal' as const },
  },
});

interface ProvidersProps {
  store: AppStore;
  children: ReactNode;
}

export function Providers({ store, children }: ProvidersProps): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => navigationThemeOf(theme), [theme]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoreProvider store={store}>
          <QueryClientProvider client={queryClient}>
            <NavigationContainer
              theme={navigationTheme}
              documentTitle={{ enabled: false }}
            >
              {/* Innermost, since sheets are drawn here and need all of the above. */}
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            </NavigationContainer>
          </QueryClientProvider>
        </StoreProvider>
        <ToastHost />
        <TapShield />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
