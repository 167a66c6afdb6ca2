import { DAY_MS } from '@festival-tables/domain';
import { buildAlert, buildFeed, buildListing, TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeServiceOverrides } from '../../dev/fakes/create-fake-services';
import { createFakeAccountApi, failOperation } from '../../dev/fakes/fake-account-api';
import { createFakeClock } from '../../dev/fakes/fake-clock';
import { createFakeNotifications } from '../../dev/fakes/fake-notifications';
import { buildAlerts } from '../../dev/fakes/sample-alerts';
import { advanceTime, pressButton, renderApp } from '../support/render-app';

function renderAlerts(alerts = [buildAlert()], overrides: FakeServiceOverrides = {}) {
  return renderApp({ url: '/alerts', services: { feed: buildFeed(), seed: { alerts }, ...overrides } });
}

function createFailingApi(...parameters: Parameters<typeof failOperation>) {
  return Object.assign(createFakeAccountApi(), { interceptRequest: failOperation(...parameters) });
}

describe('the list', () => {
  test('offers the editor when there are no alerts', async () => {
    const { getPathname } = await renderAlerts([]);
    expect(screen.getByText('No alerts yet')).toBeOnTheScreen();

    await pressButton('Set an alert');

    expect(getPathname()).toBe('/alert-editor');
  });

  test('summarizes tents, a date range and the time of day', async () => {
    const dates = ['2026-09-20', '2026-09-21', '2026-09-22'];

    await renderAlerts([
      buildAlert({ name: 'Team', tentIds: ['tent-a', 'tent-b'], dates, slots: ['evening'] }),
    ]);

    expect(screen.getByText('Tent A, Tent B · 20–22 Sep · evening')).toBeOnTheScreen();
  });

  test('shows the last trigger in Munich time', async () => {
    await renderAlerts([buildAlert({ lastTriggeredAt: '2026-09-19T07:12:00.000Z' })]);

    expect(screen.getByText('Last triggered 09:12')).toBeOnTheScreen();
  });

  test('opens the Board on the matches of an alert', async () => {
    const listings = [
      buildListing({ id: 'a' }),
      buildListing({ id: 'b' }),
      buildListing({ id: 'c', tentId: 'tent-b' }),
    ];
    const { getPathname, getSearchParams } = await renderAlerts([buildAlert()], {
      feed: buildFeed({ listings }),
    });

    await pressButton('2 match now');

    expect(getPathname()).toBe('/');
    expect(getSearchParams()).toEqual({ alertId: buildAlert().id });
  });

  test('pauses an alert with its switch', async () => {
    const { services } = await renderAlerts();

    await fireEvent.press(screen.getByRole('switch', { name: 'Alert on: Tent A' }));
    await advanceTime(0);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(services.accountApi.getAlerts()).toMatchObject([{ enabled: false }]);
  });

  test('is translated into German', async () => {
    await renderAlerts([buildAlert({ tentIds: [], dates: ['2026-10-03'] })], { getLanguage: () => 'de' });

    expect(screen.getByText('Alle Zelte · 3. Okt')).toBeOnTheScreen();
  });
});

