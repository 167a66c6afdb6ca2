import { TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import { describe, expect, test } from 'vitest';

import { startTestApi } from '../support/test-api.ts';
import { setUpTestDatabase } from '../support/test-database.ts';

const { database, databaseUrl } = await setUpTestDatabase();

function listDevices() {
  return database.selectFrom('devices').selectAll().execute();
}

describe('POST /v1/devices', () => {
  test('stores the device', async () => {
    const user = await (await startTestApi(databaseUrl)).createUser();

    const { status } = await user.registerDevice({ pushToken: 'abc', language: 'de' });

    expect(status).toBe(204);
    expect(await listDevices()).toEqual([
      {
        userId: user.userId,
        pushToken: 'abc',
        platform: 'ios',
        language: 'de',
        registeredAt: new Date(TEST_NOW_MS),
      },
    ]);
  });

  test("replaces the user's previous device", async () => {
    const user = await (await startTestApi(databaseUrl)).createUser();
    await user.registerDevice({ pushToken: 'old' });

    await user.registerDevice({ pushToken: 'new' });

    expect(await listDevices()).toMatchObject([{ pushToken: 'new' }]);
  });

  test('updates the language and the registration time of the same token', async () => {
    const api = await startTestApi(databaseUrl);
    const user = await api.createUser();
    await user.registerDevice({ language: 'en' });
    api.clock.advanceBy(1000);

    await user.registerDevice({ language: 'de' });

    expect(await listDevices()).toMatchObject([
      { language: 'de', registeredAt: new Date(TEST_NOW_MS + 1000) },
    ]);
  });

  test('gives a token to the user who registered it last', async () => {
    const api = await startTestApi(databaseUrl);
    const [firstUser, lastUser] = [await api.createUser(), await api.createUser()];
    await firstUser.registerDevice({ pushToken: 'shared' });
    await lastUser.registerDevice({ pushToken: 'other' });

    await lastUser.registerDevice({ pushToken: 'shared' });

    expect(await listDevices()).toMatchObject([{ userId: lastUser.userId, pushToken: 'shared' }]);
  });

  test('keeps one device when several users register one token at the same time', async () => {
    const api = await startTestApi(databaseUrl);
    const users = await Promise.all(Array.from({ length: 8 }, api.createUser));

    const responses = await Promise.all(users.map((user) => user.registerDevice()));

    expect(responses.filter(({ status }) => status !== 204)).toEqual([]);
    expect(await listDevices()).toHaveLength(1);
  });

  test.each([
    ['a platform without a push channel', { platform: 'android' }, 'platform'],
    ['an empty token', { pushToken: '' }, 'pushToken'],
    ['a token over 1,024 characters', { pushToken: 'a'.repeat(1025) }, 'pushToken'],
    ['a token that would change a URL path', { pushToken: '../abc' }, 'pushToken'],
    ['an unknown language', { language: 'fr' }, 'language'],
  ])('refuses %s and keeps the previous device', async (_description, overrides, expectedField) => {
    const user = await (await startTestApi(databaseUrl)).createUser();
    await user.registerDevice({ pushToken: 'previous' });

    const { body } = await user.registerDevice(overrides);

    expect(body).toMatchObject({ status: 400, code: 'invalid_request', errors: [{ field: expectedField }] });
    expect(await listDevices()).toMatchObject([{ pushToken: 'previous' }]);
  });
});

describe('POST /v1/devices/test-notification', () => {
  test("answers 202 once the user's notification is enqueued", async () => {
    const api = await startTestApi(databaseUrl);
    const user = await api.createUser();
    api.sendTestNotification.mockResolvedValue(true);

    const response = await user.sendRequest('POST', '/v1/devices/test-notification');

    expect(response).toMatchObject({ status: 202, body: null });
    expect(api.sendTestNotification.mock.calls).toEqual([[user.userId]]);
  });

  test('answers 409 when the user has no device', async () => {
    const api = await startTestApi(databaseUrl);
    const user = await api.createUser();
    api.sendTestNotification.mockResolvedValue(false);

    const { body } = await user.sendRequest('POST', '/v1/devices/test-notification');

    expect(body).toMatchObject({ status: 409, code: 'no_device' });
  });
});
