import { type FeedSnapshot, SECOND_MS } from '@festival-tables/domain';

import type { FeedResponse } from '../../services/feed-source';

/** Exceeds the feed's max-age, by which a response from the phone's HTTP cache understates the time. */
const CLOCK_TOLERANCE_MS = 10 * SECOND_MS;

/**
 * An older snapshot, from a cache or a slow request, does not replace a newer one. The exception is a
 * current snapshot that lies in the server's future: the server's clock was set back.
 */
export function shouldReplaceFeed(currentFeed: FeedSnapshot | null, response: FeedResponse): boolean {
  if (!currentFeed) return true;
  const currentGeneratedAtMs = Date.parse(currentFeed.generatedAt);
  return (
    Date.parse(response.feed.generatedAt) >= currentGeneratedAtMs ||
    currentGeneratedAtMs > response.serverTimeMs + CLOCK_TOLERANCE_MS
  );
}
