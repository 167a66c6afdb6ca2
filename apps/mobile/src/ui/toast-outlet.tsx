import { useIsFocused } from 'expo-router';
import { MotiView } from 'moti';
import { type ReactNode, use, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Easing } from 'react-native-reanimated';

import { Text } from './text';
import { VisibleToastContext } from './toast-context';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';
import { useMotionDuration } from './use-motion-duration';
import { useTheme } from './use-theme';

/**
 * Renders the toast at the bottom of its parent while the screen is focused. Each screen has its own outlet
 * because iOS presents a sheet above the root view, where a single overlay would be hidden.
 */
export function ToastOutlet({ bottomInset }: { bottomInset: number }): ReactNode {
  const { colors } = useTheme();
  const motionDurationMs = useMotionDuration();
  const isFocused = useIsFocused();
  const visibleToast = use(VisibleToastContext);
  if (!visibleToast?.toast || !isFocused) return null;

  const { id, message, action, durationMs, hideAtMs } = visibleToast.toast;
  const entrance = { type: 'timing', duration: motionDurationMs } as const;
  return (
    <MotiView
      key={id}
      from={{ opacity: 0, translateY: SPACING.lg }}
      animate={{ opacity: 1, translateY: 0 }}
      transition={{ opacity: entrance, translateY: entrance }}
      style={[styles.toast, { bottom: bottomInset + SPACING.md, backgroundColor: colors.toast }]}
    >
      <Text color="onToast" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            visibleToast.hideToast();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="bodyStrong" color="toastAction">
            {action.label}
          </Text>
        </Touchable>
      )}
      {action && motionDurationMs > 0 && <CountdownBar durationMs={durationMs} hideAtMs={hideAtMs} />}
    </MotiView>
  );
}

function CountdownBar({ durationMs, hideAtMs }: { durationMs: number; hideAtMs: number }): ReactNode {
  const { colors } = useTheme();
  // The bar mounts again when another screen takes the toast over.
  const [remainingMs] = useState(() => Math.max(0, hideAtMs - performance.now()));
  return (
    <MotiView
      from={{ scaleX: remainingMs / durationMs }}
      animate={{ scaleX: 0 }}
      transition={{ scaleX: { type: 'timing', duration: remainingMs, easing: Easing.linear } }}
      style={[styles.countdown, { backgroundColor: colors.toastAction }]}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    overflow: 'hidden',
    boxShadow: '0 6px 20px rgba(6, 14, 30, 0.25)',
  },
  message: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  countdown: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3, transformOrigin: 'left' },
});
