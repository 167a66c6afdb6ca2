import { z } from 'zod';

import { countOpenListings, countsSchema } from './counts.ts';
import { type FeedSnapshot, listOpenListings } from './feed.ts';
import { dateSchema, MINUTE_MS, timestampSchema } from './festival-time.ts';
import { languageSchema } from './language.ts';
import { STALE_LISTING_AGE_MS } from './listing.ts';
import { listRemainingDates, seasonSchema } from './season.ts';
import { buildWidgetContent, widgetContentSchema } from './widget-content.ts';

/** Widgets refresh about every 30 minutes, so data of this age means that a refresh has failed. */
const STALE_SUMMARY_AGE_MS = 45 * MINUTE_MS;

/** How far a widget's update time may lag while nothing else on it changes. */
const MAX_UPDATE_TIME_LAG_MS = 5 * MINUTE_MS;

/** The widgets' data: the server serves it, and the app writes it to the widget cache. */
export const feedSummarySchema = z.object({
  counts: countsSchema,
  days: z.array(z.object({ date: dateSchema, free: z.int().nonnegative() })),
  season: seasonSchema,
  updatedAt: timestampSchema,
  /** From this instant on, in epoch milliseconds, a widget marks the counts as old. */
  staleAtMs: z.int(),
  content: z.record(languageSchema, widgetContentSchema),
});
export type FeedSummary = z.infer<typeof feedSummarySchema>;

export function summarizeFeed(feed: FeedSnapshot): FeedSummary {
  const generatedAtMs = Date.parse(feed.generatedAt);
  const openListings = listOpenListings(feed, generatedAtMs);
  const totals = {
    counts: countOpenListings(openListings),
    days: listRemainingDates(feed.season, generatedAtMs).map((date) => ({
      date,
      free: openListings.filter((listing) => listing.date === date).length,
    })),
    season: feed.season,
    updatedAt: feed.generatedAt,
  };
  const isAnyTentChecked = feed.tents.some(
    ({ status, lastSuccessfulReadAt }) =>
      status === 'ok' &&
      lastSuccessfulReadAt !== null &&
      generatedAtMs - Date.parse(lastSuccessfulReadAt) <= STALE_LISTING_AGE_MS,
  );
  return {
    ...totals,
    staleAtMs: generatedAtMs + STALE_SUMMARY_AGE_MS,
    content: {
      en: buildWidgetContent({ ...totals, isAnyTentChecked }, 'en'),
      de: buildWidgetContent({ ...totals, isAnyTentChecked }, 'de'),
    },
  };
}

/** True when a widget that was last loaded with `loaded` would look different with `latest`. */
export function shouldReloadWidget(loaded: FeedSummary | null, latest: FeedSummary): boolean {
  if (loaded === null) return true;
  const lagMs = Date.parse(latest.updatedAt) - Date.parse(loaded.updatedAt);
  return lagMs >= MAX_UPDATE_TIME_LAG_MS || serializeContent(loaded) !== serializeContent(latest);
}

function serializeContent({ counts, days, content }: FeedSummary): string {
  return JSON.stringify([counts, days, content.en.notice]);
}
