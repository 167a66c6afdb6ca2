import { expect, test } from 'vitest';

import {
  countOpenListings,
  hasListingEnded,
  isListingNew,
  isListingStale,
  listingSchema,
  listOpenListings,
  MINUTE_MS,
} from '../src/index.ts';
import { buildFeed, buildListing, TEST_NOW, TEST_NOW_MS } from './builders.ts';

test.each([
  ['23:00', '2026-09-20', '22:59', false],
  ['23:00', '2026-09-20', '23:00', true],
  ['23:00', '2026-09-21', '08:00', true],
  ['00:30', '2026-09-20', '23:59', false],
  ['00:30', '2026-09-21', '00:29', false],
  ['00:30', '2026-09-21', '00:30', true],
])('an evening of 20 September until %s has ended on %s at %s: %s', (endTime, date, time, expected) => {
  const listing = buildListing({ date: '2026-09-20', startTime: '17:00', endTime });

  expect(hasListingEnded(listing, { date, time })).toBe(expected);
});

test.each([
  [30, false],
  [31, true],
])('a listing last seen %i minutes ago is stale: %s', (ageMinutes, expected) => {
  expect(isListingStale({ lastSeenAt: TEST_NOW }, TEST_NOW_MS + ageMinutes * MINUTE_MS)).toBe(expected);
});

test.each([
  [10, true],
  [11, false],
])('a listing first seen %i minutes ago is new: %s', (ageMinutes, expected) => {
  expect(isListingNew({ firstSeenAt: TEST_NOW }, TEST_NOW_MS + ageMinutes * MINUTE_MS)).toBe(expected);
});

test.each(['http://portal.example', 'javascript:alert(1)', 'https://'])(
  'refuses the bookingUrl %s',
  (bookingUrl) => {
    expect(listingSchema.safeParse(buildListing({ bookingUrl })).success).toBe(false);
  },
);

test('counts open listings only', () => {
  const listings = [
    buildListing({ tentId: 'tent-a', bookingType: 'instant' }),
    buildListing({ tentId: 'tent-a', bookingType: 'request' }),
    buildListing({ tentId: 'tent-b', bookingType: 'request' }),
    buildListing({ tentId: 'tent-c', bookingType: 'instant', status: 'gone' }),
  ];

  expect(countOpenListings(listings)).toEqual({ free: 3, instant: 1, tents: 2 });
});

test('leaves gone and ended listings out of a cached feed', () => {
  const feed = buildFeed({
    listings: [
      buildListing({ id: 'open', date: '2026-09-21' }),
      buildListing({ id: 'gone', date: '2026-09-21', status: 'gone' }),
      buildListing({ id: 'ended', date: '2026-09-20', endTime: '23:00' }),
    ],
  });

  const listings = listOpenListings(feed, Date.parse('2026-09-20T21:00:00Z'));

  expect(listings.map((listing) => listing.id)).toEqual(['open']);
});
