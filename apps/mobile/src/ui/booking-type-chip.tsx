import { type BookingType, capitalizeText, formatBookingType } from '@festival-tables/domain';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import type { ReactNode } from 'react';

import { useLanguage } from '../i18n/use-language';
import { Chip } from './chip';
import type { IconSource } from './icon';

export const BOOKING_TYPE_ICONS: Record<BookingType, IconSource> = {
  instant: LightningIcon,
  request: HourglassMediumIcon,
};

export function BookingTypeChip({ bookingType }: { bookingType: BookingType }): ReactNode {
  const language = useLanguage();
  return (
    <Chip
      label={capitalizeText(formatBookingType(bookingType, language))}
      icon={BOOKING_TYPE_ICONS[bookingType]}
      iconWeight={bookingType === 'instant' ? 'fill' : 'bold'}
      tone={bookingType}
    />
  );
}
