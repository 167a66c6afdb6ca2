import { createStore, type Store } from 'tinybase/store';

import { createObservable, type Observable } from '../async/observable';
import { createRetryingTask, type RetryingTask } from '../async/retrying-task';
import type { Services } from '../services/services';
import { type AppData, createAppData } from './app-data';

const SCHEMA_VERSION = 1;
const SCHEMA_VERSION_VALUE_ID = 'schemaVersion';

export interface AppStore extends AppData {
  /** True while the user's latest changes exist in memory only. */
  hasSaveFailed: Observable<boolean>;
  retrySave: () => void;
}

export class NewerSchemaError extends Error {
  override readonly name = 'NewerSchemaError';
}

/** Loads the phone's data and saves each change. Rejects, having written nothing, when it cannot be read. */
export async function openAppStore({
  storePersistence,
  errorReporter,
}: Pick<Services, 'storePersistence' | 'errorReporter'>): Promise<AppStore> {
  const userStore = createStore();
  const feedStore = createStore();
  const [userPersister, feedPersister] = await Promise.all([
    storePersistence.createPersister('user-data', userStore),
    storePersistence.createPersister('feed-cache', feedStore),
  ]);
  // The next feed replaces a cache that cannot be read.
  await Promise.all([userPersister.load(), feedPersister.load().catch(errorReporter.reportError)]);
  upgradeSchema(userStore);

  const hasSaveFailed = createObservable(false);
  const userSaveTask = createRetryingTask(
    async () => {
      await userPersister.save();
      hasSaveFailed.set(false);
    },
    (error) => {
      if (!hasSaveFailed.get()) errorReporter.reportError(error);
      hasSaveFailed.set(true);
    },
  );
  const feedSaveTask = createRetryingTask(feedPersister.save, errorReporter.reportError);
  runOnChange(userStore, userSaveTask);
  runOnChange(feedStore, feedSaveTask);

  return {
    ...createAppData(userStore, feedStore),
    hasSaveFailed,
    retrySave: userSaveTask.requestRun,
  };
}

function upgradeSchema(store: Store): void {
  const version = store.getValue(SCHEMA_VERSION_VALUE_ID);
  if (typeof version === 'number' && version > SCHEMA_VERSION) {
    throw new NewerSchemaError(`The store has schema version ${version}; this app reads ${SCHEMA_VERSION}`);
  }
  store.setValue(SCHEMA_VERSION_VALUE_ID, SCHEMA_VERSION);
}

function runOnChange(store: Store, task: RetryingTask): void {
  store.addTablesListener(task.requestRun);
  store.addValuesListener(task.requestRun);
}
