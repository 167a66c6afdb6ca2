import type { FakeServiceOverrides } from './create-fake-services';
import { createFakeClock } from './fake-clock';
import { createFakeConnectivity } from './fake-device-state';
import { createFakeFeedSource } from './fake-feed-source';
import { buildSampleFeed } from './sample-feeds';

/** A phone in airplane mode: it knows that it is offline, and every feed request fails. */
export function createOfflineServices(): FakeServiceOverrides {
  const feedSource = createFakeFeedSource(buildSampleFeed(), createFakeClock());
  feedSource.setBehavior('fail');
  return { feedSource, connectivity: createFakeConnectivity({ isOnline: false }) };
}