describe('the status', () => {
  test('is "Waiting to sync" once an upload has been pending for a second', async () => {
    await renderAlerts([buildAlert()], { accountApi: createFailingApi('saveAlert', 503) });
    expect(screen.queryByText('Waiting to sync')).not.toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  });

  test('is "Couldn\'t save alert" after a refusal, until a retry succeeds', async () => {
    const { services } = await renderAlerts([buildAlert()], {
      accountApi: createFailingApi('saveAlert', 400),
    });
    expect(screen.getByText("Couldn't save alert")).toBeOnTheScreen();
    services.accountApi.interceptRequest = (_request, respond) => respond();

    await pressButton('Retry');
    await advanceTime(0);

    expect(screen.queryByText("Couldn't save alert")).not.toBeOnTheScreen();
    expect(services.accountApi.getAlerts()).toHaveLength(1);
  });

  test('is "Notifications off" on each alert when the permission is denied', async () => {
    const notifications = createFakeNotifications({ permission: 'denied' });

    await renderAlerts(buildAlerts([{}, { tentIds: ['tent-b'] }]), { notifications });

    expect(screen.getAllByText('Notifications off')).toHaveLength(2);
  });

  test.each([
    ['Dates passed', 'its last day was yesterday', { dates: ['2026-09-19'] }, 1],
    ['Not triggered yet', 'its last day is today', { dates: ['2026-09-19', '2026-09-20'] }, 1],
    ['Season over', 'the season has ended', {}, 16],
    ['Season over', 'its days belong to an earlier season', { dates: ['2025-09-20'] }, 0],
    ['Tent no longer listed', 'its only tent left the feed', { tentIds: ['removed-tent'] }, 0],
  ])('is "%s" when %s', async (expectedStatus, _description, criteria, elapsedDayCount) => {
    const clock = createFakeClock(TEST_NOW_MS + elapsedDayCount * DAY_MS);

    await renderAlerts([buildAlert(criteria)], { clock });

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });
});

describe('the banner', () => {
  test('opens the system settings when the permission is denied', async () => {
    const notifications = createFakeNotifications({ permission: 'denied' });
    await renderAlerts([], { notifications });

    await pressButton('Open system settings');

    expect(notifications.getSystemSettingsOpenCount()).toBe(1);
  });

  test('asks for a permission that was never requested, and goes when it is granted', async () => {
    await renderAlerts([], { notifications: createFakeNotifications({ permission: 'undetermined' }) });

    await pressButton('Allow notifications');

    expect(screen.queryByRole('button', { name: 'Allow notifications' })).not.toBeOnTheScreen();
  });

  test('says that the server refused this phone', async () => {
    await renderAlerts([buildAlert()], { accountApi: createFailingApi('registerDevice', 400) });

    expect(screen.getByText('We can’t notify this phone right now')).toBeOnTheScreen();
  });

  test('says after 15 s that the platform has issued no push token', async () => {
    const notifications = {
      ...createFakeNotifications(),
      getPushToken: () => Promise.reject(new Error('SERVICE_NOT_AVAILABLE')),
    };
    await renderAlerts([buildAlert()], { notifications });

    await advanceTime(15_000);

    expect(screen.getByText(/can’t reach its notification service/)).toBeOnTheScreen();
  });

  test('says offline that a synced alert still fires', async () => {
    const { services } = await renderAlerts();

    await act(() => services.connectivity.setOnline(false));

    expect(screen.getByText(/Your alerts still fire/)).toBeOnTheScreen();
  });

  test.each([
    ['is paused', () => renderAlerts([buildAlert({ enabled: false })])],
    ['has expired', () => renderAlerts([buildAlert({ dates: ['2025-09-20'] })])],
    ['is pending', () => renderAlerts([buildAlert()], { accountApi: createFailingApi('saveAlert', 503) })],
    [
      'cannot notify',
      () =>
        renderAlerts([buildAlert()], { notifications: createFakeNotifications({ permission: 'denied' }) }),
    ],
  ])('promises nothing offline when the only alert %s', async (_description, renderScreen) => {
    const { services } = await renderScreen();

    await act(() => services.connectivity.setOnline(false));

    expect(screen.getByText('Changes sync when you’re back online.')).toBeOnTheScreen();
  });

  test('shows a failed save on the phone until a retry succeeds', async () => {
    const { services } = await renderAlerts();
    services.storePersistence.failsToSave = true;
    await fireEvent.press(screen.getByRole('switch'));
    await advanceTime(0);
    expect(screen.getByRole('alert', { name: /Couldn’t save on this phone/ })).toBeOnTheScreen();

    services.storePersistence.failsToSave = false;
    await pressButton('Retry');
    await advanceTime(0);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
