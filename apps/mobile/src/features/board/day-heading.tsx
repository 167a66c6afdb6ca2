import { formatFestivalDay, joinTextParts, type Season } from '@festival-tables/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../i18n/use-language';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useTheme } from '../../ui/use-theme';

interface DayHeadingProps {
  date: string;
  listingCount: number;
  season: Season;
  /** The sticky heading is a copy of one in the list, so screen readers skip it. */
  isSticky: boolean;
}

export function DayHeading({ date, listingCount, season, isSticky }: DayHeadingProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  return (
    <View aria-hidden={isSticky} style={[styles.heading, { backgroundColor: colors.background }]}>
      <Text variant="heading" role="heading">
        {formatFestivalDay(date, language)}
      </Text>
      <Text variant="caption" color="secondaryText">
        {joinTextParts([
          date === season.startDate ? t('board.day.opening') : null,
          date === season.endDate ? t('board.day.last') : null,
          t('board.day.free', { freeCount: listingCount }),
        ])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingTop: 14,
    paddingBottom: 6,
  },
});
