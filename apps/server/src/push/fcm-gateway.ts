import { MINUTE_MS, parseJson, SECOND_MS } from '@festival-tables/domain';
import { JWT } from 'google-auth-library';
import { z } from 'zod';

import type { Clock } from '../clock.ts';
import { parseRetryAfterMs } from '../retry-after.ts';
import {
  createPushClient,
  DEFAULT_REQUEST_TIMEOUT_MS,
  type PushResponse,
  toConnectionFailure,
} from './push-client.ts';
import type { FcmServiceAccount } from './push-credentials.ts';
import type { PushGateway, PushMessage, PushResult } from './push-gateway.ts';
import { buildFcmPayload } from './push-payload.ts';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

// FCM asks senders to wait at least 10 s after a server error, and 60 s after a 429 without Retry-After.
const MIN_RETRY_DELAY_MS = 10 * SECOND_MS;
const DEFAULT_QUOTA_DELAY_MS = MINUTE_MS;

const errorBodySchema = z.object({
  error: z.object({
    status: z.string().max(100),
    details: z.array(z.object({ errorCode: z.string().max(100).optional() })).default([]),
  }),
});

interface FcmGatewayOptions {
  origin: string;
  serviceAccount: FcmServiceAccount;
  clock: Clock;
  requestTimeoutMs?: number;
  /** Sends the OAuth token request, whose URL is a constant of google-auth-library. */
  fetchImplementation?: typeof fetch;
}

export function createFcmGateway({
  origin,
  serviceAccount,
  clock,
  requestTimeoutMs = DEFAULT_REQUEST_TIMEOUT_MS,
  fetchImplementation,
}: FcmGatewayOptions): PushGateway {
  const client = createPushClient(origin, requestTimeoutMs);
  const path = `/v1/projects/${encodeURIComponent(serviceAccount.project_id)}/messages:send`;
  // JWT caches and renews the access token. GoogleAuth would also probe for a metadata server.
  const authClient = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: MESSAGING_SCOPE,
    transporterOptions: { fetchImplementation, timeout: requestTimeoutMs },
  });

  async function postMessage(message: PushMessage): Promise<PushResult> {
    const { token } = await authClient.getAccessToken();
    if (!token) throw new Error('The OAuth response has no access_token');

    const fields = buildFcmPayload(message).message;
    const ttlSeconds = Math.max(0, Math.ceil((message.expiresAtMs - clock.now()) / SECOND_MS));
    const payload = { message: { ...fields, android: { ...fields.android, ttl: `${ttlSeconds}s` } } };
    const response = await client.postJson(path, { authorization: `Bearer ${token}` }, payload);
    return toPushResult(response, clock.now());
  }

  return { sendMessage: (message) => postMessage(message).catch(toConnectionFailure), close: client.close };
}

function toPushResult(response: PushResponse, nowMs: number): PushResult {
  const { statusCode } = response;
  if (statusCode === 200) return { status: 'delivered' };

  const error = parseJson(response.body, errorBodySchema)?.error;
  const errorCode = error?.details.find((detail) => detail.errorCode !== undefined)?.errorCode;
  const reason = errorCode ?? error?.status ?? `HTTP ${statusCode}`;
  // The status alone does not mark a dead token: a wrong project id gives 404 too.
  if (errorCode === 'UNREGISTERED') return { status: 'dead-token', invalidatedAtMs: null };

  const retryAfterMs = parseRetryAfterMs(String(response.headers['retry-after'] ?? ''), nowMs);
  if (statusCode === 429)
    return { status: 'retry', reason, retryAfterMs: retryAfterMs ?? DEFAULT_QUOTA_DELAY_MS };
  if (statusCode >= 500) {
    return { status: 'retry', reason, retryAfterMs: Math.max(MIN_RETRY_DELAY_MS, retryAfterMs ?? 0) };
  }
  return { status: 'rejected', reason };
}
