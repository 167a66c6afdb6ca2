import { HOUR_MS, MAX_ALERT_COUNT } from '@festival-tables/domain';
import { buildAlert, buildCriteria, buildFeed, TEST_NOW } from '@festival-tables/domain/test/builders';

import { failOperation } from '../../dev/fakes/fake-account-api';
import { buildDistinctAlerts } from '../../dev/fakes/sample-alerts';
import {
  advanceTimers,
  createPhoneServices,
  launchPhone,
  respondAfter,
  respondAtOnce,
  UNDO_PERIOD_MS,
} from './phone';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('saving', () => {
  test('uploads the criteria and keeps the name on the phone', async () => {
    const phone = await launchPhone();

    const alert = await phone.createAlert({ tentIds: ['tent-a'] }, 'Birthday');

    expect(alert).toMatchObject({ name: 'Birthday', serverSyncState: 'synced' });
    expect(phone.server.getAlerts()).toEqual([
      {
        id: alert.id,
        tentIds: ['tent-a'],
        dates: [],
        slots: [],
        bookingTypes: [],
        enabled: true,
        lastTriggeredAt: null,
      },
    ]);
  });

  test('sends no request for a changed name', async () => {
    const phone = await launchPhone();
    const alert = await phone.createAlert();

    phone.actions.saveAlert({ id: alert.id, criteria: alert, name: ' Birthday ' });
    await advanceTimers(0);

    expect(phone.listAlerts()).toMatchObject([{ name: 'Birthday', serverSyncState: 'synced' }]);
    expect(phone.countRequests('saveAlert')).toBe(1);
  });

  test('uploads an offline edit when the connection returns', async () => {
    const phone = await launchPhone();
    phone.services.connectivity.setOnline(false);
    const alert = await phone.createAlert();
    expect(alert.serverSyncState).toBe('pending');

    phone.services.connectivity.setOnline(true);
    await advanceTimers(0);

    expect(phone.server.getAlerts()).toMatchObject([{ id: alert.id }]);
  });

  test('uploads an edit made while the previous upload is in flight', async () => {
    const phone = await launchPhone();
    phone.server.interceptRequest = respondAfter(100);
    const alert = await phone.createAlert();
    await advanceTimers(150);

    phone.actions.setAlertEnabled(alert.id, false);
    await advanceTimers(60);
    expect(phone.listAlerts()).toMatchObject([{ serverSyncState: 'pending' }]);
    await advanceTimers(200);

    expect(phone.server.getAlerts()).toMatchObject([{ enabled: false }]);
  });

  test.each([null, 408, 429, 500, 503])('retries after status %s at 5, 15 and 60 s', async (status) => {
    const phone = await launchPhone();
    phone.server.interceptRequest = failOperation('saveAlert', status);
    await phone.createAlert();

    const requestCounts = [];
    for (const delayMs of [4999, 1, 15_000, 59_999, 1]) {
      await advanceTimers(delayMs);
      requestCounts.push(phone.countRequests('saveAlert'));
    }

    expect(requestCounts).toEqual([1, 2, 3, 3, 4]);
    expect(phone.listAlerts()).toMatchObject([{ serverSyncState: 'pending' }]);
  });

  test.each([400, 403, 409])('marks the alert failed after status %s and does not retry', async (status) => {
    const phone = await launchPhone();
    phone.server.interceptRequest = failOperation('saveAlert', status);

    await phone.createAlert();
    phone.services.appLifecycle.setInForeground(true);
    await advanceTimers(HOUR_MS);

    expect(phone.listAlerts()).toMatchObject([{ serverSyncState: 'failed' }]);
    expect(phone.countRequests('saveAlert')).toBe(1);
  });

  test('pulls lastTriggeredAt when a notification arrives', async () => {
    const phone = await launchPhone();
    await phone.createAlert();
    phone.server.getAlerts()[0].lastTriggeredAt = TEST_NOW;

    phone.services.notifications.deliver();
    await advanceTimers(0);

    expect(phone.listAlerts()).toMatchObject([{ lastTriggeredAt: TEST_NOW }]);
  });
});

