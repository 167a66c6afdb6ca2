import {
  capitalizeText,
  formatBookingType,
  formatLongFestivalDay,
  formatSlot,
  joinTextParts,
  type Language,
  type Listing,
} from '@festival-tables/domain';
import type { TFunction } from 'i18next';

import { formatAge } from '../feed/age';
import type { CardContent } from './board-rows';

type Hours = Pick<Listing, 'startTime' | 'endTime' | 'isTimeEstimated'>;

/** "17:00", or "~17:00" for estimated hours. */
export function formatStartTime({ startTime, isTimeEstimated }: Hours): string {
  return isTimeEstimated ? `~${startTime}` : startTime;
}

/** "17:00 – 23:00" */
export function formatHours(hours: Hours): string {
  return `${formatStartTime(hours)} – ${hours.endTime}`;
}

/** "Evening · 3 areas · 10 seats" */
export function formatCardDetails(card: CardContent, t: TFunction, language: Language): string {
  return joinTextParts([capitalizeText(formatSlot(card.slot, language)), ...listTableFacts(card, t)]);
}

/** "seen 2 min ago", or "New · just now". */
export function formatCardAge({ ageMinutes, isNew }: CardContent, t: TFunction): string {
  const age = formatAge(ageMinutes, t);
  return isNew ? joinTextParts([t('board.card.new'), age]) : t('board.card.seen', { age });
}

/** What a screen reader says for the whole card. */
export function formatCardLabel(
  card: CardContent & { date: string },
  t: TFunction,
  language: Language,
): string {
  const { startTime, endTime } = card;
  return [
    card.tentName,
    formatLongFestivalDay(card.date, language),
    formatSlot(card.slot, language),
    t(card.isTimeEstimated ? 'board.card.estimatedHours' : 'board.card.hours', { startTime, endTime }),
    ...listTableFacts(card, t),
    formatBookingType(card.bookingType, language),
    card.isNew ? t('board.card.new') : null,
    t('board.card.seenLabel', { age: formatAge(card.ageMinutes, t) }),
  ]
    .filter(Boolean)
    .join(', ');
}

function listTableFacts({ areaCount, area, seats }: CardContent, t: TFunction): (string | null)[] {
  return [
    areaCount > 1 ? t('board.card.areas', { areaCount }) : area,
    seats === null ? null : t('board.card.seats', { count: seats }),
  ];
}
