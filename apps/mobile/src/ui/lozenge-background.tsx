import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { buildLozengePath } from './lozenge-path';
import { useTheme } from './use-theme';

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
        <Path d={LOZENGE_PATH} fill={colors.onHeader} fillOpacity={0.09} />
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
