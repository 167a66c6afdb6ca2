import { MINUTE_MS } from '@festival-tables/domain';

import type { ListingRow } from '../database/tables/listings.ts';
import type { SkippedRow } from '../portals/portal-adapter.ts';
import type { OfferedListing, ResolvedRead } from './resolve-offers.ts';

const MISSED_POLL_LIMIT = 2;

/** A listing that was gone for this long returns as a new table. It is meant to outlast an abandoned checkout. */
const NEW_OPENING_ABSENCE_MS = 30 * MINUTE_MS;

export interface SuccessfulRead extends ResolvedRead {
  /** Whether this read would have offered the listings of `entryId`, were they free. */
  coversEntry: (entryId: string) => boolean;
  readAt: Date;
}

export interface Reconciliation {
  /** Every listing whose row must be written. */
  changedListings: ListingRow[];
  /** The changed listings to match against alerts. */
  openedListings: ListingRow[];
}

export function reconcileListings(
  storedListings: readonly ListingRow[],
  read: SuccessfulRead,
): Reconciliation {
  const storedById = new Map(storedListings.map((listing) => [listing.id, listing]));
  const offeredIds = new Set(read.listings.map((listing) => listing.id));

  const seenListings = read.listings.map((offered) =>
    markSeen(offered, storedById.get(offered.id), read.readAt),
  );
  const missedListings = storedListings
    .filter(
      (listing) => listing.status === 'open' && !offeredIds.has(listing.id) && wasListingRead(listing, read),
    )
    .map((listing) => markMissed(listing, read.readAt));

  return {
    changedListings: [...seenListings, ...missedListings],
    openedListings: seenListings.filter((listing) => hasOpened(listing, storedById.get(listing.id))),
  };
}

function markSeen(offered: OfferedListing, stored: ListingRow | undefined, readAt: Date): ListingRow {
  const absenceMs = stored?.goneAt ? readAt.getTime() - stored.goneAt.getTime() : 0;
  return {
    ...offered,
    firstSeenAt: stored && absenceMs < NEW_OPENING_ABSENCE_MS ? stored.firstSeenAt : readAt,
    lastSeenAt: readAt,
    status: 'open',
    missedPollCount: 0,
    goneAt: null,
  };
}

function markMissed(listing: ListingRow, readAt: Date): ListingRow {
  const missedPollCount = listing.missedPollCount + 1;
  if (missedPollCount < MISSED_POLL_LIMIT) return { ...listing, missedPollCount };
  return { ...listing, missedPollCount, status: 'gone', goneAt: readAt };
}

function hasOpened(listing: ListingRow, stored: ListingRow | undefined): boolean {
  if (stored?.status !== 'open') return true;
  return stored.bookingType === 'request' && listing.bookingType === 'instant';
}

function wasListingRead(listing: ListingRow, read: SuccessfulRead): boolean {
  return read.coversEntry(listing.entryId) && !read.skippedRows.some((row) => couldBeListing(row, listing));
}

/** An id that could not be read could be any id. */
function couldBeListing(row: SkippedRow, listing: ListingRow): boolean {
  return (
    (row.entryId ?? listing.entryId) === listing.entryId &&
    (row.shiftId ?? listing.shiftId) === listing.shiftId &&
    (row.areaId ?? listing.areaId) === listing.areaId
  );
}
