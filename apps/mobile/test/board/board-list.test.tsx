import { MINUTE_MS, toTimestamp } from '@festival-tables/domain';
import { buildFeed, buildListing, TEST_NOW, TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { buildLargeFeed } from '../../dev/fakes/sample-feeds';
import { COLORS } from '../../src/ui/tokens';
import { advanceTime, pressButton, renderApp } from '../support/render-app';
import { listCardLabels, listCardTentNames } from './board-queries';

const TENT_A_LISTING = buildListing({ id: 'a' });
const TENT_B_LISTING = buildListing({ id: 'b', tentId: 'tent-b' });

afterEach(() => jest.restoreAllMocks());

function renderListings(listings) {
  return renderApp({ services: { feed: buildFeed({ listings }) } });
}

function getScrollView() {
  const [scrollView] = screen.container.queryAll((element) => element.props.refreshControl);
  return scrollView;
}

async function publishListings(services, listings) {
  await act(() => services.feedSource.publishFeed(buildFeed({ listings })));
  await advanceTime(1000);
}

test('acceptance 2: two days are two sections, with green "Instant" and amber "On request" chips', async () => {
  await renderListings([
    buildListing({ id: '1', bookingType: 'instant' }),
    buildListing({ id: '2', tentId: 'tent-b', bookingType: 'request' }),
    buildListing({
      id: '3',
      slot: 'midday',
      shiftLabel: 'Mittag',
      startTime: '11:00',
      bookingType: 'request',
    }),
    buildListing({ id: '4', date: '2026-09-21', bookingType: 'instant' }),
  ]);

  const getColors = (text) => screen.getAllByText(text).map((chip) => chip.props.style[1].color);
  expect(screen.getAllByRole('heading', { name: / Sep$/ }).map((heading) => heading.props.children)).toEqual([
    'Sun 20 Sep',
    'Mon 21 Sep',
  ]);
  expect(getColors('Instant')).toEqual([COLORS.light.instant, COLORS.light.instant]);
  expect(getColors('On request')).toEqual([COLORS.light.request, COLORS.light.request]);
});

test('shows the counts, the update time and the checked tents in the header', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: '42 tables free, 17 instant · 9 tents' })).toBeOnTheScreen();
  expect(screen.getByText('Live · updated 09:41 · 17 of 19 tents checked')).toBeOnTheScreen();
});

test('reads the areas of one shift as one card', async () => {
  const lastSeenAt = toTimestamp(TEST_NOW_MS - 2 * MINUTE_MS);

  await renderListings([
    buildListing({ id: '1', area: 'Balkon', seats: 10, lastSeenAt }),
    buildListing({ id: '2', area: 'Galerie', seats: 10, startTime: '16:30', lastSeenAt }),
  ]);

  expect(listCardLabels()).toEqual([
    'Tent A, Sunday 20 September, evening, 16:30 to 23:00, 2 areas, 10\u00a0seats, instant, seen 2 min ago',
  ]);
});

