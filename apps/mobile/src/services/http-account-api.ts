import { parseJson, problemSchema, serverAlertListSchema, sessionSchema } from '@festival-tables/domain';
import type { z } from 'zod';

import { type AccountApi, AccountApiError } from './account-api';
import { REQUEST_TIMEOUT_MS } from './request-timing';

interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  accessToken?: string;
  body?: object;
}

/** `apiUrl` is the server's base URL without a trailing slash. */
export function createHttpAccountApi(apiUrl: string): AccountApi {
  async function sendRequest(request: ApiRequest): Promise<string> {
    const { status, text } = await fetchResponse(apiUrl, request);
    if (status >= 200 && status < 300) return text;

    const problem = parseJson(text, problemSchema);
    const reason = problem ? ` (${problem.code}): ${problem.detail}` : '';
    throw new AccountApiError(status, `${formatRequest(request)} returned status ${status}${reason}`);
  }

  async function requestJson<Body>(request: ApiRequest, schema: z.ZodType<Body>): Promise<Body> {
    const body = parseJson(await sendRequest(request), schema);
    if (body === undefined) {
      throw new AccountApiError(null, `${formatRequest(request)} returned a body that fails its schema`);
    }
    return body;
  }

  return {
    createSession: () => requestJson({ method: 'POST', path: '/v1/session' }, sessionSchema),
    refreshSession: (refreshToken) =>
      requestJson({ method: 'POST', path: '/v1/session/refresh', body: { refreshToken } }, sessionSchema),
    async deleteSession(accessToken) {
      await sendRequest({ method: 'DELETE', path: '/v1/session', accessToken });
    },
    async registerDevice(accessToken, device) {
      await sendRequest({ method: 'POST', path: '/v1/devices', accessToken, body: device });
    },
    async sendTestNotification(accessToken) {
      await sendRequest({ method: 'POST', path: '/v1/devices/test-notification', accessToken });
    },
    async listAlerts(accessToken) {
      const body = await requestJson(
        { method: 'GET', path: '/v1/alerts', accessToken },
        serverAlertListSchema,
      );
      return body.alerts;
    },
    async saveAlert(accessToken, alertId, alert) {
      await sendRequest({ method: 'PUT', path: `/v1/alerts/${alertId}`, accessToken, body: alert });
    },
    async deleteAlert(accessToken, alertId) {
      await sendRequest({ method: 'DELETE', path: `/v1/alerts/${alertId}`, accessToken });
    },
  };
}

/** The timeout covers the response body as well as its headers. */
async function fetchResponse(apiUrl: string, request: ApiRequest): Promise<{ status: number; text: string }> {
  const { method, path, accessToken } = request;
  // iOS can declare a POST without a content type as a form, which the server refuses with status 415.
  const body = request.body ?? (method === 'POST' ? {} : undefined);
  const headers: Record<string, string> = {};
  if (accessToken) headers.Authorization = `Bearer ${accessToken}`;
  // Fastify refuses an empty body that is declared as JSON.
  if (body) headers['Content-Type'] = 'application/json';

  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(`${apiUrl}${path}`, {
      method,
      headers,
      body: body && JSON.stringify(body),
      signal: controller.signal,
    });
    return { status: response.status, text: await response.text() };
  } catch (error) {
    const reason = controller.signal.aborted ? `timed out after ${REQUEST_TIMEOUT_MS} ms` : 'got no response';
    throw new AccountApiError(null, `${formatRequest(request)} ${reason}`, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}

function formatRequest({ method, path }: ApiRequest): string {
  return `${method} ${path}`;
}
