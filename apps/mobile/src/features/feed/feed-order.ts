import { type FeedSnapshot, SECOND_MS } from '@festival-tables/domain';

import type { FeedResponse } from '../../services/feed-source';

/** Covers the rounding of the Date header and the clock skew between server instances. */
const CLOCK_TOLERANCE_MS = 10 * SECOND_MS;

/**
 * An older snapshot, from a cache or a slow request, does not replace a newer one. The exception is a
 * current snapshot that lies in the server's future: the server's clock was set back. Only the latest
 * request can show that, because an earlier one may have been suspended with the app for hours.
 */
export function shouldReplaceFeed(
  currentFeed: FeedSnapshot | null,
  response: FeedResponse,
  isLatestRequest: boolean,
): boolean {
  if (!currentFeed) return true;
  const currentGeneratedAtMs = Date.parse(currentFeed.generatedAt);
  return (
    Date.parse(response.feed.generatedAt) >= currentGeneratedAtMs ||
    (isLatestRequest && currentGeneratedAtMs > response.serverTimeMs + CLOCK_TOLERANCE_MS)
  );
}
