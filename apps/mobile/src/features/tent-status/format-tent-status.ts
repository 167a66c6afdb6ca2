import { type FeedTent, formatTimestamp, type Language, SECOND_MS } from '@festival-tables/domain';
import type { TFunction } from 'i18next';

import { formatAge, getAgeMinutes } from '../feed/age';

interface FormatContext {
  t: TFunction;
  language: Language;
  timeZone: string;
  nowMs: number;
}

export function formatTentStatus(
  { status, lastSuccessfulReadAt }: FeedTent,
  { t, language, timeZone, nowMs }: FormatContext,
): string {
  if (lastSuccessfulReadAt !== null && status === 'ok')
    return formatLastCheck(lastSuccessfulReadAt, nowMs, t);
  if (lastSuccessfulReadAt !== null && status === 'unreachable') {
    const time = formatTimestamp(lastSuccessfulReadAt, nowMs, timeZone, language);
    return t('tentStatus.unreachableSince', { time });
  }
  return t(`tentStatus.status.${status}`);
}

function formatLastCheck(timestamp: string, nowMs: number, t: TFunction): string {
  const ageMinutes = getAgeMinutes(timestamp, nowMs);
  if (ageMinutes > 0) return t('tentStatus.checkedAgo', { age: formatAge(ageMinutes, t) });

  // `nowMs` advances in steps, so it can be earlier than the latest read.
  const ageSeconds = Math.max(1, Math.floor((nowMs - Date.parse(timestamp)) / SECOND_MS));
  return t('tentStatus.checkedSecondsAgo', { count: ageSeconds });
}
