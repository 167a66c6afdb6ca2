import { useReducedMotion } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from './tokens';

/** Returns the duration of a transition in milliseconds: 0 under Reduce Motion. */
export function useMotionDuration(): number {
  return useReducedMotion() ? 0 : MOTION_DURATION_MS;
}
