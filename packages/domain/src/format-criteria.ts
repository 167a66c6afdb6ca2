import { type Criteria, normalizeCriteria } from './criteria.ts';
import { formatDateList } from './format-date.ts';
import type { Language } from './language.ts';
import type { BookingType, Slot } from './listing.ts';
import type { Tent } from './tent.ts';

const MAX_LISTED_TENT_COUNT = 3;

const SLOT_TEXTS: Record<Language, Record<Slot, string>> = {
  en: { midday: 'midday', afternoon: 'afternoon', evening: 'evening' },
  de: { midday: 'Mittag', afternoon: 'Nachmittag', evening: 'Abend' },
};

const BOOKING_TYPE_TEXTS: Record<Language, Record<BookingType, string>> = {
  en: { instant: 'instant', request: 'on request' },
  de: { instant: 'sofort', request: 'auf Anfrage' },
};

const CONNECTIVES: Record<Language, { or: string; more: string }> = {
  en: { or: 'or', more: 'more' },
  de: { or: 'oder', more: 'weitere' },
};

/** The slot as it reads inside a sentence: "evening". */
export function formatSlot(slot: Slot, language: Language): string {
  return SLOT_TEXTS[language][slot];
}

/** The booking type as it reads inside a sentence: "on request". */
export function formatBookingType(bookingType: BookingType, language: Language): string {
  return BOOKING_TYPE_TEXTS[language][bookingType];
}

/** Turns text from a sentence into a label: "On request". */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty parts with " · ". */
export function joinTextParts(parts: readonly (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The text of each list of `criteria`; an empty string where the list selects every value. */
export function formatCriteriaParts(
  criteria: Criteria,
  tents: readonly Tent[],
  language: Language,
): Record<keyof Criteria, string> {
  const { tentIds, dates, slots, bookingTypes } = normalizeCriteria(criteria);
  return {
    tentIds: formatTentList(tentIds, tents, language),
    dates: formatDateList(dates, language),
    slots: slots.map((slot) => formatSlot(slot, language)).join(', '),
    bookingTypes: bookingTypes
      .map((bookingType) => formatBookingType(bookingType, language))
      .join(` ${CONNECTIVES[language].or} `),
  };
}

/** "Hacker-Festzelt, Marstall · 20–22 Sep · evening" */
export function formatCriteria(criteria: Criteria, tents: readonly Tent[], language: Language): string {
  const { tentIds, dates, slots, bookingTypes } = formatCriteriaParts(criteria, tents, language);
  return joinTextParts([tentIds, dates, slots, bookingTypes]);
}

function formatTentList(tentIds: readonly string[], tents: readonly Tent[], language: Language): string {
  const knownNames = tents
    .filter((tent) => tentIds.includes(tent.id))
    .sort((left, right) => left.sortOrder - right.sortOrder)
    .map((tent) => tent.name);
  // An alert outlives a tent that a later season removes; its id is all that is left to show.
  const unknownIds = tentIds.filter((tentId) => !tents.some((tent) => tent.id === tentId));
  const names = [...knownNames, ...unknownIds];
  if (names.length <= MAX_LISTED_TENT_COUNT) return names.join(', ');

  const listedNames = names.slice(0, MAX_LISTED_TENT_COUNT - 1);
  return `${listedNames.join(', ')} +${names.length - listedNames.length} ${CONNECTIVES[language].more}`;
}
