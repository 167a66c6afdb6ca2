import { z } from 'zod';

import type { Counts } from './counts.ts';
import { toFestivalTime } from './festival-time.ts';
import { joinTextParts } from './format-criteria.ts';
import { formatDayAndMonth, formatSeasonRange, getDateParts } from './format-date.ts';
import type { Language } from './language.ts';
import { getSeasonPhase, type Season } from './season.ts';

const BAR_COUNT = 7;

const TEXTS = {
  en: {
    free: 'free',
    instant: 'instant',
    tent: 'tent',
    tents: 'tents',
    updated: 'Updated',
    asOf: 'As of',
    season: 'Season',
    uncheckedCaption: 'Right now',
    uncheckedTitle: 'We can’t check the tents',
  },
  de: {
    free: 'frei',
    instant: 'sofort',
    tent: 'Zelt',
    tents: 'Zelte',
    updated: 'Stand',
    asOf: 'Stand',
    season: 'Saison',
    uncheckedCaption: 'Im Moment',
    uncheckedTitle: 'Zelte nicht erreichbar',
  },
} satisfies Record<Language, Record<string, string>>;

const widgetBarSchema = z.object({
  label: z.string(),
  count: z.string(),
  /** The bar's height as a fraction of the tallest bar's. */
  fraction: z.number().min(0).max(1),
});
export type WidgetBar = z.infer<typeof widgetBarSchema>;

const widgetNoticeSchema = z.object({
  icon: z.enum(['calendar', 'warning']),
  caption: z.string(),
  title: z.string(),
});
export type WidgetNotice = z.infer<typeof widgetNoticeSchema>;

/** Everything that a widget draws, in one language. `FeedSummary.swift` decodes the same keys. */
export const widgetContentSchema = z.object({
  /** "42 free · 17 instant · 9 tents". The small widget shows it in three parts, the next three fields. */
  headline: z.string(),
  freeCount: z.string(),
  freeLabel: z.string(),
  detail: z.string(),
  /** "Updated 09:41" */
  updatedText: z.string(),
  /** "As of 19 Sep, 09:41": replaces `updatedText` when the data is old. */
  staleText: z.string(),
  bars: z.array(widgetBarSchema),
  /** When present, the widget shows it instead of the counts. */
  notice: widgetNoticeSchema.nullable(),
});
export type WidgetContent = z.infer<typeof widgetContentSchema>;

interface WidgetFacts {
  counts: Counts;
  days: { date: string; free: number }[];
  season: Season;
  updatedAt: string;
  isAnyTentChecked: boolean;
}

export function buildWidgetContent(facts: WidgetFacts, language: Language): WidgetContent {
  const { free, instant, tents } = facts.counts;
  const texts = TEXTS[language];
  const { date, time } = toFestivalTime(Date.parse(facts.updatedAt), facts.season.timeZone);
  const detail = joinTextParts([
    `${instant} ${texts.instant}`,
    `${tents} ${tents === 1 ? texts.tent : texts.tents}`,
  ]);
  return {
    headline: joinTextParts([`${free} ${texts.free}`, detail]),
    freeCount: String(free),
    freeLabel: texts.free,
    detail,
    updatedText: `${texts.updated} ${time}`,
    staleText: `${texts.asOf} ${formatDayAndMonth(date, language)}, ${time}`,
    bars: buildBars(facts.days.slice(0, BAR_COUNT), date, language),
    notice: buildNotice(facts, language),
  };
}

function buildBars(days: WidgetFacts['days'], today: string, language: Language): WidgetBar[] {
  const maxFreeCount = Math.max(1, ...days.map((day) => day.free));
  // Before the season, a weekday alone would be taken for a day of this week.
  const isCurrentWeek = days[0]?.date === today;
  return days.map(({ date, free }) => {
    const { narrowWeekday, ordinalDay } = getDateParts(date, language);
    return {
      label: isCurrentWeek ? narrowWeekday : `${narrowWeekday} ${ordinalDay}`,
      count: String(free),
      fraction: free / maxFreeCount,
    };
  });
}

function buildNotice(facts: WidgetFacts, language: Language): WidgetNotice | null {
  if (facts.counts.free > 0) return null;
  const texts = TEXTS[language];
  if (getSeasonPhase(facts.season, Date.parse(facts.updatedAt)) !== 'during') {
    return { icon: 'calendar', caption: texts.season, title: formatSeasonRange(facts.season, language) };
  }
  // "0 free" would claim that the tents were checked.
  if (facts.isAnyTentChecked) return null;
  return { icon: 'warning', caption: texts.uncheckedCaption, title: texts.uncheckedTitle };
}
