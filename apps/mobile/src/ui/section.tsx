import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { SPACING } from './tokens';

interface SectionProps {
  title?: string;
  /** A control at the end of the title line. */
  accessory?: ReactNode;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, accessory, footnote, children }: SectionProps): ReactNode {
  return (
    <View style={!accessory && styles.spaced}>
      {title !== undefined && (
        <View style={styles.titleLine}>
          <Text variant="detailStrong" role="heading" style={styles.title}>
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="secondaryText" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: SPACING.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.xs },
  title: { flex: 1 },
  footnote: { paddingHorizontal: SPACING.xs },
});
