import { Stack, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { FailureMessage } from '@/components/DataState';
import { Screen, SheetProvider, ToastProvider } from '@/components/ui';
import { PushPermissionPrompt, usePushHandling } from '@/features/notifications';

// A screen opened by a link has the tabs beneath it, so Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return (
    <Screen>
      <FailureMessage error={error} onRetry={() => void retry()} />
    </Screen>
  );
}

export default function RootLayout() {
  useEffect(() => SplashScreen.hide(), []);
  usePushHandling();

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ToastProvider>
          <SheetProvider>
            <StatusBar style="dark" />
            <Stack screenOptions={{ headerShown: false }} />
            <PushPermissionPrompt />
          </SheetProvider>
        </ToastProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
