import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';

import { expect, test } from 'vitest';

import { parseEnvironment } from '../../src/configuration/environment.ts';
import { DEFAULT_FESTIVAL_FILE } from '../../src/configuration/festival.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://user:password@database.example/festival',
  SESSION_SECRET: 's'.repeat(32),
  CONTACT_URL: 'https://operator.example/contact',
  FCM_SERVICE_ACCOUNT_FILE: 'service-account.json',
};

test('has defaults for everything but the required variables', () => {
  expect(parseEnvironment(REQUIRED_VARIABLES)).toEqual({
    ...REQUIRED_VARIABLES,
    HOST: '127.0.0.1',
    PORT: 3000,
    FESTIVAL_FILE: DEFAULT_FESTIVAL_FILE,
    APNS_ORIGIN: 'https://api.push.apple.com',
    FCM_ORIGIN: 'https://fcm.googleapis.com',
  });
});

test('treats the empty values of .env.example as unset', async () => {
  const exampleVariables = parseEnv(
    await readFile(new URL('../../../../.env.example', import.meta.url), 'utf8'),
  );

  expect(parseEnvironment({ ...exampleVariables, ...REQUIRED_VARIABLES })).toEqual(
    parseEnvironment(REQUIRED_VARIABLES),
  );
});

test('names every missing variable in one line', () => {
  expect(() => parseEnvironment({ SESSION_SECRET: ' ' })).toThrow(
    'Invalid configuration: DATABASE_URL must be set; SESSION_SECRET must be set; CONTACT_URL must be set. See .env.example.',
  );
});

test.each([
  ['DATABASE_URL', 'mysql://database.example/festival', 'DATABASE_URL must be a postgres:// URL'],
  ['SESSION_SECRET', 's'.repeat(31), 'SESSION_SECRET must have at least 32 characters'],
  ['CONTACT_URL', 'operator.example', 'CONTACT_URL must be an http or https URL'],
  ['PORT', '65536', 'PORT must be an integer from 0 to 65535'],
  ['METRICS_PORT', '90.5', 'METRICS_PORT must be an integer from 0 to 65535'],
  ['TRUST_PROXY', 'true', "TRUST_PROXY must list the proxies' IP addresses"],
  ['TRUST_PROXY', '0.0.0.0/0', "TRUST_PROXY must list the proxies' IP addresses"],
  ['APNS_ORIGIN', 'https://push.example/3/device', 'APNS_ORIGIN must be an origin, without a path'],
  ['SENTRY_DSN', 'https://sentry.example', 'SENTRY_DSN must be a Sentry DSN'],
  ['APNS_KEY_FILE', 'key.p8', 'APNS_KEY_ID must be set with the other APNs variables'],
  ['FCM_SERVICE_ACCOUNT_FILE', '', 'APNS_KEY_FILE or FCM_SERVICE_ACCOUNT_FILE must be set'],
])('refuses %s="%s"', (name, value, expectedMessage) => {
  expect(() => parseEnvironment({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(expectedMessage);
});

test('accepts a list of proxies', () => {
  const TRUST_PROXY = '10.0.0.0/8, 2001:db8::1,loopback';

  expect(parseEnvironment({ ...REQUIRED_VARIABLES, TRUST_PROXY })).toMatchObject({ TRUST_PROXY });
});

test('encodes CONTACT_URL, so that it is a valid header value', () => {
  const { CONTACT_URL } = parseEnvironment({
    ...REQUIRED_VARIABLES,
    CONTACT_URL: 'https://operator.example/über',
  });

  expect(CONTACT_URL).toBe('https://operator.example/%C3%BCber');
});
