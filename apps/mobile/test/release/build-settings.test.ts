import { parseBuildSettings } from '../../plugins/build-settings';

const API_URL = 'https://api.example.com';

test('builds a release by default', () => {
  expect(parseBuildSettings({ API_URL }).isRelease).toBe(true);
});

test.each([undefined, '', 'http://api.example.com'])('refuses a release with the API_URL %p', (apiUrl) => {
  expect(() => parseBuildSettings({ API_URL: apiUrl })).toThrow(
    'API_URL must be an https URL in a release build',
  );
});

test('accepts an http API_URL in a development build', () => {
  const settings = parseBuildSettings({ APP_VARIANT: 'development', API_URL: 'http://192.168.1.5:3000' });

  expect(settings.apiUrl).toBe('http://192.168.1.5:3000');
});

test('needs no other variable for a development build', () => {
  expect(parseBuildSettings({ APP_VARIANT: 'development' }).apiUrl).toBe('http://localhost:3000');
});

test('removes a trailing slash from API_URL', () => {
  expect(parseBuildSettings({ API_URL: `${API_URL}/` }).apiUrl).toBe(API_URL);
});

test.each([
  ['API_URL', 'api.example.com'],
  ['APP_VARIANT', 'production'],
  ['APP_BUNDLE_ID', 'com.example.festival-tables'],
  ['APPLE_TEAM_ID', 'My Team'],
  ['APP_SENTRY_DSN', 'key'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => parseBuildSettings({ API_URL, [name]: value })).toThrow(new RegExp(`^${name} `));
});
