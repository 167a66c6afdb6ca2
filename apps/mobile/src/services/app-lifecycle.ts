import { AppState } from 'react-native';

import type { Unsubscribe } from './unsubscribe';

export interface AppLifecycle {
  isInForeground: () => boolean;
  subscribe: (onChange: () => void) => Unsubscribe;
}

export function createNativeAppLifecycle(): AppLifecycle {
  return {
    // iOS reports "inactive" while the app is still visible, as it is behind the permission prompt.
    isInForeground: () => AppState.currentState !== 'background',
    subscribe: (onChange) => {
      const subscription = AppState.addEventListener('change', () => onChange());
      return () => subscription.remove();
    },
  };
}
