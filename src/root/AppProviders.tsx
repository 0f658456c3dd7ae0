import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Services } from '../services/services';
import { useLiveGameActions } from '../state/live-game/useLiveGame';
import { useSetting } from '../state/settings/useSettings';
import { AppRuntimeContext, useAppRuntime } from '../state/useAppRuntime';
import { ToastProvider } from '../ui/screen/toastContext';
import { AppearanceProvider } from './AppearanceProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { FailureScreen } from './FailureScreen';
import { useStartup } from './useStartup';

function ScreenProviders({ children }: { children: ReactNode }) {
  const { dispatchCommand } = useLiveGameActions();
  // Nobody can press the clock after a render error or the loss of the Android activity.
  useEffect(() => () => dispatchCommand({ type: 'pause' }), [dispatchCommand]);
  return <ToastProvider>{children}</ToastProvider>;
}

function RuntimeProviders({ children }: { children: ReactNode }) {
  const { services, queryClient } = useAppRuntime();
  const languageTag = useSetting('language');
  const themePreference = useSetting('theme');
  const isColorBlind = useSetting('colorBlind');
  return (
    <QueryClientProvider client={queryClient}>
      <AppearanceProvider
        services={services}
        languageTag={languageTag}
        themePreference={themePreference}
        isColorBlind={isColorBlind}
      >
        <ErrorBoundary onError={services.logError}>
          <ScreenProviders>{children}</ScreenProviders>
        </ErrorBoundary>
      </AppearanceProvider>
    </QueryClientProvider>
  );
}

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const { startup, retryStartup } = useStartup(services);
  return (
    <GestureHandlerRootView>
      {startup.status === 'failed' && (
        <AppearanceProvider services={services}>
          <FailureScreen failure={startup.failure} onRetry={retryStartup} />
        </AppearanceProvider>
      )}
      {startup.status === 'ready' && (
        <AppRuntimeContext value={startup.runtime}>
          <RuntimeProviders>{children}</RuntimeProviders>
        </AppRuntimeContext>
      )}
    </GestureHandlerRootView>
  );
}
