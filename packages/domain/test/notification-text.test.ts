import { expect, test } from 'vitest';

import { formatListingNotification, formatSummaryNotification } from '../src/index.ts';
import { buildCriteria, buildListing, buildTent } from './builders.ts';

test('names the tent, day, slot and booking type of a free table', () => {
  expect(formatListingNotification(buildListing(), 'Tent A', 'en')).toEqual({
    title: 'Table free: Tent A',
    body: 'Sun 20 Sep · evening · instant',
  });
});

test('describes a free table in German', () => {
  const listing = buildListing({ date: '2026-10-03', slot: 'midday', bookingType: 'request' });

  expect(formatListingNotification(listing, 'Marstall', 'de')).toEqual({
    title: 'Tisch frei: Marstall',
    body: 'Sa 3. Okt · Mittag · auf Anfrage',
  });
});

test.each([
  [1, 'en', '+1 more table'],
  [3, 'en', '+3 more tables'],
  [1, 'de', '+1 weiterer Tisch'],
  [3, 'de', '+3 weitere Tische'],
] as const)('titles a summary of %i in %s "%s"', (listingCount, language, expectedTitle) => {
  expect(formatSummaryNotification(listingCount, buildCriteria(), [], language).title).toBe(expectedTitle);
});

test("names a summary's alert by its criteria", () => {
  const criteria = buildCriteria({ tentIds: ['tent-a'], slots: ['evening'] });

  expect(formatSummaryNotification(2, criteria, [buildTent()], 'en').body).toBe('Tent A · evening');
});
