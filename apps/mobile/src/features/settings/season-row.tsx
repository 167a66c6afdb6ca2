import { formatSeasonRange, getDateParts, type Season } from '@festival-tables/domain';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n/use-language';
import { Row } from '../../ui/row';

export function SeasonRow({ season }: { season: Season }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const value = `${formatSeasonRange(season, language)} ${getDateParts(season.endDate, language).year}`;
  return <Row icon={CalendarDotsIcon} label={t('settings.about.season')} value={value} />;
}
