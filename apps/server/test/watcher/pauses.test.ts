import { expect, test } from 'vitest';

import { setUpTestDatabase } from '../support/test-database.ts';
import { API_TENTS, buildPortalTent, listGaps, startWatcherFixture } from './watcher-fixture.ts';

const testDatabase = await setUpTestDatabase();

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

test("a pause of 5 s delays another tent's index by at most 5 s", async () => {
  await using watcher = await startWatcherFixture(testDatabase, { tents: API_TENTS });
  await watcher.runMinutes(1.5);

  watcher.portal.injectFault({ type: 'rate-limit', requestCount: 1, retryAfter: 5 });
  await watcher.runMinutes(3);

  expect(
    Math.max(...listGaps(watcher.listRequestTimes({ tentId: 'tent-b', kind: 'index' }))),
  ).toBeLessThanOrEqual(65_000);
});

test('pauses for a day when Retry-After is 30 years', async () => {
  await using watcher = await startWatcherFixture(testDatabase);
  watcher.portal.injectFault({ type: 'rate-limit', requestCount: 1, retryAfter: 946_080_000 });
  await watcher.runMinutes(1);

  const { pausedUntil } = await testDatabase.database.selectFrom('tentStates').selectAll().executeTakeFirst();

  expect(pausedUntil.getTime() - watcher.listRequestTimes({ status: 429 })[0]).toBe(86_400_000);
});
