import { createFakeServices, type FakeServiceOverrides } from '../../dev/fakes/create-fake-services';
import { createObservable } from '../../src/async/observable';
import { createFeedController } from '../../src/features/feed/feed-controller';
import type { FeedCache } from '../../src/store/app-data';

interface Options extends FakeServiceOverrides {
  cachedFeed?: FeedCache;
  behavior?: 'fail' | 'hang';
}

/** Starts a controller on fake services and fake timers, and lets its first request finish. */
export async function startFeedController({ cachedFeed, behavior, ...overrides }: Options = {}) {
  const services = createFakeServices(overrides);
  services.errorReporter.setEnabled(true);
  if (behavior) services.feedSource.setBehavior(behavior);
  const cache = createObservable(cachedFeed ?? null);
  const controller = createFeedController(services, cache);
  const stop = controller.start();
  await jest.advanceTimersByTimeAsync(0);
  return { ...services, cache, stop, refresh: controller.refresh, getState: controller.state.get };
}
