import { TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import { expect, onTestFinished, test } from 'vitest';

import { createSimulatedClock } from '../../dev/simulated-clock.ts';
import { createMetrics } from '../../src/monitoring/metrics.ts';
import { pollPortals } from '../../src/watcher/poll-portals.ts';
import { buildFestival } from '../support/builders.ts';
import { createSilentLogger } from '../support/silent-logger.ts';

/** Returns when the demand queries of the first five minutes started, in seconds. */
async function listDemandQueryTimes(queryDurationMs) {
  const clock = createSimulatedClock(TEST_NOW_MS);
  const controller = new AbortController();
  const queryTimes = [];
  const store = {
    loadTentStates: async () => [],
    deleteOldListings: async () => undefined,
    async loadAlertDemand() {
      queryTimes.push((clock.now() - TEST_NOW_MS) / 1000);
      await clock.sleep(queryDurationMs, controller.signal);
      return [];
    },
  };
  const context = {
    festival: buildFestival({ tents: [] }),
    store,
    clock,
    logger: createSilentLogger(),
    metrics: createMetrics(),
  };
  const polling = pollPortals(() => null, context, controller.signal);
  onTestFinished(() => {
    controller.abort();
    return polling;
  });

  await clock.runFor(300_000);
  return queryTimes;
}

test('repeats a quick demand query after one index interval', async () => {
  expect(await listDemandQueryTimes(1000)).toEqual([0, 61, 122, 183, 244]);
});

test('repeats a slow demand query after 30 times its duration', async () => {
  expect(await listDemandQueryTimes(4000)).toEqual([0, 124, 248]);
});
