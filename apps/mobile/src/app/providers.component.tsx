import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { queryClient } from '../core/query/query-client';
import { useNavigationTheme } from '../navigation/use-navigation-theme.hook';
import { TapShield, ToastHost } from '../shared/ui';
import type { AppStore } from '../store/store';

interface ProvidersProps {
  store: AppStore;
  children: ReactNode;
}

export function Providers({ store, children }: ProvidersProps): ReactElement {
  const theme = useNavigationTheme();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoreProvider store={store}>
          <QueryClientProvider client={queryClient}>
            <NavigationContainer
              theme={theme}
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
