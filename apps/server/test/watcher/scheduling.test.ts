import { expect, test } from 'vitest';

import { insertAlerts, insertUsers } from '../../dev/seed-accounts.ts';
import { setUpTestDatabase } from '../support/test-database.ts';
import { API_TENTS, buildPortalTent, buildShift, listGaps, startWatcherFixture } from './watcher-fixture.ts';

const testDatabase = await setUpTestDatabase();
const { database } = testDatabase;

const TEN_SHIFTS = Array.from({ length: 10 }, (_, index) => buildShift(21 + index));

/** Every tent has more due entries than its limiter can read. */
async function watchBusyTents(tents) {
  const watcher = await startWatcherFixture(testDatabase, { tents });
  await watcher.addUser({ slots: ['midday'] });
  for (const { id } of tents) watcher.simulator.getPortal(id).setShifts(TEN_SHIFTS);
  await watcher.runMinutes(8);
  return watcher;
}

test.each([
  ['four API tents', API_TENTS],
  ['a Livewire tent', [buildPortalTent('tent-a', 'festzelt-livewire')]],
])('reads the index of %s at least every 60 s under load', async (_, tents) => {
  await using watcher = await watchBusyTents(tents);

  const gaps = tents.flatMap(({ id }) => listGaps(watcher.listRequestTimes({ tentId: id, kind: 'index' })));

  expect(Math.max(...gaps)).toBe(60_000);
});

test('keeps 3 s between the requests of all API tents, also across a restart', async () => {
  await using watcher = await watchBusyTents(API_TENTS);

  await watcher.restartPolling();
  await watcher.runMinutes(1);

  expect(Math.min(...listGaps(watcher.listRequestTimes({})))).toBe(3000);
});

test('reads a new entry right after the index that lists it', async () => {
  await using watcher = await watchBusyTents([buildPortalTent('tent-a', 'festzelt-livewire')]);
  const requestCount = watcher.simulator.requests.length;

  watcher.portal.setShifts([...TEN_SHIFTS, buildShift(20)]);
  await watcher.runMinutes(2);

  const requests = watcher.simulator.requests.slice(requestCount);
  const nextIndex = requests.findIndex((request) => request.kind === 'index') + 1;
  expect(requests.slice(nextIndex, nextIndex + 2)).toMatchObject([
    { entryId: '2026-09-20' },
    { entryId: '2026-09-20' },
  ]);
});

test('reads the entry with an alert first after a start', async () => {
  await insertAlerts(database, await insertUsers(database, 1, { nowMs: 0 }), [{ dates: ['2026-09-30'] }]);
  await using watcher = await startWatcherFixture(testDatabase);
  watcher.portal.setShifts(TEN_SHIFTS);

  await watcher.runMinutes(1);

  expect(watcher.simulator.requests.find(({ kind }) => kind === 'details').entryId).toBe('3000');
});

test('reads an entry right after the index shows another booking type', async () => {
  await using watcher = await startWatcherFixture(testDatabase);
  watcher.portal.setShifts([buildShift(21, [1], { isInstant: true })]);
  await watcher.runMinutes(1);

  watcher.portal.setShifts([buildShift(21, [1], { isInstant: false })]);
  await watcher.runMinutes(1);

  expect((await watcher.getFeed()).listings).toMatchObject([{ bookingType: 'request' }]);
});

test('spends no request on the entries before yesterday', async () => {
  await using watcher = await startWatcherFixture(testDatabase, {
    startMs: Date.parse('2026-09-22T22:10:00Z'),
  });
  watcher.portal.setShifts([buildShift(21), buildShift(22), buildShift(23)]);

  await watcher.runMinutes(1);

  const detailsRequests = watcher.simulator.requests.filter(({ kind }) => kind === 'details');
  expect(detailsRequests.map(({ entryId }) => entryId)).toEqual(['2200', '2300']);
});

test('re-reads an entry with an alert every minute and one without every five', async () => {
  await using watcher = await startWatcherFixture(testDatabase);
  await watcher.addUser({ dates: ['2026-09-21'] });
  watcher.portal.setShifts([buildShift(21), buildShift(22)]);

  await watcher.runMinutes(12);

  const getLastGapMinutes = (entryId) =>
    Math.round(listGaps(watcher.listRequestTimes({ entryId })).at(-1) / 60_000);
  expect([getLastGapMinutes('2100'), getLastGapMinutes('2200')]).toEqual([1, 5]);
});

test('backs off a failing entry from one interval up to ten', async () => {
  await using watcher = await startWatcherFixture(testDatabase);
  watcher.portal.setShifts([buildShift(21)]);
  watcher.portal.injectFault({ type: 'server-error', kind: 'details' });

  await watcher.runMinutes(37);

  const gaps = listGaps(watcher.listRequestTimes({ kind: 'details' }));
  expect(gaps.map((gapMs) => Math.round(gapMs / 60_000))).toEqual([1, 2, 4, 8, 10, 10]);
});

test('sends no request after the season', async () => {
  await using watcher = await startWatcherFixture(testDatabase, {
    startMs: Date.parse('2026-10-04T22:00:00Z'),
  });

  await watcher.runMinutes(5);

  expect(watcher.simulator.requests).toEqual([]);
});

test('polls before the season', async () => {
  await using watcher = await startWatcherFixture(testDatabase, {
    startMs: Date.parse('2026-04-01T12:00:00Z'),
  });
  watcher.portal.setShifts([buildShift(21)]);

  await watcher.runMinutes(1);

  expect(await watcher.listTables()).toEqual(['21 Area 1']);
});

test('starts the limiters 200 ms apart', async () => {
  const tents = ['tent-a', 'tent-b'].map((id) => buildPortalTent(id, 'festzelt-livewire'));
  await using watcher = await startWatcherFixture(testDatabase, { tents });

  await watcher.runMinutes(1);

  expect(listGaps(watcher.listRequestTimes({ kind: 'robots' }))).toEqual([200]);
});
