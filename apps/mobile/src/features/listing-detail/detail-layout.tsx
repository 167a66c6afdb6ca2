import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../ui/icon-button';
import { LozengeBackground } from '../../ui/lozenge-background';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/tokens';
import { useCloseScreen } from '../../ui/use-close-screen';
import { MAX_BAR_FONT_SCALE, useIsNarrowScreen } from '../../ui/use-layout-scale';
import { useTheme } from '../../ui/use-theme';
import { BookButton, BookingOptions } from './booking-actions';

const BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;
/** The scroll offsets between which the bar's background and its title fade in. */
const BACKGROUND_FADE_RANGE = [0, 16];
const TITLE_FADE_RANGE = [40, 64];

interface DetailLayoutProps {
  /** Shows in the bar once `heading` has scrolled under it. */
  title?: string;
  heading?: ReactNode;
  barAccessory?: ReactNode;
  bookingUrl?: string;
  children: ReactNode;
}

/** A blue heading that scrolls under a fixed bar, and the book button in a fixed footer. */
export function DetailLayout({
  title,
  heading,
  barAccessory,
  bookingUrl,
  children,
}: DetailLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  const isFooterCompact = useIsNarrowScreen();

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), BACKGROUND_FADE_RANGE, [0, 1], Extrapolation.CLAMP),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), TITLE_FADE_RANGE, [0, 1], Extrapolation.CLAMP),
  }));

  const bookingOptions = bookingUrl && <BookingOptions bookingUrl={bookingUrl} />;
  const footer = bookingUrl && (
    <View>
      <BookButton bookingUrl={bookingUrl} />
      {!isFooterCompact && bookingOptions}
    </View>
  );

  return (
    <Screen statusBarStyle="light" footer={footer}>
      <View style={[styles.bar, { paddingTop: insets.top, height: insets.top + BAR_HEIGHT }]}>
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.header }, backgroundStyle]}
        />
        <IconButton variant="header" icon={CaretLeftIcon} label={t('common.back')} onPress={closeScreen} />
        <Animated.View aria-hidden style={[styles.title, titleStyle]}>
          <Text
            variant="heading"
            color="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Text>
        </Animated.View>
        {barAccessory}
      </View>
      <Animated.ScrollView onScroll={handleScroll} contentContainerStyle={styles.scrollContent}>
        <View style={{ paddingTop: insets.top + BAR_HEIGHT }}>
          <View style={[styles.overscroll, { backgroundColor: colors.header }]} />
          <LozengeBackground />
          {heading}
        </View>
        <View style={styles.sections}>
          {children}
          {isFooterCompact && bookingOptions}
        </View>
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  title: { flex: 1 },
  // Keeps the status bar on blue while iOS bounces the content down.
  overscroll: { position: 'absolute', bottom: '100%', left: 0, right: 0, height: 600 },
  scrollContent: { flexGrow: 1 },
  sections: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingBottom: SPACING.xl },
});
