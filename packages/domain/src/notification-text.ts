import type { Criteria } from './criteria.ts';
import { formatBookingType, formatCriteria, formatSlot, joinTextParts } from './format-criteria.ts';
import { formatFestivalDay } from './format-date.ts';
import type { Language } from './language.ts';
import type { Listing } from './listing.ts';
import type { Tent } from './tent.ts';

export interface NotificationText {
  title: string;
  body: string;
}

const TEXTS = {
  en: {
    tableFree: 'Table free',
    oneMoreTable: 'more table',
    moreTables: 'more tables',
    testTitle: 'Test notification',
    testBody: 'Notifications work. This is how you hear about a free table.',
  },
  de: {
    tableFree: 'Tisch frei',
    oneMoreTable: 'weiterer Tisch',
    moreTables: 'weitere Tische',
    testTitle: 'Testmitteilung',
    testBody: 'Mitteilungen funktionieren. So erfährst du von einem freien Tisch.',
  },
} satisfies Record<Language, Record<string, string>>;

/** "Table free: Marstall", "Sun 20 Sep · evening · instant" */
export function formatListingNotification(
  { date, slot, bookingType }: Pick<Listing, 'date' | 'slot' | 'bookingType'>,
  tentName: string,
  language: Language,
): NotificationText {
  return {
    title: `${TEXTS[language].tableFree}: ${tentName}`,
    body: joinTextParts([
      formatFestivalDay(date, language),
      formatSlot(slot, language),
      formatBookingType(bookingType, language),
    ]),
  };
}

/** "+3 more tables", "Marstall · evening". The body names the alert by its criteria. */
export function formatSummaryNotification(
  listingCount: number,
  criteria: Criteria,
  tents: readonly Tent[],
  language: Language,
): NotificationText {
  const { oneMoreTable, moreTables } = TEXTS[language];
  return {
    title: `+${listingCount} ${listingCount === 1 ? oneMoreTable : moreTables}`,
    body: formatCriteria(criteria, tents, language),
  };
}

export function formatTestNotification(language: Language): NotificationText {
  return { title: TEXTS[language].testTitle, body: TEXTS[language].testBody };
}
