import type { Language } from '@festival-tables/domain';

import type { AccountApi } from './account-api';
import type { AppLifecycle } from './app-lifecycle';
import type { Browser } from './browser';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { ErrorReporter } from './error-reporter';
import type { FeedSource } from './feed-source';
import type { FilePicker } from './file-picker';
import type { Haptics } from './haptics';
import type { HomeWidget } from './home-widget';
import type { Notifications } from './notifications';
import type { ScreenReader } from './screen-reader';
import type { SecureStorage } from './secure-storage';
import type { Sharing } from './sharing';
import type { StorePersistence } from './store-persistence';

/** Everything outside the app's own code. An entry point passes one set to `registerApp`. */
export interface Services {
  accountApi: AccountApi;
  appLifecycle: AppLifecycle;
  browser: Browser;
  clock: Clock;
  connectivity: Connectivity;
  errorReporter: ErrorReporter;
  feedSource: FeedSource;
  filePicker: FilePicker;
  haptics: Haptics;
  homeWidget: HomeWidget;
  notifications: Notifications;
  screenReader: ScreenReader;
  secureStorage: SecureStorage;
  sharing: Sharing;
  storePersistence: StorePersistence;
  createUuid: () => string;
  getLanguage: () => Language;
}
