import { expect, test } from 'vitest';

import { startTestApi } from '../support/test-api.ts';
import { setUpTestDatabase } from '../support/test-database.ts';

const { databaseUrl } = await setUpTestDatabase();

/** Returns how many of the responses were not 429. */
async function countAdmittedRequests(api, requestCount: number, request: object) {
  let admittedCount = 0;
  for (let index = 0; index < requestCount; index++) {
    if ((await api.app.inject(request)).statusCode !== 429) admittedCount++;
  }
  return admittedCount;
}

function buildUserRequest({ accessToken }, method: string, url: string) {
  return { method, url, headers: { authorization: `Bearer ${accessToken}` } };
}

async function getRemainingCount(api, forwardedAddress: string) {
  const { headers } = await api.sendRequest('POST', '/v1/session', {
    headers: { 'x-forwarded-for': forwardedAddress },
  });
  return Number(headers.get('x-ratelimit-remaining'));
}

test('admits 300 requests a minute from one user', async () => {
  const api = await startTestApi(databaseUrl);
  const user = await api.createUser();

  expect(await countAdmittedRequests(api, 301, buildUserRequest(user, 'GET', '/v1/alerts'))).toBe(300);
});

test("counts a user's requests across routes", async () => {
  const user = await (await startTestApi(databaseUrl)).createUser();
  await user.registerDevice();

  const { headers } = await user.saveAlert();

  expect(headers.get('x-ratelimit-remaining')).toBe('298');
});

test("does not count one user's requests against another at the same address", async () => {
  const api = await startTestApi(databaseUrl);
  await (await api.createUser()).saveAlert();

  const { headers } = await (await api.createUser()).saveAlert();

  expect(headers.get('x-ratelimit-remaining')).toBe('299');
});

test('refuses the sixth test notification of a minute with Retry-After', async () => {
  const api = await startTestApi(databaseUrl);
  const user = await api.createUser();
  const path = '/v1/devices/test-notification';
  await countAdmittedRequests(api, 5, buildUserRequest(user, 'POST', path));

  const { body, headers } = await user.sendRequest('POST', path);

  expect(api.sendTestNotification).toHaveBeenCalledTimes(5);
  expect(body).toMatchObject({ status: 429, code: 'rate_limited' });
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
});

test.each([
  ['POST', '/v1/session'],
  ['POST', '/v1/session/refresh'],
  ['GET', '/readyz'],
])('%s %s admits a tent of 10,000 phones behind one address', async (method, path) => {
  const api = await startTestApi(databaseUrl);

  const { headers } = await api.sendRequest(method, path);

  expect(headers.get('x-ratelimit-limit')).toBe('10000');
});

test('ignores X-Forwarded-For by default', async () => {
  const api = await startTestApi(databaseUrl);
  await getRemainingCount(api, '192.0.2.1');

  expect(await getRemainingCount(api, '192.0.2.2')).toBe(9998);
});

test('counts by X-Forwarded-For behind a trusted proxy', async () => {
  const api = await startTestApi(databaseUrl, { trustProxy: 'loopback' });
  await getRemainingCount(api, '192.0.2.1');

  expect(await getRemainingCount(api, '192.0.2.2')).toBe(9999);
});
