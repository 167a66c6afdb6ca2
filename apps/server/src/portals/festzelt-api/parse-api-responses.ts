import { type BookingType, dateSchema, type Season, toFestivalTime } from '@festival-tables/domain';
import { z } from 'zod';

import { parseJson, parseRows, portalIdSchema, readRowId, rowListSchema } from '../parse-content.ts';
import type { Offer, PortalRead, SkippedRow } from '../portal-adapter.ts';

const guestlistPageSchema = z.object({
  pagination: z.object({ current: z.number(), perPage: z.number(), pages: z.number() }),
  data: rowListSchema,
});

// `name` is free text that can name another date, so it is not read.
const guestlistSchema = z.object({
  uid: portalIdSchema,
  // A calendar date, although it is written as an instant.
  date: z
    .string()
    .transform((text) => text.slice(0, 'YYYY-MM-DD'.length))
    .pipe(dateSchema),
  shift: z.object({ label: z.string() }).nullable(),
  new_reservation_state: z.unknown().optional(),
});

const definitionsSchema = z.object({ status: z.literal(200), data: z.object({ areas: rowListSchema }) });

const instantSchema = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

const areaSchema = z.object({
  id: portalIdSchema,
  label: z.string().nullable(),
  start: instantSchema.nullable(),
  end: instantSchema.nullable(),
});

/** The API's word for one shift on one date. */
export interface Guestlist {
  id: string;
  date: string;
  shiftLabel: string | null;
  bookingType: BookingType;
}

export function parseGuestlistPage(body: string): { rawRows: unknown[]; hasNextPage: boolean } {
  const { pagination, data } = parseJson(body, guestlistPageSchema, 'guestlists');
  // The API reports `pages: 0` for some non-empty results, so a full page can have a successor too.
  const isFull = pagination.perPage > 0 && data.length >= pagination.perPage;
  return { rawRows: data, hasNextPage: pagination.current < pagination.pages || isFull };
}

export function parseGuestlists(rawRows: unknown[]): { guestlists: Guestlist[]; skippedRows: SkippedRow[] } {
  const { rows, skippedRows } = parseRows(rawRows, {
    source: 'guestlists',
    schema: guestlistSchema,
    getIds: (row) => ({ entryId: readRowId(row, 'uid') }),
  });

  // A row repeats on the next page when the list changes between two requests.
  const guestlistsById = new Map<string, Guestlist>();
  for (const { uid, date, shift, new_reservation_state: reservationState } of rows) {
    const bookingType = reservationState === 'confirmed' ? 'instant' : 'request';
    guestlistsById.set(uid, { id: uid, date, shiftLabel: shift?.label ?? null, bookingType });
  }
  return { guestlists: [...guestlistsById.values()], skippedRows };
}

export function parseDefinitions(body: string, guestlist: Guestlist, { timeZone }: Season): PortalRead {
  const shiftIds = { entryId: guestlist.id, shiftId: guestlist.id };
  const { rows, skippedRows } = parseRows(parseJson(body, definitionsSchema, 'definitions').data.areas, {
    source: 'definitions.areas',
    schema: areaSchema,
    getIds: (row) => ({ ...shiftIds, areaId: readRowId(row, 'id') }),
  });

  const offers = rows.map(({ id, label, start, end }): Offer => ({
    ...shiftIds,
    areaId: id,
    date: guestlist.date,
    shiftLabel: guestlist.shiftLabel ?? '',
    areaLabel: label,
    hours:
      start === null || end === null
        ? null
        : { startTime: toFestivalTime(start, timeZone).time, endTime: toFestivalTime(end, timeZone).time },
    seats: null,
    bookingType: guestlist.bookingType,
  }));
  return { offers, skippedRows };
}
