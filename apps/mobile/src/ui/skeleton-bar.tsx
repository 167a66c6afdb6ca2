import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from './tokens';
import { useTheme } from './use-theme';

/** Stands in for a line of text that is loading. */
export function SkeletonBar({ width, height = 12 }: { width: number; height?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        maxWidth: '100%',
        height,
        borderRadius: RADIUS.chip,
        backgroundColor: colors.neutralTint,
      }}
    />
  );
}
