import { setTimeout } from 'node:timers/promises';

export interface Clock {
  /** Returns the time in epoch milliseconds. */
  now: () => number;
  /** Resolves after `durationMs`, or as soon as `signal` aborts. Never rejects. */
  sleep: (durationMs: number, signal: AbortSignal) => Promise<void>;
}

export function createSystemClock(): Clock {
  return {
    now: () => Date.now(),
    async sleep(durationMs, signal) {
      try {
        await setTimeout(Math.max(0, durationMs), undefined, { signal });
      } catch (error) {
        if (!signal.aborted) throw error;
      }
    },
  };
}
