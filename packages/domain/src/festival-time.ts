import { DateTime } from 'luxon';
import { z } from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar date, `YYYY-MM-DD`. Dates in this format sort and compare as strings. */
export const dateSchema = z.iso.date();

/** A wall-clock time, `HH:mm`. Times in this format sort and compare as strings. */
export const timeSchema = z.iso.time({ precision: -1 });

/** An instant in UTC, such as `2026-09-19T23:41:05Z`. */
export const timestampSchema = z.iso.datetime();

/** The wall-clock date and time at the festival. */
export interface FestivalTime {
  date: string;
  time: string;
}

export function toFestivalTime(epochMs: number, timeZone: string): FestivalTime {
  const dateTime = DateTime.fromMillis(epochMs, { zone: timeZone });
  if (!dateTime.isValid) {
    throw new RangeError(`Cannot convert epochMs ${epochMs} to timeZone "${timeZone}"`);
  }
  // The ISO methods, unlike toFormat, ignore the numbering system of the phone's locale.
  return { date: dateTime.toISODate(), time: dateTime.toISOTime().slice(0, 'HH:mm'.length) };
}

export function toEpochMs({ date, time }: FestivalTime, timeZone: string): number {
  return DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toMillis();
}

export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

// `Date` parses a date without a time as UTC, so the next two functions ignore the process's time zone.

export function addDays(date: string, dayCount: number): string {
  return toTimestamp(Date.parse(date) + dayCount * DAY_MS).slice(0, 'YYYY-MM-DD'.length);
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** Lists every date from `startDate` through `endDate`. */
export function listDates(startDate: string, endDate: string): string[] {
  const dates: string[] = [];
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    dates.push(date);
  }
  return dates;
}
