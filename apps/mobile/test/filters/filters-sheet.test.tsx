import { MAX_ALERT_COUNT } from '@festival-tables/domain';
import { buildAlert, buildCriteria, buildFeed, buildListing } from '@festival-tables/domain/test/builders';
import { act, screen } from '@testing-library/react-native';

import { createOfflineServices } from '../../dev/fakes/offline-services';
import type { StoreSeed } from '../../dev/fakes/fake-store-persistence';
import { advanceTime, openTab, pressButton, pressCheckbox, renderApp } from '../support/render-app';

const MIDDAY = { slot: 'midday', shiftLabel: 'Mittag', startTime: '11:00', endTime: '16:00' } as const;

const FEED = buildFeed({
  listings: [
    buildListing({ id: 'a-evening', tentId: 'tent-a' }),
    buildListing({ id: 'a-midday', tentId: 'tent-a', ...MIDDAY }),
    buildListing({ id: 'b-evening', tentId: 'tent-b', bookingType: 'request' }),
  ],
});

async function openFilters(seed: StoreSeed = {}) {
  const app = await renderApp({ services: { feed: FEED, seed } });
  await pressButton(/^Filters/);
  return app;
}

describe('applying', () => {
  test('acceptance 3: one tent plus evening shows only matching cards and an active badge', async () => {
    await openFilters();

    await pressCheckbox('Tent A');
    await pressCheckbox('Evening');
    await pressButton(/^Apply/);

    expect(screen.getAllByRole('button', { name: /Tent [AB]/ })).toHaveLength(1);
    expect(screen.getByRole('button', { name: /Tent A.*evening/i })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Filters, 2 active' })).toBeOnTheScreen();
  });

  test('counts the tables that the selection matches', async () => {
    await openFilters();
    expect(screen.getByRole('button', { name: 'Apply · 3 tables' })).toBeOnTheScreen();

    await pressCheckbox('On request');

    expect(screen.getByRole('button', { name: 'Apply · 1 table' })).toBeOnTheScreen();
  });

  test('updates the count when the feed changes', async () => {
    const { services } = await openFilters();

    services.feedSource.setFeed(buildFeed({ generatedAt: '2026-09-19T07:41:30.000Z' }));
    await advanceTime(60_000);

    expect(screen.getByRole('button', { name: 'Apply · 0 tables' })).toBeOnTheScreen();
  });

  test('discards the selection on Close', async () => {
    await openFilters();

    await pressCheckbox('Evening');
    await pressButton('Close');

    expect(screen.getAllByRole('button', { name: /Tent [AB]/ })).toHaveLength(3);
  });

  test('clears every selection on Reset', async () => {
    await openFilters({
      filter: { tentIds: ['tent-a'], dates: ['2026-09-20'], slots: ['evening'], bookingTypes: ['instant'] },
    });

    await pressButton('Reset');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('All');
  });

  test('keeps the filter after a relaunch', async () => {
    const { services, unmount } = await openFilters();
    await pressCheckbox('Midday');
    await pressButton(/^Apply/);
    await advanceTime(0);
    await unmount();

    await renderApp({ url: '/filters', services });

    expect(screen.getByRole('checkbox', { name: 'Midday' })).toBeChecked();
  });

  test('drops the dates and tents of an earlier season', async () => {
    await openFilters({ filter: buildCriteria({ dates: ['2025-09-20'], tentIds: ['closed-tent'] }) });

    expect(screen.getByRole('button', { name: 'Apply · 3 tables' })).toBeOnTheScreen();
  });
});

describe('Save as alert', () => {
  test('acceptance 4: the Alerts tab lists one alert whose summary matches the filters', async () => {
    await openFilters();
    await pressCheckbox('Tent B');
    await pressCheckbox('Sunday 20 September');
    await pressCheckbox('Monday 21 September');
    await pressCheckbox('Evening');

    await pressButton('Save as alert');
    await openTab('Alerts');

    expect(screen.getAllByRole('switch')).toHaveLength(1);
    expect(screen.getByRole('button', { name: /Tent B · 20–21 Sep.*evening/ })).toBeOnTheScreen();
  });

  test('confirms with a toast', async () => {
    await openFilters({ filter: buildCriteria({ slots: ['evening'] }) });

    await pressButton('Save as alert');

    expect(screen.getByText('Alert created')).toBeOnTheScreen();
  });

  test('applies the filter too', async () => {
    await openFilters();
    await pressCheckbox('Midday');

    await pressButton('Save as alert');

    expect(screen.getByRole('button', { name: 'Filters, 1 active' })).toBeOnTheScreen();
  });

  test('refuses a booking type alone', async () => {
    const { services } = await openFilters({ filter: buildCriteria({ bookingTypes: ['instant'] }) });

    await pressButton('Save as alert');
    await advanceTime(1000);

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one tent, day or time');
    expect(services.accountApi.getAlerts()).toEqual([]);
  });

  test('refuses a duplicate', async () => {
    await openFilters({
      filter: buildCriteria({ tentIds: ['tent-a'] }),
      alerts: [buildAlert({ tentIds: ['tent-a'] })],
    });

    await pressButton('Save as alert');

    expect(screen.getByRole('alert')).toHaveTextContent('You already have this alert');
  });

  test('refuses an alert over the limit', async () => {
    const alerts = Array.from({ length: MAX_ALERT_COUNT }, (_, index) =>
      buildAlert({ id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}` }),
    );
    await openFilters({ filter: buildCriteria({ slots: ['evening'] }), alerts });

    await pressButton('Save as alert');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'You can have up to 50 alerts. Delete one to add another.',
    );
  });

  test('removes the error when the selection changes', async () => {
    await openFilters();
    await pressButton('Save as alert');

    await pressCheckbox('Evening');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('before the first feed', () => {
  test('says that it needs a connection', async () => {
    await renderApp({ url: '/filters', services: createOfflineServices() });

    expect(screen.getByRole('heading', { name: 'This needs a connection' })).toBeOnTheScreen();
  });

  test('says so when Retry fails', async () => {
    await renderApp({ url: '/filters', services: createOfflineServices() });

    await pressButton('Retry');

    expect(await screen.findByText('Still no connection')).toBeOnTheScreen();
  });

  test('shows the controls once the feed arrives', async () => {
    const { services } = await renderApp({ url: '/filters', services: createOfflineServices() });

    services.feedSource.setBehavior('respond');
    await act(() => services.connectivity.setOnline(true));

    expect(await screen.findByRole('checkbox', { name: 'Evening' })).toBeOnTheScreen();
  });
});
