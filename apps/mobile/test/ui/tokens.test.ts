import { type ColorName, COLORS } from '../../src/ui/tokens';

const BACKGROUNDS_BY_TEXT_COLOR: [ColorName, ColorName[]][] = [
  ['text', ['background', 'surface', 'actionTint', 'neutralTint']],
  ['secondaryText', ['background', 'surface', 'actionTint', 'neutralTint', 'destructiveTint']],
  ['action', ['background', 'surface', 'actionTint', 'neutralTint', 'destructiveTint']],
  ['destructiveText', ['background', 'surface', 'destructiveTint']],
  ['instant', ['instantTint']],
  ['request', ['requestTint']],
  ['onAction', ['action']],
  ['onDestructive', ['destructive']],
  ['onHeader', ['header']],
  ['onHeaderSecondary', ['header']],
  ['onToast', ['toast']],
  ['toastAction', ['toast']],
];

const COLOR_PAIRS = BACKGROUNDS_BY_TEXT_COLOR.flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => ({ text, background })),
);

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(leftColor: string, rightColor: string) {
  const luminances = [getLuminance(leftColor), getLuminance(rightColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('%s theme', (_themeName, colors) => {
  test.each(COLOR_PAIRS)('$text on $background has a contrast of at least 4.5', ({ text, background }) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
