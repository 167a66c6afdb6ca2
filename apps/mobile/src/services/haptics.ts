export type HapticEffect = 'success' | 'warning' | 'impact';

export interface Haptics {
  playEffect: (effect: HapticEffect) => void;
}
