import {
  countOpenListings,
  type Counts,
  type Criteria,
  type DaySection,
  type FeedSnapshot,
  groupListingsByDay,
  type Listing,
  listRemainingDates,
  matchesCriteria,
  type Season,
  type SeasonPhase,
} from '@festival-tables/domain';

import { getTentCoverage } from '../feed/tent-coverage';

interface BoardContent {
  sections: DaySection[];
  /** Of the listings that match the criteria. */
  counts: Counts;
}

export type UnavailableReason = 'seasonOver' | 'unchecked';

export interface StripDay {
  date: string;
  listingCount: number;
}

export function buildBoardContent(
  openListings: readonly Listing[],
  tents: FeedSnapshot['tents'],
  criteria: Criteria,
): BoardContent {
  const listings = openListings.filter((listing) => matchesCriteria(listing, criteria));
  return { sections: groupListingsByDay(listings, tents), counts: countOpenListings(listings) };
}

/** Lists the season's remaining days, and yesterday while one of its shifts runs past midnight. */
export function listStripDays(sections: readonly DaySection[], season: Season, nowMs: number): StripDay[] {
  const listingCounts = new Map(sections.map(({ date, listingCount }) => [date, listingCount]));
  const dates = new Set([...listingCounts.keys(), ...listRemainingDates(season, nowMs)]);
  return [...dates].sort().map((date) => ({ date, listingCount: listingCounts.get(date) ?? 0 }));
}

/** Tells why an empty feed does not mean "nothing free". Returns null when it does. */
export function getUnavailableReason(
  tents: FeedSnapshot['tents'],
  seasonPhase: SeasonPhase,
): UnavailableReason | null {
  if (seasonPhase === 'after') return 'seasonOver';
  return getTentCoverage(tents).checkedCount === 0 ? 'unchecked' : null;
}
