import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { createNativeBrowser } from '../../src/services/browser';

jest.mock('expo-web-browser', () => ({ dismissBrowser: jest.fn(), openBrowserAsync: jest.fn() }));

const BOOKING_URL = 'https://portal.example/tent-a';
const openURL = jest.spyOn(Linking, 'openURL');

beforeEach(() => jest.clearAllMocks());

test('opens the in-app browser', async () => {
  await createNativeBrowser().openUrl(BOOKING_URL, 'in-app');

  expect(openBrowserAsync).toHaveBeenCalledWith(BOOKING_URL, { showInRecents: true });
  expect(openURL).not.toHaveBeenCalled();
});

test('opens the external browser', async () => {
  await createNativeBrowser().openUrl(BOOKING_URL, 'external');

  expect(openURL).toHaveBeenCalledWith(BOOKING_URL);
  expect(openBrowserAsync).not.toHaveBeenCalled();
});

test('closes an open in-app browser, also after a double tap on the book button', async () => {
  const browser = createNativeBrowser();
  openBrowserAsync.mockReturnValueOnce(new Promise(jest.fn())).mockResolvedValueOnce({ type: 'locked' });
  void browser.openUrl(BOOKING_URL, 'in-app');
  await browser.openUrl(BOOKING_URL, 'in-app');

  await browser.closeInAppBrowser();

  expect(dismissBrowser).toHaveBeenCalledTimes(1);
});

test('does not dismiss an in-app browser that the user has closed', async () => {
  const browser = createNativeBrowser();
  await browser.openUrl(BOOKING_URL, 'in-app');

  await browser.closeInAppBrowser();

  expect(dismissBrowser).not.toHaveBeenCalled();
});
