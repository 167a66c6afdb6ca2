import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, getWeekdayIndex, listDates, timeSchema, toEpochMs, toFestivalTime } from '../src/index.ts';
import { PROPERTY_SEED } from './arbitraries.ts';

test('converts an instant to Munich time across midnight', () => {
  expect(toFestivalTime(Date.parse('2026-09-19T23:41:05Z'), 'Europe/Berlin')).toEqual({
    date: '2026-09-20',
    time: '01:41',
  });
});

test('names the time zone that it cannot use', () => {
  expect(() => toFestivalTime(0, 'Munich')).toThrow('timeZone "Munich"');
});

test('converts Munich time to an instant', () => {
  expect(toEpochMs({ date: '2026-09-19', time: '17:00' }, 'Europe/Berlin')).toBe(
    Date.parse('2026-09-19T15:00:00Z'),
  );
});

test("lists each date once across Sydney's change to daylight saving time", () => {
  expect(listDates('2026-10-03', '2026-10-05')).toEqual(['2026-10-03', '2026-10-04', '2026-10-05']);
});

test('computes that 20 September 2026 is a Sunday', () => {
  expect(getWeekdayIndex('2026-09-20')).toBe(6);
});

test('advances the weekday with every added day', async () => {
  await fc.assert(
    fc.property(fc.nat(2000), (dayCount) => {
      expect(getWeekdayIndex(addDays('2026-09-14', dayCount))).toBe(dayCount % 7);
    }),
    { seed: PROPERTY_SEED },
  );
});

test.each(['9:00', '24:00', '11:30:00'])('refuses the time %s', (time) => {
  expect(timeSchema.safeParse(time).success).toBe(false);
});
