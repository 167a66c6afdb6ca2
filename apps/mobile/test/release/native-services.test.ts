import { setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { readAppSettings } from '../../src/app-settings';
import { createNativeServices } from '../../src/create-native-services';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-application', () => ({ applicationId: 'com.example.tables' }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: 'https://api.example.com' } } }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'de' }] }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-sqlite/kv-store', () => ({}));
jest.mock('react-native-android-widget', () => ({ registerWidgetTaskHandler: jest.fn() }));

let services;

beforeEach(() => {
  jest.clearAllMocks();
  services = createNativeServices(readAppSettings());
});

test('fetches the feed from the API URL of the build', async () => {
  globalThis.fetch = jest.fn().mockResolvedValue({ ok: false, status: 503 });

  await expect(services.feedSource.fetchFeed()).rejects.toThrow('503');

  expect(fetch.mock.lastCall[0]).toBe('https://api.example.com/v1/feed');
});

test("names the notification channel in the phone's language", () => {
  expect(setNotificationChannelAsync.mock.lastCall[1].name).toBe('Freie Tische');
});

test('registers the widget task on Android only', () => {
  expect(registerWidgetTaskHandler).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
