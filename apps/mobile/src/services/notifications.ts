import type { DevicePlatform } from '@festival-tables/domain';

import type { Unsubscribe } from './unsubscribe';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface PushToken {
  value: string;
  platform: DevicePlatform;
}

export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  openSystemSettings: () => Promise<void>;
  /** Rejects when the platform cannot issue a token, as it does offline. */
  getPushToken: () => Promise<PushToken>;
  subscribeToPushToken: (onToken: (token: PushToken) => void) => Unsubscribe;
  /** Reports each notification that arrives while the app is in the foreground. */
  subscribeToArrivals: (onArrival: () => void) => Unsubscribe;
  /** Reports each tap once, the tap that launched the app included. `data` is not validated. */
  subscribeToTaps: (onTap: (data: unknown) => void) => Unsubscribe;
}
