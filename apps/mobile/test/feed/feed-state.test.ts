import { HOUR_MS, SECOND_MS } from '@festival-tables/domain';
import { TEST_NOW_MS } from '@festival-tables/domain/test/builders';

import { createFakeClock } from '../../dev/fakes/fake-clock';
import { createFakeFeedSource } from '../../dev/fakes/fake-feed-source';
import { buildSampleFeed } from '../../dev/fakes/sample-feeds';
import { startFeedController } from './start-feed-controller';

const EARLIER_FEED = buildSampleFeed(TEST_NOW_MS - HOUR_MS);
const EARLIER_CACHE = { feed: EARLIER_FEED, clockOffsetMs: 0 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('cache', () => {
  test('is the feed until a response arrives', async () => {
    const { getState } = await startFeedController({ cachedFeed: EARLIER_CACHE, behavior: 'hang' });

    expect(getState()).toMatchObject({ feed: EARLIER_FEED, status: 'loading' });
  });

  test('is replaced by a newer feed', async () => {
    const { cache } = await startFeedController({ cachedFeed: EARLIER_CACHE });

    expect(cache.get()?.feed.generatedAt).toBe('2026-09-19T07:41:00.000Z');
  });

  test('is kept after a failed request', async () => {
    const { cache, getState } = await startFeedController({ cachedFeed: EARLIER_CACHE, behavior: 'fail' });

    expect(cache.get()).toBe(EARLIER_CACHE);
    expect(getState()).toMatchObject({ feed: EARLIER_FEED, status: 'error' });
  });

  test('is not written again for an unchanged feed', async () => {
    const { cache, refresh } = await startFeedController();
    const cachedFeed = cache.get();

    await refresh();

    expect(cache.get()).toBe(cachedFeed);
  });
});

describe('order of snapshots', () => {
  test('an older snapshot does not replace a newer one', async () => {
    const { feedSource, refresh } = await startFeedController();

    feedSource.setFeed(buildSampleFeed(TEST_NOW_MS - SECOND_MS));

    expect((await refresh())?.generatedAt).toBe('2026-09-19T07:41:00.000Z');
  });

  test('the snapshot of a server whose clock went back replaces a later one', async () => {
    const laterFeed = buildSampleFeed(TEST_NOW_MS + HOUR_MS);

    const { getState } = await startFeedController({
      cachedFeed: { feed: laterFeed, clockOffsetMs: HOUR_MS },
    });

    expect(getState()).toMatchObject({
      feed: { generatedAt: '2026-09-19T07:41:00.000Z' },
      nowMs: TEST_NOW_MS,
    });
  });

  test('the late response to an earlier request is not taken for a clock that went back', async () => {
    const { feedSource, refresh } = await startFeedController();
    const earlierRequest = Promise.withResolvers();
    jest.spyOn(feedSource, 'fetchFeed').mockReturnValueOnce(earlierRequest.promise);
    const earlierRefresh = refresh();
    await refresh();

    earlierRequest.resolve({ feed: EARLIER_FEED, serverTimeMs: TEST_NOW_MS - HOUR_MS });

    expect((await earlierRefresh)?.generatedAt).toBe('2026-09-19T07:41:00.000Z');
  });

  test('the late failure of an earlier request does not hide a success', async () => {
    const { feedSource, refresh, getState } = await startFeedController();
    const earlierRequest = Promise.withResolvers();
    jest.spyOn(feedSource, 'fetchFeed').mockReturnValueOnce(earlierRequest.promise);
    const earlierRefresh = refresh();
    await refresh();

    earlierRequest.reject(new Error('timeout'));
    await earlierRefresh;

    expect(getState().status).toBe('live');
  });
});

describe('time', () => {
  test("follows the server's clock when the phone's is wrong", async () => {
    const { getState } = await startFeedController({
      clock: createFakeClock(TEST_NOW_MS + 3 * HOUR_MS),
      feedSource: createFakeFeedSource(buildSampleFeed(), createFakeClock()),
    });

    await jest.advanceTimersByTimeAsync(20_000);

    expect(getState().nowMs).toBe(TEST_NOW_MS + 20_000);
  });

  test('uses the cached offset before a response', async () => {
    const cachedFeed = { feed: EARLIER_FEED, clockOffsetMs: -5000 };

    const { getState } = await startFeedController({ cachedFeed, behavior: 'hang' });

    expect(getState().nowMs).toBe(TEST_NOW_MS - 5000);
  });
});

describe('widget', () => {
  test('gets the counts after each fetch', async () => {
    const { homeWidget, refresh } = await startFeedController();

    await refresh();

    expect(homeWidget.summaries.map((summary) => summary.counts)).toEqual([
      { free: 42, instant: 17, tents: 9 },
      { free: 42, instant: 17, tents: 9 },
    ]);
  });

  test('does not fail the feed when its cache cannot be written', async () => {
    const homeWidget = { summaries: [], writeCache: () => Promise.reject(new Error('no app group')) };

    const { getState } = await startFeedController({ homeWidget });

    expect(getState().status).toBe('live');
  });
});

describe('error reports', () => {
  test('one is sent per outage', async () => {
    const { errorReporter } = await startFeedController({ behavior: 'fail' });

    await jest.advanceTimersByTimeAsync(300_000);

    expect(errorReporter.reportedErrors).toEqual([new Error('GET /v1/feed returned status 503')]);
  });

  test('none is sent for a request that fails because the phone went offline', async () => {
    const { errorReporter, connectivity, feedSource } = await startFeedController({ behavior: 'hang' });

    connectivity.setOnline(false);
    feedSource.setBehavior('fail');
    await jest.advanceTimersByTimeAsync(0);

    expect(errorReporter.reportedErrors).toEqual([]);
  });
});
