import { IANAZone } from 'luxon';
import { z } from 'zod';

import { addDays, DAY_MS, dateSchema, getWeekdayIndex, listDates, toFestivalTime } from './festival-time.ts';

export const MAX_SEASON_DAY_COUNT = 62;

const SATURDAY_INDEX = 5;
const DAYS_PER_WEEK = 7;

export const seasonSchema = z
  .object({
    startDate: dateSchema,
    endDate: dateSchema,
    // `create` caches zones; `isValidZone` would build a slow Intl.DateTimeFormat for every feed.
    timeZone: z.string().refine((name) => IANAZone.create(name).isValid, 'must be an IANA time zone'),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'must not be before startDate',
  })
  .refine(
    ({ startDate, endDate }) => Date.parse(endDate) - Date.parse(startDate) < MAX_SEASON_DAY_COUNT * DAY_MS,
    {
      path: ['endDate'],
      error: `must give a season of at most ${MAX_SEASON_DAY_COUNT} days`,
    },
  );
export type Season = z.infer<typeof seasonSchema>;

export type SeasonPhase = 'before' | 'during' | 'after';

export function getSeasonPhase(season: Season, nowMs: number): SeasonPhase {
  const today = toFestivalTime(nowMs, season.timeZone).date;
  if (today < season.startDate) return 'before';
  return today > season.endDate ? 'after' : 'during';
}

export function isDateInSeason(date: string, season: Season): boolean {
  return date >= season.startDate && date <= season.endDate;
}

export function listSeasonDates(season: Season): string[] {
  return listDates(season.startDate, season.endDate);
}

/** Lists the season's dates from today on: the dates that a user can still choose. */
export function listRemainingDates(season: Season, nowMs: number): string[] {
  const today = toFestivalTime(nowMs, season.timeZone).date;
  return listSeasonDates(season).filter((date) => date >= today);
}

export function isWeekendDate(date: string): boolean {
  return getWeekdayIndex(date) >= SATURDAY_INDEX;
}

/** Lists Monday-first weeks that cover the season and at least one more date on each side. */
export function listCalendarWeeks(season: Season): string[][] {
  const dateBefore = addDays(season.startDate, -1);
  const dateAfter = addDays(season.endDate, 1);
  const firstMonday = addDays(dateBefore, -getWeekdayIndex(dateBefore));

  const weeks: string[][] = [];
  for (let monday = firstMonday; monday <= dateAfter; monday = addDays(monday, DAYS_PER_WEEK)) {
    weeks.push(listDates(monday, addDays(monday, DAYS_PER_WEEK - 1)));
  }
  return weeks;
}
