import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LozengeBackground } from '../../ui/lozenge-background';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import {
  MAX_BAR_FONT_SCALE,
  MaxFontScaleContext,
  useFontScale,
  useIsNarrowScreen,
} from '../../ui/use-layout-scale';
import { Artwork } from './artwork';

const MIN_ARTWORK_HEIGHT = 200;
// What the texts and the buttons need at the default text size.
const TEXT_AREA_HEIGHT = { regular: 380, narrow: 320 };

function useArtworkHeight(): number {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const textAreaHeight = TEXT_AREA_HEIGHT[useIsNarrowScreen() ? 'narrow' : 'regular'] * useFontScale();
  return Math.max(MIN_ARTWORK_HEIGHT, height - textAreaHeight - insets.bottom);
}

interface OnboardingLayoutProps {
  controls: ReactNode;
  /** One `OnboardingPanel`, or a pager of them. The lozenges stay in place behind it. */
  children: ReactNode;
}

export function OnboardingLayout({ controls, children }: OnboardingLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const artworkHeight = useArtworkHeight();
  return (
    <Screen statusBarStyle="light">
      <ScrollView bounces={false}>
        <View style={[styles.backdrop, { height: artworkHeight }]}>
          <LozengeBackground />
        </View>
        {children}
      </ScrollView>
      <View style={[styles.controls, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}>
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{controls}</MaxFontScaleContext>
      </View>
    </Screen>
  );
}

interface OnboardingPanelProps {
  artwork: ReactNode;
  title: string;
  message: string;
  footnote?: string;
}

export function OnboardingPanel({ artwork, title, message, footnote }: OnboardingPanelProps): ReactNode {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const artworkHeight = useArtworkHeight();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View style={{ width }}>
      <View style={{ paddingTop: insets.top }}>
        <Artwork width={width} height={artworkHeight - insets.top}>
          {artwork}
        </Artwork>
      </View>
      <View style={[styles.texts, isNarrowScreen && styles.narrowTexts]}>
        <Text variant={isNarrowScreen ? 'subtitle' : 'title'} role="heading">
          {title}
        </Text>
        <Text variant={isNarrowScreen ? 'detail' : 'body'} color="secondaryText">
          {message}
        </Text>
        {footnote !== undefined && (
          <Text variant="caption" color="secondaryText">
            {footnote}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
  controls: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
  texts: { gap: SPACING.md, paddingHorizontal: SPACING.xl + SPACING.xs, paddingTop: SPACING.xxl },
  narrowTexts: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg },
});
