import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../i18n/use-language';
import { BookingTypeChip } from '../../ui/booking-type-chip';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useIsLargeText, useIsNarrowScreen } from '../../ui/use-layout-scale';
import { useTheme } from '../../ui/use-theme';
import type { CardContent } from './board-rows';
import { formatCardAge, formatCardDetails, formatHours, formatStartTime } from './card-text';

/** The longest tent name is a single word, which has to shrink where it cannot wrap. */
const MIN_NAME_FONT_SCALE = 0.6;

interface ListingCardProps extends CardContent {
  /** Lies between the background and the content. */
  backdrop?: ReactNode;
}

/** A row of the departure board. Its parent rounds the corners and handles presses. */
export function ListingCard({ backdrop, ...card }: ListingCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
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
      style={styles.flexible}
    >
      {card.tentName}
    </Text>
  );
  const details = (
    <Text variant="detail" color="secondaryText" style={styles.flexible}>
      {formatCardDetails(card, t, language)}
    </Text>
  );
  const age = (
    <Text variant={card.isNew ? 'captionStrong' : 'caption'} color={card.isNew ? 'action' : 'secondaryText'}>
      {formatCardAge(card, t)}
    </Text>
  );

  const timeColumn = (
    <View style={styles.timeColumn}>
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
        <View style={[styles.line, styles.baseline]}>
          {details}
          {age}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md, paddingVertical: 11 },
  columns: { flexDirection: 'row', gap: SPACING.sm },
  timeColumn: { minWidth: 57, gap: 1 },
  startTime: { letterSpacing: -0.4 },
  fill: { flex: 1 },
  flexible: { flexShrink: 1 },
  lines: { gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 6 },
  baseline: { alignItems: 'baseline' },
  statusLine: { flexWrap: 'wrap', paddingTop: 6 },
});
