import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addDays,
  getSeasonPhase,
  getWeekdayIndex,
  isDateInSeason,
  isWeekendDate,
  listCalendarWeeks,
  listRemainingDates,
  listSeasonDates,
  seasonSchema,
} from '../src/index.ts';
import { PROPERTY_SEED } from './arbitraries.ts';
import { TEST_SEASON } from './builders.ts';

test.each([
  ['2026-09-18T21:59:59Z', 'before'],
  ['2026-09-18T22:00:00Z', 'during'],
  ['2026-10-04T21:59:59Z', 'during'],
  ['2026-10-04T22:00:00Z', 'after'],
])('takes the phase at %s from Munich time: %s', (now, expectedPhase) => {
  expect(getSeasonPhase(TEST_SEASON, Date.parse(now))).toBe(expectedPhase);
});

test.each([
  ['2026-09-18', false],
  ['2026-09-19', true],
  ['2026-10-04', true],
  ['2026-10-05', false],
])('isDateInSeason(%s) is %s', (date, expected) => {
  expect(isDateInSeason(date, TEST_SEASON)).toBe(expected);
});

test('lists today among the remaining dates', () => {
  expect(listRemainingDates(TEST_SEASON, Date.parse('2026-10-03T21:00:00Z'))).toEqual([
    '2026-10-03',
    '2026-10-04',
  ]);
});

test('counts Saturdays and Sundays as the weekend', () => {
  expect(listSeasonDates(TEST_SEASON).filter(isWeekendDate)).toEqual([
    '2026-09-19',
    '2026-09-20',
    '2026-09-26',
    '2026-09-27',
    '2026-10-03',
    '2026-10-04',
  ]);
});

test('adds a calendar week when the season ends on a Sunday', () => {
  expect(listCalendarWeeks(TEST_SEASON).map(([monday]) => monday)).toEqual([
    '2026-09-14',
    '2026-09-21',
    '2026-09-28',
    '2026-10-05',
  ]);
});

test('starts any calendar on a Monday and has a date outside the season on each side', async () => {
  await fc.assert(
    fc.property(fc.nat(700), fc.nat(30), (offsetDayCount, dayCount) => {
      const startDate = addDays('2026-01-01', offsetDayCount);
      const endDate = addDays(startDate, dayCount);

      const dates = listCalendarWeeks({ ...TEST_SEASON, startDate, endDate }).flat();

      expect(getWeekdayIndex(dates[0])).toBe(0);
      expect(dates).toEqual(expect.arrayContaining([addDays(startDate, -1), addDays(endDate, 1)]));
    }),
    { seed: PROPERTY_SEED },
  );
});

test.each([
  [{ endDate: '2026-09-18' }, 'endDate'],
  [{ endDate: '2027-10-04' }, 'endDate'],
  [{ timeZone: 'Munich' }, 'timeZone'],
])('refuses a season with %o and names %s', (fields, expectedField) => {
  const { error } = seasonSchema.safeParse({ ...TEST_SEASON, ...fields });

  expect(error?.issues.map((issue) => issue.path)).toEqual([[expectedField]]);
});
