import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { createNativeBrowser } from '../../src/services/browser';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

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