test.each([
  ['normal text', { width: 390, fontScale: 1 }, '~17:00'],
  ['a narrow screen', { width: 320, fontScale: 1 }, '~17:00'],
  ['large text', { width: 390, fontScale: 2 }, '~17:00 – 23:00'],
])('shows every fact of a card with %s', async (_, dimensions, expectedTime) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ height: 844, scale: 2, ...dimensions });

  await renderListings([buildListing({ isTimeEstimated: true, area: 'Boxen', seats: 8 })]);

  for (const text of [expectedTime, 'Tent A', 'Evening · Boxen · 8 seats', 'Instant', 'seen just now']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('does not show gone listings', async () => {
  await renderListings([TENT_A_LISTING, { ...TENT_B_LISTING, status: 'gone' }]);

  expect(listCardTentNames()).toEqual(['Tent A']);
});

test('shows a table that opens within 1 s, marked as new', async () => {
  const { services } = await renderListings([TENT_A_LISTING]);

  await publishListings(services, [TENT_A_LISTING, { ...TENT_B_LISTING, firstSeenAt: TEST_NOW }]);

  expect(screen.getByRole('button', { name: /^Tent B.*, New, seen just now$/ })).toBeOnTheScreen();
});

test('renders only the changed card after a refresh', async () => {
  const { services } = await renderListings([TENT_A_LISTING, TENT_B_LISTING]);
  // Each render of a Text creates a new style array.
  const getStyle = (tentName) => screen.getByText(tentName).props.style;
  const [tentAStyle, tentBStyle] = [getStyle('Tent A'), getStyle('Tent B')];

  await publishListings(services, [{ ...TENT_A_LISTING }, { ...TENT_B_LISTING, seats: 8 }]);

  expect(getStyle('Tent A')).toBe(tentAStyle);
  expect(getStyle('Tent B')).not.toBe(tentBStyle);
});

test.each([
  ['touch', 'touchStart', 'touchEnd'],
  ['drag', 'scrollBeginDrag', 'scrollEndDrag'],
])('keeps the rows in position until a %s ends', async (_, startEvent, endEvent) => {
  const { services } = await renderListings([TENT_B_LISTING]);
  await fireEvent(getScrollView(), startEvent);

  await publishListings(services, [TENT_A_LISTING, TENT_B_LISTING]);
  expect(screen.queryByText('Tent A')).toBeNull();

  await fireEvent(getScrollView(), endEvent);
  expect(screen.getByText('Tent A')).toBeOnTheScreen();
});

test('shows no banner above the rows during a touch', async () => {
  const { services } = await renderListings([TENT_A_LISTING]);
  await fireEvent(screen.getByText('Tent A'), 'touchStart');

  await act(() => services.connectivity.setOnline(false));

  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('fetches the feed on a pull', async () => {
  const { services } = await renderListings([TENT_A_LISTING]);
  services.feedSource.setFeed(buildFeed({ listings: [TENT_B_LISTING] }));

  await act(() => getScrollView().props.refreshControl.props.onRefresh());

  expect(listCardTentNames()).toEqual(['Tent B']);
});

test('mounts only a window of 700 listings', async () => {
  await renderApp({ services: { feed: buildLargeFeed(700) } });

  expect(screen.getByRole('heading', { name: /^700 tables free/ })).toBeOnTheScreen();
  expect(listCardLabels().length).toBeLessThan(30);
});

describe('a table on a new first day', () => {
  const EARLIER_LISTING = buildListing({ id: 'earlier', date: '2026-09-19' });

  test('gets its own sticky heading at the top of the list', async () => {
    const { services } = await renderListings([TENT_A_LISTING]);

    await publishListings(services, [EARLIER_LISTING, TENT_A_LISTING]);

    // The sticky heading is a hidden copy of the one in the list.
    expect(screen.getAllByText('Sat 19 Sep', { includeHiddenElements: true })).toHaveLength(2);
  });

  test('selects its day in the strip at the top of the list', async () => {
    const { services } = await renderListings([TENT_A_LISTING]);

    await publishListings(services, [EARLIER_LISTING, TENT_A_LISTING]);

    expect(screen.getByRole('button', { name: 'Saturday 19 September, 1 free' })).toBeSelected();
  });

  test('leaves a scrolled list on its day', async () => {
    const { services } = await renderListings([TENT_A_LISTING, TENT_B_LISTING]);
    await fireEvent.scroll(getScrollView(), { nativeEvent: { contentOffset: { x: 0, y: 50 } } });

    await publishListings(services, [EARLIER_LISTING, TENT_A_LISTING, TENT_B_LISTING]);

    expect(screen.getByRole('button', { name: 'Sunday 20 September, 2 free' })).toBeSelected();
  });
});

describe('day strip', () => {
  test('disables a day without tables', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Friday 25 September, 0 free' })).toBeDisabled();
  });

  test('scrolls to the pressed day', async () => {
    await renderApp();

    await pressButton('Monday 21 September, 9 free');
    await advanceTime(1000);

    // Rows are 100 points high in tests, and seven precede the day's heading.
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ x: 0, y: 701, animated: false });
    expect(screen.getByRole('button', { name: 'Monday 21 September, 9 free' })).toBeSelected();
  });

  test('follows the scroll position', async () => {
    await renderApp();

    // Rows are 100 points high in tests, and the first day has four.
    await fireEvent.scroll(getScrollView(), {
      nativeEvent: { contentOffset: { x: 0, y: 450 } },
    });

    expect(screen.getByRole('button', { name: 'Sunday 20 September, 2 free' })).toBeSelected();
  });
});
