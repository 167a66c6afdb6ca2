import { ANDROID_CHANNEL_ID, type DevicePlatform, platformSchema } from '@festival-tables/domain';
import * as ExpoNotifications from 'expo-notifications';
import { Linking } from 'react-native';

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

/** `channelName` is the name of the channel in Android's notification settings. */
export function createNativeNotifications(channelName: string): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  // Android 13 shows the permission prompt only after a channel exists. On iOS this call does nothing.
  const channelCreation = ExpoNotifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: channelName,
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
  const reportedTapKeys = new Set<string>();

  return {
    getPermission: async () => {
      const { status, granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
      if (status === ExpoNotifications.PermissionStatus.GRANTED) {
        return (await isChannelBlocked()) ? 'denied' : 'granted';
      }
      // Android 13 reports the status "denied" before the first prompt too.
      return canAskAgain && !granted ? 'undetermined' : 'denied';
    },
    requestPermission: async () => {
      await channelCreation;
      const { status } = await ExpoNotifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return status === ExpoNotifications.PermissionStatus.GRANTED ? 'granted' : 'denied';
    },
    openSystemSettings: () => Linking.openSettings(),
    getPushToken: async () => toPushToken(await ExpoNotifications.getDevicePushTokenAsync()),
    subscribeToPushToken: (onToken) => {
      const subscription = ExpoNotifications.addPushTokenListener((token) => onToken(toPushToken(token)));
      return () => subscription.remove();
    },
    subscribeToArrivals: (onArrival) => {
      const subscription = ExpoNotifications.addNotificationReceivedListener(() => onArrival());
      return () => subscription.remove();
    },
    subscribeToTaps: (onTap) => {
      function reportTap({ notification }: ExpoNotifications.NotificationResponse): void {
        ExpoNotifications.clearLastNotificationResponse();
        // On iOS the identifier is the collapse id, which a later notification can repeat.
        const tapKey = `${notification.request.identifier}@${notification.date}`;
        if (reportedTapKeys.has(tapKey)) return;
        reportedTapKeys.add(tapKey);
        onTap(notification.request.content.data);
      }

      // The tap that launched the app can arrive before the listener exists, after it, or both ways.
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscription.remove();
    },
  };
}

/** An Android user can turn the channel off and leave the app's permission on. iOS has no channels. */
async function isChannelBlocked(): Promise<boolean> {
  const channel = await ExpoNotifications.getNotificationChannelAsync(ANDROID_CHANNEL_ID);
  return channel?.importance === ExpoNotifications.AndroidImportance.NONE;
}

function toPushToken(token: ExpoNotifications.DevicePushToken): PushToken {
  return { value: String(token.data), platform: platformSchema.parse(token.type) };
}
