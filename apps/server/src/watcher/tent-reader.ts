import { addDays, isDateInSeason, toFestivalTime } from '@festival-tables/domain';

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

  /** `getDemand` is called after the read, because the first read is queued before the demand has loaded. */
  async readIndex(readContext: ReadContext, getDemand: () => readonly DemandRow[]): Promise<void> {
    const read = await settleRead(this.#adapter.readIndex(readContext), readContext.signal);
    if (read instanceof PortalError) {
      await this.#recordFailure(recordIndexFailure(this.recorder.health, read.failure), read);
      return;
    }

    const indexEntries = this.#listCurrentEntries(read.entries);
    const entryIds = new Set(indexEntries.map((entry) => entry.id));
    const health = recordIndexSuccess(this.recorder.health, entryIds.size);
    const openListings = await this.recorder.recordSuccess(health, read, (entryId) => !entryIds.has(entryId));
    this.#entries = new Map(
      indexEntries.map((entry) => [entry.id, this.#trackEntry(entry, openListings, getDemand())]),
    );
  }

  async readDetails(entry: TrackedEntry, readContext: ReadContext): Promise<void> {
    const entryId = entry.indexEntry.id;
    const read = await settleRead(entry.indexEntry.readDetails(readContext), readContext.signal);
    // An index read that finished meanwhile is newer, and it has removed or replaced this entry.
    if (this.#entries.get(entryId) !== entry && !(read instanceof PortalError)) return;

    // The attempt counts as failed until it is stored, so that a database fault backs off too.
    entry.isNew = false;
    entry.lastAttemptAtMs = this.#context.clock.now();
    entry.consecutiveFailureCount += 1;
    const { health } = this.recorder;
    if (read instanceof PortalError) {
      await this.#recordDetailsFailure(health, entryId, read);
      return;
    }

    try {
      const openListings = await this.recorder.recordSuccess(
        recordDetailsSuccess(health),
        read,
        (id) => id === entryId,
      );
      entry.lastReadAtMs = entry.lastAttemptAtMs;
      entry.hasPendingMiss = hasPendingMiss(entryId, openListings);
      entry.consecutiveFailureCount = 0;
    } catch (error) {
      readContext.signal.throwIfAborted();
      // Otherwise the readable index would keep the tent `ok` while none of its tables reaches the feed.
      const { detailsStatus, failedEntryIds } = health;
      await this.#recordDetailsFailure(
        { ...this.recorder.health, detailsStatus, failedEntryIds },
        entryId,
        new PortalError('unreachable', `The details of entry "${entryId}" could not be stored`),
      );
      throw error;
    }
  }

  /** Portals keep listing past shifts. Yesterday's entries stay, because a shift can end after midnight. */
  #listCurrentEntries(indexEntries: readonly IndexEntry[]): IndexEntry[] {
    const { festival, clock } = this.#context;
    const yesterday = addDays(toFestivalTime(clock.now(), festival.season.timeZone).date, -1);
    return indexEntries.filter(({ date }) => date >= yesterday && isDateInSeason(date, festival.season));
  }

  #recordDetailsFailure(health: TentHealth, entryId: string, error: PortalError): Promise<void> {
    return this.#recordFailure(
      recordDetailsFailure(health, error.failure, entryId, this.#entries.size),
      error,
    );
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
    const trackedEntry = this.#entries.get(indexEntry.id);
    const entry =
      trackedEntry?.indexEntry.bookingType === indexEntry.bookingType
        ? trackedEntry
        : this.#createEntry(indexEntry, openListings);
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
    // An entry whose booking type has changed is new: its listings are wrong until it is read.
    const knownListing = openListings.find(
      ({ entryId, bookingType }) => entryId === indexEntry.id && bookingType === indexEntry.bookingType,
    );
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