describe('deleting', () => {
  test('sends the request only after the undo period', async () => {
    const phone = await launchPhone();
    const alert = await phone.createAlert();

    phone.actions.deleteAlert(alert.id, UNDO_PERIOD_MS);
    phone.services.notifications.deliver();
    await advanceTimers(UNDO_PERIOD_MS - 1);
    expect(phone.server.getAlerts()).toHaveLength(1);
    await advanceTimers(1);

    expect(phone.server.getAlerts()).toEqual([]);
    expect(phone.store.alerts.get()).toEqual([]);
  });

  test('keeps the tombstone until the server confirms', async () => {
    const phone = await launchPhone();
    const alert = await phone.createAlert();
    phone.server.interceptRequest = failOperation('deleteAlert', 503);

    phone.actions.deleteAlert(alert.id, UNDO_PERIOD_MS);
    await advanceTimers(UNDO_PERIOD_MS);
    expect(phone.store.alerts.get()).toMatchObject([{ isDeleted: true }]);
    phone.server.interceptRequest = respondAtOnce;
    await advanceTimers(5000);

    expect(phone.store.alerts.get()).toEqual([]);
  });

  test('completes at the next launch when the app is killed during the undo period', async () => {
    const phone = await launchPhone();
    const alert = await phone.createAlert();
    phone.actions.deleteAlert(alert.id, UNDO_PERIOD_MS);
    await advanceTimers(1000);
    phone.stop();
    expect(phone.server.getAlerts()).toHaveLength(1);

    await launchPhone(phone.services);

    expect(phone.server.getAlerts()).toEqual([]);
  });

  test('sends the request at once when the app leaves the foreground', async () => {
    const phone = await launchPhone();
    const alert = await phone.createAlert();
    phone.actions.deleteAlert(alert.id, UNDO_PERIOD_MS);

    phone.services.appLifecycle.setInForeground(false);
    await advanceTimers(0);

    expect(phone.server.getAlerts()).toEqual([]);
  });

  test('restores an alert whose request has already gone out', async () => {
    const phone = await launchPhone();
    const alert = await phone.createAlert();
    phone.actions.deleteAlert(alert.id, UNDO_PERIOD_MS);
    phone.services.appLifecycle.setInForeground(false);
    await advanceTimers(0);

    phone.actions.restoreAlert(alert);
    await advanceTimers(0);

    expect(phone.server.getAlerts()).toMatchObject([{ id: alert.id }]);
  });

  test('deletes before it saves, so that a replacement fits under the limit', async () => {
    const phone = await launchPhone(
      createPhoneServices({ seed: { alerts: buildDistinctAlerts(MAX_ALERT_COUNT) } }),
    );

    phone.actions.deleteAlert(phone.listAlerts()[0].id, UNDO_PERIOD_MS);
    const alert = await phone.createAlert(buildCriteria({ tentIds: ['tent-b'] }));

    expect(alert.serverSyncState).toBe('synced');
  });

  test('deletes a server alert that the phone does not have', async () => {
    const phone = await launchPhone();
    const unknownAlert = buildAlert();
    phone.server.users[0].alerts.set(unknownAlert.id, unknownAlert);

    phone.services.appLifecycle.setInForeground(true);
    await advanceTimers(0);

    expect(phone.server.getAlerts()).toEqual([]);
  });
});

describe('a new season', () => {
  test('keeps an alert of an earlier season on the phone and never uploads it', async () => {
    const alerts = [buildAlert({ dates: ['2025-09-20'] })];
    const phone = await launchPhone(createPhoneServices({ seed: { alerts } }));

    await advanceTimers(HOUR_MS);

    expect(phone.listAlerts()).toMatchObject([{ dates: ['2025-09-20'], serverSyncState: 'synced' }]);
    expect(phone.countRequests('saveAlert')).toBe(0);
  });

  test('uploads an alert without its removed tent', async () => {
    const alerts = [buildAlert({ tentIds: ['removed-tent', 'tent-a'] })];

    const phone = await launchPhone(createPhoneServices({ seed: { alerts } }));

    expect(phone.server.getAlerts()).toMatchObject([{ tentIds: ['tent-a'] }]);
    expect(phone.listAlerts()).toMatchObject([{ tentIds: ['removed-tent', 'tent-a'] }]);
  });

  test('frees the server of an alert when the feed moves to the next season', async () => {
    const phone = await launchPhone();
    await phone.createAlert({ dates: ['2026-09-20'] });
    const season = { startDate: '2027-09-18', endDate: '2027-10-03', timeZone: 'Europe/Berlin' };

    phone.store.values.feedCache.set({ feed: buildFeed({ season }), clockOffsetMs: 0 });
    await advanceTimers(0);

    expect(phone.server.getAlerts()).toEqual([]);
    expect(phone.listAlerts()).toHaveLength(1);
  });
});
