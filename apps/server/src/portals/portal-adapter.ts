import type { BookingType } from '@festival-tables/domain';

export interface PortalAdapter {
  /** Reads the portal's list of dates or shifts. Rejects with a `PortalError` when the read fails. */
  readIndex: (context: ReadContext) => Promise<IndexRead>;
}

export interface ReadContext {
  /** Resolves when the rate limit allows one more request. A rejection ends the read unchanged. */
  acquireRequestSlot: () => Promise<void>;
  signal: AbortSignal;
}

/** The result of a successful read. A listing that the read covers and `offers` lacks is missed. */
export interface PortalRead {
  offers: Offer[];
  skippedRows: SkippedRow[];
}

/** Covers every listing that belongs to none of `entries`. A portal without details has only `offers`. */
interface IndexRead extends PortalRead {
  entries: IndexEntry[];
}

/** A date or shift of the index, whose offers take further requests. */
export interface IndexEntry {
  id: string;
  date: string;
  /** Null when the entry spans several shifts or the portal names none. */
  shiftLabel: string | null;
  bookingType: BookingType;
  /** Covers this entry's listings. Rejects with a `PortalError` when the read fails. */
  readDetails: (context: ReadContext) => Promise<PortalRead>;
}

/** The portal's own ids. `areaId` is empty when a shift has no areas. */
export interface OfferIds {
  entryId: string;
  shiftId: string;
  areaId: string;
}

/** One bookable area of one shift, as the portal describes it. */
export interface Offer extends OfferIds {
  date: string;
  shiftLabel: string;
  areaLabel: string | null;
  /** `HH:mm` in the festival's time zone; null when the portal publishes no hours. */
  hours: { startTime: string; endTime: string } | null;
  seats: number | null;
  bookingType: BookingType;
}

/** A row that could not be read, with those of its ids that could. A listing with these ids counts no miss. */
export interface SkippedRow extends Partial<OfferIds> {
  reason: string;
}
