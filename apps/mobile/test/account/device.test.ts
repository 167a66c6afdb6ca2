import { HOUR_MS } from '@festival-tables/domain';

import { failOperation } from '../../dev/fakes/fake-account-api';
import { createFakeNotifications } from '../../dev/fakes/fake-notifications';
import { advanceTimers, createPhoneServices, launchPhone } from './phone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('registers the token, platform and language', async () => {
  const phone = await launchPhone(createPhoneServices({ getLanguage: () => 'de' }));

  expect(phone.server.users[0].device).toEqual({
    pushToken: 'fake-push-token',
    platform: 'ios',
    language: 'de',
  });
});

test('registers once per launch', async () => {
  const phone = await launchPhone();
  await phone.createAlert();
  phone.stop();

  await launchPhone(phone.services);

  expect(phone.countRequests('registerDevice')).toBe(2);
});

test('registers a changed token', async () => {
  const phone = await launchPhone();

  phone.services.notifications.changePushToken({ value: 'new-token', platform: 'ios' });
  await advanceTimers(0);

  expect(phone.server.users[0].device?.pushToken).toBe('new-token');
});

test('registers on return to the foreground after the permission was granted in the system settings', async () => {
  const notifications = createFakeNotifications({ permission: 'denied' });
  const phone = await launchPhone(createPhoneServices({ notifications }));

  notifications.setPermission('granted');
  phone.services.appLifecycle.setInForeground(true);
  await advanceTimers(0);

  expect(phone.countRequests('registerDevice')).toBe(1);
});

test('asks the platform again after it failed to issue a token', async () => {
  const services = createPhoneServices();
  jest
    .spyOn(services.notifications, 'getPushToken')
    .mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
  const phone = await launchPhone(services);

  await advanceTimers(5000);

  expect(phone.countRequests('registerDevice')).toBe(1);
});

test('syncs alerts while the platform leaves the token request unanswered', async () => {
  const services = createPhoneServices();
  jest.spyOn(services.notifications, 'getPushToken').mockReturnValue(new Promise(jest.fn()));
  const phone = await launchPhone(services);

  const alert = await phone.createAlert();

  expect(alert.serverSyncState).toBe('synced');
});

test('syncs alerts while registration fails with a server error', async () => {
  const services = createPhoneServices();
  services.accountApi.interceptRequest = failOperation('registerDevice', 503);
  const phone = await launchPhone(services);

  const alert = await phone.createAlert();

  expect(alert.serverSyncState).toBe('synced');
});

test('does not repeat a registration that the server refused', async () => {
  const services = createPhoneServices();
  services.accountApi.interceptRequest = failOperation('registerDevice', 400);
  const phone = await launchPhone(services);

  await advanceTimers(HOUR_MS);

  expect(phone.account.isDeviceRefused.get()).toBe(true);
  expect(phone.countRequests('registerDevice')).toBe(1);
});

test('registers again before a test notification, in case the server dropped the token', async () => {
  const phone = await launchPhone();
  phone.server.onTestNotification = jest.fn();
  phone.server.users[0].device = null;

  await phone.account.sendTestNotification();

  expect(phone.server.onTestNotification).toHaveBeenCalledTimes(1);
});
