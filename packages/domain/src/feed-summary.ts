import { z } from 'zod';

import { countOpenListings, countsSchema } from './counts.ts';
import { type FeedSnapshot, listOpenListings } from './feed.ts';
import { dateSchema, timestampSchema } from './festival-time.ts';
import { listRemainingDates, seasonSchema } from './season.ts';

/** The widgets' data. */
export const feedSummarySchema = z.object({
  counts: countsSchema,
  days: z.array(z.object({ date: dateSchema, free: z.int().nonnegative() })),
  season: seasonSchema,
  updatedAt: timestampSchema,
});
export type FeedSummary = z.infer<typeof feedSummarySchema>;

export function summarizeFeed(feed: FeedSnapshot): FeedSummary {
  const generatedAtMs = Date.parse(feed.generatedAt);
  const openListings = listOpenListings(feed, generatedAtMs);
  return {
    counts: countOpenListings(openListings),
    days: listRemainingDates(feed.season, generatedAtMs).map((date) => ({
      date,
      free: openListings.filter((listing) => listing.date === date).length,
    })),
    season: feed.season,
    updatedAt: feed.generatedAt,
  };
}
