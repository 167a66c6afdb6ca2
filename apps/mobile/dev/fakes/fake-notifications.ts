import type { NotificationPermission, Notifications, PushToken } from '../../src/services/notifications';
import { createEmitter } from './emitter';

interface FakeNotificationsOptions {
  permission?: NotificationPermission;
  /** What the user answers when the system prompts. */
  promptAnswer?: NotificationPermission;
  pushToken?: PushToken;
}

export interface FakeNotifications extends Notifications {
  /** Changes the permission without an event, as the system settings do. */
  setPermission: (permission: NotificationPermission) => void;
  changePushToken: (token: PushToken) => void;
  /** Reports that a notification arrived. */
  deliver: () => void;
  /** A tap before the app subscribes waits for it, as the tap that launches the app does. */
  tap: (data: unknown) => void;
  getPromptCount: () => number;
  getSystemSettingsOpenCount: () => number;
}

export function createFakeNotifications({
  permission = 'granted',
  promptAnswer = 'granted',
  pushToken = { value: 'fake-push-token', platform: 'ios' },
}: FakeNotificationsOptions = {}): FakeNotifications {
  const tokens = createEmitter<PushToken>();
  const arrivals = createEmitter();
  const taps = createEmitter<unknown>();
  const pendingTaps: unknown[] = [];
  let promptCount = 0;
  let systemSettingsOpenCount = 0;

  return {
    getPermission: () => Promise.resolve(permission),
    requestPermission: () => {
      if (permission === 'undetermined') {
        promptCount += 1;
        permission = promptAnswer;
      }
      return Promise.resolve(permission);
    },
    openSystemSettings: () => {
      systemSettingsOpenCount += 1;
      return Promise.resolve();
    },
    getPushToken: () => Promise.resolve(pushToken),
    subscribeToPushToken: tokens.subscribe,
    subscribeToArrivals: arrivals.subscribe,
    subscribeToTaps: (onTap) => {
      for (const data of pendingTaps.splice(0)) onTap(data);
      return taps.subscribe(onTap);
    },
    setPermission: (nextPermission) => {
      permission = nextPermission;
    },
    changePushToken: (token) => {
      pushToken = token;
      tokens.emit(token);
    },
    deliver: arrivals.emit,
    tap: (data) => {
      if (taps.hasListeners()) taps.emit(data);
      else pendingTaps.push(data);
    },
    getPromptCount: () => promptCount,
    getSystemSettingsOpenCount: () => systemSettingsOpenCount,
  };
}
