import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconSource } from './icon';
import { type ColorName, MIN_TOUCH_SIZE, RADIUS } from './tokens';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';

const VARIANTS = {
  primary: { fill: 'action', content: 'onAction' },
  neutral: { fill: 'neutralTint', content: 'text' },
  header: { fill: 'headerControl', content: 'onHeader' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface IconButtonProps {
  icon: IconSource;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({ icon, label, onPress, variant = 'neutral' }: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[fill] }]}
    >
      <Icon source={icon} color={content} size={20} weight="bold" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
