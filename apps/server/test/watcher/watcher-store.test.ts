import { TEST_NOW } from '@festival-tables/domain/test/builders';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { FEED_CHANGE_CHANNEL } from '../../src/feed/feed-change.ts';
import { createWatcherStore } from '../../src/watcher/watcher-store.ts';
import { buildFestival, buildFestivalTent, buildListingRow } from '../support/builders.ts';
import { setUpTestDatabase } from '../support/test-database.ts';

const { database, databaseUrl } = await setUpTestDatabase();

const LISTING = buildListingRow();

async function countAnnouncements(offeredListingsByRead) {
  const listener = new pg.Client(databaseUrl);
  await listener.connect();
  onTestFinished(() => listener.end());
  let announcementCount = 0;
  listener.on('notification', () => announcementCount++);
  await listener.query(`listen ${FEED_CHANGE_CHANNEL}`);

  const store = createWatcherStore({
    database,
    festival: buildFestival(),
    notifyMatchingAlerts: async () => undefined,
  });
  const readAt = new Date(TEST_NOW);
  const state = { tentId: 'tent-a', status: 'ok', lastSuccessfulReadAt: readAt, pausedUntil: null };
  for (const listings of offeredListingsByRead) {
    await store.saveRead(buildFestivalTent(), state, {
      listings,
      skippedRows: [],
      coversEntry: () => true,
      readAt,
    });
  }

  // PostgreSQL sends the pending notifications before it finishes a query.
  await listener.query('select 1');
  return announcementCount;
}

test('announces a listing that opens, but not the reads that see it again', async () => {
  expect(await countAnnouncements([[LISTING], [LISTING], [LISTING]])).toBe(1);
});

test('announces a listing that goes, but not its first miss', async () => {
  await database.insertInto('listings').values(LISTING).execute();

  expect(await countAnnouncements([[], [], []])).toBe(1);
});
