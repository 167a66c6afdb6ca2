import type { FeedTent } from '@festival-tables/domain';
import { buildFeed, buildListing, buildTent } from '@festival-tables/domain/test/builders';
import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServiceOverrides } from '../../dev/fakes/create-fake-services';
import { createOfflineServices } from '../../dev/fakes/offline-services';
import { pressButton, renderApp } from '../support/render-app';

function openTentStatus(services: FakeServiceOverrides) {
  return renderApp({ url: '/tent-status', services });
}

test('opens from the header of the Board', async () => {
  const tents = [buildTent(), buildTent({ id: 'tent-b', status: 'blocked' })];
  await renderApp({ services: { feed: buildFeed({ tents }) } });

  await pressButton(/tents checked/);

  expect(screen.getByRole('heading', { name: '1 of 2 tents checked' })).toBeOnTheScreen();
});

test.each<[Partial<FeedTent>, string]>([
  [{ lastSuccessfulReadAt: '2026-09-19T07:40:54Z' }, 'Checked 6 s ago'],
  [{ lastSuccessfulReadAt: '2026-09-19T07:41:03Z' }, 'Checked 1 s ago'],
  [{ lastSuccessfulReadAt: '2026-09-19T07:37:00Z' }, 'Checked 4 min ago'],
  [{ status: 'unreachable', lastSuccessfulReadAt: '2026-09-19T07:02:00Z' }, 'Page unreachable since 09:02'],
  [
    { status: 'unreachable', lastSuccessfulReadAt: '2026-09-18T07:02:00Z' },
    'Page unreachable since 18 Sep, 09:02',
  ],
  [{ status: 'unreachable', lastSuccessfulReadAt: null }, 'Page unreachable'],
  [{ status: 'blocked' }, 'The tent’s page doesn’t let us check'],
  [{ status: 'unrecognized' }, 'The page changed; we can’t read it yet'],
  [{ status: 'pending', lastSuccessfulReadAt: null }, 'Waiting for the first check'],
  [{ status: 'disabled', lastSuccessfulReadAt: null }, 'We don’t check this tent at the moment'],
])('describes %j as "%s"', async (tent, expectedText) => {
  const clock = { now: () => Date.parse('2026-09-19T07:41:00Z') };

  await openTentStatus({ clock, feed: buildFeed({ tents: [buildTent(tent)] }) });

  expect(screen.getByRole('link')).toHaveAccessibleName(`Tent A, ${expectedText}`);
});

test('lists the tents that are not being checked first', async () => {
  const tents = [buildTent(), buildTent({ id: 'tent-b', name: 'Tent B', sortOrder: 2, status: 'blocked' })];

  await openTentStatus({ feed: buildFeed({ tents }) });

  expect(screen.getAllByRole('link')[0]).toHaveAccessibleName(/^Tent B/);
});

test('counts only the open listings of a tent', async () => {
  const listings = [
    buildListing({ id: '1' }),
    buildListing({ id: '2' }),
    buildListing({ id: '3', status: 'gone' }),
    buildListing({ id: '4', tentId: 'tent-b' }),
  ];

  await openTentStatus({ feed: buildFeed({ listings }) });

  expect(screen.getByRole('link', { name: /^Tent A/ })).toHaveAccessibleName(/, 2 free$/);
});

test('opens the portal of a tent in the remembered browser', async () => {
  const { services } = await openTentStatus({ feed: buildFeed(), seed: { browserChoice: 'external' } });

  await fireEvent.press(screen.getByRole('link', { name: /^Tent B/ }));

  expect(services.browser.openedUrls).toEqual([{ url: 'https://portal.example/tent-b', choice: 'external' }]);
});

test('says so when the browser does not open', async () => {
  const browser = { openedUrls: [], openUrl: () => Promise.reject(new Error('No browser is installed')) };
  await openTentStatus({ feed: buildFeed(), browser });

  await fireEvent.press(screen.getByRole('link', { name: /^Tent B/ }));

  expect(await screen.findByText('Couldn’t open the tent’s page')).toBeOnTheScreen();
});

test('shows the time of a cached feed instead of calling it live', async () => {
  const feedCache = { feed: buildFeed({ generatedAt: '2026-09-19T07:14:00Z' }), clockOffsetMs: 0 };

  await openTentStatus({ ...createOfflineServices(), seed: { feedCache } });

  expect(screen.getByText('Last updated 09:14')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Live' })).not.toBeOnTheScreen();
});

test('needs a connection before the first feed', async () => {
  await openTentStatus(createOfflineServices());

  expect(screen.getByRole('heading', { name: 'This needs a connection' })).toBeOnTheScreen();
});
