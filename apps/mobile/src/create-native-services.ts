import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { AppSettings } from './app-settings';
import { createAndroidHomeWidget } from './features/widget/android-home-widget';
import { createIosHomeWidget } from './features/widget/ios-home-widget';
import { createI18n } from './i18n/create-i18n';
import { createNativeAppLifecycle } from './services/app-lifecycle';
import { createNativeBrowser } from './services/browser';
import { createNativeConnectivity } from './services/connectivity';
import { createSentryErrorReporter } from './services/error-reporter';
import { createNativeFilePicker } from './services/file-picker';
import { createNativeHaptics } from './services/haptics';
import { createHttpAccountApi } from './services/http-account-api';
import { createHttpFeedSource } from './services/http-feed-source';
import { getDeviceLanguage } from './services/language';
import { createNativeNotifications } from './services/notifications';
import { createNativeScreenReader } from './services/screen-reader';
import { createNativeSecureStorage } from './services/secure-storage';
import type { Services } from './services/services';
import { createNativeSharing } from './services/sharing';
import { createSqliteStorePersistence } from './services/sqlite-store-persistence';

export function createNativeServices({ apiUrl, sentryDsn }: AppSettings): Services {
  const appLifecycle = createNativeAppLifecycle();
  const clock = { now: () => Date.now() };
  return {
    accountApi: createHttpAccountApi(apiUrl),
    appLifecycle,
    browser: createNativeBrowser(),
    clock,
    connectivity: createNativeConnectivity(apiUrl, appLifecycle),
    errorReporter: createSentryErrorReporter(sentryDsn),
    feedSource: createHttpFeedSource(apiUrl),
    filePicker: createNativeFilePicker(),
    haptics: createNativeHaptics(),
    homeWidget:
      Platform.OS === 'android'
        ? createAndroidHomeWidget({ apiUrl, clock, getLanguage: getDeviceLanguage })
        : createIosHomeWidget(),
    notifications: createNativeNotifications(createI18n(getDeviceLanguage()).t('notificationChannel.name')),
    screenReader: createNativeScreenReader(),
    secureStorage: createNativeSecureStorage(),
    sharing: createNativeSharing(),
    storePersistence: createSqliteStorePersistence(),
    createUuid: randomUUID,
    getLanguage: getDeviceLanguage,
  };
}
