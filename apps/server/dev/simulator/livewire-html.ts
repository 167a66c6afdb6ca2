import type { Fault } from './faults.ts';
import type { FormState } from './livewire-sessions.ts';
import type { SimulatedPortal } from './simulated-portal.ts';
import type { SimulatedShift } from './simulated-shift.ts';

export const FORM_PATH = '/reservierung';
export const UPDATE_PATH = '/livewire/update';
export const FIELD_PREFIX = 'data.createBookingStepOneForm.';

const BLOCK_MARKER = '<!--[if BLOCK]><![endif]-->';
const PADDING_BLOCK = `<div class="fi-section rounded-xl bg-white shadow-sm ring-1 ring-gray-950/5">${BLOCK_MARKER}
  <p class="text-sm text-gray-500">Reservierungen gelten erst nach unserer schriftlichen Bestätigung.</p>
</div>`;
const COMPONENT_PADDING_BLOCK_COUNT = 200;
const PAGE_PADDING_BLOCK_COUNT = 100;

interface Select {
  field: string;
  options: { value: string; label: string }[];
}

interface PageOptions {
  portal: SimulatedPortal;
  csrfToken: string;
  content: string;
}

export function renderPage({ portal, csrfToken, content }: PageOptions): string {
  return `<!DOCTYPE html>
<html lang="de">
<head><meta name="csrf-token" content="${csrfToken}"><title>${escapeHtml(portal.tent.name)}</title></head>
<body>
<div wire:snapshot="${escapeHtml('{"data":{"notifications":[]},"memo":{"name":"notifications"}}')}"></div>
${content}
${renderPadding(portal, PAGE_PADDING_BLOCK_COUNT)}
<script src="/livewire/livewire.min.js" data-update-uri="${UPDATE_PATH}"></script>
<script src="/cdn-cgi/challenge-platform/scripts/jsd/main.js"></script>
</body>
</html>`;
}

export function renderLandingContent(): string {
  return `<a href="https://other.example/reservierung">Partner</a> <a href="/impressum">Impressum</a>
<a href="${FORM_PATH}">Jetzt reservieren</a>`;
}

interface ComponentOptions {
  portal: SimulatedPortal;
  state: FormState;
  faultType: Fault['type'] | undefined;
  /** Only the page carries the snapshot in an attribute. */
  snapshot?: string;
}

export function renderComponent({ portal, state, faultType, snapshot }: ComponentOptions): string {
  const selects = listSelects(portal, state);
  // A fault alters the select that the client is about to read.
  const newestSelect = selects.findLast(({ field }) => field !== 'pax_options');
  if (faultType === 'changed-shape') {
    if (newestSelect && (state.booking_list_id === null || portal.options.areaField))
      newestSelect.field = 'renamed';
    else selects.push({ field: 'renamed', options: [] });
  }

  const firstOption = newestSelect?.options[0];
  if (faultType === 'malformed-row' && firstOption) {
    if (state.date === null) firstOption.value = 'demnächst';
    else if (newestSelect.field === portal.options.areaField) firstOption.label = '';
  }

  const snapshotAttribute = snapshot === undefined ? '' : ` wire:snapshot="${escapeHtml(snapshot)}"`;
  return `<div wire:id="portal-page"${snapshotAttribute}>
<form wire:submit="createBooking">${selects.map(renderSelect).join('\n')}</form>
${renderPadding(portal, COMPONENT_PADDING_BLOCK_COUNT)}
</div>`;
}

function listSelects(portal: SimulatedPortal, state: FormState): Select[] {
  const { areaField, datesWithoutShifts, hasEmptyDateSelect } = portal.options;
  const allShifts = portal.listShifts();
  const dates = [...new Set([...allShifts.map(({ date }) => date), ...datesWithoutShifts])].sort();
  if (state.date === null && dates.length === 0 && !hasEmptyDateSelect) return [];

  const dateOptions = dates.map((date) => ({ value: date, label: date.split('-').reverse().join('.') }));
  const selects: Select[] = [{ field: 'date', options: dateOptions }];
  if (state.date === null) return selects;

  // Without an area select, listing a shift is the portal's only way to offer a table.
  const shifts = allShifts.filter(
    ({ date, areas }) => date === state.date && (areaField !== null || areas.length > 0),
  );
  selects.push({
    field: 'booking_list_id',
    options: shifts.map(({ id, label }) => ({ value: id, label: label ?? '' })),
  });

  const shift = shifts.find(({ id }) => id === state.booking_list_id);
  return shift ? [...selects, ...listShiftSelects(shift, areaField)] : selects;
}

function listShiftSelects({ areas }: SimulatedShift, areaField: string | null): Select[] {
  const selects: Select[] = [];
  if (areaField) {
    selects.push({ field: areaField, options: areas.map(({ id, label }) => ({ value: String(id), label })) });
  }

  const tableSizes = [...new Set(areas.flatMap(({ seats }) => seats ?? []))];
  if (tableSizes.length > 0) {
    const options = tableSizes.flatMap((seats) => [
      { value: `${seats}_1_${seats}`, label: `1 Tisch, ${seats} Personen` },
      { value: `${seats}_2_${2 * seats}`, label: `2 Tische, ${2 * seats} Personen` },
    ]);
    selects.push({ field: 'pax_options', options });
  }
  return selects;
}

function renderSelect({ field, options }: Select): string {
  const renderedOptions = options.map(
    ({ value, label }) => `<option
    value="${escapeHtml(value)}"
  >${BLOCK_MARKER}
    ${escapeHtml(label)}
  <!--[if ENDBLOCK]><![endif]--></option>`,
  );
  return `<select id="${FIELD_PREFIX}${field}" wire:model.live="${FIELD_PREFIX}${field}">
  <option value="">Wählen Sie eine Option</option>
  ${renderedOptions.join('\n  ')}
  <option value="0" disabled>Ausgebucht</option>
</select>`;
}

function renderPadding(portal: SimulatedPortal, blockCount: number): string {
  return portal.options.hasFullSizePages ? PADDING_BLOCK.repeat(blockCount) : '';
}

function escapeHtml(text: string): string {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('"', '&quot;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}
