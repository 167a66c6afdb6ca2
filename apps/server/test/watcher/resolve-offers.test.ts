import { expect, test } from 'vitest';

import { resolveOffers } from '../../src/watcher/resolve-offers.ts';
import { buildFestival, buildFestivalTent } from '../support/builders.ts';

function resolveOfferFields(...offerFields) {
  const offers = offerFields.map((fields) => ({
    entryId: 'entry-1',
    shiftId: 'shift-1',
    areaId: 'area-1',
    date: '2026-09-21',
    shiftLabel: 'Mittag',
    areaLabel: 'Galerie',
    hours: null,
    seats: null,
    bookingType: 'request',
    ...fields,
  }));
  return resolveOffers({ offers, skippedRows: [] }, buildFestivalTent(), buildFestival());
}

test.each([
  ['Nachmittag', 'afternoon'],
  ['Frühschoppen', 'midday'],
  ['Fru\u0308hschoppen', 'midday'],
  ['Mittagstisch', 'midday'],
  ['ABEND', 'evening'],
  ['Nach\u00admittag', 'afternoon'],
])('puts the shift "%s" in the %s slot', (shiftLabel, expectedSlot) => {
  expect(resolveOfferFields({ shiftLabel }).listings).toMatchObject([{ slot: expectedSlot }]);
});

test.each([
  ['13:59', 'midday'],
  ['14:00', 'afternoon'],
  ['16:29', 'afternoon'],
  ['16:30', 'evening'],
])('puts an unknown shift that starts at %s in the %s slot', (startTime, expectedSlot) => {
  const { listings } = resolveOfferFields({
    shiftLabel: 'Schicht 2',
    hours: { startTime, endTime: '22:00' },
  });

  expect(listings).toMatchObject([{ slot: expectedSlot }]);
});

test('skips an unknown shift without hours', () => {
  expect(resolveOfferFields({ shiftLabel: 'Schicht 2' })).toMatchObject({
    listings: [],
    skippedRows: [{ entryId: 'entry-1', shiftId: 'shift-1', areaId: 'area-1' }],
  });
});

test("estimates missing hours from the shift's usual hours", () => {
  expect(resolveOfferFields({}).listings).toMatchObject([
    { startTime: '11:00', endTime: '16:30', isTimeEstimated: true },
  ]);
});

test("prefers the portal's hours", () => {
  const { listings } = resolveOfferFields({ hours: { startTime: '12:00', endTime: '15:30' } });

  expect(listings).toMatchObject([{ startTime: '12:00', endTime: '15:30', isTimeEstimated: false }]);
});

test('keeps the listing id stable across releases', () => {
  expect(resolveOfferFields({}).listings).toMatchObject([{ id: '4771703753590509' }]);
});

test('tells areas of the same label apart', () => {
  expect(resolveOfferFields({ areaId: '301' }, { areaId: '303' }).listings).toHaveLength(2);
});

test('lists an offer that the portal repeats once', () => {
  expect(resolveOfferFields({}, {}).listings).toHaveLength(1);
});

test('discards a date outside the season', () => {
  expect(resolveOfferFields({ date: '2026-10-05' })).toEqual({ listings: [], skippedRows: [] });
});

test('removes control characters from a label and keeps markup as text', () => {
  const { listings } = resolveOfferFields({ areaLabel: " <b>Box</b>\u0000\n'; -- " });

  expect(listings).toMatchObject([{ area: "<b>Box</b> '; --" }]);
});

test('cuts a label at 80 characters', () => {
  expect(resolveOfferFields({ areaLabel: 'x'.repeat(5000) }).listings).toMatchObject([
    { area: 'x'.repeat(80) },
  ]);
});

test.each([{ areaId: 'a\u0000' }, { seats: 2 ** 40 }, { hours: { startTime: '25:00', endTime: '26:00' } }])(
  'skips only the offer with %j',
  (fields) => {
    const { listings, skippedRows } = resolveOfferFields(fields, { areaId: 'valid' });

    expect([listings.map((listing) => listing.areaId), skippedRows.length]).toEqual([['valid'], 1]);
  },
);
