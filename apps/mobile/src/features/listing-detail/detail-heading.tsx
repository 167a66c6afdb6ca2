import {
  capitalizeText,
  formatLongFestivalDay,
  formatSlot,
  joinTextParts,
  type ListingGroup,
  type Slot,
} from '@festival-tables/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../i18n/use-language';
import { insertNoBreakSpaces } from '../../ui/no-break-spaces';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useIsNarrowScreen } from '../../ui/use-layout-scale';
import { formatHours } from '../board/card-text';

interface DetailHeadingProps {
  tentName: string;
  date: string;
  slot: Slot;
  /** Not known while a notification's listing loads. */
  hours?: Pick<ListingGroup, 'startTime' | 'endTime' | 'isTimeEstimated'>;
}

export function DetailHeading({ tentName, date, slot, hours }: DetailHeadingProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isNarrowScreen = useIsNarrowScreen();
  const slotText = capitalizeText(formatSlot(slot, language));
  return (
    <View style={styles.heading}>
      <Text
        variant={isNarrowScreen ? 'subtitle' : 'title'}
        color="onHeader"
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {tentName}
      </Text>
      <Text color="onHeaderSecondary">
        {insertNoBreakSpaces(joinTextParts([formatLongFestivalDay(date, language), slotText]))}
      </Text>
      {hours && (
        <View accessible style={styles.hours}>
          <Text variant="largeTime" color="onHeader">
            {formatHours(hours)}
          </Text>
          <Text variant="caption" color="onHeaderSecondary">
            {t(hours.isTimeEstimated ? 'listingDetail.estimatedTime' : 'listingDetail.munichTime')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg + SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  hours: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    paddingTop: SPACING.sm,
  },
});
