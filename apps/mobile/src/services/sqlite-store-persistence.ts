import { openDatabaseAsync } from 'expo-sqlite';
import { createExpoSqlitePersister } from 'tinybase/persisters/persister-expo-sqlite';

import type { StorePersistence } from './store-persistence';

const TABLE_NAME = 'tinybase';

/** Keeps each store as one JSON row in a database file of its own. */
export function createSqliteStorePersistence(): StorePersistence {
  return {
    async createPersister(name, store) {
      const database = await openDatabaseAsync(`${name}.db`);
      // tinybase's `load` and `save` resolve after a failure unless `onIgnoredError` throws.
      const persister = createExpoSqlitePersister(store, database, TABLE_NAME, undefined, (error) => {
        throw error;
      });

      return {
        async load() {
          // tinybase reports a database that was never saved to as invalid content.
          const table = await database.getFirstAsync('SELECT 1 FROM sqlite_master WHERE name = ?', [
            TABLE_NAME,
          ]);
          if (table) await persister.load();
        },
        async save() {
          await persister.save();
        },
      };
    },
  };
}
