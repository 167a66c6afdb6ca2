import { formatLongFestivalDay, getDateParts } from '@festival-tables/domain';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewInstance, StyleSheet, useWindowDimensions } from 'react-native';

import { useLanguage } from '../../i18n/use-language';
import { Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useFontScale } from '../../ui/use-layout-scale';
import { useMotionDuration } from '../../ui/use-motion-duration';
import { useTheme } from '../../ui/use-theme';
import type { StripDay } from './board-content';

const DAY_WIDTH = 50;
const DAY_GAP = 6;

interface DayStripProps {
  days: StripDay[];
  activeDate: string | undefined;
  onSelect: (date: string) => void;
}

export function DayStrip({ days, activeDate, onSelect }: DayStripProps): ReactNode {
  const { width } = useWindowDimensions();
  const isAnimated = useMotionDuration() > 0;
  const scrollRef = useRef<ScrollViewInstance>(null);

  const dayWidth = DAY_WIDTH * useFontScale();
  const activeIndex = days.findIndex((day) => day.date === activeDate);
  const centeredOffset = Math.max(
    0,
    SPACING.lg + activeIndex * (dayWidth + DAY_GAP) - (width - dayWidth) / 2,
  );

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: centeredOffset, animated: isAnimated });
  }, [centeredOffset, isAnimated]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      // iOS scrolls to the top on a status bar tap only if one scroll view on the screen asks for it.
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {days.map((day) => (
        <DayButton
          key={day.date}
          {...day}
          width={dayWidth}
          isActive={day.date === activeDate}
          onPress={() => onSelect(day.date)}
        />
      ))}
    </ScrollView>
  );
}

interface DayButtonProps extends StripDay {
  width: number;
  isActive: boolean;
  onPress: () => void;
}

function DayButton({ date, listingCount, width, isActive, onPress }: DayButtonProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const { shortWeekday, dayOfMonth } = getDateParts(date, language);
  const isEmpty = listingCount === 0;
  const freeText = t('board.day.free', { freeCount: listingCount });
  const textProps = { color: isActive ? 'header' : 'onHeader', numberOfLines: 1 } as const;

  return (
    <Touchable
      aria-label={`${formatLongFestivalDay(date, language)}, ${freeText}`}
      aria-selected={isActive}
      accessibilityHint={t('board.day.scrollHint')}
      disabled={isEmpty}
      onPress={onPress}
      style={[
        styles.day,
        { minWidth: width },
        isEmpty ? styles.empty : { backgroundColor: isActive ? colors.onHeader : colors.headerControl },
      ]}
    >
      <Text variant="caption" {...textProps}>
        {shortWeekday}
      </Text>
      <Text variant="time" {...textProps} style={styles.dayOfMonth}>
        {dayOfMonth}
      </Text>
      <Text variant="caption" {...textProps} style={styles.count}>
        {isEmpty ? '–' : freeText}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { gap: DAY_GAP, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  day: {
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 5,
    borderRadius: RADIUS.control,
  },
  empty: { opacity: 0.7 },
  dayOfMonth: { marginVertical: -2 },
  count: { fontSize: 12 },
});
