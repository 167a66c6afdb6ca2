import type { FeedSummary, Language } from '@festival-tables/domain';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { AndroidWidget } from '../../src/features/widget/android-widget';
import { SPACING } from '../../src/ui/tokens';
import { useTheme } from '../../src/ui/use-theme';
import { WidgetElement } from './widget-element';

const WALLPAPER_COLORS = { light: '#C3C8D2', dark: '#05080F' };

interface WidgetGalleryProps {
  summary: FeedSummary | null;
  language: Language;
  nowMs: number;
}

/** The medium and the small Android widget, at their usual size and at their minimum size. */
export function WidgetGallery(props: WidgetGalleryProps): ReactNode {
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  const mediumWidth = Math.min(useWindowDimensions().width, 390) - 2 * SPACING.xl;
  const smallWidth = (mediumWidth - SPACING.lg) / 2;
  const sizes = [
    { width: mediumWidth, height: smallWidth },
    { width: smallWidth, height: smallWidth },
    { width: 110, height: 110 },
    { width: 250, height: 110 },
  ];
  return (
    <ScrollView
      style={{ backgroundColor: WALLPAPER_COLORS[colorScheme] }}
      contentContainerStyle={styles.gallery}
    >
      {sizes.map((size, index) => (
        <WidgetElement
          key={index}
          element={<AndroidWidget {...props} {...size} colorScheme={colorScheme} />}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  gallery: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.lg, padding: SPACING.xl, paddingTop: 64 },
});
