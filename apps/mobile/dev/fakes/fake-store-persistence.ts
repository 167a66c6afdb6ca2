import type { Alert } from '@festival-tables/domain';
import { createStore } from 'tinybase/store';

import type { StoreName, StorePersistence } from '../../src/services/store-persistence';
import type { StoredAlert } from '../../src/store/alert-table';
import { createAppData, type StoredValues } from '../../src/store/app-data';

/** What the phone holds before the app starts. An alert is synced and not deleted unless it says otherwise. */
export interface StoreSeed extends Partial<StoredValues> {
  alerts?: readonly (Alert & Partial<StoredAlert>)[];
}

export interface FakeStorePersistence extends StorePersistence {
  /** The saved JSON of each store. */
  savedContents: Map<StoreName, string>;
  failsToLoad: boolean;
  failsToSave: boolean;
}

export function createFakeStorePersistence(seed: StoreSeed = {}): FakeStorePersistence {
  const persistence: FakeStorePersistence = {
    savedContents: serializeSeed(seed),
    failsToLoad: false,
    failsToSave: false,
    createPersister: (name, store) =>
      Promise.resolve({
        load() {
          if (persistence.failsToLoad) return Promise.reject(new Error(`Cannot read store "${name}"`));
          const json = persistence.savedContents.get(name);
          if (json !== undefined) store.setJson(json);
          return Promise.resolve();
        },
        save() {
          if (persistence.failsToSave) return Promise.reject(new Error(`Cannot write store "${name}"`));
          persistence.savedContents.set(name, store.getJson());
          return Promise.resolve();
        },
      }),
  };
  return persistence;
}

function serializeSeed({ alerts = [], ...values }: StoreSeed): Map<StoreName, string> {
  const userStore = createStore();
  const feedStore = createStore();
  for (const [name, value] of Object.entries(values)) {
    (name === 'feedCache' ? feedStore : userStore).setValue(name, JSON.stringify(value));
  }
  createAppData(userStore, feedStore).alerts.addAlerts(
    alerts.map((alert) => ({ serverSyncState: 'synced', isDeleted: false, ...alert })),
  );
  return new Map([
    ['user-data', userStore.getJson()],
    ['feed-cache', feedStore.getJson()],
  ]);
}
