import { Platform } from 'react-native';

import type { Services } from '../../src/services/services';
import type { Unsubscribe } from '../../src/services/unsubscribe';
import { createFakeNotifications, type FakeNotifications } from '../fakes/fake-notifications';
import { type Push, subscribeToPushStream } from './push-stream';

const PERMISSION_KEY = 'dev-notification-permission';

export interface DevNotifications extends FakeNotifications {
  subscribeToPushes: (onPush: (push: Push) => void) => Unsubscribe;
}

/** Stands in for APNs, FCM and a permission prompt that always grants. The permission survives a reload. */
export function createDevNotifications(
  apiUrl: string,
  { secureStorage, createUuid }: Pick<Services, 'secureStorage' | 'createUuid'>,
): DevNotifications {
  const token = `dev-${createUuid()}`;
  const notifications = createFakeNotifications({
    pushToken: { value: token, platform: Platform.OS === 'android' ? 'android' : 'ios' },
  });

  return {
    ...notifications,
    getPermission: async () => ((await secureStorage.getItem(PERMISSION_KEY)) ? 'granted' : 'undetermined'),
    requestPermission: async () => {
      await secureStorage.setItem(PERMISSION_KEY, 'granted');
      return 'granted';
    },
    subscribeToPushes: (onPush) =>
      subscribeToPushStream(`${apiUrl}/dev/pushes?pushToken=${token}`, (push) => {
        notifications.deliver();
        onPush(push);
      }),
  };
}
