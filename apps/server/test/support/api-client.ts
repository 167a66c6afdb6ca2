import { randomUUID } from 'node:crypto';

import { buildCriteria } from '@festival-tables/domain/test/builders';
import { onTestFinished } from 'vitest';

function buildAlertUpload(overrides = {}) {
  return { ...buildCriteria({ tentIds: ['tent-a'] }), enabled: true, ...overrides };
}

/** Calls the API at `url` over HTTP. A response's `body` is its parsed JSON, or null when it is empty. */
export function createApiClient(url: string) {
  async function sendRequest(method: string, path: string, { token, body, headers } = {}) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : null };
  }

  async function createUser() {
    const { body: session } = await sendRequest('POST', '/v1/session');
    const token = session.accessToken;
    return {
      ...session,
      sendRequest: (method: string, path: string, body?: object) =>
        sendRequest(method, path, { token, body }),
      listAlerts: async () => (await sendRequest('GET', '/v1/alerts', { token })).body.alerts,
      saveAlert: (overrides = {}, id: string = randomUUID()) =>
        sendRequest('PUT', `/v1/alerts/${id}`, { token, body: buildAlertUpload(overrides) }),
      registerDevice: (overrides = {}) =>
        sendRequest('POST', '/v1/devices', {
          token,
          body: { pushToken: 'a1'.repeat(32), platform: 'ios', language: 'en', ...overrides },
        }),
    };
  }

  /** Collects the stream's text until the server ends it or the test finishes. */
  async function openEventStream() {
    const controller = new AbortController();
    const response = await fetch(`${url}/v1/feed/events`, { signal: controller.signal });
    let text = '';
    const completion = response.body
      .pipeThrough(new TextDecoderStream())
      .pipeTo(new WritableStream({ write: (chunk) => void (text += chunk) }))
      .then(
        () => 'ended',
        () => 'aborted',
      );
    onTestFinished(() => controller.abort());
    return {
      response,
      completion,
      listEvents: () =>
        Array.from(text.matchAll(/^event: change\ndata: (.+)\n\n/gm), ([, data]) => JSON.parse(data)),
    };
  }

  return {
    sendRequest,
    createUser,
    openEventStream,
    getFeed: async () => (await sendRequest('GET', '/v1/feed')).body,
  };
}
