import type { Logger } from 'pino';

import type { Clock } from './clock.ts';

export interface BackgroundTask {
  /** Resolves when the work in progress has finished. */
  stop: () => Promise<void>;
}

interface RepeatingTaskOptions {
  name: string;
  intervalMs: number;
  clock: Clock;
  logger: Logger;
  runTask: (signal: AbortSignal) => Promise<void>;
}

/** Calls `runTask` at once, then `intervalMs` after each run ends. A failed run is logged and repeated. */
export function startRepeatingTask({
  name,
  intervalMs,
  clock,
  logger,
  runTask,
}: RepeatingTaskOptions): BackgroundTask {
  const controller = new AbortController();

  async function runUntilStopped(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      await runTask(signal).catch((error: unknown) => {
        logger.error({ err: error, task: name }, 'Repeating task failed');
      });
      await clock.sleep(intervalMs, signal);
    }
  }

  const completion = runUntilStopped(controller.signal);
  return {
    async stop() {
      controller.abort();
      await completion;
    },
  };
}
