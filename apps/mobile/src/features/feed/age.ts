import { MINUTE_MS } from '@festival-tables/domain';
import type { TFunction } from 'i18next';

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

export function getAgeMinutes(timestamp: string, nowMs: number): number {
  return Math.max(0, Math.floor((nowMs - Date.parse(timestamp)) / MINUTE_MS));
}

/** "just now", "4 min ago", "2 h ago" or "3 days ago" */
export function formatAge(ageMinutes: number, t: TFunction): string {
  if (ageMinutes === 0) return t('feed.age.now');
  if (ageMinutes < MINUTES_PER_HOUR) return t('feed.age.minutes', { minutes: ageMinutes });

  const hours = Math.floor(ageMinutes / MINUTES_PER_HOUR);
  if (hours < HOURS_PER_DAY) return t('feed.age.hours', { hours });
  return t('feed.age.days', { count: Math.floor(hours / HOURS_PER_DAY) });
}
