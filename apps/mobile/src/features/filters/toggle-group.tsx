import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from '../../ui/icon';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText, useIsNarrowScreen } from '../../ui/use-layout-scale';
import { useTheme } from '../../ui/use-theme';
import { toggleValue } from './toggle-value';

interface ToggleGroupProps<Value> {
  options: readonly { value: Value; label: string; icon: IconSource }[];
  selectedValues: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function ToggleGroup<Value extends string>({
  options,
  selectedValues,
  onChange,
}: ToggleGroupProps<Value>): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isIconAboveLabel = useIsNarrowScreen() && !isLargeText && options.length > 2;
  return (
    <View style={[styles.group, !isLargeText && styles.horizontal]}>
      {options.map(({ value, label, icon }) => {
        const isSelected = selectedValues.includes(value);
        const contentColor = isSelected ? 'onAction' : 'text';
        return (
          <Touchable
            key={value}
            role="checkbox"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(toggleValue(selectedValues, value))}
            style={[
              styles.toggle,
              !isLargeText && (options.length > 2 ? styles.third : styles.half),
              !isIconAboveLabel && styles.horizontal,
              isSelected
                ? { backgroundColor: colors.action, borderColor: colors.action }
                : { backgroundColor: colors.surface, borderColor: colors.separator },
            ]}
          >
            <Icon source={icon} color={contentColor} size={18} weight={isSelected ? 'fill' : 'regular'} />
            <Text variant="detailStrong" color={contentColor}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  horizontal: { flexDirection: 'row' },
  half: { flex: 1 },
  // An exact third of a 360 pt screen is too narrow for "Nachmittag".
  third: { flexGrow: 1, minWidth: '30%' },
  toggle: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
