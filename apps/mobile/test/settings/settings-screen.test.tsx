import { serializeBackup } from '@festival-tables/domain';
import { buildAlert, buildFeed, TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeServiceOverrides } from '../../dev/fakes/create-fake-services';
import { failOperation } from '../../dev/fakes/fake-account-api';
import { createFakeConnectivity } from '../../dev/fakes/fake-device-state';
import { createFakeFilePicker } from '../../dev/fakes/fake-file-picker';
import { createFakeNotifications } from '../../dev/fakes/fake-notifications';
import { buildDistinctAlerts } from '../../dev/fakes/sample-alerts';
import { advanceTime, openTab, pressButton, renderApp } from '../support/render-app';

function renderSettings(overrides: FakeServiceOverrides = {}) {
  return renderApp({ url: '/settings', services: { feed: buildFeed(), ...overrides } });
}

async function pressAndWait(name: string) {
  await pressButton(name);
  await advanceTime(0);
}

describe('notifications', () => {
  test.each([
    ['granted', 'On'],
    ['denied', 'Off'],
    ['undetermined', 'Not set up'],
  ] as const)('shows the permission %s as "%s"', async (permission, expectedText) => {
    await renderSettings({ notifications: createFakeNotifications({ permission }) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('notices a change made in the system settings', async () => {
    const { services } = await renderSettings();
    services.notifications.setPermission('denied');

    await act(() => services.appLifecycle.setInForeground(true));

    expect(await screen.findByText('Off')).toBeOnTheScreen();
  });

  test('sends a test notification', async () => {
    const { services } = await renderSettings();

    await pressAndWait('Send a test notification');

    expect(screen.getByText('Test notification sent')).toBeOnTheScreen();
    expect(services.accountApi.requests).toContainEqual({ operation: 'sendTestNotification' });
  });

  test('says when the test notification fails', async () => {
    const { services } = await renderSettings();
    services.accountApi.interceptRequest = failOperation('sendTestNotification', 409);

    await pressAndWait('Send a test notification');

    expect(screen.getByRole('alert', { name: /Couldn’t send the test notification/ })).toBeOnTheScreen();
  });
});

describe('backup', () => {
  test('acceptance 9: three exported alerts are imported after a reinstall', async () => {
    const { services, unmount } = await renderSettings({ seed: { alerts: buildDistinctAlerts(3) } });
    await pressAndWait('Export alerts');
    await unmount();
    const { accountApi, secureStorage, sharing } = services;
    await renderSettings({
      accountApi,
      secureStorage,
      filePicker: createFakeFilePicker(sharing.sharedFiles[0].content),
    });

    await pressAndWait('Import alerts');

    expect(screen.getByText('Imported 3, skipped 0')).toBeOnTheScreen();
    expect(accountApi.getAlerts()).toHaveLength(3);
  });

  test('says why alerts were skipped', async () => {
    const content = serializeBackup([buildAlert(), buildAlert({ dates: ['2025-09-20'] })], TEST_NOW_MS);
    await renderSettings({ seed: { alerts: [buildAlert()] }, filePicker: createFakeFilePicker(content) });

    await pressAndWait('Import alerts');

    expect(screen.getByText('Imported 0, skipped 2')).toBeOnTheScreen();
    expect(screen.getByText('Already in your alerts: 1 Not part of this season: 1')).toBeOnTheScreen();
  });

  test('refuses a file of another version and changes nothing', async () => {
    const content = JSON.stringify({ format: 'alerts-backup', version: 2, alerts: [buildAlert()] });
    const { services } = await renderSettings({ filePicker: createFakeFilePicker(content) });
    const savedJson = services.storePersistence.savedContents.get('user-data');

    await pressAndWait('Import alerts');

    expect(screen.getByText('This file is not an alert backup')).toBeOnTheScreen();
    expect(services.storePersistence.savedContents.get('user-data')).toBe(savedJson);
  });

  test('shows nothing when the user cancels the picker', async () => {
    await renderSettings();

    await pressAndWait('Import alerts');

    expect(screen.queryByText(/Imported|backup/)).not.toBeOnTheScreen();
  });

  test('says when the file cannot be read', async () => {
    const { services } = await renderSettings();
    jest.spyOn(services.filePicker, 'pickFile').mockRejectedValue(new Error('Permission denied'));

    await pressAndWait('Import alerts');

    expect(screen.getByText('Couldn’t open this file')).toBeOnTheScreen();
  });

  test('needs a connection until the first feed has arrived', async () => {
    await renderSettings({ connectivity: createFakeConnectivity({ isOnline: false }) });

    await pressAndWait('Import alerts');

    expect(screen.getByText('Importing needs a connection')).toBeOnTheScreen();
  });

  test('shares no file when there are no alerts', async () => {
    const { services } = await renderSettings();

    await pressAndWait('Export alerts');

    expect(screen.getByText('You have no alerts to export yet')).toBeOnTheScreen();
    expect(services.sharing.sharedFiles).toEqual([]);
  });
});

describe('privacy', () => {
  test('turns crash reporting off', async () => {
    const { services } = await renderSettings();
    expect(services.errorReporter.isEnabled).toBe(true);

    await fireEvent.press(screen.getByRole('switch', { name: 'Crash reporting' }));

    expect(services.errorReporter.isEnabled).toBe(false);
  });

  test('deletes the data after a confirmation', async () => {
    const { services } = await renderSettings({ seed: { alerts: [buildAlert()] } });
    await pressButton('Delete my data');

    await pressAndWait('Delete everything');
    await openTab('Alerts');

    expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
    expect(services.accountApi.users).toEqual([]);
  });

  test('deletes nothing when the user cancels', async () => {
    const { services } = await renderSettings();
    await pressButton('Delete my data');

    await pressAndWait('Cancel');

    expect(services.accountApi.users).toHaveLength(1);
  });

  test('needs a connection to delete the data', async () => {
    const { services } = await renderSettings();
    await act(() => services.connectivity.setOnline(false));
    await pressButton('Delete my data');

    await pressAndWait('Delete everything');

    expect(screen.getByRole('alert', { name: /Couldn’t delete your data/ })).toBeOnTheScreen();
  });
});

describe('about', () => {
  test('shows the season of the feed', async () => {
    const season = { startDate: '2027-09-18', endDate: '2027-10-03', timeZone: 'Europe/Berlin' };

    await renderSettings({ feed: buildFeed({ season }) });

    expect(screen.getByText('18 Sep – 3 Oct 2027')).toBeOnTheScreen();
  });

  test('opens the independence and privacy statements', async () => {
    await renderSettings();

    await pressButton('About and privacy');

    expect(
      screen.getByText('We are not affiliated with the city or with any tent operator.'),
    ).toBeOnTheScreen();
  });
});
