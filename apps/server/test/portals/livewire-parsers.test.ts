import { describe, expect, test } from 'vitest';

import { parsePage } from '../../src/portals/festzelt-livewire/parse-page.ts';
import { parseDateStep, parseShiftStep } from '../../src/portals/festzelt-livewire/parse-steps.ts';
import { PAGE_URL, renderFormPage, renderSelect, renderUpdateResponse } from './fixtures.ts';

const UNRECOGNIZED = expect.objectContaining({ name: 'PortalError', failure: 'unrecognized' });
const DATE_SELECT = renderSelect('date', { '2026-09-21': 'Montag, 21.09.2026' });
const SHIFT_FORM = DATE_SELECT + renderSelect('booking_list_id', { 101: 'Mittag' });

function parseShiftForm(html, state) {
  return parseShiftStep(renderUpdateResponse(html, state), '2026-09-21', { value: '101', label: 'Mittag' });
}

describe('page', () => {
  test('skips disabled options, also in a disabled group', () => {
    const html = renderFormPage(`<select id="data.createBookingStepOneForm.date">
      <option value="2026-09-20" disabled="disabled">a</option>
      <optgroup disabled><option value="2026-09-21">b</option></optgroup>
      <optgroup><option value="2026-09-22">c</option></optgroup></select>`);

    expect(parsePage(html, PAGE_URL).dates).toEqual(['2026-09-22']);
  });

  test.each([
    ['/livewire-1a2b/update', '/livewire-1a2b/update'],
    ['http://127.0.0.1:9/absolute/update', '/absolute/update'],
    ['https://other.example/update', '/livewire/update'],
    ['//other.example/update', '/livewire/update'],
    ['', '/livewire/update'],
  ])('data-update-uri "%s" gives the update path %s', (updateUri, expectedPath) => {
    const html = renderFormPage(`<script data-update-uri="${updateUri}"></script>`);

    expect(parsePage(html, PAGE_URL).updateUrl.href).toBe(`http://127.0.0.1:9${expectedPath}`);
  });

  test.each([
    ['other selects but no date select', renderFormPage('<select id="language"></select>')],
    ['a date input', renderFormPage('<input id="data.createBookingStepOneForm.date">')],
    ['options without values', renderFormPage(DATE_SELECT.replace('value="2026', 'data-value="2026'))],
    ['no CSRF token', renderFormPage(DATE_SELECT).replace('csrf-token', 'description')],
    ['a line break in the CSRF token', renderFormPage(DATE_SELECT).replace('token-1', 'a&#10;b')],
    ['its end cut off', renderFormPage(DATE_SELECT).split('<select')[0]],
  ])('a form page with %s is unrecognized', (_description, html) => {
    expect(() => parsePage(html, PAGE_URL)).toThrow(UNRECOGNIZED);
  });

  test('the login page is unrecognized although it links to the form', () => {
    expect(() => parsePage('<a href="/reservierung">', new URL('/login', PAGE_URL))).toThrow(UNRECOGNIZED);
  });

  test('a link to the page itself, to another origin or with the word only in its query is no form link', () => {
    const html =
      '<a href="#top"></a><a href="https://other.example/reserve"></a><a href="/?from=reserve"></a>';

    expect(parsePage(html, PAGE_URL)).toEqual({ kind: 'other', formLink: null });
  });
});

describe('date step', () => {
  test.each([
    ['no effects.html', JSON.stringify({ components: [{ snapshot: '{}', effects: {} }] })],
    ['no component', JSON.stringify({ components: [] })],
    ['no shift select', renderUpdateResponse(DATE_SELECT)],
    ['a maintenance text', renderUpdateResponse('<p>Wartung</p>')],
    ['another date', renderUpdateResponse(SHIFT_FORM, { date: '2026-09-22' })],
    ['no date', renderUpdateResponse(SHIFT_FORM, { date: null })],
    ['another form', renderUpdateResponse(SHIFT_FORM).replace('createBookingStepOneForm', 'loginForm')],
  ])('a response with %s is unrecognized', (_description, body) => {
    expect(() => parseDateStep(body, '2026-09-21')).toThrow(UNRECOGNIZED);
  });

  test('refuses more than 12 shifts, because each would take a request', () => {
    const labelsByValue = Object.fromEntries(Array.from({ length: 13 }, (_, index) => [index, 'Mittag']));
    const body = renderUpdateResponse(renderSelect('booking_list_id', labelsByValue));

    expect(() => parseDateStep(body, '2026-09-21')).toThrow('exceeds 12 shifts');
  });
});

describe('shift step', () => {
  test.each([
    ['another shift', SHIFT_FORM, { booking_list_id: '1010' }],
    ['no shift', SHIFT_FORM, { booking_list_id: null }],
    ['another date', SHIFT_FORM, { date: '2026-09-22' }],
    ['no form', '<p>Wartung</p>', {}],
    ['a renamed area select', SHIFT_FORM + renderSelect('zone_id', { 1: 'Galerie' }), {}],
    [
      'areas as radio buttons',
      `${SHIFT_FORM}<input id="data.createBookingStepOneForm.seatplan_area_id-1">`,
      {},
    ],
  ])(
    'a response with %s is unrecognized instead of an offer without an area',
    (_description, html, state) => {
      expect(() => parseShiftForm(html, state)).toThrow(UNRECOGNIZED);
    },
  );

  test('accepts the shift id as a number in the snapshot', () => {
    expect(parseShiftForm(SHIFT_FORM, { booking_list_id: 101 }).offers).toHaveLength(1);
  });

  test('seats is the largest table of pax_options, not the largest party', () => {
    const paxSelect = renderSelect('pax_options', { '8_3_24': 'a', '10_2_20': 'b', other: 'c' });

    expect(parseShiftForm(SHIFT_FORM + paxSelect).offers[0].seats).toBe(10);
  });
});
