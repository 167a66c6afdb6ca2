import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from './use-theme';

const CANVAS_SIZE = 600;
const COLUMN_STEP = { x: 33, y: -12 };
const ROW_STEP = { x: 19, y: 52 };
const GRID_RADIUS = 20;

/** Builds one path of every lozenge. A path renders alike on all platforms; a transformed pattern does not. */
function buildLozengePath(): string {
  const across = { x: (COLUMN_STEP.x + ROW_STEP.x) / 2, y: (COLUMN_STEP.y + ROW_STEP.y) / 2 };
  const down = { x: (ROW_STEP.x - COLUMN_STEP.x) / 2, y: (ROW_STEP.y - COLUMN_STEP.y) / 2 };
  const outline = `l${across.x} ${across.y} ${down.x} ${down.y} ${-across.x} ${-across.y}z`;
  let path = '';
  for (let row = -GRID_RADIUS; row <= GRID_RADIUS; row++) {
    for (let column = -GRID_RADIUS; column <= GRID_RADIUS; column++) {
      const x = column * COLUMN_STEP.x + row * ROW_STEP.x;
      const y = column * COLUMN_STEP.y + row * ROW_STEP.y;
      if (isNearCanvas(x) && isNearCanvas(y)) path += `M${x} ${y}${outline}`;
    }
  }
  return path;
}

function isNearCanvas(coordinate: number): boolean {
  return coordinate > -ROW_STEP.y && coordinate < CANVAS_SIZE + ROW_STEP.y;
}

const LOZENGE_PATH = buildLozengePath();

/** Fills its parent with the header color and Bavarian lozenges that fade out towards the text on the left. */
export function LozengeBackground(): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.background, { backgroundColor: colors.header }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0.2" stopColor={colors.header} stopOpacity={1} />
            <Stop offset="1" stopColor={colors.header} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={LOZENGE_PATH} fill={colors.onHeader} fillOpacity={0.12} />
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
