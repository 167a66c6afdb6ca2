import { HOUR_MS } from '@festival-tables/domain';

import { failOperation } from '../../dev/fakes/fake-account-api';
import { createFakeNotifications } from '../../dev/fakes/fake-notifications';
import { createObservable } from '../../src/async/observable';
import { createSessionManager } from '../../src/features/account/session-manager';
import { AccountApiError } from '../../src/services/account-api';
import { advanceTimers, createPhoneServices, launchPhone, respondAfter, respondAtOnce } from './phone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('the session', () => {
  test('is not created while there is no alert and no permission', async () => {
    const notifications = createFakeNotifications({ permission: 'denied' });

    const phone = await launchPhone(createPhoneServices({ notifications }));

    expect(phone.server.requests).toEqual([]);
  });

  test('is reused at the next launch', async () => {
    const phone = await launchPhone();
    phone.stop();

    await launchPhone(phone.services);

    expect(phone.countRequests('createSession')).toBe(1);
  });

  test('keeps its tokens out of the store', async () => {
    const phone = await launchPhone();

    const { refreshToken } = phone.server.users[0].session;

    expect(phone.services.secureStorage.items.get('session')).toContain(refreshToken);
    expect(phone.services.storePersistence.savedContents.get('user-data')).not.toContain(refreshToken);
  });

  test('tags error reports with the user id', async () => {
    const phone = await launchPhone();

    expect(phone.services.errorReporter.userId).toBe(phone.server.users[0].session.userId);
  });

  test('is refreshed after a 401', async () => {
    const phone = await launchPhone();
    phone.server.expireAccessTokens();

    const alert = await phone.createAlert();

    expect(alert.serverSyncState).toBe('synced');
    expect(phone.server.users).toHaveLength(1);
  });

  test('is refreshed once for concurrent requests', async () => {
    const services = createPhoneServices();
    const { accountApi } = services;
    const installId = createObservable<string | null>(null);
    const { authorizeRequest } = createSessionManager({ services, installId, onSessionCreated: jest.fn() });
    await authorizeRequest(accountApi.listAlerts);
    accountApi.expireAccessTokens();

    await Promise.all([1, 2, 3].map(() => authorizeRequest(accountApi.listAlerts)));

    expect(accountApi.requests.filter(({ operation }) => operation === 'refreshSession')).toHaveLength(1);
  });

  test('survives a refresh that fails with a server error', async () => {
    const phone = await launchPhone();
    phone.server.expireAccessTokens();
    phone.server.interceptRequest = failOperation('refreshSession', 503);

    await phone.createAlert();

    expect(phone.countRequests('createSession')).toBe(1);
  });

  test('is replaced when lost, with the device and every alert', async () => {
    const phone = await launchPhone();
    await phone.createAlert({ slots: ['midday'] });
    phone.server.users = [];

    await phone.createAlert({ slots: ['evening'] });

    expect(phone.server.getAlerts()).toHaveLength(2);
    expect(phone.server.users).toMatchObject([{ device: { pushToken: 'fake-push-token' } }]);
  });

  test('is retried after a failed sign-in, while the alert stays pending', async () => {
    const services = createPhoneServices();
    services.accountApi.interceptRequest = failOperation('createSession', 403);
    const phone = await launchPhone(services);
    const alert = await phone.createAlert();
    expect(alert.serverSyncState).toBe('pending');

    phone.server.interceptRequest = respondAtOnce;
    await advanceTimers(60_000);

    expect(phone.listAlerts()).toMatchObject([{ serverSyncState: 'synced' }]);
  });

  test('backs off when the server rejects every token', async () => {
    const services = createPhoneServices();
    services.accountApi.interceptRequest = ({ operation }, respond) => {
      if (operation !== 'createSession') throw new AccountApiError(401, 'rejected');
      return respond();
    };

    const phone = await launchPhone(services);

    expect(phone.countRequests('createSession')).toBeLessThanOrEqual(3);
  });

  test('is not replaced while the keychain is locked', async () => {
    const phone = await launchPhone();
    phone.stop();
    jest.spyOn(phone.services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));

    await launchPhone(phone.services);
    await advanceTimers(5000);

    expect(phone.countRequests('createSession')).toBe(1);
    expect(phone.countRequests('registerDevice')).toBe(2);
  });

  test('of an earlier installation is discarded, and its user loses the device', async () => {
    const phone = await launchPhone();
    await phone.createAlert();
    phone.stop();
    const { accountApi, secureStorage } = phone.services;

    await launchPhone(createPhoneServices({ accountApi, secureStorage }));

    expect(accountApi.users).toMatchObject([{ device: null }, { device: { pushToken: 'fake-push-token' } }]);
  });
});

describe('deleting the account', () => {
  test('removes the user, the alerts, the tokens and the error report tag', async () => {
    const phone = await launchPhone();
    await phone.createAlert();

    await phone.account.deleteAccount();

    expect(phone.server.users).toEqual([]);
    expect(phone.store.alerts.get()).toEqual([]);
    expect(phone.services.secureStorage.items.size).toBe(0);
    expect(phone.services.errorReporter.userId).toBeNull();
  });

  test('creates no new session, also at the next launch', async () => {
    const phone = await launchPhone();
    await phone.account.deleteAccount();
    await advanceTimers(HOUR_MS);
    phone.stop();

    await launchPhone(phone.services);

    expect(phone.server.users).toEqual([]);
  });

  test('signs in and registers the device again for the next alert', async () => {
    const phone = await launchPhone();
    await phone.account.deleteAccount();

    await phone.createAlert();

    expect(phone.server.users).toMatchObject([{ device: { pushToken: 'fake-push-token' } }]);
    expect(phone.server.getAlerts()).toHaveLength(1);
  });

  test('changes nothing when the server does not confirm', async () => {
    const phone = await launchPhone();
    await phone.createAlert();
    phone.server.interceptRequest = failOperation('deleteSession', 503);

    await expect(phone.account.deleteAccount()).rejects.toMatchObject({ status: 503 });

    expect(phone.listAlerts()).toHaveLength(1);
    expect(phone.services.secureStorage.items.size).toBe(1);
  });

  test('refreshes an expired token first', async () => {
    const phone = await launchPhone();
    phone.server.expireAccessTokens();

    await phone.account.deleteAccount();

    expect(phone.server.users).toEqual([]);
  });

  test('succeeds without signing in when the server no longer has the user', async () => {
    const phone = await launchPhone();
    phone.server.users = [];

    await phone.account.deleteAccount();

    expect(phone.countRequests('createSession')).toBe(1);
  });

  test('waits for a sync in progress, which would otherwise create a new user', async () => {
    const phone = await launchPhone();
    phone.server.interceptRequest = respondAfter(100);
    await phone.createAlert();

    const deletion = phone.account.deleteAccount();
    await advanceTimers(HOUR_MS);
    await deletion;

    expect(phone.server.users).toEqual([]);
  });
});
