export const PAGE_URL = new URL('http://127.0.0.1:9/reservierung');

export function buildGuestlistRow(overrides = {}) {
  return {
    name: 'Montag - Mittag',
    date: '2026-09-21T00:00:00+00:00',
    uid: 'AAA1111',
    shift: { id: 1, label: 'Mittag' },
    new_reservation_state: 'confirmed',
    ...overrides,
  };
}

export function buildAreaRow(overrides = {}) {
  return {
    id: 7,
    label: 'Galerie',
    start: '2026-09-21T09:00:00+00:00',
    end: '2026-09-21T13:00:00+00:00',
    ...overrides,
  };
}

export function buildSlotRow(overrides = {}) {
  return {
    slot_id: 11,
    zeit_ID: 0,
    rDatum: '2026-09-21T00:00:00',
    res_ab: '11:30:00',
    res_bis: '15:00:00',
    bereich: 'Innen',
    tische: '6,8',
    anz: 2,
    bereich1: 'Außen',
    tische1: null,
    anzBereich: 0,
    ...overrides,
  };
}

export function renderSelect(field: string, labelsByValue: Record<string, string>) {
  const options = Object.entries(labelsByValue).map(
    ([value, label]) => `<option value="${value}">${label}</option>`,
  );
  return `<select id="data.createBookingStepOneForm.${field}"><option value="">Bitte wählen</option>${options.join('')}</select>`;
}

export function renderFormPage(content: string) {
  return `<html><head><meta name="csrf-token" content="token-1"></head><body>
<div wire:snapshot="{&quot;createBookingStepOneForm&quot;:[]}">${content}</div></body></html>`;
}

export function renderUpdateResponse(html: string, state = {}) {
  const form = { date: '2026-09-21', booking_list_id: '101', ...state };
  const snapshot = JSON.stringify({ data: { createBookingStepOneForm: [form, { s: 'arr' }] } });
  return JSON.stringify({ components: [{ snapshot, effects: { html } }] });
}
