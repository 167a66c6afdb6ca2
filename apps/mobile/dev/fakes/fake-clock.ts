import { TEST_NOW_MS } from '@festival-tables/domain/test/builders';

import type { Clock } from '../../src/services/clock';

/** Starts at `startMs` and runs with `Date.now`, so Jest's fake timers advance it. */
export function createFakeClock(startMs = TEST_NOW_MS): Clock {
  const offsetMs = startMs - Date.now();
  return { now: () => Date.now() + offsetMs };
}
