import { TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { createWatcherStore } from '../../src/watcher/watcher-store.ts';
import { buildFestival, buildFestivalTent, buildListingRow } from '../support/builders.ts';
import { setUpTestDatabase } from '../support/test-database.ts';
import { buildShift, startWatcherFixture } from './watcher-fixture.ts';

const testDatabase = await setUpTestDatabase();
const { database } = testDatabase;

function saveListing(store, id) {
  const readAt = new Date(TEST_NOW_MS);
  const state = { tentId: 'tent-a', status: 'ok', lastSuccessfulReadAt: readAt, pausedUntil: null };
  const read = { listings: [buildListingRow({ id })], skippedRows: [], coversEntry: () => false, readAt };
  return store.saveRead(buildFestivalTent(), state, read);
}

/** Watches a tent with one free table, which the database refuses until `acceptListings` is called. */
async function watchWithRefusingDatabase() {
  const acceptListings = () => sql`alter table listings drop constraint if exists refusal`.execute(database);
  await sql`alter table listings add constraint refusal check (false)`.execute(database);
  onTestFinished(acceptListings);
  const watcher = await startWatcherFixture(testDatabase);
  watcher.portal.setShifts([buildShift(21)]);
  return { ...watcher, acceptListings };
}

test('a stopped watcher finishes the write in progress and discards the reads that wait behind it', async () => {
  const controller = new AbortController();
  const store = createWatcherStore({
    database,
    festival: buildFestival(),
    signal: controller.signal,
    notifyMatchingAlerts: async () => controller.abort(),
  });

  await Promise.allSettled([saveListing(store, 'in-progress'), saveListing(store, 'waiting')]);

  expect(await database.selectFrom('listings').select('id').execute()).toEqual([{ id: 'in-progress' }]);
});

test('a tent whose details cannot be stored does not become ok', async () => {
  await using watcher = await watchWithRefusingDatabase();

  await watcher.runMinutes(5);

  expect(await watcher.getTentStatus()).toBe('unreachable');
});

test('a read that cannot be stored is reported to the operator', async () => {
  await using watcher = await watchWithRefusingDatabase();

  await watcher.runMinutes(0.5);

  expect(watcher.reportError).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ code: '23514' }), {
    tentId: 'tent-a',
  });
});

test('a table whose read could not be stored notifies once after the next read', async () => {
  await using watcher = await watchWithRefusingDatabase();
  await watcher.addUser({ tentIds: ['tent-a'] });
  await watcher.runMinutes(0.5);

  await watcher.acceptListings();
  await watcher.runMinutes(3);

  expect(watcher.messages).toHaveLength(1);
});
