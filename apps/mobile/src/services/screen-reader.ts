import { AccessibilityInfo } from 'react-native';

import type { Unsubscribe } from './unsubscribe';

export interface ScreenReader {
  isEnabled: () => Promise<boolean>;
  subscribe: (onChange: (isEnabled: boolean) => void) => Unsubscribe;
}

export function createNativeScreenReader(): ScreenReader {
  return {
    isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    subscribe(onChange) {
      const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', onChange);
      return () => subscription.remove();
    },
  };
}
