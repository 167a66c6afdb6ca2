import { MotiView } from 'moti';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../../services/services-context';
import { Icon, type IconSource } from '../../ui/icon';
import { Text } from '../../ui/text';
import { type ColorName, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useMotionDuration } from '../../ui/use-motion-duration';
import { useTheme } from '../../ui/use-theme';

/** A release beyond this distance performs the action. */
const SWIPE_THRESHOLD = 88;
/** A drag must go this far sideways before it goes as far vertically, or the list scrolls instead. */
const ACTIVATION_DISTANCE = 12;

interface SwipeableRowProps {
  testID: string;
  /** What a swipe to the right does. A swipe to the left deletes. */
  leadingAction: { label: string; icon: IconSource; onSwipe: () => void };
  onDelete: () => void;
  onPress: () => void;
  children: ReactNode;
}

export function SwipeableRow({
  testID,
  leadingAction,
  onDelete,
  onPress,
  children,
}: SwipeableRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { playEffect } = useServices().haptics;
  const { onSwipe } = leadingAction;
  const windowWidth = useWindowDimensions().width;
  const duration = useMotionDuration();
  const [height, setHeight] = useState(0);
  const [phase, setPhase] = useState<'idle' | 'swiping' | 'collapsing'>('idle');
  const offset = useSharedValue(0);

  const gesture = usePanGesture({
    testID,
    enabled: phase !== 'collapsing',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      scheduleOnRN(setPhase, 'swiping');
    },
    onUpdate: ({ translationX }) => {
      const wasPastThreshold = Math.abs(offset.get()) >= SWIPE_THRESHOLD;
      const isPastThreshold = Math.abs(translationX) >= SWIPE_THRESHOLD;
      if (isPastThreshold !== wasPastThreshold) scheduleOnRN(playEffect, 'impact');
      offset.set(translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && translationX <= -SWIPE_THRESHOLD) {
        scheduleOnRN(setPhase, 'collapsing');
        offset.set(withTiming(-windowWidth, { duration }, () => scheduleOnRN(onDelete)));
        return;
      }
      if (!canceled && translationX >= SWIPE_THRESHOLD) scheduleOnRN(onSwipe);
      offset.set(
        withTiming(0, { duration }, (isFinished) => {
          if (isFinished) scheduleOnRN(setPhase, 'idle');
        }),
      );
    },
  });

  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const leadingStyle = useAnimatedStyle(() => ({ opacity: offset.get() > 0 ? 1 : 0 }));
  const trailingStyle = useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 }));

  return (
    // The negative margin slides the next row over this one.
    <MotiView
      animate={{ marginBottom: phase === 'collapsing' ? -height : 0 }}
      transition={{ marginBottom: { type: 'timing', duration } }}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <Animated.View style={[styles.leading, { backgroundColor: colors.action }, leadingStyle]}>
        <SwipeLabel label={leadingAction.label} icon={leadingAction.icon} color="onAction" />
      </Animated.View>
      <Animated.View style={[styles.trailing, { backgroundColor: colors.destructive }, trailingStyle]}>
        <SwipeLabel label={t('alerts.delete')} icon={TrashIcon} color="onDestructive" />
      </Animated.View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: colors.surface }, contentStyle]}>
          {/* The whole row takes taps, but as one accessibility element it would hide its controls. */}
          <Touchable
            feedback="highlight"
            role="none"
            accessible={false}
            focusable={false}
            onPress={phase === 'idle' ? onPress : undefined}
          >
            {children}
          </Touchable>
        </Animated.View>
      </GestureDetector>
    </MotiView>
  );
}

function SwipeLabel({
  label,
  icon,
  color,
}: {
  label: string;
  icon: IconSource;
  color: ColorName;
}): ReactNode {
  return (
    <View aria-hidden style={styles.label}>
      <Icon source={icon} color={color} weight="fill" />
      <Text variant="detailStrong" color={color} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  leading: { position: 'absolute', inset: 0, alignItems: 'flex-start', justifyContent: 'center' },
  trailing: { position: 'absolute', inset: 0, alignItems: 'flex-end', justifyContent: 'center' },
  label: { minWidth: SWIPE_THRESHOLD, alignItems: 'center', gap: 2, paddingHorizontal: SPACING.sm },
});
