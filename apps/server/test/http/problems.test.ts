import { describe, expect, test } from 'vitest';

import { startTestApi } from '../support/test-api.ts';
import { setUpTestDatabase } from '../support/test-database.ts';

const { databaseUrl } = await setUpTestDatabase();

test('an error is an application/problem+json document', async () => {
  const api = await startTestApi(databaseUrl);

  const { status, headers, body } = await api.sendRequest('GET', '/v1/unknown');

  expect([status, headers.get('content-type')]).toEqual([404, 'application/problem+json; charset=utf-8']);
  expect(body).toEqual({
    status: 404,
    code: 'not_found',
    title: 'Not Found',
    detail: 'No route has this method and path.',
  });
});

test.each([
  ['malformed JSON', { body: '{"refreshToken":' }, 400, 'invalid_request'],
  ['a JSON null', { body: 'null' }, 400, 'invalid_request'],
  ['no body', {}, 400, 'invalid_request'],
  ['a body over 16 KiB', { body: { refreshToken: 'a'.repeat(16 * 1024) } }, 413, 'body_too_large'],
  ['plain text', { body: 'text', headers: { 'content-type': 'text/plain' } }, 415, 'unsupported_media_type'],
])('refuses %s', async (_description, request, status, code) => {
  const api = await startTestApi(databaseUrl);

  const response = await api.sendRequest('POST', '/v1/session/refresh', request);

  expect(response).toMatchObject({ status, body: { status, code } });
});

test.each([
  ['a malformed escape', '%zz'],
  ['a very long id', 'a'.repeat(2000)],
])('refuses a path with %s', async (_description, id) => {
  const api = await startTestApi(databaseUrl);

  const { body } = await api.sendRequest('DELETE', `/v1/alerts/${id}`);

  expect(body).toMatchObject({ status: 400, code: 'invalid_request' });
});

test('names at most 20 invalid fields', async () => {
  const user = await (await startTestApi(databaseUrl)).createUser();

  const { body } = await user.saveAlert({ tentIds: Array(100).fill(0) });

  expect(body.errors).toHaveLength(20);
});

test('reports no client error to the operator', async () => {
  const api = await startTestApi(databaseUrl);

  await api.sendRequest('POST', '/v1/session/refresh', { body: '{' });

  expect(api.errorReporter.reportError).not.toHaveBeenCalled();
});

describe('an unexpected error', () => {
  const error = new Error('internal details');

  async function sendFailingRequest() {
    const api = await startTestApi(databaseUrl);
    const user = await api.createUser();
    api.sendTestNotification.mockRejectedValue(error);
    return { api, user, response: await user.sendRequest('POST', '/v1/devices/test-notification') };
  }

  test('gives 500 without its message', async () => {
    const { response } = await sendFailingRequest();

    expect(response.body).toMatchObject({ status: 500, code: 'internal_error' });
    expect(JSON.stringify(response.body)).not.toContain('internal details');
  });

  test('is reported with its route', async () => {
    const { api } = await sendFailingRequest();

    expect(api.errorReporter.reportError.mock.calls).toEqual([
      [error, { route: 'POST /v1/devices/test-notification' }],
    ]);
  });

  test("is logged without the client's tokens or address", async () => {
    const { api, user } = await sendFailingRequest();

    const log = api.logLines.filter((line) => !line.includes('Server listening')).join('');
    expect(log).toContain('internal details');
    for (const secret of [user.accessToken, user.refreshToken, '127.0.0.1'])
      expect(log).not.toContain(secret);
  });
});
