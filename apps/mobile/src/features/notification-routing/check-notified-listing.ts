import {
  type FeedSnapshot,
  getGroupKey,
  type ListingNotificationData,
  SECOND_MS,
} from '@festival-tables/domain';

import type { FeedController } from '../feed/feed-controller';

/**
 * The server stamps `openedAt` before its transaction commits, so a feed generated up to this much later can
 * still lack the listing.
 */
const COMMIT_MARGIN_MS = 30 * SECOND_MS;
const RETRY_DELAYS_MS = [SECOND_MS, 2 * SECOND_MS, 4 * SECOND_MS];

type Availability = 'open' | 'gone' | 'unknown';

export function getNotifiedAvailability(feed: FeedSnapshot, data: ListingNotificationData): Availability {
  const listings = feed.listings.filter(
    (listing) => listing.id === data.listingId || getGroupKey(listing) === data.groupKey,
  );
  if (listings.some((listing) => listing.status === 'open')) return 'open';

  const openedAtMs = Date.parse(data.openedAt);
  const hasGoneSinceOpening = listings.some(
    (listing) => listing.id === data.listingId && Date.parse(listing.lastSeenAt) >= openedAtMs,
  );
  const isAfterCommit = Date.parse(feed.generatedAt) > openedAtMs + COMMIT_MARGIN_MS;
  return hasGoneSinceOpening || isAfterCommit ? 'gone' : 'unknown';
}

/** Fetches until a feed is conclusive. Resolves with `unknown` if a request fails or no feed is. */
export async function checkNotifiedListing(
  data: ListingNotificationData,
  refresh: FeedController['refresh'],
): Promise<Availability> {
  let feed = await refresh(data.openedAt);
  for (const delayMs of RETRY_DELAYS_MS) {
    if (!feed || getNotifiedAvailability(feed, data) !== 'unknown') break;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    feed = await refresh(feed.generatedAt);
  }
  return feed ? getNotifiedAvailability(feed, data) : 'unknown';
}
