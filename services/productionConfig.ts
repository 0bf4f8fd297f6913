import type { FirebaseOptions } from 'firebase/app';

import type { AppConfig } from './dependencies';

function requireVariable(name: string, value: string | undefined): string {
  if (!value) throw new Error(`The environment variable ${name} must be set when the app is built`);
  return value;
}

function requireBaseUrl(name: string, value: string | undefined): string {
  return requireVariable(name, value).replace(/\/+$/, '');
}

/** Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions, so each is spelled out. */
export function readProductionConfig(): { config: AppConfig; firebaseOptions: FirebaseOptions } {
  return {
    config: {
      publicBaseUrl: requireBaseUrl('EXPO_PUBLIC_BASE_URL', process.env.EXPO_PUBLIC_BASE_URL),
      functionsBaseUrl: requireBaseUrl(
        'EXPO_PUBLIC_FUNCTIONS_URL',
        process.env.EXPO_PUBLIC_FUNCTIONS_URL,
      ),
      supportEmail: requireVariable(
        'EXPO_PUBLIC_SUPPORT_EMAIL',
        process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
      ),
    },
    firebaseOptions: {
      projectId: requireVariable(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
      apiKey: requireVariable(
        'EXPO_PUBLIC_FIREBASE_API_KEY',
        process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      ),
    },
  };
}
