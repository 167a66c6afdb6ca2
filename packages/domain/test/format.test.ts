import { expect, test } from 'vitest';

import {
  formatCriteria,
  formatDateList,
  formatFestivalDay,
  formatLongFestivalDay,
  formatPortalDate,
  formatSeasonRange,
} from '../src/index.ts';
import { buildCriteria, buildTent, TEST_SEASON } from './builders.ts';

const TENTS = ['A', 'B', 'C', 'D'].map((letter, index) =>
  buildTent({ id: `tent-${letter.toLowerCase()}`, name: `Tent ${letter}`, sortOrder: index }),
);

test.each([
  ['en', 'Sat 19 Sep'],
  ['de', 'Sa 19. Sep'],
])('formats a day in %s as "%s"', (language, expectedText) => {
  expect(formatFestivalDay('2026-09-19', language)).toBe(expectedText);
});

test.each([
  ['en', 'Thursday 1 October'],
  ['de', 'Donnerstag, 1. Oktober'],
])('formats a long day in %s as "%s"', (language, expectedText) => {
  expect(formatLongFestivalDay('2026-10-01', language)).toBe(expectedText);
});

test('formats a date as the portals label it', () => {
  expect(formatPortalDate('2026-10-01')).toBe('Donnerstag, 01.10.2026');
});

test.each([
  ['en', '19 Sep – 4 Oct'],
  ['de', '19. Sep – 4. Okt'],
])('formats the season in %s as "%s"', (language, expectedText) => {
  expect(formatSeasonRange(TEST_SEASON, language)).toBe(expectedText);
});

test.each([
  [['2026-09-22', '2026-09-20', '2026-09-21'], '20–22 Sep'],
  [['2026-09-20', '2026-09-22'], '20 Sep, 22 Sep'],
  [['2026-09-30', '2026-10-01', '2026-10-03'], '30 Sep – 1 Oct, 3 Oct'],
])('formats the dates %j as "%s"', (dates, expectedText) => {
  expect(formatDateList(dates, 'en')).toBe(expectedText);
});

test.each([
  ['en', 'Tent A, Tent B · 20–22 Sep · evening'],
  ['de', 'Tent A, Tent B · 20.–22. Sep · Abend'],
])('summarizes criteria in %s as "%s"', (language, expectedText) => {
  const criteria = buildCriteria({
    tentIds: ['tent-b', 'tent-a'],
    dates: ['2026-09-20', '2026-09-21', '2026-09-22'],
    slots: ['evening'],
  });

  expect(formatCriteria(criteria, TENTS, language)).toBe(expectedText);
});

test('abbreviates a list of more than three tents', () => {
  const criteria = buildCriteria({ tentIds: TENTS.map((tent) => tent.id) });

  expect(formatCriteria(criteria, TENTS, 'en')).toBe('Tent A, Tent B +2 more');
});

test('shows the id of a tent that the season no longer has', () => {
  expect(formatCriteria(buildCriteria({ tentIds: ['removed'] }), TENTS, 'en')).toBe('removed');
});
