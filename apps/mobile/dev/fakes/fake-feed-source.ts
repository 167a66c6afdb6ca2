import type { FeedSnapshot } from '@festival-tables/domain';

import type { Clock } from '../../src/services/clock';
import type { FeedResponse, FeedSource } from '../../src/services/feed-source';

/** `hang` holds every request until the behavior changes. */
export type FeedBehavior = 'respond' | 'fail' | 'hang';

export interface FakeFeedSource extends FeedSource {
  /** The `after` argument of each request so far. */
  requests: (string | undefined)[];
  /** Replaces the feed without an event, so the app sees it at its next request. */
  setFeed: (feed: FeedSnapshot) => void;
  /** Replaces the feed and sends a change event. */
  publishFeed: (feed: FeedSnapshot) => void;
  setBehavior: (behavior: FeedBehavior) => void;
  getSubscriberCount: () => number;
}

/** `clock` is the server's clock. */
export function createFakeFeedSource(initialFeed: FeedSnapshot, clock: Clock): FakeFeedSource {
  let feed = initialFeed;
  let behavior: FeedBehavior = 'respond';
  const requests: (string | undefined)[] = [];
  const resumeCallbacks: (() => void)[] = [];
  const listeners = new Set<(generatedAt: string) => void>();

  async function fetchFeed(after?: string): Promise<FeedResponse> {
    requests.push(after);
    while (behavior === 'hang') await new Promise<void>((resolve) => resumeCallbacks.push(resolve));
    if (behavior === 'fail') throw new Error('GET /v1/feed returned status 503');
    return { feed, serverTimeMs: clock.now() };
  }

  return {
    requests,
    fetchFeed,
    subscribeToChanges: (onChange) => {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
    setFeed: (nextFeed) => {
      feed = nextFeed;
    },
    publishFeed: (nextFeed) => {
      feed = nextFeed;
      for (const listener of listeners) listener(feed.generatedAt);
    },
    setBehavior: (nextBehavior) => {
      behavior = nextBehavior;
      for (const resume of resumeCallbacks.splice(0)) resume();
    },
    getSubscriberCount: () => listeners.size,
  };
}
