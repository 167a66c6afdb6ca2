import { z } from 'zod';

import {
  addDays,
  dateSchema,
  type FestivalTime,
  MINUTE_MS,
  timeSchema,
  timestampSchema,
} from './festival-time.ts';
import { bookingUrlSchema, tentIdSchema } from './tent.ts';

/** An open listing that no read has seen for this long leaves the feed. */
export const STALE_LISTING_AGE_MS = 30 * MINUTE_MS;

/** A gone listing stays in the feed for this long, so that Table detail can still show it. */
export const GONE_LISTING_VISIBILITY_MS = 10 * MINUTE_MS;

const NEW_LISTING_AGE_MS = 10 * MINUTE_MS;

export const SLOTS = ['midday', 'afternoon', 'evening'] as const;
export const slotSchema = z.enum(SLOTS);
export type Slot = z.infer<typeof slotSchema>;

export const BOOKING_TYPES = ['instant', 'request'] as const;
export const bookingTypeSchema = z.enum(BOOKING_TYPES);
export type BookingType = z.infer<typeof bookingTypeSchema>;

export const listingSchema = z.object({
  id: z.string().min(1),
  tentId: tentIdSchema,
  date: dateSchema,
  slot: slotSchema,
  /** The portal's own word for the shift, such as "Frühschoppen". Empty when the portal gives none. */
  shiftLabel: z.string(),
  startTime: timeSchema,
  /** At or before `startTime` when the shift ends after midnight. */
  endTime: timeSchema,
  /** True when the hours are the shift's usual hours because the portal publishes none. */
  isTimeEstimated: z.boolean(),
  seats: z.int().positive().nullable(),
  area: z.string().nullable(),
  bookingType: bookingTypeSchema,
  bookingUrl: bookingUrlSchema,
  firstSeenAt: timestampSchema,
  lastSeenAt: timestampSchema,
  status: z.enum(['open', 'gone']),
});
export type Listing = z.infer<typeof listingSchema>;

type ListingHours = Pick<Listing, 'date' | 'startTime' | 'endTime'>;

function getListingEnd({ date, startTime, endTime }: ListingHours): FestivalTime {
  return { date: endTime <= startTime ? addDays(date, 1) : date, time: endTime };
}

function compareFestivalTimes(left: FestivalTime, right: FestivalTime): number {
  return left.date === right.date ? compareText(left.time, right.time) : compareText(left.date, right.date);
}

/** Compares by code unit. `localeCompare` is slow on Hermes and depends on the phone's locale. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function compareListingEnds(left: ListingHours, right: ListingHours): number {
  return compareFestivalTimes(getListingEnd(left), getListingEnd(right));
}

export function hasListingEnded(listing: ListingHours, now: FestivalTime): boolean {
  return compareFestivalTimes(getListingEnd(listing), now) <= 0;
}

export function isListingStale(listing: Pick<Listing, 'lastSeenAt'>, nowMs: number): boolean {
  return nowMs - Date.parse(listing.lastSeenAt) > STALE_LISTING_AGE_MS;
}

export function isListingNew(listing: Pick<Listing, 'firstSeenAt'>, nowMs: number): boolean {
  return nowMs - Date.parse(listing.firstSeenAt) <= NEW_LISTING_AGE_MS;
}
