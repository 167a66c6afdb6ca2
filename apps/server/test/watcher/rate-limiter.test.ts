import { setImmediate } from 'node:timers/promises';

import { PROPERTY_SEED } from '@festival-tables/domain/test/arbitraries';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { createManualClock } from '../../dev/manual-clock.ts';
import { createRateLimiter } from '../../src/watcher/rate-limiter.ts';

/** Queues every request at time 0 and returns the grants in order, as [kind, time]. */
async function listGrants(requests, firstSlotAtMs = 1000) {
  const clock = createManualClock(0);
  const limiter = createRateLimiter({
    minIntervalMs: 3000,
    firstSlotAtMs,
    clock,
    signal: new AbortController().signal,
  });
  const grants = [];
  for (const request of requests)
    void limiter.acquireSlot(request).then(() => grants.push([request.kind, clock.now()]));

  await setImmediate();
  while (grants.length < requests.length) {
    clock.advanceBy(clock.getNextWakeTime() - clock.now());
    await setImmediate();
  }
  return grants;
}

test('grants a due index, then new entries, then known entries', async () => {
  const grants = await listGrants([
    { kind: 'known-entry' },
    { kind: 'new-entry' },
    { kind: 'index', deadlineMs: 0 },
  ]);

  expect(grants).toEqual([
    ['index', 1000],
    ['new-entry', 4000],
    ['known-entry', 7000],
  ]);
});

test('holds an index request until its deadline', async () => {
  expect(await listGrants([{ kind: 'index', deadlineMs: 5000 }])).toEqual([['index', 5000]]);
});

test('grants an index request early when a details request would make it late', async () => {
  const grants = await listGrants([
    { kind: 'index', deadlineMs: 5000 },
    { kind: 'new-entry' },
    { kind: 'new-entry' },
  ]);

  expect(grants).toEqual([
    ['new-entry', 1000],
    ['index', 4000],
    ['new-entry', 7000],
  ]);
});

test('rejects a waiting request when its signal aborts', async () => {
  const controller = new AbortController();
  const limiter = createRateLimiter({
    minIntervalMs: 3000,
    firstSlotAtMs: 1000,
    clock: createManualClock(0),
    signal: controller.signal,
  });
  const slot = limiter.acquireSlot({ kind: 'new-entry' });

  controller.abort();

  await expect(slot).rejects.toThrow('aborted');
});

test('never grants two slots within minIntervalMs', async () => {
  const requestArbitrary = fc.record({
    kind: fc.constantFrom('index', 'new-entry', 'known-entry'),
    deadlineMs: fc.nat(60_000),
  });

  await fc.assert(
    fc.property(fc.array(requestArbitrary, { minLength: 2 }), async (requests) => {
      const times = (await listGrants(requests, 0)).map(([, timeMs]) => timeMs);

      expect(
        Math.min(...times.slice(1).map((timeMs, index) => timeMs - times[index])),
      ).toBeGreaterThanOrEqual(3000);
    }),
    { seed: PROPERTY_SEED },
  );
});
