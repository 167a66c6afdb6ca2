import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { SPACING } from './tokens';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-layout-scale';

interface RowProps {
  label: string;
  icon?: IconSource;
  description?: string;
  value?: string;
  /** Replaces the chevron of a pressable row. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

/** A row of a `Group`. */
export function Row({
  label,
  icon,
  description,
  value,
  accessory,
  isDestructive = false,
  isDisabled = false,
  onPress,
}: RowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && <Icon source={icon} color={isDestructive ? 'destructiveText' : 'action'} />}
      <View style={styles.texts}>
        <View style={!isLargeText && styles.labelLine}>
          <Text color={isDestructive ? 'destructiveText' : 'text'} style={styles.label}>
            {label}
          </Text>
          {value !== undefined && (
            <Text variant="detail" color="secondaryText">
              {value}
            </Text>
          )}
        </View>
        {description !== undefined && (
          <Text variant="caption" color="secondaryText">
            {description}
          </Text>
        )}
      </View>
      {accessory ??
        (onPress && <Icon source={CaretRightIcon} color="secondaryText" size={16} weight="bold" />)}
    </>
  );

  if (!onPress) {
    return (
      <View accessible={!accessory} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      feedback="highlight"
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: 14 },
  disabled: { opacity: 0.5 },
  texts: { flex: 1, paddingVertical: SPACING.md },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  label: { flexShrink: 1 },
});
