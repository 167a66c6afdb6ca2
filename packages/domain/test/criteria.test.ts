import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  areCriteriaEqual,
  countActiveFilterGroups,
  EMPTY_CRITERIA,
  matchesCriteria,
  normalizeCriteria,
} from '../src/index.ts';
import { criteriaArbitrary, listingArbitrary, PROPERTY_SEED } from './arbitraries.ts';
import { buildCriteria, buildListing } from './builders.ts';

test('matches when every non-empty list contains the value', () => {
  const criteria = buildCriteria({ tentIds: ['tent-b', 'tent-a'], slots: ['evening'] });

  expect(matchesCriteria(buildListing({ tentId: 'tent-a', slot: 'evening' }), criteria)).toBe(true);
});

test.each([
  { tentIds: ['tent-b'] },
  { dates: ['2026-09-21'] },
  { slots: ['midday'] },
  { bookingTypes: ['request'] },
])('does not match when %o lacks the value', (fields) => {
  expect(matchesCriteria(buildListing(), buildCriteria(fields))).toBe(false);
});

test('matches any listing with empty criteria', async () => {
  await fc.assert(
    fc.property(listingArbitrary, (listing) => {
      expect(matchesCriteria(listing, EMPTY_CRITERIA)).toBe(true);
    }),
    { seed: PROPERTY_SEED },
  );
});

test('matches the same listings after normalizing', async () => {
  await fc.assert(
    fc.property(listingArbitrary, criteriaArbitrary, (listing, criteria) => {
      expect(matchesCriteria(listing, normalizeCriteria(criteria))).toBe(matchesCriteria(listing, criteria));
    }),
    { seed: PROPERTY_SEED },
  );
});

test('compares criteria without regard to order or repeated values', async () => {
  await fc.assert(
    fc.property(criteriaArbitrary, (criteria) => {
      const reordered = Object.fromEntries(
        Object.entries(criteria).map(([key, values]) => [key, [...values.toReversed(), ...values]]),
      );

      expect(areCriteriaEqual(criteria, reordered)).toBe(true);
    }),
    { seed: PROPERTY_SEED },
  );
});

test('counts filter groups, not values', () => {
  expect(
    countActiveFilterGroups(buildCriteria({ dates: ['2026-09-25', '2026-09-26'], slots: ['evening'] })),
  ).toBe(2);
});
