import { expect, test } from 'vitest';

import { setUpTestDatabase } from '../support/test-database.ts';
import { buildPortalTent, buildShift, listGaps, startWatcherFixture } from './watcher-fixture.ts';

const testDatabase = await setUpTestDatabase();

const API_TENTS = ['tent-a', 'tent-b', 'tent-c', 'tent-d'].map((id) => buildPortalTent(id));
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

test.each([
  [300, 300_000],
  [undefined, 120_000],
])(
  'a 429 with Retry-After %s pauses every tent of the limiter for %i ms',
  async (retryAfter, expectedPauseMs) => {
    await using watcher = await startWatcherFixture(testDatabase, { tents: API_TENTS });
    await watcher.runMinutes(1);

    watcher.portal.injectFault({ type: 'rate-limit', requestCount: 1, retryAfter });
    await watcher.runMinutes(7);

    const [refusedAtMs] = watcher.listRequestTimes({ status: 429 });
    const nextRequestAtMs = watcher.listRequestTimes({}).find((timeMs) => timeMs > refusedAtMs);
    expect(nextRequestAtMs - refusedAtMs).toBe(expectedPauseMs);
  },
);

test.each(['hang', 'rate-limit', 'challenge'])('a %s on one limiter does not delay another', async (type) => {
  const tents = [buildPortalTent('tent-a'), buildPortalTent('tent-b', 'festzelt-livewire')];
  await using watcher = await startWatcherFixture(testDatabase, {
    tents,
    untrackedTentId: type === 'hang' ? 'tent-a' : undefined,
  });
  watcher.portal.injectFault({ type });

  await watcher.runMinutes(5);

  expect(Math.max(...listGaps(watcher.listRequestTimes({ tentId: 'tent-b', kind: 'index' })))).toBe(60_000);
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
