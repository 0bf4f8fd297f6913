import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { addNetworkStateListener } from 'expo-network';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ComponentProps } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';

import { FONT_ASSETS } from '@/constants/fontAssets';
import { ServicesContext } from '@/hooks/useServices';
import type { AppDependencies } from '@/services/dependencies';
import { startAppServices, type AppServices } from '@/state/appServices';

type ExpoRootProps = ComponentProps<typeof ExpoRoot>;

interface AppRootProps {
  dependencies: AppDependencies;
  routeContext: ExpoRootProps['context'];
  /** The initial URL. Without it, expo-router uses the link that opened the app. */
  location?: ExpoRootProps['location'];
}

function useStartedServices(dependencies: AppDependencies): AppServices | null {
  const [services, setServices] = useState<AppServices | null>(null);
  useEffect(() => {
    const startup = startAppServices(dependencies);
    void startup.then(setServices);
    return () => void startup.then((started) => started.stop());
  }, [dependencies]);
  return services;
}

function useSyncOnForegroundAndReconnect(services: AppServices | null): void {
  useEffect(() => {
    if (!services) return;
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      if (appState === 'active') services.syncNow();
    });
    const networkSubscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) services.syncNow();
    });
    return () => {
      appStateSubscription.remove();
      networkSubscription.remove();
    };
  }, [services]);
}

/** What every entry point mounts. The splash screen stays until the routes render. */
export function AppRoot({ dependencies, routeContext, location }: AppRootProps) {
  const services = useStartedServices(dependencies);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  useSyncOnForegroundAndReconnect(services);

  if (!services || !(areFontsLoaded || fontError)) return null;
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
