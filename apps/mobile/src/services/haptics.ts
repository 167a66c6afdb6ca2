import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export type HapticEffect = 'success' | 'warning' | 'impact';

export interface Haptics {
  playEffect: (effect: HapticEffect) => void;
}

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
};

export function createNativeHaptics(): Haptics {
  return {
    playEffect: (effect) => {
      EFFECT_PLAYERS[effect]().catch(console.warn);
    },
  };
}
