import type { FeedSnapshot } from '@festival-tables/domain';

import type { Unsubscribe } from './unsubscribe';

export interface FeedResponse {
  feed: FeedSnapshot;
  /** The server's time of the response, in epoch milliseconds. */
  serverTimeMs: number;
}

export interface FeedSource {
  /**
   * Rejects on a timeout, an error status or an invalid body. `after` is a timestamp: a response that an
   * HTTP cache stored before it is not used.
   */
  fetchFeed: (after?: string) => Promise<FeedResponse>;
  /** Reports that a listing opened or went. `generatedAt` is undefined when changes may have been missed. */
  subscribeToChanges: (onChange: (generatedAt?: string) => void) => Unsubscribe;
}
