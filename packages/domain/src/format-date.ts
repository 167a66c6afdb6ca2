import { addDays, getWeekdayIndex } from './festival-time.ts';
import type { Language } from './language.ts';
import type { Season } from './season.ts';

// Tables instead of Intl.DateTimeFormat, which is slow on Hermes and prints "Sept" for en-GB.
const NAMES = {
  en: {
    weekdays: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
    shortWeekdays: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
    narrowWeekdays: ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'],
    months: [
      'January',
      'February',
      'March',
      'April',
      'May',
      'June',
      'July',
      'August',
      'September',
      'October',
      'November',
      'December',
    ],
    shortMonths: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
  },
  de: {
    weekdays: ['Montag', 'Dienstag', 'Mittwoch', 'Donnerstag', 'Freitag', 'Samstag', 'Sonntag'],
    shortWeekdays: ['Mo', 'Di', 'Mi', 'Do', 'Fr', 'Sa', 'So'],
    narrowWeekdays: ['Mo', 'Di', 'Mi', 'Do', 'Fr', 'Sa', 'So'],
    months: [
      'Januar',
      'Februar',
      'März',
      'April',
      'Mai',
      'Juni',
      'Juli',
      'August',
      'September',
      'Oktober',
      'November',
      'Dezember',
    ],
    shortMonths: ['Jan', 'Feb', 'Mär', 'Apr', 'Mai', 'Jun', 'Jul', 'Aug', 'Sep', 'Okt', 'Nov', 'Dez'],
  },
} satisfies Record<Language, Record<string, string[]>>;

interface DateParts {
  weekday: string;
  shortWeekday: string;
  narrowWeekday: string;
  /** "19" in English, "19." in German. */
  ordinalDay: string;
  dayOfMonth: number;
  month: string;
  shortMonth: string;
  year: number;
}

export function getDateParts(date: string, language: Language): DateParts {
  const utcDate = new Date(date);
  const dayOfMonth = utcDate.getUTCDate();
  const names = NAMES[language];
  const getName = (values: readonly string[], index: number): string => {
    const name = values[index];
    if (name === undefined) throw new RangeError(`date must be YYYY-MM-DD, got "${date}"`);
    return name;
  };
  return {
    weekday: getName(names.weekdays, getWeekdayIndex(date)),
    shortWeekday: getName(names.shortWeekdays, getWeekdayIndex(date)),
    narrowWeekday: getName(names.narrowWeekdays, getWeekdayIndex(date)),
    ordinalDay: language === 'de' ? `${dayOfMonth}.` : `${dayOfMonth}`,
    dayOfMonth,
    month: getName(names.months, utcDate.getUTCMonth()),
    shortMonth: getName(names.shortMonths, utcDate.getUTCMonth()),
    year: utcDate.getUTCFullYear(),
  };
}

/** "19 Sep" */
export function formatDayAndMonth(date: string, language: Language): string {
  const { ordinalDay, shortMonth } = getDateParts(date, language);
  return `${ordinalDay} ${shortMonth}`;
}

/** "Sat 19 Sep" */
export function formatFestivalDay(date: string, language: Language): string {
  return `${getDateParts(date, language).shortWeekday} ${formatDayAndMonth(date, language)}`;
}

/** "Saturday 19 September" */
export function formatLongFestivalDay(date: string, language: Language): string {
  const { weekday, ordinalDay, month } = getDateParts(date, language);
  return `${weekday}${language === 'de' ? ',' : ''} ${ordinalDay} ${month}`;
}

/** "Samstag, 19.09.2026": how the portals label a date, whatever the app's language. */
export function formatPortalDate(date: string): string {
  return `${getDateParts(date, 'de').weekday}, ${date.split('-').reverse().join('.')}`;
}

/** "19 Sep – 4 Oct" */
export function formatSeasonRange({ startDate, endDate }: Season, language: Language): string {
  return formatDateRange(startDate, endDate, language);
}

/** "20–22 Sep, 30 Sep – 1 Oct, 3 Oct" */
export function formatDateList(dates: readonly string[], language: Language): string {
  const ranges: { startDate: string; endDate: string }[] = [];
  for (const date of [...new Set(dates)].sort()) {
    const range = ranges.at(-1);
    if (range && addDays(range.endDate, 1) === date) range.endDate = date;
    else ranges.push({ startDate: date, endDate: date });
  }
  return ranges.map(({ startDate, endDate }) => formatDateRange(startDate, endDate, language)).join(', ');
}

function formatDateRange(startDate: string, endDate: string, language: Language): string {
  const endText = formatDayAndMonth(endDate, language);
  if (startDate === endDate) return endText;

  const start = getDateParts(startDate, language);
  if (start.month === getDateParts(endDate, language).month) return `${start.ordinalDay}–${endText}`;
  return `${formatDayAndMonth(startDate, language)} – ${endText}`;
}
