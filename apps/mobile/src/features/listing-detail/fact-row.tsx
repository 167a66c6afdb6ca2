import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useIsNarrowScreen } from '../../ui/use-layout-scale';

interface FactRowProps {
  icon: IconSource;
  label: string;
  /** Text that follows the label, or wraps below it. */
  value?: ReactNode;
  /** Goes below the label. */
  children?: ReactNode;
}

export function FactRow({ icon, label, value, children }: FactRowProps): ReactNode {
  // On a narrow screen a long value wraps, and then starts below the label.
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View accessible style={styles.row}>
      <Icon source={icon} size={20} />
      <View style={styles.content}>
        <View style={styles.line}>
          <Text variant="detail" color="secondaryText">
            {label}
          </Text>
          {value !== undefined && (
            <Text variant="detailStrong" style={[styles.value, !isNarrowScreen && styles.endAligned]}>
              {value}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: 14 },
  content: { flex: 1, gap: SPACING.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  value: { flexShrink: 1 },
  endAligned: { flexGrow: 1, textAlign: 'right' },
});
