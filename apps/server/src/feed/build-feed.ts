import {
  countOpenListings,
  type FeedSnapshot,
  type FeedTent,
  getSeasonPhase,
  GONE_LISTING_VISIBILITY_MS,
  hasListingEnded,
  isDateInSeason,
  isListingStale,
  type Listing,
  MINUTE_MS,
  type TentStatus,
  toFestivalTime,
  toTimestamp,
} from '@festival-tables/domain';

import type { Festival, FestivalTent } from '../configuration/festival.ts';
import type { ListingRow, TentStateRow } from '../database/tables/listings.ts';
import { toListing } from './listing-row.ts';

const MAX_UNREAD_INTERVAL_COUNT = 5;
const MIN_UNREAD_LIMIT_MS = MINUTE_MS;

interface FeedInput {
  festival: Festival;
  listingRows: readonly ListingRow[];
  tentStates: readonly TentStateRow[];
  nowMs: number;
}

export function buildFeed(input: FeedInput): FeedSnapshot {
  const { festival, nowMs } = input;
  const listings = listVisibleListings(input);
  return {
    generatedAt: toTimestamp(nowMs),
    season: festival.season,
    tents: festival.tents.map((tent) => buildFeedTent(tent, input)),
    listings,
    counts: countOpenListings(listings),
  };
}

function listVisibleListings({ festival, listingRows, nowMs }: FeedInput): Listing[] {
  const activeTents = new Map(festival.tents.filter((tent) => tent.active).map((tent) => [tent.id, tent]));
  const now = toFestivalTime(nowMs, festival.season.timeZone);

  const listings: Listing[] = [];
  for (const row of listingRows) {
    const tent = activeTents.get(row.tentId);
    if (!tent || !isDateInSeason(row.date, festival.season) || hasListingEnded(row, now)) continue;

    const listing = toListing(row, tent);
    const isOutdated = row.goneAt
      ? nowMs - row.goneAt.getTime() > GONE_LISTING_VISIBILITY_MS
      : isListingStale(listing, nowMs);
    if (!isOutdated) listings.push(listing);
  }
  return listings;
}

function buildFeedTent(tent: FestivalTent, input: FeedInput): FeedTent {
  const state = input.tentStates.find(({ tentId }) => tentId === tent.id);
  return {
    id: tent.id,
    name: tent.name,
    bookingUrl: tent.bookingUrl,
    active: tent.active,
    sortOrder: tent.sortOrder,
    status: tent.active ? getFeedStatus(state, input) : 'disabled',
    lastSuccessfulReadAt: state?.lastSuccessfulReadAt?.toISOString() ?? null,
  };
}

function getFeedStatus(state: TentStateRow | undefined, { festival, nowMs }: FeedInput): TentStatus {
  // The watcher idles after the season, which is no fault of a portal.
  if (getSeasonPhase(festival.season, nowMs) === 'after') return 'disabled';
  if (!state) return 'pending';
  if (state.status !== 'ok') return state.status;

  // A paused or dead watcher records no failure, so `ok` holds only while reads keep succeeding.
  const unreadLimitMs = Math.max(MAX_UNREAD_INTERVAL_COUNT * festival.indexIntervalMs, MIN_UNREAD_LIMIT_MS);
  const unreadMs = nowMs - (state.lastSuccessfulReadAt?.getTime() ?? 0);
  return unreadMs < unreadLimitMs ? 'ok' : 'unreachable';
}
