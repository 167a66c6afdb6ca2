import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../i18n/use-language';
import { BookingTypeChip } from '../../ui/booking-type-chip';
import { insertNoBreakSpaces } from '../../ui/no-break-spaces';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useFontScale, useIsLargeText, useIsNarrowScreen } from '../../ui/use-layout-scale';
import { useTheme } from '../../ui/use-theme';
import type { CardContent } from './board-rows';
import { formatCardAge, formatCardDetails, formatHours, formatStartTime } from './card-text';

/** The longest tent name is a single word, which has to shrink where it cannot wrap. */
const MIN_NAME_FONT_SCALE = 0.6;
const TIME_COLUMN_WIDTH = 56;

interface ListingCardProps extends CardContent {
  /** Lies between the background and the content. */
  backdrop?: ReactNode;
}

/** A row of the departure board. Its parent rounds the corners and handles presses. */
export function ListingCard({ backdrop, ...card }: ListingCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();

  const background = { backgroundColor: card.isNew ? colors.actionTint : colors.surface };
  const chip = <BookingTypeChip bookingType={card.bookingType} />;
  const name = (
    <Text
      variant="name"
      numberOfLines={1}
      adjustsFontSizeToFit
      minimumFontScale={MIN_NAME_FONT_SCALE}
      style={styles.name}
    >
      {card.tentName}
    </Text>
  );
  const details = (
    <Text variant="detail" color="secondaryText" style={styles.flexible}>
      {insertNoBreakSpaces(formatCardDetails(card, t, language))}
    </Text>
  );
  const age = (
    <Text variant={card.isNew ? 'captionStrong' : 'caption'} color={card.isNew ? 'action' : 'secondaryText'}>
      {formatCardAge(card, t)}
    </Text>
  );

  const timeColumn = (
    <View style={[styles.timeColumn, { minWidth: TIME_COLUMN_WIDTH * fontScale }]}>
      <Text variant="time" style={styles.startTime}>
        {formatStartTime(card)}
      </Text>
      <Text variant="detail" color="secondaryText">
        {card.endTime}
      </Text>
    </View>
  );

  if (isLargeText || isNarrowScreen) {
    return (
      <View style={[styles.card, background]}>
        {backdrop}
        <View style={!isLargeText && styles.columns}>
          {isLargeText ? <Text variant="time">{formatHours(card)}</Text> : timeColumn}
          <View style={[styles.lines, styles.flexible]}>
            {name}
            {details}
          </View>
        </View>
        <View style={[styles.line, styles.statusLine]}>
          {chip}
          {age}
        </View>
      </View>
    );
  }

  return (
    <View style={[styles.card, styles.columns, background]}>
      {backdrop}
      {timeColumn}
      <View style={[styles.lines, styles.fill]}>
        <View style={styles.line}>
          {name}
          {chip}
        </View>
        <View style={[styles.line, styles.detailLine]}>
          {details}
          {age}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md, paddingVertical: 11 },
  columns: { flexDirection: 'row', gap: SPACING.md },
  timeColumn: { gap: 1 },
  // Every start time begins with a 1, whose tabular form would take the gap before the name.
  startTime: { fontVariant: ['proportional-nums'] },
  name: { flexShrink: 1, letterSpacing: -0.2 },
  fill: { flex: 1 },
  flexible: { flexShrink: 1 },
  lines: { gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
  detailLine: { alignItems: 'baseline', gap: SPACING.md },
  statusLine: { flexWrap: 'wrap', paddingTop: 6 },
});
