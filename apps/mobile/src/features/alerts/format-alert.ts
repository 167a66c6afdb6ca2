import {
  type Alert,
  type FeedSnapshot,
  formatCriteriaParts,
  joinTextParts,
  type Language,
} from '@festival-tables/domain';
import type { TFunction } from 'i18next';

export interface AlertTexts {
  title: string;
  subtitle: string;
  /** Title and subtitle as one line, for screen readers. */
  label: string;
}

/** An alert without a name takes its tents and days as its title. */
export function formatAlert(
  alert: Alert,
  tents: FeedSnapshot['tents'],
  language: Language,
  t: TFunction,
): AlertTexts {
  const { tentIds, dates, slots, bookingTypes } = formatCriteriaParts(alert, tents, language);
  const whereAndWhen = joinTextParts([tentIds || t('alerts.anyTent'), dates]);
  const summary = joinTextParts([whereAndWhen, slots, bookingTypes]);
  if (alert.name) return { title: alert.name, subtitle: summary, label: `${alert.name}, ${summary}` };

  const subtitle = joinTextParts([slots || t('alerts.anyTime'), bookingTypes]);
  return { title: whereAndWhen, subtitle, label: joinTextParts([whereAndWhen, subtitle]) };
}
