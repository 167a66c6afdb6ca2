import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_FONT_SCALE = 1.3;
const LARGE_TEXT_SCALED_WIDTH = 300;
const NARROW_SCALED_WIDTH = 360;

/** Bars that do not scroll grow less than the content and leave room for it. */
export const MAX_BAR_FONT_SCALE = 1.4;

/** Limits how much the text and icons below it grow with the system's text size. */
export const MaxFontScaleContext = createContext(Infinity);

/** The system's font scale, from 1 to the limit of `MaxFontScaleContext`. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), use(MaxFontScaleContext));
}

/** The width of a screen that fits as much text on a line at the default text size. */
export function useScaledWidth(): number {
  return useWindowDimensions().width / useFontScale();
}

/** True at the text sizes at which rows stack instead of truncating. */
export function useIsLargeText(): boolean {
  const fontScale = useFontScale();
  const scaledWidth = useScaledWidth();
  return fontScale >= LARGE_TEXT_FONT_SCALE || scaledWidth < LARGE_TEXT_SCALED_WIDTH;
}

/** True on a small phone, and on a larger one whose text is enlarged. */
export function useIsNarrowScreen(): boolean {
  return useScaledWidth() < NARROW_SCALED_WIDTH;
}
