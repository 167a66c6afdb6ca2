import { ANDROID_CHANNEL_ID } from '@festival-tables/domain';
import type { ExpoConfig } from 'expo/config';

import { parseBuildSettings } from './plugins/build-settings.ts';
import { PRIVACY_MANIFEST } from './plugins/privacy-manifest.ts';
import { getAppGroup, URL_SCHEME } from './src/features/widget/widget-constants.ts';
import { COLORS } from './src/ui/tokens.ts';

const LANGUAGES = ['en', 'de'];

// Expo's template and the libraries request these, and the app uses none of them.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

export default function buildAppConfig(): ExpoConfig {
  const settings = parseBuildSettings(process.env);
  return {
    name: 'Festival Tables',
    slug: 'festival-tables',
    version: '1.0.0',
    scheme: URL_SCHEME,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: settings.bundleId,
      appleTeamId: settings.appleTeamId,
      icon: {
        light: './assets/icon.png',
        dark: './assets/icon-dark.png',
        tinted: './assets/icon-tinted.png',
      },
      config: { usesNonExemptEncryption: false },
      entitlements: {
        'com.apple.security.application-groups': [getAppGroup(settings.bundleId)],
        'com.apple.developer.usernotifications.time-sensitive': true,
      },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: settings.bundleId,
      googleServicesFile: settings.googleServicesFile,
      adaptiveIcon: {
        backgroundImage: './assets/adaptive-background.png',
        foregroundImage: './assets/adaptive-foreground.png',
        monochromeImage: './assets/adaptive-foreground.png',
      },
      permissions: ['android.permission.POST_NOTIFICATIONS'],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: [
      'expo-router',
      // The app reads its language when it mounts, so Android must recreate the activity after a change.
      ['expo-localization', { supportedLocales: LANGUAGES, allowDynamicLocaleChangesAndroid: false }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-notifications',
        {
          icon: './assets/notification.png',
          color: COLORS.light.action,
          defaultChannel: ANDROID_CHANNEL_ID,
          mode: settings.isRelease ? 'production' : 'development',
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 180,
          backgroundColor: COLORS.light.header,
          dark: { image: './assets/splash.png', backgroundColor: COLORS.dark.header },
        },
      ],
      ['./plugins/with-widgets.ts', { apiUrl: settings.apiUrl, bundleId: settings.bundleId }],
      ...(settings.isRelease ? ['./plugins/with-required-google-services.ts'] : []),
      // The plugin only uploads source maps and debug symbols. It does not start Sentry.
      ...(settings.sentryDsn === undefined ? [] : ['@sentry/react-native/expo']),
    ],
    extra: {
      apiUrl: settings.apiUrl,
      sentryDsn: settings.sentryDsn,
      eas: { projectId: settings.easProjectId },
    },
  };
}
