import { createFakeConnectivity } from '../../dev/fakes/fake-device-state';
import { buildSampleFeed } from '../../dev/fakes/sample-feeds';
import { startFeedController } from './start-feed-controller';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('polling', () => {
  test('fetches on open and every 60 s', async () => {
    const { feedSource } = await startFeedController();

    await jest.advanceTimersByTimeAsync(59_999);
    expect(feedSource.requests).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(60_001);
    expect(feedSource.requests).toHaveLength(3);
  });

  test('sends nothing and closes the event stream in the background', async () => {
    const { feedSource, appLifecycle } = await startFeedController();

    appLifecycle.setInForeground(false);
    await jest.advanceTimersByTimeAsync(600_000);

    expect(feedSource.requests).toHaveLength(1);
    expect(feedSource.getSubscriberCount()).toBe(0);
  });

  test('fetches on return to the foreground', async () => {
    const { feedSource, appLifecycle } = await startFeedController();

    appLifecycle.setInForeground(false);
    appLifecycle.setInForeground(true);

    expect(feedSource.requests).toHaveLength(2);
  });

  test('waits for a connection before the first request', async () => {
    const { feedSource, connectivity } = await startFeedController({
      connectivity: createFakeConnectivity({ isOnline: false }),
    });
    expect(feedSource.requests).toHaveLength(0);

    connectivity.setOnline(true);

    expect(feedSource.requests).toHaveLength(1);
  });

  test('fetches when a notification arrives', async () => {
    const { feedSource, notifications } = await startFeedController();

    notifications.deliver();

    expect(feedSource.requests).toHaveLength(2);
  });

  test('leaves no timer after it is stopped', async () => {
    const { feedSource, stop } = await startFeedController();
    feedSource.publishFeed(buildSampleFeed());

    stop();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('backoff', () => {
  test('retries after 5, 15, 60 and 60 s', async () => {
    const { feedSource } = await startFeedController({ behavior: 'fail' });

    const requestSeconds = [];
    for (let second = 1; second <= 150; second += 1) {
      const requestCount = feedSource.requests.length;
      await jest.advanceTimersByTimeAsync(1000);
      if (feedSource.requests.length > requestCount) requestSeconds.push(second);
    }

    expect(requestSeconds).toEqual([5, 20, 80, 140]);
  });

  test('starts at 5 s again after a success', async () => {
    const { feedSource, refresh } = await startFeedController({ behavior: 'fail' });
    feedSource.setBehavior('respond');
    await refresh();

    feedSource.setBehavior('fail');
    await refresh();
    await jest.advanceTimersByTimeAsync(5000);

    expect(feedSource.requests).toHaveLength(4);
  });

  test('is not cut short by a change event', async () => {
    const { feedSource } = await startFeedController({ behavior: 'fail' });

    feedSource.publishFeed(buildSampleFeed());
    await jest.advanceTimersByTimeAsync(4000);

    expect(feedSource.requests).toHaveLength(1);
  });
});

describe('change events', () => {
  const publishFeedAt = (feedSource, generatedAt) =>
    feedSource.publishFeed({ ...buildSampleFeed(), generatedAt });

  test('lead within 1 s to a request that names the latest event', async () => {
    const { feedSource } = await startFeedController();

    publishFeedAt(feedSource, '2026-09-19T07:41:01.000Z');
    publishFeedAt(feedSource, '2026-09-19T07:41:02.000Z');
    await jest.advanceTimersByTimeAsync(1000);

    expect(feedSource.requests).toEqual([undefined, '2026-09-19T07:41:02.000Z']);
  });

  test('wait for the request in flight and then cause another', async () => {
    const { feedSource } = await startFeedController();
    feedSource.setBehavior('hang');
    publishFeedAt(feedSource, '2026-09-19T07:41:01.000Z');
    await jest.advanceTimersByTimeAsync(1000);

    publishFeedAt(feedSource, '2026-09-19T07:41:02.000Z');
    await jest.advanceTimersByTimeAsync(5000);
    expect(feedSource.requests).toHaveLength(2);

    feedSource.setBehavior('respond');
    await jest.advanceTimersByTimeAsync(1000);
    expect(feedSource.requests.at(-1)).toBe('2026-09-19T07:41:02.000Z');
  });
});
