import { type ReactNode, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './tokens';
import { TEXT_STYLES, type TextVariant } from './typography';
import { MaxFontScaleContext } from './use-layout-scale';
import { useTheme } from './use-theme';

// Body text still doubles; a title that did so would no longer fit one word on a line.
const MAX_SCALED_FONT_SIZE = 44;
const MIN_FONT_SCALE_LIMIT = 1.2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const textStyle = TEXT_STYLES[variant];
  const variantLimit = Math.max(MIN_FONT_SCALE_LIMIT, MAX_SCALED_FONT_SIZE / textStyle.fontSize);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(variantLimit, use(MaxFontScaleContext))}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
