import { getGroupKey, type Listing } from '@festival-tables/domain';
import { buildListing, TEST_NOW, TEST_NOW_MS } from '@festival-tables/domain/test/builders';

import { buildFestivalFeed, buildSampleFeed } from '../fakes/sample-feeds';
import { buildShiftListings, listAreaNames, SAMPLE_SHIFTS, type SampleShift } from '../fakes/sample-listings';
import { serveWithBehavior } from './board';
import type { Scenario } from './scenario';

const EVENING_SHIFT: SampleShift = {
  ...SAMPLE_SHIFTS.evening,
  tentId: 'schottenhamel',
  date: '2026-09-19',
  bookingType: 'instant',
  areas: listAreaNames(3),
  seenMinutesAgo: 0,
  openedMinutesAgo: 4,
};
const EVENING_PATH = '/listing/schottenhamel-2026-09-19-evening-0';

const NOTIFIED_GROUP_KEY = getGroupKey(buildListing({ tentId: 'augustiner', date: '2026-09-26' }));
const FEED_CACHE = { feed: buildSampleFeed(), clockOffsetMs: 0 };

function buildNotificationPath(openedAt: string): string {
  return `/listing/notified?groupKey=${encodeURIComponent(NOTIFIED_GROUP_KEY)}&openedAt=${openedAt}`;
}

/** Every third area starts half an hour later. */
function buildEveningListings(overrides: Partial<SampleShift> = {}): Listing[] {
  return buildShiftListings({ ...EVENING_SHIFT, ...overrides }, TEST_NOW_MS).map((listing, index) =>
    index % 3 === 2 ? { ...listing, startTime: '17:30' } : listing,
  );
}

export const LISTING_DETAIL_SCENARIOS: Scenario[] = [
  {
    name: 'detail-instant',
    path: EVENING_PATH,
    createServices: () => ({ feed: buildFestivalFeed(buildEveningListings()) }),
  },
  { name: 'detail-on-request', path: '/listing/kaefer-2026-09-29-afternoon-0' },
  { name: 'detail-estimated-hours', path: '/listing/armbrustschuetzen-2026-09-20-midday-0' },
  {
    name: 'detail-25-areas',
    path: EVENING_PATH,
    createServices: () => ({ feed: buildFestivalFeed(buildEveningListings({ areas: listAreaNames(25) })) }),
    steps: (t) => [{ action: 'scrollTo', role: 'heading', name: t('listingDetail.advice.title') }],
  },
  {
    name: 'detail-may-be-gone',
    path: EVENING_PATH,
    createServices: () => ({
      feed: buildFestivalFeed(
        buildEveningListings({ status: 'gone', seenMinutesAgo: 3, openedMinutesAgo: 12 }),
      ),
    }),
  },
  {
    name: 'detail-loading-from-notification',
    path: buildNotificationPath(TEST_NOW),
    createServices: () => ({ ...serveWithBehavior('hang'), seed: { feedCache: FEED_CACHE } }),
  },
  {
    name: 'detail-notification-unverified',
    path: buildNotificationPath(TEST_NOW),
    createServices: () => ({ ...serveWithBehavior('fail'), seed: { feedCache: FEED_CACHE } }),
  },
  {
    name: 'detail-notification-gone',
    path: buildNotificationPath('2026-09-19T07:00:00.000Z'),
    steps: (t) => [{ action: 'waitForText', text: t('listingDetail.goneNotice') }],
  },
  { name: 'detail-unknown-id', path: '/listing/unknown' },
];
