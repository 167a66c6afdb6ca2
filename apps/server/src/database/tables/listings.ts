import type { BookingType, Listing, Slot, TentStatus } from '@festival-tables/domain';

export interface ListingRow {
  id: string;
  tentId: string;
  entryId: string;
  shiftId: string;
  areaId: string;
  date: string;
  slot: Slot;
  shiftLabel: string;
  startTime: string;
  endTime: string;
  isTimeEstimated: boolean;
  seats: number | null;
  area: string | null;
  bookingType: BookingType;
  firstSeenAt: Date;
  lastSeenAt: Date;
  status: Listing['status'];
  missedPollCount: number;
  /** Null while the listing is open. */
  goneAt: Date | null;
}

export interface TentStateRow {
  tentId: string;
  status: TentStatus;
  lastSuccessfulReadAt: Date | null;
  /** No request goes to the portal before this time. Stored so that a restart does not end a pause. */
  pausedUntil: Date | null;
}

export interface ListingTables {
  listings: ListingRow;
  tentStates: TentStateRow;
}
