import { DAY_MS } from '@festival-tables/domain';

import type { Festival, FestivalTent } from '../configuration/festival.ts';
import type { Database } from '../database/database.ts';
import type { ListingRow, TentStateRow } from '../database/tables/listings.ts';
import { announceFeedChange } from '../feed/feed-change.ts';
import { toListing } from '../feed/listing-row.ts';
import type { NotificationService } from '../notifications/notification-service.ts';
import { type DemandRow, loadAlertDemand } from './alert-demand.ts';
import { reconcileListings, type SuccessfulRead } from './reconcile-listings.ts';

const GONE_LISTING_RETENTION_MS = DAY_MS;

/** PostgreSQL accepts 65,535 parameters in one statement. */
const UPSERT_BATCH_SIZE = 1000;

export interface WatcherStore {
  loadTentStates: () => Promise<TentStateRow[]>;
  loadAlertDemand: () => Promise<DemandRow[]>;
  saveTentState: (state: TentStateRow) => Promise<void>;
  /** Applies the read and enqueues its notifications in one transaction. Returns the tent's open listings. */
  saveRead: (tent: FestivalTent, state: TentStateRow, read: SuccessfulRead) => Promise<ListingRow[]>;
  /** Deletes the listings that nothing can show or notify about any more. */
  deleteOldListings: (nowMs: number) => Promise<void>;
}

interface WatcherStoreOptions {
  database: Database;
  festival: Festival;
  notifyMatchingAlerts: NotificationService['notifyMatchingAlerts'];
  /** Once it aborts, the writes that have not started are rejected: the next watcher may have newer reads. */
  signal?: AbortSignal;
}

export function createWatcherStore({
  database,
  festival,
  notifyMatchingAlerts,
  signal,
}: WatcherStoreOptions): WatcherStore {
  let lastWrite: Promise<unknown> = Promise.resolve();

  // One write at a time keeps reads in order, and leaves the pool to the API when every tent opens at once.
  function enqueueWrite<Result>(write: (transaction: Database) => Promise<Result>): Promise<Result> {
    const result = lastWrite.then(() => {
      signal?.throwIfAborted();
      return database.transaction().execute(write);
    });
    lastWrite = Promise.allSettled([result]);
    return result;
  }

  return {
    loadTentStates: () => database.selectFrom('tentStates').selectAll().execute(),

    loadAlertDemand: () => loadAlertDemand(database),

    saveTentState: (state) => enqueueWrite((transaction) => writeTentState(transaction, state)),

    saveRead: (tent, state, read) =>
      enqueueWrite(async (transaction) => {
        // This locks the tent's row, so a former watcher's last write cannot interleave with this one.
        await writeTentState(transaction, state);

        const storedListings = await transaction
          .selectFrom('listings')
          .selectAll()
          .where('tentId', '=', tent.id)
          .execute();
        const { changedListings, openedListings } = reconcileListings(storedListings, read);
        await writeListings(transaction, changedListings);
        // Most reads change only times, and the feed's timer publishes those.
        if (openedListings.length > 0 || changedListings.some((listing) => listing.status === 'gone')) {
          await announceFeedChange(transaction);
        }

        const listings = openedListings.map((row) => toListing(row, tent));
        if (listings.length > 0) await notifyMatchingAlerts(transaction, listings, read.readAt.getTime());

        const listingsById = new Map([...storedListings, ...changedListings].map((row) => [row.id, row]));
        return [...listingsById.values()].filter((listing) => listing.status === 'open');
      }),

    deleteOldListings: (nowMs) =>
      enqueueWrite(async (transaction) => {
        await transaction
          .deleteFrom('listings')
          .where((eb) =>
            eb.or([
              eb('goneAt', '<', new Date(nowMs - GONE_LISTING_RETENTION_MS)),
              eb('date', '<', festival.season.startDate),
            ]),
          )
          .execute();
      }),
  };
}

async function writeTentState(transaction: Database, state: TentStateRow): Promise<void> {
  await transaction
    .insertInto('tentStates')
    .values(state)
    .onConflict((conflict) => conflict.column('tentId').doUpdateSet(state))
    .execute();
}

async function writeListings(transaction: Database, listings: readonly ListingRow[]): Promise<void> {
  for (let index = 0; index < listings.length; index += UPSERT_BATCH_SIZE) {
    await transaction
      .insertInto('listings')
      .values(listings.slice(index, index + UPSERT_BATCH_SIZE))
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet((eb) => ({
          entryId: eb.ref('excluded.entryId'),
          slot: eb.ref('excluded.slot'),
          shiftLabel: eb.ref('excluded.shiftLabel'),
          startTime: eb.ref('excluded.startTime'),
          endTime: eb.ref('excluded.endTime'),
          isTimeEstimated: eb.ref('excluded.isTimeEstimated'),
          seats: eb.ref('excluded.seats'),
          area: eb.ref('excluded.area'),
          bookingType: eb.ref('excluded.bookingType'),
          firstSeenAt: eb.ref('excluded.firstSeenAt'),
          lastSeenAt: eb.ref('excluded.lastSeenAt'),
          status: eb.ref('excluded.status'),
          missedPollCount: eb.ref('excluded.missedPollCount'),
          goneAt: eb.ref('excluded.goneAt'),
        })),
      )
      .execute();
  }
}
