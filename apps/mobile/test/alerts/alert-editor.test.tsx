import { MAX_ALERT_COUNT } from '@festival-tables/domain';
import { buildAlert, buildCriteria, buildFeed, buildListing } from '@festival-tables/domain/test/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeConnectivity } from '../../dev/fakes/fake-device-state';
import type { StoreSeed } from '../../dev/fakes/fake-store-persistence';
import { buildDistinctAlerts } from '../../dev/fakes/sample-alerts';
import { advanceTime, pressButton, pressCheckbox, renderApp } from '../support/render-app';

async function openNewAlert(seed: StoreSeed = {}) {
  const app = await renderApp({
    url: '/alerts',
    services: { feed: buildFeed({ listings: [buildListing()] }), seed },
  });
  await pressButton('New alert');
  return app;
}

async function openExistingAlert(alert = buildAlert()) {
  const app = await renderApp({ url: '/alerts', services: { feed: buildFeed(), seed: { alerts: [alert] } } });
  await pressButton(/^Tent A/);
  return app;
}

async function saveAlert() {
  await pressButton('Save');
  await advanceTime(0);
}

describe('saving', () => {
  test('creates a named alert and returns to Alerts', async () => {
    const { services, getPathname } = await openNewAlert();
    await fireEvent.changeText(screen.getByLabelText('Name (optional)'), 'Birthday');
    await pressCheckbox('Evening');

    await saveAlert();

    expect(getPathname()).toBe('/alerts');
    expect(screen.getByRole('button', { name: 'Birthday, Any tent · evening' })).toBeOnTheScreen();
    expect(services.accountApi.getAlerts()).toMatchObject([{ slots: ['evening'] }]);
  });

  test('starts from the filter and goes to Alerts when opened from the Board', async () => {
    const filter = buildCriteria({ tentIds: ['tent-b'] });
    const { getPathname } = await renderApp({ services: { feed: buildFeed(), seed: { filter } } });
    await pressButton('Set an alert');

    await saveAlert();

    expect(getPathname()).toBe('/alerts');
    expect(screen.getByRole('button', { name: 'Tent B · any time of day' })).toBeOnTheScreen();
  });

  test('changes an existing alert in place', async () => {
    const { services } = await openExistingAlert();
    await pressCheckbox('Midday');

    await saveAlert();

    expect(services.accountApi.getAlerts()).toMatchObject([{ id: buildAlert().id, slots: ['midday'] }]);
  });

  test('counts the matching tables as the criteria change', async () => {
    await openNewAlert();

    await pressCheckbox('Evening');

    expect(screen.getByText('1 table matches now')).toBeOnTheScreen();
  });

  test('deletes an existing alert, with undo', async () => {
    await openExistingAlert();

    await pressButton('Delete');

    expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });
});

test('disables Reset while nothing is selected', async () => {
  await openNewAlert();

  expect(screen.getByRole('button', { name: 'Reset' })).toBeDisabled();
});

describe('validation', () => {
  test('acceptance 5: saving with every field cleared shows an error and saves nothing', async () => {
    const { services, getPathname } = await openExistingAlert();
    await pressButton('Reset');

    await saveAlert();

    expect(screen.getByRole('alert', { name: 'Choose at least one tent, day or time' })).toBeOnTheScreen();
    expect(getPathname()).toBe('/alert-editor');
    expect(services.accountApi.getAlerts()).toMatchObject([{ tentIds: ['tent-a'] }]);
  });

  test('clears the error at the next change', async () => {
    await openNewAlert();
    await saveAlert();

    await pressCheckbox('Evening');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('rejects a duplicate', async () => {
    await openNewAlert({ alerts: [buildAlert()] });
    await pressCheckbox('Tent A');

    await saveAlert();

    expect(screen.getByRole('alert', { name: 'You already have this alert' })).toBeOnTheScreen();
  });

  test('does not treat the edited alert as its own duplicate', async () => {
    const { getPathname } = await openExistingAlert();

    await saveAlert();

    expect(getPathname()).toBe('/alerts');
  });

  test('rejects the 51st alert', async () => {
    const seed = {
      alerts: buildDistinctAlerts(MAX_ALERT_COUNT),
      filter: buildCriteria({ slots: ['evening'] }),
    };
    await renderApp({ url: '/alert-editor?prefill=filters', services: { feed: buildFeed(), seed } });

    await saveAlert();

    expect(screen.getByRole('alert', { name: /up to 50 alerts/ })).toBeOnTheScreen();
  });
});

describe('an alert of an earlier season', () => {
  const alert = buildAlert({ dates: ['2025-09-20'] });

  test('is not widened by saving it', async () => {
    await openExistingAlert(alert);

    await saveAlert();

    expect(
      screen.getByRole('button', { name: 'Tent A · 20 Sep · any time of day, Season over' }),
    ).toBeOnTheScreen();
  });

  test('loses its old days once a new one is chosen', async () => {
    await openExistingAlert(alert);
    await pressCheckbox('Friday 25 September');

    await saveAlert();

    expect(screen.getByRole('button', { name: 'Tent A · 25 Sep · any time of day' })).toBeOnTheScreen();
  });

  test('applies to every day once the user removes its old days', async () => {
    const { services } = await openExistingAlert(alert);
    await pressButton('Remove from alert');

    await saveAlert();

    expect(services.accountApi.getAlerts()).toMatchObject([{ tentIds: ['tent-a'], dates: [] }]);
  });
});

describe('leaving', () => {
  test('asks nothing without changes', async () => {
    const { getPathname } = await openNewAlert();

    await pressButton('Back');

    expect(getPathname()).toBe('/alerts');
  });

  test('keeps the typed name when the user keeps editing', async () => {
    await openNewAlert();
    await fireEvent.changeText(screen.getByLabelText('Name (optional)'), 'Birthday');
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('Birthday');
  });

  test('asks before a back navigation by the system, and then discards', async () => {
    const { getPathname } = await openNewAlert();
    await pressCheckbox('Evening');
    await act(() => router.back());
    expect(getPathname()).toBe('/alert-editor');

    await pressButton('Discard');

    expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
  });
});

test('needs a connection until the first feed has arrived', async () => {
  await renderApp({
    url: '/alert-editor',
    services: { connectivity: createFakeConnectivity({ isOnline: false }) },
  });

  expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
});

test('says so when a link names a deleted alert', async () => {
  await renderApp({ url: `/alert-editor?id=${buildAlert().id}` });

  expect(screen.getByText('This alert no longer exists')).toBeOnTheScreen();
});
