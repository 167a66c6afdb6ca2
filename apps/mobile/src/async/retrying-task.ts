import { getRetryDelayMs } from '../services/request-timing';

export interface RetryingTask {
  /** Runs the task now, or once more after the run in progress. Does nothing while it is paused. */
  requestRun: () => void;
  /** Cancels a scheduled retry and resolves when the run in progress has ended. */
  pause: () => Promise<void>;
  resume: () => void;
}

/** Runs `run` one call at a time and repeats a failed call with backoff. */
export function createRetryingTask(
  run: () => Promise<void>,
  onError: (error: unknown) => void,
): RetryingTask {
  let isPaused = false;
  let isRunRequested = false;
  let failureCount = 0;
  let activeRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runWhileRequested(): Promise<void> {
    try {
      while (isRunRequested && !isPaused) {
        isRunRequested = false;
        await run();
        failureCount = 0;
      }
    } catch (error) {
      scheduleRetry();
      onError(error);
    } finally {
      activeRun = null;
    }
  }

  function scheduleRetry(): void {
    if (isPaused) return;
    failureCount += 1;
    retryTimer = setTimeout(requestRun, getRetryDelayMs(failureCount));
  }

  function requestRun(): void {
    if (isPaused) return;
    isRunRequested = true;
    clearTimeout(retryTimer);
    // Starting in a microtask lets the requests of one synchronous change share a run.
    activeRun ??= Promise.resolve().then(runWhileRequested);
  }

  return {
    requestRun,
    async pause() {
      isPaused = true;
      clearTimeout(retryTimer);
      await activeRun;
    },
    resume() {
      isPaused = false;
    },
  };
}
