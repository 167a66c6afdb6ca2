import {
  type BookingType,
  type DaySection,
  isListingNew,
  type ListingGroup,
  SECOND_MS,
  type Slot,
  type Tent,
} from '@festival-tables/domain';

import { getAgeMinutes } from '../feed/age';

/** A listing that opened within this time appeared while the user was looking. */
const ARRIVAL_AGE_MS = 10 * SECOND_MS;

/** Only primitive values, so that a shallow comparison tells whether a card changed. */
export interface CardContent {
  tentName: string;
  slot: Slot;
  startTime: string;
  endTime: string;
  isTimeEstimated: boolean;
  bookingType: BookingType;
  areaCount: number;
  /** The area's name when there is only one. */
  area: string | null;
  /** Null unless all areas have the same known number. */
  seats: number | null;
  /** Since it was last seen. */
  ageMinutes: number;
  isNew: boolean;
}

export interface CardRow extends CardContent {
  type: 'card';
  id: string;
  date: string;
  listingId: string;
  isArriving: boolean;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

interface HeadingRow {
  type: 'heading';
  id: string;
  date: string;
  listingCount: number;
}

export type BoardRow = HeadingRow | CardRow;

export function buildBoardRows(
  sections: readonly DaySection[],
  tents: readonly Tent[],
  nowMs: number,
): BoardRow[] {
  const tentNames = new Map(tents.map((tent) => [tent.id, tent.name]));
  const rows: BoardRow[] = [];
  for (const { date, listingCount, groups } of sections) {
    rows.push({ type: 'heading', id: date, date, listingCount });
    for (const [index, group] of groups.entries()) {
      rows.push({
        type: 'card',
        id: group.key,
        date,
        listingId: group.listings[0].id,
        isArriving: nowMs - Date.parse(group.firstSeenAt) < ARRIVAL_AGE_MS,
        isFirstOfDay: index === 0,
        isLastOfDay: index === groups.length - 1,
        ...getCardContent(group, tentNames.get(group.tentId) ?? group.tentId, nowMs),
      });
    }
  }
  return rows;
}

function getCardContent(group: ListingGroup, tentName: string, nowMs: number): CardContent {
  const { slot, startTime, endTime, isTimeEstimated, bookingType, listings } = group;
  const [{ area, seats }] = listings;
  return {
    tentName,
    slot,
    startTime,
    endTime,
    isTimeEstimated,
    bookingType,
    areaCount: listings.length,
    area: listings.length === 1 ? area : null,
    seats: listings.every((listing) => listing.seats === seats) ? seats : null,
    ageMinutes: getAgeMinutes(group.lastSeenAt, nowMs),
    isNew: isListingNew(group, nowMs),
  };
}
