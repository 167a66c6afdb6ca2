import { isDateInSeason } from '@festival-tables/domain';

import type { ListingRow } from '../database/tables/listings.ts';
import type { IndexEntry, PortalAdapter, ReadContext } from '../portals/portal-adapter.ts';
import { PortalError } from '../portals/portal-error.ts';
import { countMatchingAlerts, type DemandRow } from './alert-demand.ts';
import type { EntrySchedule } from './entry-schedule.ts';
import { getPauseAfterFailure, TentPausedError } from './portal-pause.ts';
import { findShift } from './resolve-offers.ts';
import {
  recordDetailsFailure,
  recordDetailsSuccess,
  recordIndexFailure,
  recordIndexSuccess,
  type TentHealth,
} from './tent-health.ts';
import type { TentRecorder } from './tent-recorder.ts';
import type { WatcherContext } from './watcher-context.ts';

export interface TrackedEntry extends EntrySchedule {
  indexEntry: IndexEntry;
  reader: TentReader;
}

interface TentReaderOptions {
  adapter: PortalAdapter;
  recorder: TentRecorder;
  /** The recorders of every tent on this tent's rate limiter, its own included. */
  limiterRecorders: readonly TentRecorder[];
  context: WatcherContext;
}

/** Reads one tent's index and details, and tracks its entries. A failed read is recorded, not thrown. */
export class TentReader {
  readonly recorder: TentRecorder;
  readonly #adapter: PortalAdapter;
  readonly #limiterRecorders: readonly TentRecorder[];
  readonly #context: WatcherContext;
  #entries = new Map<string, TrackedEntry>();

  constructor({ adapter, recorder, limiterRecorders, context }: TentReaderOptions) {
    this.recorder = recorder;
    this.#adapter = adapter;
    this.#limiterRecorders = limiterRecorders;
    this.#context = context;
  }

  listEntries(): TrackedEntry[] {
    return [...this.#entries.values()];
  }

  async readIndex(readContext: ReadContext, demand: readonly DemandRow[]): Promise<void> {
    const read = await settleRead(this.#adapter.readIndex(readContext), readContext.signal);
    if (read instanceof PortalError) {
      await this.#recordFailure(recordIndexFailure(this.recorder.health, read.failure), read);
      return;
    }

    const indexEntries = read.entries.filter((entry) =>
      isDateInSeason(entry.date, this.#context.festival.season),
    );
    const entryIds = new Set(indexEntries.map((entry) => entry.id));
    const health = recordIndexSuccess(this.recorder.health, entryIds.size);
    const openListings = await this.recorder.recordSuccess(health, read, (entryId) => !entryIds.has(entryId));
    this.#entries = new Map(
      indexEntries.map((entry) => [entry.id, this.#trackEntry(entry, openListings, demand)]),
    );
  }

  async readDetails(entry: TrackedEntry, readContext: ReadContext): Promise<void> {
    const entryId = entry.indexEntry.id;
    const read = await settleRead(entry.indexEntry.readDetails(readContext), readContext.signal);
    // An index read that finished meanwhile is newer, and it no longer lists this entry.
    if (!this.#entries.has(entryId) && !(read instanceof PortalError)) return;

    // The attempt counts as failed until it is stored, so that a database fault backs off too.
    entry.isNew = false;
    entry.lastAttemptAtMs = this.#context.clock.now();
    entry.consecutiveFailureCount += 1;
    if (read instanceof PortalError) {
      const health = recordDetailsFailure(this.recorder.health, read.failure, entryId, this.#entries.size);
      await this.#recordFailure(health, read);
      return;
    }

    const health = recordDetailsSuccess(this.recorder.health);
    const openListings = await this.recorder.recordSuccess(health, read, (id) => id === entryId);
    entry.lastReadAtMs = entry.lastAttemptAtMs;
    entry.hasPendingMiss = hasPendingMiss(entryId, openListings);
    entry.consecutiveFailureCount = 0;
  }

  async #recordFailure(health: TentHealth, error: PortalError): Promise<void> {
    // Nothing is awaited before the pause is set, so no queued request slips out.
    const writes = [this.recorder.recordFailure(health, error)];
    const pause = getPauseAfterFailure(error);
    if (pause) {
      const recorders = pause.scope === 'limiter' ? this.#limiterRecorders : [this.recorder];
      const untilMs = this.#context.clock.now() + pause.durationMs;
      writes.push(...recorders.map((recorder) => recorder.pauseUntil(untilMs)));
    }
    await Promise.all(writes);
  }

  #trackEntry(
    indexEntry: IndexEntry,
    openListings: readonly ListingRow[],
    demand: readonly DemandRow[],
  ): TrackedEntry {
    const entry = this.#entries.get(indexEntry.id) ?? this.#createEntry(indexEntry, openListings);
    entry.indexEntry = indexEntry;
    entry.matchingAlertCount = countMatchingAlerts(demand, {
      tentId: this.recorder.tent.id,
      date: indexEntry.date,
      slot: findShift(indexEntry.shiftLabel ?? '', this.#context.festival)?.slot ?? null,
      bookingType: indexEntry.bookingType,
    });
    return entry;
  }

  #createEntry(indexEntry: IndexEntry, openListings: readonly ListingRow[]): TrackedEntry {
    // After a restart, an entry with open listings is not new, so entries that are new still go first.
    const knownListing = openListings.find((listing) => listing.entryId === indexEntry.id);
    return {
      indexEntry,
      reader: this,
      isNew: !knownListing,
      lastReadAtMs: knownListing?.lastSeenAt.getTime() ?? this.#context.clock.now(),
      hasPendingMiss: hasPendingMiss(indexEntry.id, openListings),
      matchingAlertCount: 0,
      consecutiveFailureCount: 0,
      lastAttemptAtMs: 0,
    };
  }
}

/** Returns the read or its failure. Rejects only when the watcher itself ended the read. */
async function settleRead<Read>(read: Promise<Read>, signal: AbortSignal): Promise<Read | PortalError> {
  try {
    return await read;
  } catch (error) {
    if (signal.aborted || error instanceof TentPausedError) throw error;
    if (error instanceof PortalError) return error;
    return new PortalError('unrecognized', `The adapter threw ${String(error)}`, { cause: error });
  }
}

function hasPendingMiss(entryId: string, openListings: readonly ListingRow[]): boolean {
  return openListings.some((listing) => listing.entryId === entryId && listing.missedPollCount > 0);
}
