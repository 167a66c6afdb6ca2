import { buildAlert, buildFeed } from '@festival-tables/domain/test/builders';
import { screen } from '@testing-library/react-native';

import { createFakeStorePersistence } from '../../dev/fakes/fake-store-persistence';
import { pressButton, renderApp } from '../support/render-app';

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

test('offers a retry when the data cannot be read, and loses nothing', async () => {
  const storePersistence = createFakeStorePersistence({ isOnboardingComplete: true, alerts: [buildAlert()] });
  storePersistence.failsToLoad = true;
  await renderApp({ url: '/alerts', services: { feed: buildFeed(), storePersistence } });

  storePersistence.failsToLoad = false;
  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Tent A · any time of day' })).toBeOnTheScreen();
});

test('asks for an update when a newer version saved the data', async () => {
  const storePersistence = createFakeStorePersistence();
  storePersistence.savedContents.set('user-data', '[{},{"schemaVersion":2}]');

  await renderApp({ services: { storePersistence } });

  expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
});
