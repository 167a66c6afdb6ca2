import { setImmediate } from 'node:timers/promises';

import type { Clock } from '../src/clock.ts';
import { createManualClock } from './manual-clock.ts';

/** Runs hours of scheduling in seconds: time stands still during real I/O, then jumps to the next sleeper. */
export interface SimulatedClock extends Clock {
  /** Wraps a function that does real I/O, so that time waits for its result. */
  trackIo: <Parameters extends unknown[], Result>(
    runIo: (...parameters: Parameters) => Promise<Result>,
  ) => (...parameters: Parameters) => Promise<Result>;
  /** Wakes each sleeper of the next `durationMs` at its own time. */
  runFor: (durationMs: number) => Promise<void>;
}

export function createSimulatedClock(startMs: number): SimulatedClock {
  const clock = createManualClock(startMs);
  const pendingIo = new Set<Promise<unknown>>();

  async function waitUntilIdle(): Promise<void> {
    do {
      await Promise.allSettled(pendingIo);
      await setImmediate();
    } while (pendingIo.size > 0);
  }

  return {
    now: clock.now,
    sleep: clock.sleep,

    trackIo:
      (runIo) =>
      (...parameters) => {
        const result = runIo(...parameters).finally(() => pendingIo.delete(result));
        pendingIo.add(result);
        return result;
      },

    async runFor(durationMs) {
      const endMs = clock.now() + durationMs;
      await waitUntilIdle();
      while (clock.now() < endMs) {
        clock.advanceBy(Math.min(clock.getNextWakeTime(), endMs) - clock.now());
        await waitUntilIdle();
      }
    },
  };
}
