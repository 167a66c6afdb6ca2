import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { useTheme } from '../use-theme';
import { BellDrawing, CalendarDrawing, CloudDrawing, SignpostDrawing, TentDrawing } from './drawings';

const VIEW_BOX_WIDTH = 220;
const VIEW_BOX_HEIGHT = 176;

const DRAWINGS = {
  tent: TentDrawing,
  bell: BellDrawing,
  offline: CloudDrawing,
  calendar: CalendarDrawing,
  signpost: SignpostDrawing,
};

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name, height }: { name: IllustrationName; height: number }): ReactNode {
  const { colors } = useTheme();
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg
        width={(height * VIEW_BOX_WIDTH) / VIEW_BOX_HEIGHT}
        height={height}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <Circle cx={110} cy={88} r={82} fill={colors.actionTint} />
        <G
          fill={colors.surface}
          stroke={colors.action}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Drawing ink={colors.action} tint={colors.actionTint} />
        </G>
      </Svg>
    </View>
  );
}
