import { buildAlert, buildFeed, buildListing } from '@festival-tables/domain/test/builders';
import { act, screen } from '@testing-library/react-native';

import { listAreaNames } from '../../dev/fakes/sample-listings';
import { serveWithBehavior } from '../../dev/scenarios/board';
import { advanceTime, pressButton, renderApp } from '../support/render-app';

const BOOK_LABEL = "Book on the tent's official page";
const GONE_TITLE = 'This table may be gone';
const OFFER_LABEL = 'Alert me if it comes back';
const LISTING = buildListing({ id: 'a', area: 'Balkon' });

function renderDetail(listings = [LISTING], services = {}) {
  return renderApp({
    url: `/listing/${listings[0].id}`,
    services: { feed: buildFeed({ listings }), ...services },
  });
}

async function publishListings(services, listings) {
  await act(() => services.feedSource.publishFeed(buildFeed({ listings })));
  await advanceTime(1000);
}

describe('booking', () => {
  test("acceptance 10: the book button opens the tent's bookingUrl in the browser", async () => {
    const { services } = await renderApp({ services: { feed: buildFeed({ listings: [LISTING] }) } });
    await pressButton(/^Tent A, /);

    await pressButton(BOOK_LABEL);

    expect(services.browser.openedUrls).toEqual([{ url: 'https://portal.example/tent-a', choice: 'in-app' }]);
  });

  test('remembers the external browser after a relaunch', async () => {
    const { services, unmount } = await renderDetail();
    await pressButton('Open in my browser instead');
    await advanceTime(0);
    await unmount();
    await renderDetail([LISTING], services);

    await pressButton(BOOK_LABEL);

    expect(services.browser.openedUrls.map(({ choice }) => choice)).toEqual(['external', 'external']);
  });

  test('says when the page cannot be opened', async () => {
    await renderDetail([LISTING], { browser: { openUrl: () => Promise.reject(new Error('no browser')) } });

    await pressButton(BOOK_LABEL);

    expect(await screen.findByText(/^Couldn’t open the tent’s page/)).toBeOnTheScreen();
  });

  test("shares the shift and the tent's page", async () => {
    const { services } = await renderDetail();

    await pressButton('Share');

    expect(services.sharing.sharedTexts).toEqual([
      'Tent A · Sun 20 Sep · 17:00 – 23:00 · instant\nhttps://portal.example/tent-a',
    ]);
  });
});

describe('facts', () => {
  test.each([
    'Tent A',
    'Sunday 20 September · Evening',
    '17:00 – 23:00',
    'Instant',
    '10',
    'Balkon',
    '08:00 · 1 h ago',
    'just now',
    'You book directly with the tent. The app takes no part.',
  ])('include "%s"', async (expectedText) => {
    await renderDetail([{ ...LISTING, seats: 10 }]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('explain booking on request', async () => {
    await renderDetail([{ ...LISTING, bookingType: 'request' }]);

    expect(screen.getByText(/^You send a request/)).toBeOnTheScreen();
  });

  test('explain estimated hours', async () => {
    await renderDetail([{ ...LISTING, isTimeEstimated: true }]);

    expect(screen.getByText('~17:00 – 23:00')).toBeOnTheScreen();
    expect(screen.getByText(/This tent publishes no hours/)).toBeOnTheScreen();
  });

  test('list a few areas with their hours', async () => {
    await renderDetail([LISTING, buildListing({ id: 'b', area: 'Hausboxe', startTime: '17:30' })]);

    expect(screen.getByText('Balkon 17:00–23:00 Hausboxe 17:30–23:00')).toBeOnTheScreen();
  });

  test('list each of 25 areas', async () => {
    const areaNames = listAreaNames(25);

    await renderDetail(areaNames.map((area, index) => buildListing({ id: `area-${index}`, area })));

    expect(areaNames.filter((area) => screen.queryByText(area))).toHaveLength(25);
  });

  test("name the portal's date and shift, and keep its markup as text", async () => {
    await renderDetail([{ ...LISTING, shiftLabel: '<b>Abend</b> {{date}} $t(common.back)' }]);

    expect(
      screen.getByText('choose Sonntag, 20.09.2026 and <b>Abend</b> {{date}} $t(common.back).', {
        exact: false,
      }),
    ).toBeOnTheScreen();
  });
});

describe('a table that disappears', () => {
  test.each([
    ['is gone in the feed', [{ ...LISTING, status: 'gone' }]],
    ['has left the feed', []],
  ])('keeps the book button when it %s', async (_, listings) => {
    const { services } = await renderDetail();

    await publishListings(services, listings);

    expect(screen.getByText(GONE_TITLE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: BOOK_LABEL })).toBeEnabled();
  });

  test('gives way to another open area of its shift', async () => {
    const { services } = await renderDetail();

    await publishListings(services, [buildListing({ id: 'b', area: 'Galerie' })]);

    expect(screen.getByText('Galerie')).toBeOnTheScreen();
    expect(screen.queryByText(GONE_TITLE)).toBeNull();
  });

  test('loses the notice when it comes back', async () => {
    const { services } = await renderDetail([{ ...LISTING, status: 'gone' }]);

    await publishListings(services, [LISTING]);

    expect(screen.queryByText(GONE_TITLE)).toBeNull();
  });

  test('offers an alert for its tent, day and time', async () => {
    const { services } = await renderDetail([{ ...LISTING, status: 'gone' }]);

    await pressButton(OFFER_LABEL);
    await advanceTime(1000);

    expect(services.accountApi.getAlerts()).toMatchObject([
      { tentIds: ['tent-a'], dates: ['2026-09-20'], slots: ['evening'], bookingTypes: [] },
    ]);
  });

  test('offers no alert when one already matches', async () => {
    await renderDetail([{ ...LISTING, status: 'gone' }], { seed: { alerts: [buildAlert()] } });

    expect(screen.getByText(/You have an alert in case it comes back/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: OFFER_LABEL })).toBeNull();
  });

  test('offers no alert when its time has passed', async () => {
    await renderDetail([{ ...LISTING, date: '2026-09-19', startTime: '08:00', endTime: '09:00' }]);

    expect(screen.getByText('Its time has passed.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: OFFER_LABEL })).toBeNull();
  });
});

describe('a link to an unknown id', () => {
  test('says so and leads to the Board', async () => {
    const { getPathname } = await renderApp({ url: '/listing/unknown' });
    expect(screen.getByRole('heading', { name: 'This table is no longer listed' })).toBeOnTheScreen();

    await pressButton('Go to the board');

    expect(getPathname()).toBe('/');
  });

  test('is not judged without a feed', async () => {
    await renderApp({ url: '/listing/unknown', services: serveWithBehavior('fail') });

    expect(screen.getByRole('heading', { name: 'Couldn’t check this table' })).toBeOnTheScreen();
  });
});
