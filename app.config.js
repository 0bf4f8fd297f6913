const { version } = require('./package.json');
const { ios: permissionTexts } = require('./locales/native/en.json');

// Expo reads this file without a TypeScript loader, so it repeats two colours of constants/theme.ts.
const SCREEN_BACKGROUND = '#FAF8F4';
const ACCENT_FILL = '#A34D2E';

// Absolute paths, because dev/app.config.js extends this file from another project root.
const resolvePath = (relativePath) => require.resolve(`./${relativePath}`);

const identifier = process.env.APP_IDENTIFIER || 'com.etala.app';
const publicBaseUrl = process.env.EXPO_PUBLIC_BASE_URL;
const linkHosts = publicBaseUrl ? [new URL(publicBaseUrl).hostname] : [];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Etala',
  slug: 'etala',
  scheme: 'etala',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: SCREEN_BACKGROUND,
  icon: resolvePath('assets/images/icon.png'),
  locales: {
    en: require('./locales/native/en.json'),
    fr: require('./locales/native/fr.json'),
  },
  ios: {
    bundleIdentifier: identifier,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationQueriesSchemes: ['whatsapp'] },
  },
  android: {
    package: identifier,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON || undefined,
    // A restored copy of the outbox and the sign-in tokens would act as a second, stale phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolvePath('assets/images/adaptive-icon.png'),
      monochromeImage: resolvePath('assets/images/monochrome-icon.png'),
      backgroundColor: SCREEN_BACKGROUND,
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: ['/s/', '/i/'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
    blockedPermissions: [
      'RECORD_AUDIO',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_AUDIO',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    [
      'expo-splash-screen',
      {
        image: resolvePath('assets/images/splash-icon.png'),
        imageWidth: 180,
        backgroundColor: SCREEN_BACKGROUND,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: permissionTexts.NSPhotoLibraryAddUsageDescription,
        granularPermissions: [],
      },
    ],
    [
      'expo-notifications',
      { icon: resolvePath('assets/images/notification-icon.png'), color: ACCENT_FILL },
    ],
    resolvePath('plugins/withoutForcedDarkMode.js'),
    resolvePath('plugins/withStorageLimit.js'),
    resolvePath('plugins/withWhatsAppQueries.js'),
  ],
  experiments: { reactCompiler: true, typedRoutes: true },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID || undefined } },
};
