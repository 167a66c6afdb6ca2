import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { createFakeServices } from '../../dev/fakes/create-fake-services';
import { ServicesProvider } from '../../src/features/app-shell/services-provider';
import { Text } from '../../src/ui/text';
import { advanceTime, pressButton } from '../support/render-app';

const RENDER_ERROR = new Error('The screen failed to render');

async function renderFailingRoute() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = createFakeServices();
  const route = { shouldThrow: true };
  function FailingRoute() {
    if (route.shouldThrow) throw RENDER_ERROR;
    return <Text>Recovered</Text>;
  }
  await renderRouter(
    { appDir: './src/app', overrides: { failing: FailingRoute } },
    {
      initialUrl: '/failing',
      wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
    },
  );
  await advanceTime(0);
  return { services, route };
}

afterEach(() => jest.restoreAllMocks());

test('replaces a screen that throws', async () => {
  await renderFailingRoute();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('reports the error', async () => {
  const { services } = await renderFailingRoute();

  expect(services.errorReporter.reportedErrors).toEqual([RENDER_ERROR]);
});

test('renders the app again on Retry', async () => {
  const { route } = await renderFailingRoute();

  route.shouldThrow = false;
  await pressButton('Retry');

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
