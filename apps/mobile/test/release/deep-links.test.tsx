import { buildAlert, buildFeed, buildListing } from '@festival-tables/domain/test/builders';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { BOARD_URL } from '../../src/features/widget/widget-constants';
import { listCardTentNames } from '../board/board-queries';
import { advanceTime, renderApp } from '../support/render-app';

const ALERT = buildAlert({ tentIds: ['tent-b'] });
const FEED = buildFeed({
  listings: [buildListing({ id: 'a1' }), buildListing({ id: 'b1', tentId: 'tent-b' })],
});

const addLinkListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');

const launchApp = (url) => renderApp({ url, services: { feed: FEED, seed: { alerts: [ALERT] } } });

async function openLinkFrom(startUrl, url) {
  const app = await launchApp(startUrl);
  await act(() => addLinkListener.mock.lastCall[1]({ url }));
  await advanceTime(0);
  return app;
}

describe.each([
  ['launches the app', launchApp],
  ['arrives while Settings is open', (url) => openLinkFrom('/settings', url)],
  ['arrives while Table detail is open', (url) => openLinkFrom('/listing/a1', url)],
])('a link that %s', (_description, openLink) => {
  test('opens the Board from a widget', async () => {
    await openLink(BOARD_URL);

    expect(listCardTentNames()).toEqual(['Tent A', 'Tent B']);
  });

  test('opens a listing', async () => {
    await openLink('festivaltables:///listing/b1');

    expect(screen.getByRole('heading', { name: 'Tent B' })).toBeOnTheScreen();
  });

  test("opens an alert's matches", async () => {
    await openLink(`festivaltables:///?alertId=${ALERT.id}`);

    expect(listCardTentNames()).toEqual(['Tent B']);
  });
});

test("a widget tap leaves an alert's matches for the whole Board", async () => {
  await openLinkFrom(`/?alertId=${ALERT.id}`, BOARD_URL);

  expect(listCardTentNames()).toEqual(['Tent A', 'Tent B']);
});

test.each(['/listing/a1', '/filters'])('a widget tap closes %s instead of covering it', async (startUrl) => {
  await openLinkFrom(startUrl, BOARD_URL);

  expect(router.canDismiss()).toBe(false);
});
