import { getLocales } from 'expo-localization';

import { getDeviceLanguage } from '../../src/services/language';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  [['de', 'en'], 'de'],
  [['en', 'de'], 'en'],
  [['it', 'de'], 'de'],
  [['it'], 'en'],
  [[null], 'en'],
])('the preferred languages %j select %s', (languageCodes, expected) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  expect(getDeviceLanguage()).toBe(expected);
});
