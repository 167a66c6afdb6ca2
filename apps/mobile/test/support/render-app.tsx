import { act, fireEvent, screen } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createFakeServices, type FakeServiceOverrides } from '../../dev/fakes/create-fake-services';
import { ServicesProvider } from '../../src/features/app-shell/services-provider';

const ROUTE_DIRECTORY = './src/app';

// On a cold cache, transforming the app takes longer than a test may. Loading has no timeout out here.
const loadRoute = getMockContext(ROUTE_DIRECTORY);
for (const routePath of loadRoute.keys()) loadRoute(routePath);

interface RenderAppOptions {
  url?: string;
  /** Passing the `services` of an earlier render relaunches the app on the same phone. */
  services?: FakeServiceOverrides;
}

/** Renders the whole app on fake services and fake timers, and lets it finish launching. */
export async function renderApp({ url = '/', services: overrides }: RenderAppOptions = {}) {
  const services = createFakeServices(overrides);
  const { getPathname, getSearchParams, unmount } = await renderRouter(ROUTE_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await advanceTime(0);
  return { services, getPathname, getSearchParams, unmount };
}

/** Advances the timers and the fake clock, and renders what follows from that. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressCheckbox(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function openTab(name: string) {
  await fireEvent.press(await screen.findByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name }));
}
