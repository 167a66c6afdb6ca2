import { getSeasonPhase, SECOND_MS } from '@festival-tables/domain';

import type { ReadContext } from '../portals/portal-adapter.ts';
import type { DemandRow } from './alert-demand.ts';
import { selectDueEntry, selectNewEntry } from './entry-schedule.ts';
import { TentPausedError } from './portal-pause.ts';
import { createRateLimiter, type SlotRequest } from './rate-limiter.ts';
import type { ReaderGroup } from './reader-groups.ts';
import type { TentReader, TrackedEntry } from './tent-reader.ts';
import type { WatcherContext } from './watcher-context.ts';

interface LimiterGroupOptions extends ReaderGroup {
  getDemand: () => readonly DemandRow[];
  context: WatcherContext;
  signal: AbortSignal;
}

/**
 * Polls the tents of one rate limiter until `signal` aborts. Each tent's index, the new entries and the known
 * entries have a loop each; the limiter decides whose request goes next.
 */
export async function pollLimiterGroup({
  readers,
  minIntervalMs,
  getDemand,
  context,
  signal,
}: LimiterGroupOptions): Promise<void> {
  const { festival, clock, logger, errorReporter } = context;
  const { indexIntervalMs } = festival;
  const idleDelayMs = Math.min(SECOND_MS, indexIntervalMs / 10);
  // The previous watcher may have sent a request just now.
  const limiter = createRateLimiter({
    minIntervalMs,
    firstSlotAtMs: clock.now() + minIntervalMs,
    clock,
    signal,
  });

  function isPaused(reader: TentReader): boolean {
    return clock.now() < reader.recorder.pausedUntilMs;
  }

  function isSeasonOver(): boolean {
    return getSeasonPhase(festival.season, clock.now()) === 'after';
  }

  async function acquireSlot(reader: TentReader, request: SlotRequest): Promise<void> {
    await limiter.acquireSlot(request);
    if (isPaused(reader)) throw new TentPausedError();
  }

  async function runRead(reader: TentReader, read: () => Promise<void>): Promise<void> {
    try {
      await read();
    } catch (error) {
      if (signal.aborted || error instanceof TentPausedError) return;
      const tentId = reader.recorder.tent.id;
      logger.error({ err: error, tentId }, 'Could not store a portal read');
      errorReporter.reportError(error, { tentId });
    }
  }

  async function pollIndex(reader: TentReader): Promise<void> {
    let deadlineMs = clock.now();
    while (!signal.aborted) {
      let startedAtMs: number | undefined;
      const readContext: ReadContext = {
        signal,
        async acquireRequestSlot() {
          await acquireSlot(reader, { kind: 'index', deadlineMs: startedAtMs ?? deadlineMs });
          startedAtMs ??= clock.now();
        },
      };
      if (!isPaused(reader) && !isSeasonOver())
        await runRead(reader, () => reader.readIndex(readContext, getDemand));

      // A read that a pause has postponed is due when the pause ends, not an interval later.
      const isPostponed = startedAtMs === undefined && isPaused(reader);
      const dueAtMs = isPostponed ? deadlineMs : (startedAtMs ?? clock.now()) + indexIntervalMs;
      deadlineMs = Math.max(dueAtMs, reader.recorder.pausedUntilMs);
      // The request must be queued before the limiter gives away the last slot that precedes its deadline.
      const queueAtMs = Math.max(deadlineMs - 2 * minIntervalMs, reader.recorder.pausedUntilMs);
      await clock.sleep(queueAtMs - clock.now(), signal);
    }
  }

  async function pollDetails(
    kind: 'new-entry' | 'known-entry',
    selectEntry: (entries: TrackedEntry[]) => TrackedEntry | undefined,
  ): Promise<void> {
    while (!signal.aborted) {
      const readableTents = readers.filter(
        (reader) => !isPaused(reader) && reader.recorder.health.indexStatus === 'ok',
      );
      const entry = selectEntry(readableTents.flatMap((reader) => reader.listEntries()));
      if (!entry || isSeasonOver()) {
        await clock.sleep(idleDelayMs, signal);
        continue;
      }
      const { reader } = entry;
      const readContext: ReadContext = { signal, acquireRequestSlot: () => acquireSlot(reader, { kind }) };
      await runRead(reader, () => reader.readDetails(entry, readContext));
    }
  }

  await Promise.all([
    ...readers.map(pollIndex),
    pollDetails('new-entry', selectNewEntry),
    pollDetails('known-entry', (entries) => selectDueEntry(entries, clock.now(), indexIntervalMs)),
  ]);
}
