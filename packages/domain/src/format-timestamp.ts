import { toFestivalTime } from './festival-time.ts';
import { formatDayAndMonth } from './format-date.ts';
import type { Language } from './language.ts';

/** The festival's wall-clock time: "09:14" on the day of `nowMs`, and "19 Sep, 09:14" on any other. */
export function formatTimestamp(
  timestamp: string,
  nowMs: number,
  timeZone: string,
  language: Language,
): string {
  const { date, time } = toFestivalTime(Date.parse(timestamp), timeZone);
  return date === toFestivalTime(nowMs, timeZone).date
    ? time
    : `${formatDayAndMonth(date, language)}, ${time}`;
}
