import type { Listing, Tent } from '@festival-tables/domain';

import type { ListingRow } from '../database/tables/listings.ts';

export function toListing(row: ListingRow, tent: Tent): Listing {
  return {
    id: row.id,
    tentId: row.tentId,
    date: row.date,
    slot: row.slot,
    shiftLabel: row.shiftLabel,
    startTime: row.startTime,
    endTime: row.endTime,
    isTimeEstimated: row.isTimeEstimated,
    seats: row.seats,
    area: row.area,
    bookingType: row.bookingType,
    bookingUrl: tent.bookingUrl,
    firstSeenAt: row.firstSeenAt.toISOString(),
    lastSeenAt: row.lastSeenAt.toISOString(),
    status: row.status,
  };
}
