import { compareListingEnds, compareText, type Listing } from './listing.ts';
import type { Tent } from './tent.ts';

type GroupIdentity = Pick<Listing, 'tentId' | 'date' | 'slot' | 'shiftLabel' | 'bookingType'>;

/** The listings of one tent, date, shift and booking type: one card and at most one notification. */
export interface ListingGroup extends GroupIdentity {
  key: string;
  /** The earliest start of its listings. */
  startTime: string;
  /** The latest end of its listings. */
  endTime: string;
  isTimeEstimated: boolean;
  /** When its newest listing opened. */
  firstSeenAt: string;
  lastSeenAt: string;
  listings: [Listing, ...Listing[]];
}

export interface DaySection {
  date: string;
  listingCount: number;
  groups: ListingGroup[];
}

/**
 * A known shift label implies the slot. The slot is part of the key for shifts whose label is empty or
 * unknown, so that all listings of a group match the same alerts.
 */
export function getGroupKey({ tentId, date, slot, bookingType, shiftLabel }: GroupIdentity): string {
  return `${tentId}|${date}|${slot}|${bookingType}|${shiftLabel}`;
}

export function groupListings(listings: readonly Listing[]): ListingGroup[] {
  const listingsByKey = new Map<string, ListingGroup['listings']>();
  for (const listing of listings) {
    const key = getGroupKey(listing);
    const members = listingsByKey.get(key);
    if (members) members.push(listing);
    else listingsByKey.set(key, [listing]);
  }
  return Array.from(listingsByKey, ([key, members]) => createGroup(key, members));
}

/** Sorts days by date, and each day's groups by start time, then by the tent's `sortOrder`. */
export function groupListingsByDay(listings: readonly Listing[], tents: readonly Tent[]): DaySection[] {
  const sortOrders = new Map(tents.map((tent) => [tent.id, tent.sortOrder]));
  const getSortOrder = (group: ListingGroup): number =>
    sortOrders.get(group.tentId) ?? Number.MAX_SAFE_INTEGER;
  const groups = groupListings(listings).sort(
    (left, right) =>
      compareText(left.date, right.date) ||
      compareText(left.startTime, right.startTime) ||
      getSortOrder(left) - getSortOrder(right) ||
      compareText(left.key, right.key),
  );

  const sections: DaySection[] = [];
  for (const group of groups) {
    const section = sections.at(-1);
    if (section?.date === group.date) {
      section.groups.push(group);
      section.listingCount += group.listings.length;
    } else {
      sections.push({ date: group.date, listingCount: group.listings.length, groups: [group] });
    }
  }
  return sections;
}

function createGroup(key: string, listings: ListingGroup['listings']): ListingGroup {
  const [firstListing] = listings;
  let { startTime, firstSeenAt, lastSeenAt } = firstListing;
  let lastEndingListing = firstListing;
  for (const listing of listings) {
    if (listing.startTime < startTime) startTime = listing.startTime;
    if (compareListingEnds(listing, lastEndingListing) > 0) lastEndingListing = listing;
    firstSeenAt = getLaterTimestamp(firstSeenAt, listing.firstSeenAt);
    lastSeenAt = getLaterTimestamp(lastSeenAt, listing.lastSeenAt);
  }

  return {
    key,
    tentId: firstListing.tentId,
    date: firstListing.date,
    slot: firstListing.slot,
    shiftLabel: firstListing.shiftLabel,
    bookingType: firstListing.bookingType,
    startTime,
    endTime: lastEndingListing.endTime,
    isTimeEstimated: listings.some((listing) => listing.isTimeEstimated),
    firstSeenAt,
    lastSeenAt,
    listings,
  };
}

function getLaterTimestamp(left: string, right: string): string {
  return Date.parse(right) > Date.parse(left) ? right : left;
}
