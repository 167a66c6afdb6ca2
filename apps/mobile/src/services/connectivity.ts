import type { Unsubscribe } from './unsubscribe';

export interface Connectivity {
  /** True until the phone is known to be offline. */
  isOnline: () => boolean;
  subscribe: (onChange: () => void) => Unsubscribe;
}
