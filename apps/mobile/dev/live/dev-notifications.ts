import { Platform } from 'react-native';

import type { Services } from '../../src/services/services';
import type { Unsubscribe } from '../../src/services/unsubscribe';
import { createFakeNotifications, type FakeNotifications } from '../fakes/fake-notifications';
import { type Push, subscribeToPushStream } from './push-stream';

const TOKEN_KEY = 'dev-push-token';
const PERMISSION_KEY = 'dev-notification-permission';

export interface DevNotifications extends FakeNotifications {
  subscribeToPushes: (onPush: (push: Push) => void) => Unsubscribe;
}

/** Stands in for APNs, FCM and the permission prompt. Its token and permission survive a reload. */
export async function createDevNotifications(
  apiUrl: string,
  { secureStorage, createUuid }: Pick<Services, 'secureStorage' | 'createUuid'>,
): Promise<DevNotifications> {
  const token = (await secureStorage.getItem(TOKEN_KEY)) ?? `dev-${createUuid()}`;
  await secureStorage.setItem(TOKEN_KEY, token);
  const notifications = createFakeNotifications({
    permission: (await secureStorage.getItem(PERMISSION_KEY)) === 'granted' ? 'granted' : 'undetermined',
    pushToken: { value: token, platform: Platform.OS === 'android' ? 'android' : 'ios' },
  });

  return {
    ...notifications,
    requestPermission: async () => {
      const permission = await notifications.requestPermission();
      await secureStorage.setItem(PERMISSION_KEY, permission);
      return permission;
    },
    subscribeToPushes: (onPush) =>
      subscribeToPushStream(`${apiUrl}/dev/pushes?pushToken=${token}`, (push) => {
        notifications.deliver();
        onPush(push);
      }),
  };
}
