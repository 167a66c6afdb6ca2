import { getGroupKey } from '@festival-tables/domain';
import { buildAlert, buildFeed, buildListing, TEST_NOW } from '@festival-tables/domain/test/builders';
import { act, screen } from '@testing-library/react-native';

import { createFakeNotifications } from '../../dev/fakes/fake-notifications';
import { advanceTime, openTab, pressButton, pressCheckbox, renderApp } from '../support/render-app';

const BOOK_LABEL = "Book on the tent's official page";
const GONE_NOTICE = 'That table is already gone. Here’s what is free now.';
const LISTING = buildListing({
  id: 'a',
  area: 'Balkon',
  shiftLabel: 'Abend & Nacht / 100%',
  firstSeenAt: TEST_NOW,
});
const DATA = { listingId: 'a', groupKey: getGroupKey(LISTING), openedAt: TEST_NOW };
const FEED_WITH_LISTING = buildFeed({ listings: [LISTING] });
const LATER_EMPTY_FEED = buildFeed({ generatedAt: '2026-09-19T07:45:00.000Z' });
const ALERT = buildAlert({ slots: ['evening'] });

function renderEmptyBoard() {
  return renderApp({ services: { feed: buildFeed(), seed: { alerts: [ALERT] } } });
}

async function tapNotification(services, data: unknown = DATA) {
  await act(() => services.notifications.tap(data));
  await advanceTime(0);
}

test('acceptance 7: tapping the notification of a new matching listing opens Table detail', async () => {
  const { services, getPathname } = await renderEmptyBoard();
  services.feedSource.setFeed(FEED_WITH_LISTING);

  await tapNotification(services);

  expect(getPathname()).toBe('/listing/a');
  expect(screen.getByRole('heading', { name: 'Tent A' })).toBeOnTheScreen();
  expect(screen.getByText('17:00 – 23:00')).toBeOnTheScreen();
});

test('a tap that launches the app opens Table detail above the Board', async () => {
  const notifications = createFakeNotifications();
  notifications.tap(DATA);
  const { getPathname } = await renderApp({ services: { feed: FEED_WITH_LISTING, notifications } });
  expect(getPathname()).toBe('/listing/a');

  await pressButton('Back');

  expect(getPathname()).toBe('/');
});

test('a tap closes an open sheet', async () => {
  const { services, getPathname } = await renderApp({ services: { feed: FEED_WITH_LISTING } });
  await pressButton('Filters');
  await tapNotification(services);

  await pressButton('Back');

  expect(getPathname()).toBe('/');
});

test('a tap closes the in-app browser', async () => {
  const { services } = await renderApp({ url: '/listing/a', services: { feed: FEED_WITH_LISTING } });
  await pressButton(BOOK_LABEL);
  expect(services.browser.isInAppBrowserOpen).toBe(true);

  await tapNotification(services);

  expect(services.browser.isInAppBrowserOpen).toBe(false);
});

test('the book button works while the table loads', async () => {
  const { services } = await renderEmptyBoard();
  services.feedSource.setBehavior('hang');
  await tapNotification(services);
  expect(screen.getByRole('progressbar', { name: 'Checking this table' })).toBeOnTheScreen();

  await pressButton(BOOK_LABEL);

  expect(services.browser.openedUrls).toMatchObject([{ url: 'https://portal.example/tent-a' }]);
});

test('a cached "gone" from before the notification is not shown', async () => {
  const goneListing = { ...LISTING, status: 'gone', lastSeenAt: '2026-09-19T07:35:00Z' };
  const { services } = await renderApp({ services: { feed: buildFeed({ listings: [goneListing] }) } });
  services.feedSource.setBehavior('hang');

  await tapNotification(services);

  expect(screen.queryByText('This table may be gone')).toBeNull();
});

test('another area of the shift opens when the notified one has gone', async () => {
  const { services } = await renderEmptyBoard();
  services.feedSource.setFeed({ ...LATER_EMPTY_FEED, listings: [{ ...LISTING, id: 'b', area: 'Galerie' }] });

  await tapNotification(services);

  expect(screen.getByText('Galerie')).toBeOnTheScreen();
});

test('a table that is gone opens the Board with a message, also from another tab', async () => {
  const { services, getPathname } = await renderEmptyBoard();
  await openTab('Settings');
  services.feedSource.setFeed(LATER_EMPTY_FEED);

  await tapNotification(services);

  expect(getPathname()).toBe('/');
  expect(screen.getByText(GONE_NOTICE)).toBeOnTheScreen();
});

test('a feed that may precede the commit is fetched again', async () => {
  const { services } = await renderEmptyBoard();
  services.feedSource.setFeed(buildFeed({ generatedAt: '2026-09-19T07:41:00.200Z' }));
  await tapNotification(services);

  services.feedSource.setFeed({ ...FEED_WITH_LISTING, generatedAt: '2026-09-19T07:41:00.900Z' });
  await advanceTime(1000);

  expect(screen.getByText('Balkon')).toBeOnTheScreen();
  expect(services.feedSource.requests.slice(1)).toEqual([TEST_NOW, '2026-09-19T07:41:00.200Z']);
});

test('a feed that stays inconclusive does not make the table gone', async () => {
  const { services } = await renderEmptyBoard();

  await tapNotification(services);
  await advanceTime(7000);

  expect(screen.getByRole('heading', { name: 'Couldn’t check this table' })).toBeOnTheScreen();
});

test('a failed request is reported as such, and Retry loads the table', async () => {
  const { services } = await renderEmptyBoard();
  services.feedSource.setBehavior('fail');
  await tapNotification(services);
  expect(screen.getByRole('heading', { name: 'Couldn’t check this table' })).toBeOnTheScreen();
  services.feedSource.setBehavior('respond');
  services.feedSource.setFeed(FEED_WITH_LISTING);

  await pressButton('Retry');

  expect(await screen.findByText('Balkon')).toBeOnTheScreen();
});

test.each([
  ['the Board', '/'],
  ['another tab', '/settings'],
  ['Table detail', '/listing/a'],
])('"+N more tables" opens the alert\'s matches from %s', async (_, url) => {
  const { services } = await renderApp({
    url,
    services: { feed: FEED_WITH_LISTING, seed: { alerts: [ALERT] } },
  });

  await tapNotification(services, { alertId: ALERT.id });

  expect(screen.getByText('Matches for your alert')).toBeOnTheScreen();
});

test('a table that is gone leaves an open editor and its draft beneath Table detail', async () => {
  const { services } = await renderApp({ url: '/alert-editor', services: { feed: buildFeed() } });
  await pressCheckbox('Evening');
  services.feedSource.setFeed(LATER_EMPTY_FEED);

  await tapNotification(services);
  expect(screen.getByRole('heading', { name: 'This table is no longer listed' })).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.getByRole('checkbox', { name: 'Evening' })).toBeChecked();
});
