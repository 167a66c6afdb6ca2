import type { FeedSnapshot } from '@festival-tables/domain';

import type { Services } from '../../src/services/services';
import { createFakeAccountApi, type FakeAccountApi } from './fake-account-api';
import { createFakeClock } from './fake-clock';
import {
  createFakeAppLifecycle,
  createFakeConnectivity,
  type FakeAppLifecycle,
  type FakeConnectivity,
} from './fake-device-state';
import { createFakeFeedSource, type FakeFeedSource } from './fake-feed-source';
import { createFakeFilePicker, type FakeFilePicker } from './fake-file-picker';
import { createFakeNotifications, type FakeNotifications } from './fake-notifications';
import { createFakeScreenReader } from './fake-screen-reader';
import { createFakeSecureStorage, type FakeSecureStorage } from './fake-secure-storage';
import {
  createFakeStorePersistence,
  type FakeStorePersistence,
  type StoreSeed,
} from './fake-store-persistence';
import { createRecordingServices, type RecordingServices } from './recording-services';
import { buildSampleFeed } from './sample-feeds';

export interface FakeServices extends Omit<Services, keyof RecordingServices>, RecordingServices {
  accountApi: FakeAccountApi;
  appLifecycle: FakeAppLifecycle;
  connectivity: FakeConnectivity;
  feedSource: FakeFeedSource;
  filePicker: FakeFilePicker;
  notifications: FakeNotifications;
  secureStorage: FakeSecureStorage;
  storePersistence: FakeStorePersistence;
}

export interface FakeServiceOverrides extends Partial<FakeServices> {
  /** What the default `feedSource` serves. Defaults to the sample feed. */
  feed?: FeedSnapshot;
  /** What the default `storePersistence` holds. Onboarding is complete unless it says otherwise. */
  seed?: StoreSeed;
}

/** By default: an English phone that is online, allows notifications and starts at `TEST_NOW`. */
export function createFakeServices({ feed, seed, ...overrides }: FakeServiceOverrides = {}): FakeServices {
  const clock = overrides.clock ?? createFakeClock();
  let uuidCount = 0;
  return {
    ...createRecordingServices(),
    accountApi: createFakeAccountApi(),
    appLifecycle: createFakeAppLifecycle(),
    clock,
    connectivity: createFakeConnectivity(),
    feedSource: createFakeFeedSource(feed ?? buildSampleFeed(clock.now()), clock),
    filePicker: createFakeFilePicker(),
    notifications: createFakeNotifications(),
    screenReader: createFakeScreenReader(),
    secureStorage: createFakeSecureStorage(),
    storePersistence: createFakeStorePersistence({ isOnboardingComplete: true, ...seed }),
    createUuid: () => `00000000-0000-4000-a000-${String(++uuidCount).padStart(12, '0')}`,
    getLanguage: () => 'en',
    ...overrides,
  };
}
