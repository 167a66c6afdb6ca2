import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource, type IconWeight } from './icon';
import { Text } from './text';
import { type ColorName, RADIUS, SPACING } from './tokens';
import { useTheme } from './use-theme';

const TONES = {
  neutral: { fill: 'neutralTint', content: 'secondaryText' },
  action: { fill: 'actionTint', content: 'action' },
  error: { fill: 'destructiveTint', content: 'destructiveText' },
  instant: { fill: 'instantTint', content: 'instant' },
  request: { fill: 'requestTint', content: 'request' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface ChipProps {
  label: string;
  icon?: IconSource;
  iconWeight?: IconWeight;
  tone?: keyof typeof TONES;
}

/** A status label. In a column, its parent's `alignItems` keeps it from stretching. */
export function Chip({ label, icon, iconWeight = 'bold', tone = 'neutral' }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      {icon && <Icon source={icon} color={content} size={13} weight={iconWeight} />}
      <Text variant="captionStrong" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.chip,
  },
  label: { flexShrink: 1 },
});
