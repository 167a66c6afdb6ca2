import * as fc from 'fast-check';

import { BOOKING_TYPES, type Criteria, type Listing, listSeasonDates, SLOTS } from '../src/index.ts';
import { buildListing, TEST_SEASON } from './builders.ts';

/** Every property test passes this to `fc.assert`, so that a run is repeatable. */
export const PROPERTY_SEED = 20260919;

const TENT_IDS = ['tent-a', 'tent-b', 'tent-c'];
const DATES = listSeasonDates(TEST_SEASON).slice(0, 4);

export const criteriaArbitrary: fc.Arbitrary<Criteria> = fc.record({
  tentIds: fc.shuffledSubarray(TENT_IDS),
  dates: fc.shuffledSubarray(DATES),
  slots: fc.shuffledSubarray([...SLOTS]),
  bookingTypes: fc.shuffledSubarray([...BOOKING_TYPES]),
});

export const listingArbitrary: fc.Arbitrary<Listing> = fc
  .record({
    id: fc.stringMatching(/^[0-9a-f]{16}$/),
    tentId: fc.constantFrom(...TENT_IDS),
    date: fc.constantFrom(...DATES),
    slot: fc.constantFrom(...SLOTS),
    shiftLabel: fc.constantFrom('Mittag', 'Abend', ''),
    startTime: fc.constantFrom('09:00', '11:30', '17:00'),
    endTime: fc.constantFrom('18:00', '23:00', '00:30'),
    bookingType: fc.constantFrom(...BOOKING_TYPES),
    status: fc.constantFrom('open', 'gone'),
  })
  .map(buildListing);
