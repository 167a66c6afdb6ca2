import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { groupListings, groupListingsByDay, matchesCriteria } from '../src/index.ts';
import { criteriaArbitrary, listingArbitrary, PROPERTY_SEED } from './arbitraries.ts';
import { buildListing, buildTent } from './builders.ts';

const TENTS = [buildTent({ id: 'tent-a', sortOrder: 2 }), buildTent({ id: 'tent-b', sortOrder: 1 })];

test('spans a group from the earliest start to the latest end, also after midnight', () => {
  const groups = groupListings([
    buildListing({ startTime: '18:00', endTime: '00:30' }),
    buildListing({ startTime: '17:00', endTime: '23:00' }),
  ]);

  expect(groups).toMatchObject([{ startTime: '17:00', endTime: '00:30' }]);
});

test('dates a group by its newest listing', () => {
  const groups = groupListings([
    buildListing({ firstSeenAt: '2026-09-19T06:00:00Z' }),
    buildListing({ firstSeenAt: '2026-09-19T07:00:00Z' }),
  ]);

  expect(groups).toMatchObject([{ firstSeenAt: '2026-09-19T07:00:00Z' }]);
});

test.each([
  { tentId: 'tent-b' },
  { date: '2026-09-21' },
  { shiftLabel: 'Spätabend' },
  { bookingType: 'request' },
])('separates a listing with %o', (fields) => {
  expect(groupListings([buildListing(), buildListing(fields)])).toHaveLength(2);
});

test('sorts by date, then start time, then tent sortOrder', () => {
  const sections = groupListingsByDay(
    [
      buildListing({ id: 'next-day', date: '2026-09-21', startTime: '09:00' }),
      buildListing({ id: 'evening-a', tentId: 'tent-a' }),
      buildListing({ id: 'evening-b', tentId: 'tent-b' }),
      buildListing({ id: 'midday', shiftLabel: 'Mittag', startTime: '11:00' }),
    ],
    TENTS,
  );

  expect(sections.map(({ groups }) => groups.map((group) => group.listings[0].id))).toEqual([
    ['midday', 'evening-b', 'evening-a'],
    ['next-day'],
  ]);
});

test('counts each listing once, in the section of its date', async () => {
  await fc.assert(
    fc.property(fc.array(listingArbitrary), (listings) => {
      const sections = groupListingsByDay(listings, TENTS);

      const countedDates = sections.flatMap(({ date, listingCount }) => Array(listingCount).fill(date));
      expect(countedDates).toEqual(listings.map((listing) => listing.date).sort());
    }),
    { seed: PROPERTY_SEED },
  );
});

test('matches criteria with all listings of a group or with none', async () => {
  await fc.assert(
    fc.property(fc.array(listingArbitrary, { minLength: 40 }), criteriaArbitrary, (listings, criteria) => {
      for (const group of groupListings(listings)) {
        expect(new Set(group.listings.map((listing) => matchesCriteria(listing, criteria))).size).toBe(1);
      }
    }),
    { seed: PROPERTY_SEED, numRuns: 30 },
  );
});
