import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderApp } from '../support/render-app';

beforeAll(() => {
  const window = { width: 320, height: 568, scale: 2, fontScale: 2 };
  Dimensions.set({ window, screen: window });
});

test.each([
  ['/filters', 'button', 'Reset'],
  ['/filters', 'button', /^Apply/],
  ['/filters', 'checkbox', 'Afternoon'],
  ['/alert-editor', 'heading', 'New alert'],
] as const)('%s keeps the %s %s at large text sizes', async (url, role, name) => {
  await renderApp({ url });

  expect(screen.getByRole(role, { name })).toBeOnTheScreen();
});

test('a tent keeps its count at large text sizes', async () => {
  await renderApp({ url: '/tent-status' });

  expect(screen.getByRole('link', { name: /^Fischer-Vroni/ })).toHaveTextContent(/5 free/);
});
