import { MINUTE_MS } from '@festival-tables/domain';
import { TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import { beforeEach, expect, test } from 'vitest';

import { setUpTestDatabase } from '../support/test-database.ts';
import { buildSeparateListings, startNotificationFixture } from './notification-fixture.ts';

const testDatabase = await setUpTestDatabase();
const { database } = testDatabase;

let fixture;
beforeEach(async () => {
  fixture = await startNotificationFixture(testDatabase);
});

async function endWindowAndListSummaries() {
  await fixture.waitForDelivery();
  fixture.clock.advanceBy(10 * MINUTE_MS);
  await fixture.advanceUntil(() => fixture.countRows('pending_summaries'), 0);
  return (await fixture.waitForDelivery()).filter(({ data }) => 'alertId' in data);
}

function updateListing(id, fields) {
  return database.updateTable('listings').set(fields).where('id', '=', id).execute();
}

test('sends the 5 earliest groups of a burst', async () => {
  await fixture.createAlert();

  await fixture.openListings(buildSeparateListings(8).reverse());

  const messages = await fixture.waitForDelivery();
  expect(messages.map(({ data }) => data.listingId).sort()).toEqual([
    'listing-1',
    'listing-2',
    'listing-3',
    'listing-4',
    'listing-5',
  ]);
});

test.each([
  ['withholds a sixth match just before the window ends', 10 * MINUTE_MS - 1, 5],
  ['sends a sixth match when the window has ended', 10 * MINUTE_MS, 6],
])('%s', async (_description, elapsedMs, expectedCount) => {
  await fixture.createAlert();
  await fixture.openListings(buildSeparateListings(5));
  fixture.clock.advanceBy(elapsedMs);

  await fixture.openListings([{ id: 'sixth' }]);

  expect(await fixture.waitForDelivery()).toHaveLength(expectedCount);
});

test('sets lastTriggeredAt for a withheld match', async () => {
  await fixture.createAlert();
  await fixture.openListings(buildSeparateListings(5));
  fixture.clock.advanceBy(MINUTE_MS);

  await fixture.openListings([{ id: 'sixth' }]);

  expect(await database.selectFrom('alertActivity').select('lastTriggeredAt').execute()).toEqual([
    { lastTriggeredAt: new Date(TEST_NOW_MS + MINUTE_MS) },
  ]);
});

async function openListingForCappedAndUncappedAlert() {
  const userId = await fixture.createUser();
  await fixture.createAlert({ userId });
  await fixture.createAlert({ userId, slots: ['midday'] });
  await fixture.openListings(buildSeparateListings(5));
  await fixture.openListings([{ id: 'midday', slot: 'midday' }]);
}

test('notifies while one of the matching alerts is under the cap', async () => {
  await openListingForCappedAndUncappedAlert();

  expect(await fixture.waitForDelivery()).toHaveLength(6);
});

test('does not summarize a table that another alert announced', async () => {
  await openListingForCappedAndUncappedAlert();

  expect(await endWindowAndListSummaries()).toEqual([]);
});

test('combines the extra matches into one summary when the window ends', async () => {
  const alertId = await fixture.createAlert({ slots: ['evening'] });
  await fixture.openListings(buildSeparateListings(6));
  await fixture.openListings([{ id: 'area-1' }, { id: 'area-2' }]);

  expect(await endWindowAndListSummaries()).toMatchObject([
    { title: '+3 more tables', body: 'Tent A · evening', data: { alertId } },
  ]);
});

test('sends only the summary whose window has ended', async () => {
  await fixture.createAlert({ device: { pushToken: 'ended' } });
  await fixture.createAlert({ device: { pushToken: 'running' }, tentIds: ['tent-b'] });
  await fixture.openListings(buildSeparateListings(6));
  fixture.clock.advanceBy(9 * MINUTE_MS);
  await fixture.openListings(buildSeparateListings(6, { id: 'other', tentId: 'tent-b' }));

  fixture.clock.advanceBy(MINUTE_MS);
  await fixture.advanceUntil(() => fixture.countRows('pending_summaries'), 1);

  const messages = await fixture.waitForDelivery();
  expect(messages.filter(({ data }) => 'alertId' in data)).toMatchObject([{ to: 'ended' }]);
});

test.each([
  ['is gone', { status: 'gone', goneAt: new Date(TEST_NOW_MS) }],
  ['is stale', { lastSeenAt: new Date(TEST_NOW_MS - 25 * MINUTE_MS) }],
  ['has ended', { date: '2026-09-19', startTime: '08:00', endTime: '09:45' }],
])('does not count a withheld table that %s', async (_description, fields) => {
  await fixture.createAlert();
  await fixture.openListings(buildSeparateListings(7));

  await updateListing('listing-7', fields);

  expect(await endWindowAndListSummaries()).toMatchObject([{ title: '+1 more table' }]);
});

test('does not count a withheld table that the edited alert no longer matches', async () => {
  await fixture.createAlert();
  await fixture.openListings(buildSeparateListings(7));

  await database
    .updateTable('alerts')
    .set({ dates: ['2026-09-26'] })
    .execute();

  expect(await endWindowAndListSummaries()).toMatchObject([{ title: '+1 more table' }]);
});

test.each([
  ['every withheld table is gone', () => updateListing('listing-6', { status: 'gone', goneAt: new Date() })],
  ['the alert is paused', () => database.updateTable('alerts').set({ enabled: false }).execute()],
  ['the alert is deleted', () => database.deleteFrom('alerts').execute()],
])('sends no summary when %s', async (_description, applyChange) => {
  await fixture.createAlert();
  await fixture.openListings(buildSeparateListings(6));

  await applyChange();

  expect(await endWindowAndListSummaries()).toEqual([]);
});

test('two instances send a summary once', async () => {
  await startNotificationFixture(testDatabase, { clock: fixture.clock, ios: fixture.ios });
  await fixture.createAlert();
  await fixture.openListings(buildSeparateListings(6));

  expect(await endWindowAndListSummaries()).toHaveLength(1);
});
