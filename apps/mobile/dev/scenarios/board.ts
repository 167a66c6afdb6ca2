import { DAY_MS, type FeedSnapshot, MINUTE_MS, type TentStatus } from '@festival-tables/domain';
import { buildAlert, buildCriteria, TEST_NOW_MS } from '@festival-tables/domain/test/builders';

import type { FakeServiceOverrides } from '../fakes/create-fake-services';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakeFeedSource, type FeedBehavior } from '../fakes/fake-feed-source';
import { createOfflineServices } from '../fakes/offline-services';
import { buildFestivalFeed, buildLargeFeed, buildSampleFeed } from '../fakes/sample-feeds';
import { buildShiftListings, SAMPLE_SHIFTS } from '../fakes/sample-listings';
import type { Scenario } from './scenario';

const BEFORE_SEASON_MS = TEST_NOW_MS - 60 * DAY_MS;
const AFTER_SEASON_MS = TEST_NOW_MS + 20 * DAY_MS;
const EARLIER_FEED_CACHE = { feed: buildSampleFeed(TEST_NOW_MS - 27 * MINUTE_MS), clockOffsetMs: 0 };
const TEAM_ALERT = buildAlert({ name: 'Team lunch', tentIds: ['hacker', 'marstall'], slots: ['midday'] });
const WEEKEND_ALERT = buildAlert({ tentIds: ['augustiner'], dates: ['2026-09-26'], slots: ['evening'] });

export function serveWithBehavior(behavior: FeedBehavior): FakeServiceOverrides {
  const feedSource = createFakeFeedSource(buildSampleFeed(), createFakeClock());
  feedSource.setBehavior(behavior);
  return { feedSource };
}

function serveAtItsTime(feed: FeedSnapshot): FakeServiceOverrides {
  return { feed, clock: createFakeClock(Date.parse(feed.generatedAt)) };
}

function buildFeedWithNewListing(): FeedSnapshot {
  const shift = { tentId: 'augustiner', date: '2026-09-19', ...SAMPLE_SHIFTS.evening, areas: ['Boxen'] };
  const listings = buildShiftListings({ ...shift, seenMinutesAgo: 0, openedMinutesAgo: 0 }, TEST_NOW_MS);
  return buildFestivalFeed([...buildSampleFeed().listings, ...listings]);
}

function buildUncheckedFeed(status: TentStatus): FeedSnapshot {
  const feed = buildFestivalFeed([]);
  return { ...feed, tents: feed.tents.map((tent) => ({ ...tent, status })) };
}

export const BOARD_SCENARIOS: Scenario[] = [
  { name: 'board-loading', createServices: () => serveWithBehavior('hang') },
  { name: 'board-live' },
  { name: 'board-700-listings', createServices: () => ({ feed: buildLargeFeed(700) }) },
  {
    name: 'board-scrolled-to-day',
    createServices: () => ({ feed: buildLargeFeed(700) }),
    steps: () => [{ action: 'press', role: 'button', name: '23' }],
  },
  { name: 'board-new-row', createServices: () => ({ feed: buildFeedWithNewListing() }) },
  {
    name: 'board-filtered',
    createServices: () => ({
      seed: { filter: buildCriteria({ slots: ['midday'], bookingTypes: ['instant'] }) },
    }),
  },
  {
    name: 'board-alert-matches',
    path: `/?alertId=${TEAM_ALERT.id}`,
    createServices: () => ({ seed: { alerts: [TEAM_ALERT] } }),
  },
  {
    name: 'board-alert-without-matches',
    path: `/?alertId=${WEEKEND_ALERT.id}`,
    createServices: () => ({ seed: { alerts: [WEEKEND_ALERT] } }),
  },
  { name: 'board-nothing-free', createServices: () => ({ feed: buildFestivalFeed([]) }) },
  {
    name: 'board-filters-hide-everything',
    createServices: () => ({
      seed: { filter: buildCriteria({ dates: ['2026-09-25', '2026-09-26'], slots: ['evening'] }) },
    }),
  },
  { name: 'board-no-tent-checked', createServices: () => ({ feed: buildUncheckedFeed('unreachable') }) },
  {
    name: 'board-offline',
    createServices: () => ({
      ...createOfflineServices(),
      seed: { feedCache: EARLIER_FEED_CACHE, alerts: [TEAM_ALERT] },
    }),
  },
  { name: 'board-offline-without-cache', createServices: createOfflineServices },
  {
    name: 'board-error',
    createServices: () => ({ ...serveWithBehavior('fail'), seed: { feedCache: EARLIER_FEED_CACHE } }),
  },
  { name: 'board-error-without-cache', createServices: () => serveWithBehavior('fail') },
  { name: 'board-before-season', createServices: () => serveAtItsTime(buildSampleFeed(BEFORE_SEASON_MS)) },
  {
    name: 'board-before-season-nothing-free',
    createServices: () => serveAtItsTime(buildFestivalFeed([], BEFORE_SEASON_MS)),
  },
  { name: 'board-season-over', createServices: () => serveAtItsTime(buildFestivalFeed([], AFTER_SEASON_MS)) },
];
