import { compareText, type Listing } from '@festival-tables/domain';

import { formatStartTime } from '../board/card-text';

/** The areas that share their hours and number of seats. */
export interface AreaRow {
  key: string;
  hours: string;
  seats: number | null;
  /** A name that several areas share appears once, as "Galerie ×3". */
  names: string[];
}

export function listAreaRows(listings: readonly Listing[]): AreaRow[] {
  const sortedListings = [...listings].sort(
    (left, right) =>
      compareText(left.startTime, right.startTime) || compareText(left.area ?? '', right.area ?? ''),
  );

  const rows = new Map<string, AreaRow>();
  for (const listing of sortedListings) {
    if (listing.area === null) continue;
    const hours = `${formatStartTime(listing)}–${listing.endTime}`;
    const key = `${hours}|${listing.seats ?? ''}`;
    const row = rows.get(key) ?? { key, hours, seats: listing.seats, names: [] };
    row.names.push(listing.area);
    rows.set(key, row);
  }
  return Array.from(rows.values(), (row) => ({ ...row, names: mergeRepeatedNames(row.names) }));
}

/** "8", "6–10", or null when no listing states its seats. */
export function formatSeatRange(listings: readonly Listing[]): string | null {
  const seatCounts = listings.flatMap((listing) => listing.seats ?? []);
  if (seatCounts.length === 0) return null;
  return [...new Set([Math.min(...seatCounts), Math.max(...seatCounts)])].join('–');
}

function mergeRepeatedNames(names: readonly string[]): string[] {
  return [...new Set(names)].map((name) => {
    const repetitionCount = names.filter((candidate) => candidate === name).length;
    return repetitionCount > 1 ? `${name} ×${repetitionCount}` : name;
  });
}
