import { buildCriteria } from '@festival-tables/domain/test/builders';

import { createHttpAccountApi } from '../../src/services/http-account-api';

const ALERT_ID = '00000000-0000-4000-8000-000000000001';
const SESSION = {
  userId: ALERT_ID,
  accessToken: 'a',
  refreshToken: 'r',
  expiresAt: '2026-09-19T08:00:00.000Z',
};

const api = createHttpAccountApi('http://127.0.0.1');
const fetchMock = jest.fn();

function respondWith(status: number, body = '') {
  fetchMock.mockResolvedValue({ status, text: async () => body });
}

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock.mockReset();
  globalThis.fetch = fetchMock;
});

test('sends an alert as JSON with the bearer token', async () => {
  respondWith(200);

  await api.saveAlert('token', ALERT_ID, { ...buildCriteria({ slots: ['evening'] }), enabled: true });

  expect(fetchMock).toHaveBeenCalledWith(
    `http://127.0.0.1/v1/alerts/${ALERT_ID}`,
    expect.objectContaining({
      method: 'PUT',
      headers: { Authorization: 'Bearer token', 'Content-Type': 'application/json' },
      body: '{"tentIds":[],"dates":[],"slots":["evening"],"bookingTypes":[],"enabled":true}',
    }),
  );
});

test('resolves with the session that the server created', async () => {
  respondWith(201, JSON.stringify(SESSION));

  expect(await api.createSession()).toEqual(SESSION);
});

test.each(['createSession', 'sendTestNotification'])('%s posts an empty JSON object', async (methodName) => {
  respondWith(201, JSON.stringify(SESSION));

  await api[methodName]('token');

  expect(fetchMock.mock.calls[0][1]).toMatchObject({
    headers: { 'Content-Type': 'application/json' },
    body: '{}',
  });
});

test('declares no content type for a request without a body', async () => {
  respondWith(204);

  await api.deleteSession('token');

  expect(fetchMock.mock.calls[0][1].headers).toEqual({ Authorization: 'Bearer token' });
});

test('rejects with the status, code and detail of a problem response', async () => {
  respondWith(
    409,
    JSON.stringify({ status: 409, code: 'no_device', title: 'Conflict', detail: 'No device' }),
  );

  await expect(api.sendTestNotification('token')).rejects.toMatchObject({
    status: 409,
    message: 'POST /v1/devices/test-notification returned status 409 (no_device): No device',
  });
});

test('rejects with the status of a proxy error page', async () => {
  respondWith(502, '<html>Bad Gateway</html>');

  await expect(api.deleteSession('token')).rejects.toMatchObject({ status: 502 });
});

test('treats a success with an invalid body as no response', async () => {
  respondWith(200, '<html>Log in to this Wi-Fi</html>');

  await expect(api.listAlerts('token')).rejects.toMatchObject({ status: null });
});

test('rejects without a status after a network error', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  await expect(api.deleteAlert('token', ALERT_ID)).rejects.toMatchObject({ status: null });
});

test('aborts a response body that stalls for 10 s', async () => {
  fetchMock.mockImplementation(async (_url, { signal }) => ({
    status: 200,
    text: () => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  }));

  const result = api.listAlerts('token').catch((error) => error);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toMatchObject({ status: null, message: 'GET /v1/alerts timed out after 10000 ms' });
});
