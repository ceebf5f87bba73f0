import '../config/validation';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { SessionNavigator } from '../navigation/session.navigator';
import { useTheme } from '../shared/theme';
import { ErrorState, Screen } from '../shared/ui';
import type { AppStore } from '../store/store';
import { Providers } from './providers.component';
import { startUp } from './start-up';

// Once for the process: Android mounts the app again when its activity returns.
const starting = startUp();

export function App(): ReactNode {
  const { dark } = useTheme();
  const [store, setStore] = useState<AppStore>();
  useEffect(() => void starting.then(setStore), []);

  if (!store) return null;
  return (
    <Providers store={store}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary
        fallbackRender={({ error, resetErrorBoundary }) => (
          <Screen>
            <ErrorState error={error} onRetry={resetErrorBoundary} />
          </Screen>
        )}
      >
        <SessionNavigator />
      </ErrorBoundary>
    </Providers>
  );
}
