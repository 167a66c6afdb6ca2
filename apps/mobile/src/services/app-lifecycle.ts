import type { Unsubscribe } from './unsubscribe';

export interface AppLifecycle {
  isInForeground: () => boolean;
  subscribe: (onChange: () => void) => Unsubscribe;
}
