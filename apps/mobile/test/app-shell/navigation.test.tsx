import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp } from '../support/render-app';

test('explains an unknown link', async () => {
  await renderApp({ url: '/no-such-page' });

  expect(screen.getByRole('heading', { name: 'This link leads nowhere' })).toBeOnTheScreen();
});

test('leads from an unknown link to the Board', async () => {
  const { getPathname } = await renderApp({ url: '/no-such-page' });

  await pressButton('Go to the board');

  expect(getPathname()).toBe('/');
});

test('closes a sheet that a link opened onto the Board', async () => {
  const { getPathname } = await renderApp({ url: '/tent-status' });

  await pressButton('Close');

  expect(getPathname()).toBe('/');
});

test('names the tabs in the language of the phone', async () => {
  const { getPathname } = await renderApp({ services: { getLanguage: () => 'de' } });

  await openTab('Einstellungen');

  expect(getPathname()).toBe('/settings');
});
