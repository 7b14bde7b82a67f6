import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ApiContext } from '../services/api/apiClient';
import { type Services, ServicesContext } from '../services/services';
import { ToastHost } from '../ui/ToastHost';
import { AppearanceProvider } from './AppearanceProvider';
import { type AppRuntime, loadAppRuntime } from './appRuntime';
import { CrashScreen } from './CrashScreen';

/** The splash screen stays until the stored state has loaded. */
function useAppRuntime(services: Services): AppRuntime | undefined {
  const [runtime, setRuntime] = useState<AppRuntime>();

  useEffect(() => {
    loadAppRuntime(services).then(setRuntime);
  }, [services]);

  useEffect(() => {
    if (runtime) {
      services.splash.hideSplash();
    }
  }, [runtime, services]);

  return runtime;
}

export function AppProviders({ services, children }: { services: Services; children: ReactNode }): ReactElement | null {
  const runtime = useAppRuntime(services);
  if (!runtime) {
    return null;
  }

  return (
    <ServicesContext value={services}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <ApiContext value={runtime.api}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <AppearanceProvider>
                    <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
                    <ToastHost />
                  </AppearanceProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ApiContext>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
