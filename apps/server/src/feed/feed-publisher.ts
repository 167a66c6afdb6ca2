import { type FeedSnapshot, SECOND_MS, summarizeFeed } from '@festival-tables/domain';
import type { Logger } from 'pino';

import type { Clock } from '../clock.ts';
import { createCoalescedTask } from '../coalesced-task.ts';
import type { Festival } from '../configuration/festival.ts';
import { startChannelListener } from '../database/channel-listener.ts';
import type { Database } from '../database/database.ts';
import { type PreparedResponse, prepareResponse } from '../http/prepared-response.ts';
import type { Metrics } from '../monitoring/metrics.ts';
import { type BackgroundTask, startRepeatingTask } from '../repeating-task.ts';
import { FEED_CHANGE_CHANNEL } from './feed-change.ts';
import { loadFeed } from './load-feed.ts';

/** The timer publishes what is not announced: read times, tent statuses, and listings that go stale or end. */
const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

interface PublishedFeed {
  feed: PreparedResponse;
  summary: PreparedResponse;
  generatedAt: string;
  openListingKey: string;
}

export interface FeedPublisher extends BackgroundTask {
  /** Returns the last feed that could be built, however old it is. */
  getPublishedFeed: () => PublishedFeed;
}

interface FeedPublisherOptions {
  database: Database;
  databaseUrl: string;
  festival: Festival;
  clock: Clock;
  logger: Logger;
  metrics: Metrics;
  /** Called once `getPublishedFeed` returns a feed in which a listing has opened or left. */
  onOpenListingsChange: (generatedAt: string) => void;
}

/** Resolves when the first feed is ready, and keeps it current from then on. */
export async function startFeedPublisher(options: FeedPublisherOptions): Promise<FeedPublisher> {
  const { database, databaseUrl, festival, clock, logger, metrics, onOpenListingsChange } = options;

  async function prepareFeed(): Promise<PublishedFeed> {
    const nowMs = clock.now();
    const snapshot = await loadFeed(database, festival, nowMs);
    const [feed, summary] = await Promise.all([
      prepareResponse(snapshot),
      prepareResponse(summarizeFeed(snapshot)),
    ]);
    metrics.feedGenerated.set(nowMs / SECOND_MS);
    return { feed, summary, generatedAt: snapshot.generatedAt, openListingKey: getOpenListingKey(snapshot) };
  }

  let publishedFeed = await prepareFeed();

  const refresh = createCoalescedTask({
    name: 'refresh feed',
    logger,
    async runTask() {
      const previousKey = publishedFeed.openListingKey;
      publishedFeed = await prepareFeed();
      if (publishedFeed.openListingKey !== previousKey) onOpenListingsChange(publishedFeed.generatedAt);
    },
  });
  const listener = startChannelListener({
    databaseUrl,
    channel: FEED_CHANGE_CHANNEL,
    clock,
    logger,
    onNotification: refresh.requestRun,
  });
  const timer = startRepeatingTask({
    name: 'request feed refresh',
    intervalMs: REFRESH_INTERVAL_MS,
    clock,
    logger,
    runTask() {
      refresh.requestRun();
      return Promise.resolve();
    },
  });

  return {
    getPublishedFeed: () => publishedFeed,
    async stop() {
      await Promise.all([timer.stop(), listener.stop(), refresh.stop()]);
    },
  };
}

/** Two feeds have the same key exactly when the same listings are open. `loadFeed` fixes their order. */
function getOpenListingKey({ listings }: FeedSnapshot): string {
  return listings
    .filter((listing) => listing.status === 'open')
    .map((listing) => listing.id)
    .join();
}
