import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  MaxFontScaleContext,
  useFontScale,
  useIsLargeText,
  useIsNarrowScreen,
} from '../../src/ui/use-layout-scale';

function setWindow(width: number, fontScale: number) {
  const window = { width, height: 800, scale: 2, fontScale };
  Dimensions.set({ window, screen: window });
}

test.each([
  [360, 1, false],
  [320, 1, true],
  [320, 0.85, true],
  [390, 1.2, true],
])('at width %d and font scale %d, useIsNarrowScreen returns %s', async (width, fontScale, expected) => {
  setWindow(width, fontScale);

  const { result } = await renderHook(useIsNarrowScreen);

  expect(result.current).toBe(expected);
});

test.each([
  [320, 1, false],
  [390, 1.2, false],
  [320, 1.15, true],
  [430, 1.3, true],
])('at width %d and font scale %d, useIsLargeText returns %s', async (width, fontScale, expected) => {
  setWindow(width, fontScale);

  const { result } = await renderHook(useIsLargeText);

  expect(result.current).toBe(expected);
});

test('MaxFontScaleContext limits the font scale', async () => {
  setWindow(390, 2);

  const { result } = await renderHook(useFontScale, {
    wrapper: ({ children }) => <MaxFontScaleContext value={1.4}>{children}</MaxFontScaleContext>,
  });

  expect(result.current).toBe(1.4);
});
