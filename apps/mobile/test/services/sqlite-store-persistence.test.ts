import { DatabaseSync } from 'node:sqlite';

import { createStore } from 'tinybase/store';

import { createSqliteStorePersistence } from '../../src/services/sqlite-store-persistence';

// Node's SQLite behind the two expo-sqlite methods in use, so that tinybase's real SQL runs.
const mockDatabases = new Map<string, DatabaseSync>();
const mockOpenDatabase = (fileName: string) => {
  const database = mockDatabases.get(fileName) ?? new DatabaseSync(':memory:');
  mockDatabases.set(fileName, database);
  return {
    getAllAsync: async (sql: string, params: string[]) => database.prepare(sql).all(...params),
    getFirstAsync: async (sql: string, params: string[]) => database.prepare(sql).get(...params) ?? null,
  };
};
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async (fileName: string) => mockOpenDatabase(fileName),
}));

async function openStore(name: 'user-data' | 'feed-cache' = 'user-data') {
  const store = createStore();
  return { store, ...(await createSqliteStorePersistence().createPersister(name, store)) };
}

async function saveValue(value: string) {
  const { store, save } = await openStore();
  store.setValue('key', value);
  await save();
}

afterEach(() => mockDatabases.clear());

test('loads a database that was never saved to as an empty store', async () => {
  const { store, load } = await openStore();

  await load();

  expect(store.getContent()).toEqual([{}, {}]);
});

test('loads what was saved last', async () => {
  await saveValue('first');
  await saveValue('second');
  const { store, load } = await openStore();

  await load();

  expect(store.getValues()).toEqual({ key: 'second' });
});

test('keeps each store in a file of its own', async () => {
  await openStore('user-data');
  await openStore('feed-cache');

  expect([...mockDatabases.keys()]).toEqual(['user-data.db', 'feed-cache.db']);
});

test('rejects a load of damaged content', async () => {
  await saveValue('first');
  mockDatabases.get('user-data.db')?.exec(`UPDATE tinybase SET store = '[{'`);
  const { load } = await openStore();

  await expect(load()).rejects.toThrow(/JSON/);
});

test('rejects a save that fails, and saves again afterwards', async () => {
  const { store, save } = await openStore();
  const database = mockDatabases.get('user-data.db');
  store.setValue('key', 'value');
  database?.exec('PRAGMA query_only = ON');
  await expect(save()).rejects.toMatchObject({ message: expect.stringContaining('readonly') });

  database?.exec('PRAGMA query_only = OFF');
  await save();

  expect(database?.prepare('SELECT store FROM tinybase').get()?.store).toBe('[{},{"key":"value"}]');
});
