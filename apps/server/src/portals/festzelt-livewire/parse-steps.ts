import type { CheerioAPI } from 'cheerio/slim';
import { z } from 'zod';

import { LIVEWIRE_FORM_NAME, type LivewireUpdate } from '../livewire-update.ts';
import { parseJson, parseRows, portalIdSchema, readRowId } from '../parse-content.ts';
import type { Offer, PortalRead, SkippedRow } from '../portal-adapter.ts';
import { PortalError } from '../portal-error.ts';
import { findUnknownControl, readSelectOptions } from './form-fields.ts';
import { loadHtml } from './load-html.ts';

/** Each shift takes a request. No known tent has more than four a day. */
const MAX_SHIFT_COUNT = 12;

/** `<seats per table>_<tables>_<total>`, such as `10_2_20`. */
const PAX_OPTION_PATTERN = /^([1-9]\d{0,2})_\d+_\d+$/;

const updateResponseSchema = z.object({
  components: z.tuple(
    [z.object({ snapshot: z.string(), effects: z.object({ html: z.string() }) })],
    z.unknown(),
  ),
});

const shiftOptionSchema = z.object({ value: portalIdSchema, label: z.string() });
const areaOptionSchema = z.object({ value: portalIdSchema, label: z.string().min(1) });

type ShiftOption = z.infer<typeof shiftOptionSchema>;

interface DateStep {
  snapshot: string;
  shifts: ShiftOption[];
  skippedRows: SkippedRow[];
}

/** Parses the response to setting `date`. */
export function parseDateStep(body: string, date: string): DateStep {
  const { $, snapshot } = parseUpdateResponse(body);
  assertSnapshotValue(snapshot, 'date', date);

  const { rows: shifts, skippedRows } = readShifts($, date);
  if (shifts.length > MAX_SHIFT_COUNT) {
    throw new PortalError('unrecognized', `${date} exceeds ${MAX_SHIFT_COUNT} shifts, got ${shifts.length}`);
  }
  return { snapshot, shifts, skippedRows };
}

/** Parses the response to setting `booking_list_id`. */
export function parseShiftStep(body: string, date: string, shift: ShiftOption): PortalRead {
  const { $, snapshot } = parseUpdateResponse(body);
  assertSnapshotValue(snapshot, 'date', date);
  assertSnapshotValue(snapshot, 'booking_list_id', shift.value);

  // A shift that sold out since the date step has no area select either, and is no table.
  const currentShifts = readShifts($, date);
  if (!currentShifts.rows.some(({ value }) => value === shift.value)) {
    return { offers: [], skippedRows: currentShifts.skippedRows };
  }

  const shiftIds = { entryId: date, shiftId: shift.value };
  const shiftOffer: Offer = {
    ...shiftIds,
    areaId: '',
    date,
    shiftLabel: shift.label,
    areaLabel: null,
    hours: null,
    seats: readSeats($),
    bookingType: 'request',
  };

  const areaOptions = readSelectOptions($, 'seatplan_area_id') ?? readSelectOptions($, 'seatplan_group_id');
  if (!areaOptions) {
    assertFormHasNoAreas($);
    return { offers: [shiftOffer], skippedRows: [] };
  }

  const { rows, skippedRows } = parseRows(areaOptions, {
    source: 'area select',
    schema: areaOptionSchema,
    getIds: (option) => ({ ...shiftIds, areaId: readRowId(option, 'value') }),
  });
  const offers = rows.map(({ value, label }) => ({ ...shiftOffer, areaId: value, areaLabel: label }));
  return { offers, skippedRows };
}

function parseUpdateResponse(body: string): { $: CheerioAPI; snapshot: string } {
  const [{ snapshot, effects }] = parseJson(body, updateResponseSchema, 'Livewire update').components;
  return { $: loadHtml(effects.html), snapshot };
}

// The selects do not mark the chosen option, so only the snapshot shows that the portal applied an update.
// Its nesting is Livewire's own format, and an id can come back as a string or a number.
function assertSnapshotValue(snapshot: string, field: LivewireUpdate['field'], value: string): void {
  const matches = [...snapshot.matchAll(new RegExp(`"${field}":"?([^",}]*)`, 'g'))];
  if (!snapshot.includes(LIVEWIRE_FORM_NAME) || !matches.some((match) => match[1] === value)) {
    throw new PortalError('unrecognized', `The response is not the form with ${field} "${value}"`);
  }
}

function readShifts($: CheerioAPI, date: string): { rows: ShiftOption[]; skippedRows: SkippedRow[] } {
  const options = readSelectOptions($, 'booking_list_id');
  if (!options) throw new PortalError('unrecognized', `The form for ${date} has no booking_list_id select`);

  return parseRows(options, {
    source: 'booking_list_id select',
    schema: shiftOptionSchema,
    getIds: () => ({ entryId: date }),
  });
}

function assertFormHasNoAreas($: CheerioAPI): void {
  const controlId = findUnknownControl($, 'seatplan', ['date', 'booking_list_id', 'pax_options']);
  if (controlId !== null) {
    throw new PortalError('unrecognized', `The form has no area select but a control "${controlId}"`);
  }
}

/** Returns the size of the largest table. */
function readSeats($: CheerioAPI): number | null {
  const tableSizes = (readSelectOptions($, 'pax_options') ?? [])
    .flatMap(({ value = '' }) => PAX_OPTION_PATTERN.exec(value)?.[1] ?? [])
    .map(Number);
  return tableSizes.length > 0 ? Math.max(...tableSizes) : null;
}
