import { formatLongFestivalDay, getDateParts, listCalendarWeeks, type Season } from '@festival-tables/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../i18n/use-language';
import { Text } from '../../ui/text';
import { type ColorName, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useTheme } from '../../ui/use-theme';

// Seven columns have to fit the screen's width at every text size.
const MAX_FONT_SCALE = 1.4;

interface SeasonCalendarProps {
  season: Season;
  selectableDates: readonly string[];
  selectedDates: readonly string[];
  onToggleDate: (date: string) => void;
}

export function SeasonCalendar({
  season,
  selectableDates,
  selectedDates,
  onToggleDate,
}: SeasonCalendarProps): ReactNode {
  const { colors } = useTheme();
  const language = useLanguage();
  const weeks = listCalendarWeeks(season);
  return (
    <View style={[styles.calendar, { backgroundColor: colors.surface }]}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="captionStrong"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {getDateParts(date, language).narrowWeekday}
          </Text>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) => (
            <CalendarDay
              key={date}
              date={date}
              isSeasonStart={date === season.startDate}
              isSelectable={selectableDates.includes(date)}
              isSelected={selectedDates.includes(date)}
              onPress={() => onToggleDate(date)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

interface CalendarDayProps {
  date: string;
  isSeasonStart: boolean;
  isSelectable: boolean;
  isSelected: boolean;
  onPress: () => void;
}

/** A day that passed while it was selected stays enabled, so that the user can remove it. */
function CalendarDay({
  date,
  isSeasonStart,
  isSelectable,
  isSelected,
  onPress,
}: CalendarDayProps): ReactNode {
  const { colors } = useTheme();
  const language = useLanguage();
  const { dayOfMonth, shortMonth } = getDateParts(date, language);
  const textColor = getDayTextColor(isSelectable, isSelected);
  return (
    <Touchable
      role="checkbox"
      aria-label={formatLongFestivalDay(date, language)}
      aria-checked={isSelected}
      disabled={!isSelectable && !isSelected}
      onPress={onPress}
      style={styles.day}
    >
      {isSelected && (
        <View
          style={[styles.selection, { backgroundColor: isSelectable ? colors.action : colors.neutralTint }]}
        />
      )}
      {(isSeasonStart || dayOfMonth === 1) && (
        <Text
          variant="captionStrong"
          color={textColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.month}
        >
          {shortMonth}
        </Text>
      )}
      <Text variant="name" color={textColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {dayOfMonth}
      </Text>
    </Touchable>
  );
}

function getDayTextColor(isSelectable: boolean, isSelected: boolean): ColorName {
  if (isSelectable) return isSelected ? 'onAction' : 'text';
  return isSelected ? 'secondaryText' : 'disabledText';
}

const styles = StyleSheet.create({
  calendar: { padding: SPACING.sm, borderRadius: RADIUS.group },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: SPACING.xs },
  day: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  selection: { position: 'absolute', inset: 1, borderRadius: RADIUS.control },
  month: { fontSize: 11, lineHeight: 14, marginBottom: -3 },
});
