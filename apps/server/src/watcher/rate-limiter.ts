import type { Clock } from '../clock.ts';

/** An index request is sent at its deadline, or one slot earlier when a details request would delay it. */
export type SlotRequest = { kind: 'index'; deadlineMs: number } | { kind: 'new-entry' | 'known-entry' };

export interface RateLimiter {
  /** Resolves when one request may be sent. Rejects when the limiter's `signal` aborts. */
  acquireSlot: (request: SlotRequest) => Promise<void>;
}

interface RateLimiterOptions {
  minIntervalMs: number;
  firstSlotAtMs: number;
  clock: Clock;
  signal: AbortSignal;
}

type Waiter = SlotRequest & PromiseWithResolvers<undefined>;

export function createRateLimiter({
  minIntervalMs,
  firstSlotAtMs,
  clock,
  signal,
}: RateLimiterOptions): RateLimiter {
  const waiters = new Set<Waiter>();
  let nextSlotAtMs = firstSlotAtMs;
  let timer = new AbortController();

  function selectWaiter(slotAtMs: number): Waiter | undefined {
    const queue = [...waiters];
    const [index] = queue
      .filter((waiter) => waiter.kind === 'index')
      .sort((left, right) => left.deadlineMs - right.deadlineMs);
    if (index && slotAtMs + minIntervalMs > index.deadlineMs) return index;
    return (
      queue.find(({ kind }) => kind === 'new-entry') ??
      queue.find(({ kind }) => kind === 'known-entry') ??
      index
    );
  }

  function grantSlots(): void {
    timer.abort();
    while (waiters.size > 0) {
      const nowMs = clock.now();
      const readyTimes = Array.from(waiters, (waiter) =>
        waiter.kind === 'index' ? waiter.deadlineMs : nowMs,
      );
      const slotAtMs = Math.max(nextSlotAtMs, Math.min(...readyTimes));
      const waiter = slotAtMs <= nowMs ? selectWaiter(nowMs) : undefined;
      if (!waiter) {
        scheduleGrant(slotAtMs - nowMs);
        return;
      }
      waiters.delete(waiter);
      nextSlotAtMs = nowMs + minIntervalMs;
      waiter.resolve(undefined);
    }
  }

  function scheduleGrant(delayMs: number): void {
    timer = new AbortController();
    const timerSignal = timer.signal;
    void clock.sleep(delayMs, timerSignal).then(() => {
      if (!timerSignal.aborted) grantSlots();
    });
  }

  signal.addEventListener('abort', () => {
    timer.abort();
    for (const waiter of waiters) waiter.reject(signal.reason);
    waiters.clear();
  });

  return {
    async acquireSlot(request) {
      signal.throwIfAborted();
      const waiter = { ...request, ...Promise.withResolvers<undefined>() };
      waiters.add(waiter);
      grantSlots();
      await waiter.promise;
    },
  };
}
