import type { Logger } from 'pino';

import type { BackgroundTask } from './repeating-task.ts';

interface CoalescedTask extends BackgroundTask {
  /** Starts a run at once. Any number of requests during a run cause one more run after it. */
  requestRun: () => void;
}

interface CoalescedTaskOptions {
  name: string;
  logger: Logger;
  runTask: (signal: AbortSignal) => Promise<void>;
}

/** Runs `runTask` on request, never twice at the same time. A failed run is logged. */
export function createCoalescedTask({ name, logger, runTask }: CoalescedTaskOptions): CoalescedTask {
  const controller = new AbortController();
  let isRunRequested = false;
  let completion: Promise<void> | null = null;

  async function runWhileRequested(signal: AbortSignal): Promise<void> {
    while (isRunRequested && !signal.aborted) {
      isRunRequested = false;
      await runTask(signal).catch((error: unknown) => {
        logger.error({ err: error, task: name }, 'Coalesced task failed');
      });
    }
    completion = null;
  }

  return {
    requestRun() {
      isRunRequested = true;
      completion ??= runWhileRequested(controller.signal);
    },
    async stop() {
      controller.abort();
      await completion;
    },
  };
}
