import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from './tokens';
import { useFontScale } from './use-layout-scale';
import { useTheme } from './use-theme';

const MAX_ICON_SCALE = 1.5;

export type IconWeight = 'regular' | 'bold' | 'fill';

/** A Phosphor icon, imported singly from `phosphor-react-native/src/icons/<Name>`. */
export type IconSource = ComponentType<{ color?: string; size?: number; weight?: IconWeight }>;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  /** The size at the default text size. */
  size?: number;
  weight?: IconWeight;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ source: Source, color = 'action', size = 22, weight }: IconProps): ReactNode {
  const { colors } = useTheme();
  const scale = Math.min(useFontScale(), MAX_ICON_SCALE);
  return (
    <View aria-hidden>
      <Source color={colors[color]} size={size * scale} weight={weight} />
    </View>
  );
}
