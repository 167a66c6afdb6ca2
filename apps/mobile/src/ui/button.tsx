import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { type ColorName, MIN_TOUCH_SIZE, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';

const VARIANTS = {
  primary: { fill: 'action', content: 'onAction' },
  secondary: { fill: 'actionTint', content: 'action' },
  destructive: { fill: 'destructive', content: 'onDestructive' },
  text: { fill: null, content: 'action' },
  destructiveText: { fill: null, content: 'destructiveText' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  /** `start` lines a text button up with the text above it. */
  align?: 'center' | 'start';
  icon?: IconSource;
  trailingIcon?: IconSource;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  align = 'center',
  icon,
  trailingIcon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { fill, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        fill && [styles[size], { backgroundColor: colors[fill] }],
        align === 'start' && styles.startAligned,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && !isBusy && <Icon source={icon} color={content} size={20} weight="bold" />}
      <Text
        variant={size === 'small' ? 'detailStrong' : 'bodyStrong'}
        color={content}
        align={align === 'center' ? align : undefined}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon source={trailingIcon} color={content} size={18} weight="bold" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  regular: { minHeight: 52, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  small: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  startAligned: { justifyContent: 'flex-start', paddingVertical: SPACING.sm },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
