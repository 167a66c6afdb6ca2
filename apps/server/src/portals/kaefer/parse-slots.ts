import { dateSchema } from '@festival-tables/domain';
import { z } from 'zod';

import { parseJson, parseRows, portalIdSchema, readRowId, rowListSchema } from '../parse-content.ts';
import type { Offer, OfferIds, PortalRead } from '../portal-adapter.ts';

/** By `zeit_ID`. Another id gets no label, which leaves the slot to the start time. */
const SHIFT_LABELS = ['Mittag', 'Nachmittag'];

const localTimeSchema = z.iso.time().transform((text) => text.slice(0, 'HH:mm'.length));

/** A list such as "6,8". */
const tableSizesSchema = z
  .string()
  .max(200)
  .nullable()
  .transform((text) => (text ?? '').split(',').filter((size) => size.trim() !== ''))
  .pipe(z.array(z.string().transform(Number).pipe(z.int().nonnegative().max(999))))
  .transform((sizes) => sizes.filter((size) => size > 0));

const slotSchema = z.object({
  slot_id: portalIdSchema,
  zeit_ID: z.int(),
  rDatum: z
    .string()
    .transform((text) => text.slice(0, 'YYYY-MM-DD'.length))
    .pipe(dateSchema),
  res_ab: localTimeSchema,
  res_bis: localTimeSchema,
  bereich: z.string().nullable(),
  tische: tableSizesSchema,
  anz: z.number().nullable(),
  bereich1: z.string().nullable(),
  tische1: tableSizesSchema,
  anzBereich: z.number().nullable(),
});

/** An area that has table sizes without capacity, or the reverse. */
export interface AmbiguousArea extends OfferIds {
  date: string;
  tableSizes: number[];
  capacity: number | null;
}

export function parseSlots(body: string): PortalRead & { ambiguousAreas: AmbiguousArea[] } {
  const { rows, skippedRows } = parseRows(parseJson(body, rowListSchema, 'slot'), {
    source: 'slot',
    schema: slotSchema,
    getIds: (row) => ({ shiftId: readRowId(row, 'slot_id') }),
  });

  const offers: Offer[] = [];
  const ambiguousAreas: AmbiguousArea[] = [];
  for (const row of rows) {
    const areas = [
      { areaId: '1', areaLabel: row.bereich, tableSizes: row.tische, capacity: row.anz },
      { areaId: '2', areaLabel: row.bereich1, tableSizes: row.tische1, capacity: row.anzBereich },
    ];
    for (const { areaId, areaLabel, tableSizes, capacity } of areas) {
      const identity = { entryId: row.slot_id, shiftId: row.slot_id, areaId, date: row.rDatum };
      const hasTableSizes = tableSizes.length > 0;
      const hasCapacity = capacity !== null && capacity > 0;
      // Descriptions of the portal disagree on whether sizes alone mean available, so both are required.
      if (hasTableSizes && hasCapacity) {
        offers.push({
          ...identity,
          shiftLabel: SHIFT_LABELS[row.zeit_ID] ?? '',
          areaLabel,
          hours: { startTime: row.res_ab, endTime: row.res_bis },
          seats: Math.max(...tableSizes),
          bookingType: 'request',
        });
      } else if (hasTableSizes || hasCapacity) {
        ambiguousAreas.push({ ...identity, tableSizes, capacity });
      }
    }
  }
  return { offers, skippedRows, ambiguousAreas };
}
