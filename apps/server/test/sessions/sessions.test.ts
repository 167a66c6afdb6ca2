import { HOUR_MS } from '@festival-tables/domain';
import { TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import { SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';

import { startTestApi, TEST_SESSION_SECRET } from '../support/test-api.ts';
import { setUpTestDatabase } from '../support/test-database.ts';

const { database, databaseUrl } = await setUpTestDatabase();

const ALERT_PATH = '/v1/alerts/00000000-0000-4000-8000-000000000001';
const EXPIRY_SECONDS = (TEST_NOW_MS + HOUR_MS) / 1000;

function refreshSession(api, refreshToken: string) {
  return api.sendRequest('POST', '/v1/session/refresh', { body: { refreshToken } });
}

function signToken(payload: object, secret: string) {
  return new SignJWT(payload).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.from(secret));
}

describe('POST /v1/session', () => {
  test('creates a user whose access token lasts an hour', async () => {
    const api = await startTestApi(databaseUrl);

    const response = await api.sendRequest('POST', '/v1/session');

    expect(response).toMatchObject({ status: 201, body: { expiresAt: '2026-09-19T08:41:00.000Z' } });
    expect((await api.sendRequest('GET', '/v1/alerts', { token: response.body.accessToken })).status).toBe(
      200,
    );
  });

  test('does not store the refresh token itself', async () => {
    const api = await startTestApi(databaseUrl);

    const { userId, refreshToken } = await api.createUser();

    const storedUsers = JSON.stringify(await database.selectFrom('users').selectAll().execute());
    expect(storedUsers).toContain(userId);
    expect(storedUsers).not.toContain(refreshToken);
  });

  test('lets no cache store the tokens', async () => {
    const api = await startTestApi(databaseUrl);

    const { headers } = await api.sendRequest('POST', '/v1/session');

    expect(headers.get('cache-control')).toBe('no-store');
  });
});

describe('POST /v1/session/refresh', () => {
  test("gives access to the same user's alerts after the access token has expired", async () => {
    const api = await startTestApi(databaseUrl);
    const user = await api.createUser();
    await user.saveAlert();
    api.clock.advanceBy(2 * HOUR_MS);

    const { body: session } = await refreshSession(api, user.refreshToken);

    const { body } = await api.sendRequest('GET', '/v1/alerts', { token: session.accessToken });
    expect(body.alerts).toHaveLength(1);
  });

  test('accepts the same refresh token again, so that a lost response loses nothing', async () => {
    const api = await startTestApi(databaseUrl);
    const { userId, refreshToken } = await api.createUser();
    await refreshSession(api, refreshToken);

    expect(await refreshSession(api, refreshToken)).toMatchObject({
      status: 200,
      body: { userId, refreshToken },
    });
  });

  test("records the user's activity", async () => {
    const api = await startTestApi(databaseUrl);
    const { refreshToken } = await api.createUser();
    api.clock.advanceBy(HOUR_MS);

    await refreshSession(api, refreshToken);

    const users = await database.selectFrom('users').select('lastActiveAt').execute();
    expect(users).toEqual([{ lastActiveAt: new Date('2026-09-19T08:41:00Z') }]);
  });

  test.each([
    ['an unknown token', 'unknown', 401],
    ['a token with a NUL character', 'a\0b', 401],
    ['a token over 1,024 characters', 'a'.repeat(1025), 400],
  ])('refuses %s', async (_description, refreshToken, expectedStatus) => {
    const api = await startTestApi(databaseUrl);

    expect((await refreshSession(api, refreshToken)).status).toBe(expectedStatus);
  });
});

describe('DELETE /v1/session', () => {
  test("deletes the user with their alerts and device, and nobody else's", async () => {
    const api = await startTestApi(databaseUrl);
    const [user, otherUser] = [await api.createUser(), await api.createUser()];
    for (const { saveAlert, registerDevice, userId } of [user, otherUser]) {
      await saveAlert();
      await registerDevice({ pushToken: userId });
    }

    const { status } = await user.sendRequest('DELETE', '/v1/session');

    const expectedRows = [{ userId: otherUser.userId }];
    expect(status).toBe(204);
    expect(await database.selectFrom('users').select('id as userId').execute()).toEqual(expectedRows);
    expect(await database.selectFrom('alerts').select('userId').execute()).toEqual(expectedRows);
    expect(await database.selectFrom('devices').select('userId').execute()).toEqual(expectedRows);
  });

  test('invalidates both tokens', async () => {
    const api = await startTestApi(databaseUrl);
    const user = await api.createUser();

    await user.sendRequest('DELETE', '/v1/session');

    expect((await user.sendRequest('GET', '/v1/alerts')).status).toBe(401);
    expect((await refreshSession(api, user.refreshToken)).status).toBe(401);
  });

  test('leaves no alert of a save that runs at the same time', async () => {
    const api = await startTestApi(databaseUrl);
    const user = await api.createUser();

    const responses = await Promise.all([
      user.sendRequest('DELETE', '/v1/session'),
      ...Array.from({ length: 10 }, () => user.saveAlert()),
    ]);

    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await database.selectFrom('alerts').selectAll().execute()).toEqual([]);
  });
});

describe('authentication', () => {
  test.each([
    ['GET', '/v1/alerts'],
    ['PUT', ALERT_PATH],
    ['DELETE', ALERT_PATH],
    ['POST', '/v1/devices'],
    ['POST', '/v1/devices/test-notification'],
    ['DELETE', '/v1/session'],
  ])('%s %s needs an access token', async (method, path) => {
    const api = await startTestApi(databaseUrl);

    const { body, headers } = await api.sendRequest(method, path);

    expect(body).toMatchObject({ status: 401, code: 'unauthorized' });
    expect(headers.get('www-authenticate')).toBe('Bearer');
  });

  test('refuses an expired token', async () => {
    const api = await startTestApi(databaseUrl);
    const user = await api.createUser();

    api.clock.advanceBy(HOUR_MS);

    expect((await user.sendRequest('GET', '/v1/alerts')).status).toBe(401);
  });

  test("refuses a token that was altered to another user's id", async () => {
    const api = await startTestApi(databaseUrl);
    const [header, , signature] = (await api.createUser()).accessToken.split('.');
    const [, otherPayload] = (await api.createUser()).accessToken.split('.');

    const { status } = await api.sendRequest('GET', '/v1/alerts', {
      token: `${header}.${otherPayload}.${signature}`,
    });

    expect(status).toBe(401);
  });

  test.each([
    ['an unsigned token', ({ userId }) => new UnsecuredJWT({ sub: userId, exp: EXPIRY_SECONDS }).encode()],
    [
      'a token of another secret',
      ({ userId }) => signToken({ sub: userId, exp: EXPIRY_SECONDS }, 'x'.repeat(32)),
    ],
    ['a token without expiry', ({ userId }) => signToken({ sub: userId }, TEST_SESSION_SECRET)],
    ['the refresh token', ({ refreshToken }) => refreshToken],
    [
      'a token over 1,024 characters',
      ({ userId }) =>
        signToken({ sub: userId, exp: EXPIRY_SECONDS, padding: 'x'.repeat(1024) }, TEST_SESSION_SECRET),
    ],
  ])('refuses %s', async (_description, createToken) => {
    const api = await startTestApi(databaseUrl);
    const token = await createToken(await api.createUser());

    expect((await api.sendRequest('GET', '/v1/alerts', { token })).status).toBe(401);
  });
});
