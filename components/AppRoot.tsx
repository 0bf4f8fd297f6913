import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ComponentProps } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';

import { FONT_ASSETS } from '@/constants/fontAssets';
import { ServicesContext } from '@/hooks/useServices';
import type { AppDependencies } from '@/services/dependencies';
import { subscribeToReconnects } from '@/services/device/network';
import { startAppServices, type AppServices } from '@/state/appServices';

import { StartupFailureScreen } from './StartupFailureScreen';

type ExpoRootProps = ComponentProps<typeof ExpoRoot>;

interface AppRootProps {
  dependencies: AppDependencies;
  routeContext: ExpoRootProps['context'];
  /** The initial URL. Without it, expo-router uses the link that opened the app. */
  location?: ExpoRootProps['location'];
}

function useStartedServices(dependencies: AppDependencies) {
  const [services, setServices] = useState<AppServices | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const startup = startAppServices(dependencies).catch((error: unknown) => {
      console.warn(`startAppServices failed with retryCount ${retryCount}`, error);
      setHasFailed(true);
      return null;
    });
    void startup.then(setServices);
    return () => void startup.then((started) => started?.stop());
  }, [dependencies, retryCount]);

  function retry() {
    setHasFailed(false);
    setRetryCount(retryCount + 1);
  }

  return { services, hasFailed, retry };
}

function useSyncOnForegroundAndReconnect(services: AppServices | null): void {
  useEffect(() => {
    if (!services) return;
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') services.syncNow();
    });
    const unsubscribeFromReconnects = subscribeToReconnects(services.syncNow);
    return () => {
      appStateSubscription.remove();
      unsubscribeFromReconnects();
    };
  }, [services]);
}

/** What every entry point mounts. The splash screen stays until the routes render. */
export function AppRoot({ dependencies, routeContext, location }: AppRootProps) {
  const { services, hasFailed, retry } = useStartedServices(dependencies);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  useSyncOnForegroundAndReconnect(services);

  if (!areFontsLoaded && !fontError) return null;
  if (!services) return hasFailed ? <StartupFailureScreen onRetry={retry} /> : null;
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <QueryClientProvider client={services.queryClient}>
          <ExpoRoot context={routeContext} location={location} />
        </QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
