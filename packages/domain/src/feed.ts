import { z } from 'zod';

import { countsSchema } from './counts.ts';
import { timestampSchema, toFestivalTime } from './festival-time.ts';
import { hasListingEnded, type Listing, listingSchema } from './listing.ts';
import { seasonSchema } from './season.ts';
import { feedTentSchema } from './tent.ts';

export const feedSnapshotSchema = z.object({
  generatedAt: timestampSchema,
  season: seasonSchema,
  tents: z.array(feedTentSchema),
  listings: z.array(listingSchema),
  counts: countsSchema,
});
export type FeedSnapshot = z.infer<typeof feedSnapshotSchema>;

/** Lists what the Board shows. A cached feed can hold listings that have ended since it was generated. */
export function listOpenListings(feed: Pick<FeedSnapshot, 'listings' | 'season'>, nowMs: number): Listing[] {
  const now = toFestivalTime(nowMs, feed.season.timeZone);
  return feed.listings.filter((listing) => listing.status === 'open' && !hasListingEnded(listing, now));
}
