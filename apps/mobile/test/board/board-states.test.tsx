import { DAY_MS, MINUTE_MS } from '@festival-tables/domain';
import {
  buildAlert,
  buildFeed,
  buildListing,
  buildTent,
  TEST_NOW_MS,
} from '@festival-tables/domain/test/builders';
import { act, screen } from '@testing-library/react-native';

import { createFakeClock } from '../../dev/fakes/fake-clock';
import { createFakeConnectivity } from '../../dev/fakes/fake-device-state';
import { buildFestivalFeed, buildSampleFeed } from '../../dev/fakes/sample-feeds';
import { serveWithBehavior } from '../../dev/scenarios/board';
import { advanceTime, pressButton, renderApp } from '../support/render-app';
import { listCardTentNames } from './board-queries';

const EMPTY_TITLE = 'No open tables right now — set an alert';
const FEED = buildFeed({ listings: [buildListing()] });
const CACHED_SEED = { feedCache: { feed: FEED, clockOffsetMs: 0 } };

test('acceptance 1: a feed of 0 listings shows the empty state with the "set an alert" button', async () => {
  const { getPathname, getSearchParams } = await renderApp({ services: { feed: buildFeed() } });
  expect(screen.getByRole('heading', { name: EMPTY_TITLE })).toBeOnTheScreen();

  await pressButton('Set an alert');

  expect(getPathname()).toBe('/alert-editor');
  expect(getSearchParams()).toEqual({ prefill: 'filters' });
});

test('acceptance 11: a relaunch in airplane mode shows the cached cards under the offline bar', async () => {
  const { services, unmount } = await renderApp({ services: { feed: FEED } });
  await unmount();
  services.connectivity.setOnline(false);
  services.feedSource.setBehavior('fail');

  await renderApp({ services });

  expect(screen.getByText('Offline — last updated 09:41')).toBeOnTheScreen();
  expect(listCardTentNames()).toEqual(['Tent A']);
});

test('shows a skeleton until the first feed arrives', async () => {
  await renderApp({ services: serveWithBehavior('hang') });

  expect(screen.getByRole('progressbar', { name: 'Loading the board' })).toBeOnTheScreen();
});

test('shows the cached board, not as live, before any response', async () => {
  await renderApp({ services: { ...serveWithBehavior('hang'), seed: CACHED_SEED } });

  expect(listCardTentNames()).toEqual(['Tent A']);
  expect(screen.getByText('2 of 2 tents checked at 09:41')).toBeOnTheScreen();
});

test('does not call an old snapshot live', async () => {
  await renderApp({ services: { feed: buildSampleFeed(TEST_NOW_MS - 10 * MINUTE_MS) } });

  expect(screen.getByText('17 of 19 tents checked at 09:31')).toBeOnTheScreen();
});

describe('offline', () => {
  const createOfflineConnectivity = () => createFakeConnectivity({ isOnline: false });

  test('without a cache says so, and loads when the connection returns', async () => {
    const { services } = await renderApp({
      services: { feed: FEED, connectivity: createOfflineConnectivity() },
    });
    expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();

    await act(() => services.connectivity.setOnline(true));

    expect(listCardTentNames()).toEqual(['Tent A']);
  });

  test('says that alerts still fire when one is synced', async () => {
    const { services } = await renderApp({ services: { feed: FEED, seed: { alerts: [buildAlert()] } } });

    await act(() => services.connectivity.setOnline(false));

    expect(screen.getByText('Your alerts still fire.')).toBeOnTheScreen();
  });

  test('does not mention alerts when there are none', async () => {
    await renderApp({ services: { seed: CACHED_SEED, connectivity: createOfflineConnectivity() } });

    expect(screen.queryByText('Your alerts still fire.')).toBeNull();
  });

  test('removes a cached listing when it ends', async () => {
    const endingListing = buildListing({
      tentId: 'tent-b',
      date: '2026-09-19',
      startTime: '09:00',
      endTime: '09:42',
    });
    const feedCache = { feed: buildFeed({ listings: [endingListing, ...FEED.listings] }), clockOffsetMs: 0 };
    await renderApp({ services: { seed: { feedCache }, connectivity: createOfflineConnectivity() } });
    expect(screen.getByText('Tent B')).toBeOnTheScreen();

    await advanceTime(70_000);

    expect(listCardTentNames()).toEqual(['Tent A']);
  });
});

describe('feed error', () => {
  test('keeps the cached cards', async () => {
    await renderApp({ services: { ...serveWithBehavior('fail'), seed: CACHED_SEED } });

    expect(screen.getByRole('alert', { name: /Couldn’t update the board/ })).toBeOnTheScreen();
    expect(listCardTentNames()).toEqual(['Tent A']);
  });

  test.each([
    ['with', CACHED_SEED],
    ['without', {}],
  ])('Retry loads the board %s a cache', async (_, seed) => {
    const { services } = await renderApp({ services: { ...serveWithBehavior('fail'), seed } });
    services.feedSource.setBehavior('respond');

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: /^42 tables free/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

test('claims no count when no tent could be checked', async () => {
  await renderApp({ services: { feed: buildFeed({ tents: [buildTent({ status: 'blocked' })] }) } });

  expect(screen.getByRole('heading', { name: 'We can’t check the tents' })).toBeOnTheScreen();
  expect(screen.queryByText('tables free')).toBeNull();
});

test('opens Tent status from the header', async () => {
  const { getPathname } = await renderApp();

  await pressButton(/17 of 19 tents checked/);

  expect(getPathname()).toBe('/tent-status');
});

test('before the season shows the tables and the opening day', async () => {
  await renderApp({ services: { clock: createFakeClock(TEST_NOW_MS - 60 * DAY_MS) } });

  expect(screen.getByText('The festival opens on Sat 19 Sep')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: /^42 tables free/ })).toBeOnTheScreen();
});

test('after the season says so and offers no alert', async () => {
  const nowMs = TEST_NOW_MS + 20 * DAY_MS;

  await renderApp({ services: { clock: createFakeClock(nowMs), feed: buildFestivalFeed([], nowMs) } });

  expect(screen.getByRole('heading', { name: 'Season over' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Set an alert' })).toBeNull();
});

test('is in German on a German phone', async () => {
  await renderApp({ services: { getLanguage: () => 'de' } });

  expect(screen.getByRole('heading', { name: '42 Tische frei, 17 sofort · 9 Zelte' })).toBeOnTheScreen();
});
