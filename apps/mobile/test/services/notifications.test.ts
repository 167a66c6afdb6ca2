import * as ExpoNotifications from 'expo-notifications';
import { Linking } from 'react-native';

import { createNativeNotifications } from '../../src/services/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(ExpoNotifications);
let notifications;

beforeEach(() => {
  Object.values(native)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
  notifications = createNativeNotifications('Free tables');
});

test('creates the channel that the server names', () => {
  expect(native.setNotificationChannelAsync).toHaveBeenCalledWith('tables', {
    name: 'Free tables',
    importance: 6,
  });
});

test('shows a notification while the app is in the foreground', async () => {
  const { handleNotification } = native.setNotificationHandler.mock.lastCall[0];

  await expect(handleNotification()).resolves.toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('reports an arrival', () => {
  const onArrival = jest.fn();
  notifications.subscribeToArrivals(onArrival);

  native.addNotificationReceivedListener.mock.lastCall[0]({});

  expect(onArrival).toHaveBeenCalledTimes(1);
});

describe('permission', () => {
  test.each([
    ['granted', 'after consent', { status: 'granted', granted: true, canAskAgain: true }],
    [
      'undetermined',
      'on iOS before the prompt',
      { status: 'undetermined', granted: false, canAskAgain: true },
    ],
    [
      'undetermined',
      'on Android 13 before the prompt',
      { status: 'denied', granted: false, canAskAgain: true },
    ],
    ['denied', 'after a final refusal', { status: 'denied', granted: false, canAskAgain: false }],
    ['denied', 'on Android with notifications off', { status: 'denied', granted: true, canAskAgain: true }],
  ])('is %s %s', async (expected, _description, response) => {
    native.getPermissionsAsync.mockResolvedValue(response);

    await expect(notifications.getPermission()).resolves.toBe(expected);
  });

  test('is denied when the user has turned the Android channel off', async () => {
    native.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
    native.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });

    await expect(notifications.getPermission()).resolves.toBe('denied');
  });

  test.each(['granted', 'denied'])('a request resolves with the answer %s', async (status) => {
    native.requestPermissionsAsync.mockResolvedValue({ status, canAskAgain: true });

    await expect(notifications.requestPermission()).resolves.toBe(status);
  });

  test('opens the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings');

    await notifications.openSystemSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('push token', () => {
  test('is the token of APNs or FCM', async () => {
    native.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'ab12' });

    await expect(notifications.getPushToken()).resolves.toEqual({ value: 'ab12', platform: 'ios' });
  });

  test('is reported when it changes', () => {
    const onToken = jest.fn();
    notifications.subscribeToPushToken(onToken);

    native.addPushTokenListener.mock.lastCall[0]({ type: 'android', data: 'new:token' });

    expect(onToken).toHaveBeenCalledWith({ value: 'new:token', platform: 'android' });
  });
});

describe('taps', () => {
  const buildResponse = (date, data) => ({
    notification: { date, request: { identifier: 'group-1', content: { data } } },
  });
  const emitResponse = (response) =>
    native.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  function collectTaps() {
    const taps = [];
    notifications.subscribeToTaps((data) => taps.push(data));
    return taps;
  }

  test('reports a tap while the app runs', () => {
    const taps = collectTaps();

    emitResponse(buildResponse(1, { listingId: 'a' }));

    expect(taps).toEqual([{ listingId: 'a' }]);
  });

  test('reports the tap that launched the app', () => {
    native.getLastNotificationResponse.mockReturnValue(buildResponse(1, { listingId: 'a' }));

    expect(collectTaps()).toEqual([{ listingId: 'a' }]);
  });

  test('reports the launch tap once when the listener gets it too', () => {
    native.getLastNotificationResponse.mockReturnValue(buildResponse(1, { listingId: 'a' }));
    const taps = collectTaps();

    emitResponse(buildResponse(1, { listingId: 'a' }));

    expect(taps).toHaveLength(1);
  });

  test('clears the stored tap, which outlives a reload of the JavaScript', () => {
    collectTaps();

    emitResponse(buildResponse(1, {}));

    expect(native.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test('reports a later notification that has the same collapse id', () => {
    const taps = collectTaps();

    emitResponse(buildResponse(1, { listingId: 'a' }));
    emitResponse(buildResponse(2, { listingId: 'b' }));

    expect(taps).toEqual([{ listingId: 'a' }, { listingId: 'b' }]);
  });
});
