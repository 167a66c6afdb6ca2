import { DAY_MS } from '@festival-tables/domain';
import { TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import { beforeEach, expect, test } from 'vitest';

import { deleteObsoleteRecords } from '../../src/notifications/notification-retention.ts';
import { setUpTestDatabase } from '../support/test-database.ts';
import { startNotificationFixture } from './notification-fixture.ts';

const testDatabase = await setUpTestDatabase();
const { database } = testDatabase;

let fixture;
beforeEach(async () => {
  fixture = await startNotificationFixture(testDatabase);
  await fixture.createAlert();
  await fixture.openListings([
    { id: 'area-1', date: '2026-10-04' },
    { id: 'area-2', date: '2026-10-04' },
  ]);
  await fixture.waitForDelivery();
});

test('causes no repeat for a listing that has been open for two weeks', async () => {
  await database.deleteFrom('listings').where('id', '=', 'area-2').execute();
  fixture.clock.advanceBy(14 * DAY_MS);

  await deleteObsoleteRecords(database);
  await fixture.openListings([{ id: 'area-1' }]);

  expect(await fixture.waitForDelivery()).toHaveLength(1);
});

test('deletes an opening whose listings were deleted', async () => {
  await database.deleteFrom('listings').execute();

  await deleteObsoleteRecords(database);

  expect(await fixture.countRows('openings')).toBe(0);
});

test('deletes an opening whose listings have a new firstSeenAt', async () => {
  await database
    .updateTable('listings')
    .set({ firstSeenAt: new Date(TEST_NOW_MS + DAY_MS) })
    .execute();

  await deleteObsoleteRecords(database);

  expect(await fixture.countRows('openings')).toBe(0);
});

test("deletes a deleted user's alert activity", async () => {
  await database.deleteFrom('users').execute();

  await deleteObsoleteRecords(database);

  expect(await fixture.countRows('alert_activity')).toBe(0);
});
