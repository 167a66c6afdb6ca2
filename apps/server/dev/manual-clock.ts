import type { Clock } from '../src/clock.ts';

/** A clock that moves only when told to. */
export interface ManualClock extends Clock {
  /** Jumps ahead and wakes every sleeper that is due. */
  advanceBy: (durationMs: number) => void;
  /** Returns when the next sleeper is due, or Infinity. */
  getNextWakeTime: () => number;
}

export function createManualClock(startMs: number): ManualClock {
  const sleepers = new Set<{ wakeAtMs: number; wakeSleeper: () => void }>();
  let nowMs = startMs;

  return {
    now: () => nowMs,

    sleep(durationMs, signal) {
      if (durationMs <= 0 || signal.aborted) return Promise.resolve();
      return new Promise((resolve) => {
        const sleeper = { wakeAtMs: nowMs + durationMs, wakeSleeper };
        function wakeSleeper(): void {
          sleepers.delete(sleeper);
          signal.removeEventListener('abort', wakeSleeper);
          resolve();
        }
        sleepers.add(sleeper);
        signal.addEventListener('abort', wakeSleeper);
      });
    },

    advanceBy(durationMs) {
      nowMs += durationMs;
      for (const sleeper of [...sleepers]) {
        if (sleeper.wakeAtMs <= nowMs) sleeper.wakeSleeper();
      }
    },

    getNextWakeTime: () => Math.min(...Array.from(sleepers, (sleeper) => sleeper.wakeAtMs)),
  };
}
