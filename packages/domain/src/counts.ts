import { z } from 'zod';

import type { Listing } from './listing.ts';

export const countsSchema = z.object({
  free: z.int().nonnegative(),
  instant: z.int().nonnegative(),
  tents: z.int().nonnegative(),
});
export type Counts = z.infer<typeof countsSchema>;

export function countOpenListings(listings: readonly Listing[]): Counts {
  const openListings = listings.filter((listing) => listing.status === 'open');
  return {
    free: openListings.length,
    instant: openListings.filter((listing) => listing.bookingType === 'instant').length,
    tents: new Set(openListings.map((listing) => listing.tentId)).size,
  };
}
