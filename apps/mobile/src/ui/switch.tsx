import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, RADIUS } from './tokens';
import { Touchable } from './touchable';
import { useMotionDuration } from './use-motion-duration';
import { useTheme } from './use-theme';

const TRACK_WIDTH = 51;
const TRACK_PADDING = 2;
const THUMB_SIZE = 27;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}

/** The look of a switch without its behavior. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  const transitionDuration = useMotionDuration();
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.action : colors.switchTrack }]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: colors.onHeader,
            transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: RADIUS.full },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.2)',
  },
});
