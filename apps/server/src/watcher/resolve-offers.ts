import { createHash } from 'node:crypto';

import { dateSchema, isDateInSeason, type Slot, timeSchema } from '@festival-tables/domain';
import { z } from 'zod';

import type { Festival, FestivalTent } from '../configuration/festival.ts';
import type { ListingRow } from '../database/tables/listings.ts';
import type { Offer, PortalRead, SkippedRow } from '../portals/portal-adapter.ts';

const LISTING_ID_LENGTH = 16;
const MAX_LABEL_LENGTH = 80;
const MAX_SEAT_COUNT = 1000;
const AFTERNOON_START_TIME = '14:00';
const EVENING_START_TIME = '16:30';

const portalIdSchema = z.string().regex(/^\P{C}{0,200}$/u);

// What the database and the feed can hold. One value outside it would fail the whole read or the whole feed.
const storableOfferSchema = z.object({
  entryId: portalIdSchema,
  shiftId: portalIdSchema,
  areaId: portalIdSchema,
  date: dateSchema,
  hours: z.object({ startTime: timeSchema, endTime: timeSchema }).nullable(),
  seats: z.int().positive().max(MAX_SEAT_COUNT).nullable(),
});

/** A listing as one read describes it, without its history. */
export type OfferedListing = Omit<
  ListingRow,
  'firstSeenAt' | 'lastSeenAt' | 'status' | 'missedPollCount' | 'goneAt'
>;

export interface ResolvedRead {
  listings: OfferedListing[];
  skippedRows: SkippedRow[];
}

/** Gives each offer of the season its id, slot and hours. An offer without a slot is skipped. */
export function resolveOffers(read: PortalRead, tent: FestivalTent, festival: Festival): ResolvedRead {
  const listingsById = new Map<string, OfferedListing>();
  const skippedRows = [...read.skippedRows];

  for (const offer of read.offers) {
    if (!isDateInSeason(offer.date, festival.season)) continue;

    const result = resolveOffer(offer, tent, festival);
    if ('reason' in result) skippedRows.push(result);
    else listingsById.set(result.id, result);
  }
  return { listings: [...listingsById.values()], skippedRows };
}

/** The order of `shifts` matters: "nachmittag" contains "mittag". */
export function findShift(shiftLabel: string, festival: Festival): Festival['shifts'][number] | undefined {
  const label = normalizeKeyword(shiftLabel);
  return festival.shifts.find(({ keyword }) => label.includes(normalizeKeyword(keyword)));
}

function resolveOffer(offer: Offer, tent: FestivalTent, festival: Festival): OfferedListing | SkippedRow {
  const ids = { entryId: offer.entryId, shiftId: offer.shiftId, areaId: offer.areaId };
  const { error } = storableOfferSchema.safeParse(offer);
  if (error) return { ...ids, reason: z.prettifyError(error) };

  const shiftLabel = cleanLabel(offer.shiftLabel);
  const shift = findShift(shiftLabel, festival);
  const hours = offer.hours ?? shift;
  if (!hours)
    return { ...ids, reason: `shiftLabel "${shiftLabel}" has no keyword and the portal gives no hours` };

  const area = cleanLabel(offer.areaLabel ?? '');
  return {
    ...ids,
    id: createListingId(tent.id, offer),
    tentId: tent.id,
    date: offer.date,
    slot: shift?.slot ?? getSlotByStartTime(hours.startTime),
    shiftLabel,
    startTime: hours.startTime,
    endTime: hours.endTime,
    isTimeEstimated: offer.hours === null,
    seats: offer.seats,
    area: area === '' ? null : area,
    bookingType: offer.bookingType,
  };
}

/** Hashes ids, not labels: a shift can have several areas of one name, and a day several midday shifts. */
function createListingId(tentId: string, { date, shiftId, areaId }: Offer): string {
  return createHash('sha256')
    .update(JSON.stringify([tentId, date, shiftId, areaId]))
    .digest('hex')
    .slice(0, LISTING_ID_LENGTH);
}

function getSlotByStartTime(startTime: string): Slot {
  if (startTime < AFTERNOON_START_TIME) return 'midday';
  return startTime < EVENING_START_TIME ? 'afternoon' : 'evening';
}

function normalizeKeyword(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** Returns one line of bounded length, without control characters or invisible ones such as a soft hyphen. */
function cleanLabel(label: string): string {
  return label
    .replaceAll(/\p{Cf}/gu, '')
    .replaceAll(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_LABEL_LENGTH)
    .toWellFormed();
}
