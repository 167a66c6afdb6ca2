import {
  formatBookingType,
  formatFestivalDay,
  joinTextParts,
  type ListingGroup,
} from '@festival-tables/domain';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n/use-language';
import { useServices } from '../../services/services-context';
import { IconButton } from '../../ui/icon-button';
import { useShowToast } from '../../ui/toast-context';
import { formatHours } from '../board/card-text';

/** Shares the tent's own page, which works for friends who do not have the app. */
export function ShareButton({ group, tentName }: { group: ListingGroup; tentName: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { sharing } = useServices();
  const showToast = useShowToast();

  const shareListing = (): void => {
    const summary = joinTextParts([
      tentName,
      formatFestivalDay(group.date, language),
      formatHours(group),
      formatBookingType(group.bookingType, language),
    ]);
    sharing
      .shareText(`${summary}\n${group.listings[0].bookingUrl}`)
      .catch(() => showToast({ message: t('listingDetail.shareFailed') }));
  };

  return (
    <IconButton variant="header" icon={ExportIcon} label={t('listingDetail.share')} onPress={shareListing} />
  );
}
