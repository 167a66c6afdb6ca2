import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from './use-theme';

const PRESSED_OPACITY = 0.6;

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** How a press shows: `fade` for a control, `highlight` for a row. */
  feedback?: 'fade' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ feedback = 'fade', style, ...props }: TouchableProps): ReactNode {
  const { colors } = useTheme();
  const pressedStyle =
    feedback === 'fade' ? { opacity: PRESSED_OPACITY } : { backgroundColor: colors.neutralTint };
  return <Pressable role="button" style={({ pressed }) => [style, pressed && pressedStyle]} {...props} />;
}
