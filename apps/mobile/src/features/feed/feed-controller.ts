import { type FeedSnapshot, SECOND_MS, summarizeFeed } from '@festival-tables/domain';

import { createObservable, type Observable, type WritableObservable } from '../../async/observable';
import type { FeedResponse } from '../../services/feed-source';
import { getRetryDelayMs } from '../../services/request-timing';
import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../services/unsubscribe';
import type { FeedCache } from '../../store/app-data';
import { shouldReplaceFeed } from './feed-order';
import { startLiveUpdates } from './live-updates';

const POLL_INTERVAL_MS = 60 * SECOND_MS;
const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

/** `loading` lasts from opening the app or reconnecting until the first response. */
export type FeedStatus = 'loading' | 'live' | 'error' | 'offline';

interface FeedState {
  /** The newest snapshot, which is the cached one at first. Null until one has ever arrived. */
  feed: FeedSnapshot | null;
  status: FeedStatus;
  /** The server's time. It advances with each response and every 10 s. */
  nowMs: number;
}

export interface FeedController {
  state: Observable<FeedState>;
  /** Keeps the feed current while the app is online and in the foreground. */
  start: () => Unsubscribe;
  /** Resolves with the newest snapshot, or with null if the request failed. `after` is as in `FeedSource`. */
  refresh: (after?: string) => Promise<FeedSnapshot | null>;
}

type FeedServices = Pick<
  Services,
  'appLifecycle' | 'clock' | 'connectivity' | 'errorReporter' | 'feedSource' | 'homeWidget' | 'notifications'
>;

export function createFeedController(
  services: FeedServices,
  cache: WritableObservable<FeedCache | null>,
): FeedController {
  const { appLifecycle, clock, connectivity, errorReporter, feedSource, homeWidget } = services;
  const cachedFeed = cache.get();
  let clockOffsetMs = cachedFeed?.clockOffsetMs ?? 0;
  const state = createObservable<FeedState>({
    feed: cachedFeed?.feed ?? null,
    status: connectivity.isOnline() ? 'loading' : 'offline',
    nowMs: clock.now() + clockOffsetMs,
  });
  let requestCount = 0;
  let failureCount = 0;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  /** Null while the app is offline or in the background. */
  let stopLiveUpdates: Unsubscribe | null = null;

  function updateState(changes: Partial<FeedState> = {}): void {
    const { feed, status } = { ...state.get(), ...changes };
    state.set({
      feed,
      status: connectivity.isOnline() ? status : 'offline',
      nowMs: clock.now() + clockOffsetMs,
    });
  }

  function schedulePoll(delayMs: number): void {
    clearTimeout(pollTimer);
    if (stopLiveUpdates) pollTimer = setTimeout(() => void refresh(), delayMs);
  }

  function handleResponse(response: FeedResponse, isLatestRequest: boolean): void {
    let { feed } = state.get();
    if (shouldReplaceFeed(feed, response, isLatestRequest)) {
      clockOffsetMs = response.serverTimeMs - clock.now();
      if (response.feed !== feed) cache.set({ feed: response.feed, clockOffsetMs });
      feed = response.feed;
      homeWidget.writeCache(summarizeFeed(feed)).catch(errorReporter.reportError);
    }
    failureCount = 0;
    updateState({ feed, status: 'live' });
    schedulePoll(POLL_INTERVAL_MS);
  }

  function handleFailure(error: unknown): void {
    failureCount += 1;
    // One report per outage. A request that fails offline or in the background says nothing about the feed.
    if (failureCount === 1 && stopLiveUpdates) errorReporter.reportError(error);
    updateState({ status: 'error' });
    schedulePoll(getRetryDelayMs(failureCount));
  }

  async function refresh(after?: string): Promise<FeedSnapshot | null> {
    const requestNumber = ++requestCount;
    try {
      const response = await feedSource.fetchFeed(after);
      handleResponse(response, requestNumber === requestCount);
      return state.get().feed;
    } catch (error) {
      // Of overlapping requests, the last one decides whether the feed is failing.
      if (requestNumber === requestCount) handleFailure(error);
      return null;
    }
  }

  function resumeUpdates(): void {
    if (stopLiveUpdates) return;
    // Change events wait out the backoff, so that they do not add load to a failing server.
    stopLiveUpdates = startLiveUpdates(feedSource, async (after) => {
      if (failureCount === 0) await refresh(after);
    });
    failureCount = 0;
    updateState({ status: 'loading' });
    void refresh();
  }

  function pauseUpdates(): void {
    stopLiveUpdates?.();
    stopLiveUpdates = null;
    clearTimeout(pollTimer);
  }

  function handleDeviceChange(): void {
    if (appLifecycle.isInForeground() && connectivity.isOnline()) resumeUpdates();
    else pauseUpdates();
    updateState();
  }

  function start(): Unsubscribe {
    const clockTimer = setInterval(() => updateState(), CLOCK_INTERVAL_MS);
    const subscriptions = [
      appLifecycle.subscribe(handleDeviceChange),
      connectivity.subscribe(handleDeviceChange),
      services.notifications.subscribeToArrivals(() => void refresh()),
    ];
    handleDeviceChange();
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      clearInterval(clockTimer);
      pauseUpdates();
    };
  }

  return { state, start, refresh };
}
