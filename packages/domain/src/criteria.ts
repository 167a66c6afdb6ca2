import { z } from 'zod';

import { dateSchema } from './festival-time.ts';
import { BOOKING_TYPES, bookingTypeSchema, type Listing, SLOTS, slotSchema } from './listing.ts';
import { MAX_SEASON_DAY_COUNT } from './season.ts';
import { MAX_TENT_COUNT, tentIdSchema } from './tent.ts';

/** What a filter or an alert selects. An empty list selects every value. */
export const criteriaSchema = z.object({
  tentIds: z.array(tentIdSchema).max(MAX_TENT_COUNT),
  dates: z.array(dateSchema).max(MAX_SEASON_DAY_COUNT),
  slots: z.array(slotSchema).max(SLOTS.length),
  bookingTypes: z.array(bookingTypeSchema).max(BOOKING_TYPES.length),
});
export type Criteria = z.infer<typeof criteriaSchema>;

export const EMPTY_CRITERIA: Criteria = { tentIds: [], dates: [], slots: [], bookingTypes: [] };

export function matchesCriteria(
  listing: Pick<Listing, 'tentId' | 'date' | 'slot' | 'bookingType'>,
  criteria: Criteria,
): boolean {
  return (
    selectsValue(criteria.tentIds, listing.tentId) &&
    selectsValue(criteria.dates, listing.date) &&
    selectsValue(criteria.slots, listing.slot) &&
    selectsValue(criteria.bookingTypes, listing.bookingType)
  );
}

/** Removes repeated values and every other property, and puts each list in its display order. */
export function normalizeCriteria(criteria: Criteria): Criteria {
  return {
    tentIds: [...new Set(criteria.tentIds)].sort(),
    dates: [...new Set(criteria.dates)].sort(),
    slots: SLOTS.filter((slot) => criteria.slots.includes(slot)),
    bookingTypes: BOOKING_TYPES.filter((bookingType) => criteria.bookingTypes.includes(bookingType)),
  };
}

export function areCriteriaEqual(left: Criteria, right: Criteria): boolean {
  return JSON.stringify(normalizeCriteria(left)) === JSON.stringify(normalizeCriteria(right));
}

export function countActiveFilterGroups({ tentIds, dates, slots, bookingTypes }: Criteria): number {
  return [tentIds, dates, slots, bookingTypes].filter((values) => values.length > 0).length;
}

function selectsValue<Value>(selectedValues: readonly Value[], value: Value): boolean {
  return selectedValues.length === 0 || selectedValues.includes(value);
}
