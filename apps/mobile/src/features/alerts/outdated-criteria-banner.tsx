import {
  type Criteria,
  EMPTY_CRITERIA,
  type FeedSnapshot,
  formatCriteria,
  isDateInSeason,
  restrictCriteria,
} from '@festival-tables/domain';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n/use-language';
import { Banner } from '../../ui/banner';

interface OutdatedCriteriaBannerProps {
  criteria: Criteria;
  feed: FeedSnapshot;
  onChange: (criteria: Criteria) => void;
}

/** Shows the dates or tents that keep an alert from matching. The form has no control for them. */
export function OutdatedCriteriaBanner({ criteria, feed, onChange }: OutdatedCriteriaBannerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  if (restrictCriteria(criteria, feed)) return null;

  const dates = criteria.dates.filter((date) => !isDateInSeason(date, feed.season));
  const tentIds = criteria.tentIds.filter((tentId) => !feed.tents.some((tent) => tent.id === tentId));
  const values = formatCriteria({ ...EMPTY_CRITERIA, dates, tentIds }, feed.tents, language);

  function removeOutdatedValues(): void {
    onChange({
      ...criteria,
      dates: criteria.dates.filter((date) => !dates.includes(date)),
      tentIds: criteria.tentIds.filter((tentId) => !tentIds.includes(tentId)),
    });
  }

  return (
    <Banner
      icon={CalendarXIcon}
      title={t('alerts.editor.outdatedTitle')}
      message={t('alerts.editor.outdatedMessage', { values })}
      action={{ label: t('alerts.editor.removeOutdated'), onPress: removeOutdatedValues }}
      actionPosition="below"
    />
  );
}
