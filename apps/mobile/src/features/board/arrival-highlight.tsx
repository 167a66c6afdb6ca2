import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../../ui/tokens';
import { useTheme } from '../../ui/use-theme';

const INITIAL_OPACITY = 0.18;
const HOLD_DURATION_MS = 800;

/** Tints its parent once when it mounts. Under Reduce Motion, Reanimated skips to the end. */
export function ArrivalHighlight(): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(INITIAL_OPACITY);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(HOLD_DURATION_MS, withTiming(0, { duration: MOTION_DURATION_MS })));
  }, [opacity]);

  return <Animated.View style={[styles.highlight, { backgroundColor: colors.action }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  highlight: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
