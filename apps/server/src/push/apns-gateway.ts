import type { KeyObject } from 'node:crypto';

import { MINUTE_MS, parseJson, SECOND_MS } from '@festival-tables/domain';
import { SignJWT } from 'jose';
import { z } from 'zod';

import type { Clock } from '../clock.ts';
import {
  createPushClient,
  DEFAULT_REQUEST_TIMEOUT_MS,
  type PushResponse,
  toConnectionFailure,
} from './push-client.ts';
import type { PushGateway, PushMessage, PushResult } from './push-gateway.ts';
import { buildApnsPayload } from './push-payload.ts';

// APNs refuses a token older than 60 minutes, and a renewal within 20 minutes.
const PROVIDER_TOKEN_LIFETIME_MS = 40 * MINUTE_MS;
const EXPIRED_TOKEN_REASON = 'ExpiredProviderToken';

const errorBodySchema = z.object({ reason: z.string().max(100), timestamp: z.number().optional() });

interface ApnsGatewayOptions {
  origin: string;
  privateKey: KeyObject;
  keyId: string;
  teamId: string;
  /** The app's bundle id. */
  topic: string;
  clock: Clock;
  requestTimeoutMs?: number;
}

interface ProviderToken {
  /** A promise, so that concurrent messages share one signature. */
  jwt: Promise<string>;
  renewAtMs: number;
}

export function createApnsGateway({
  origin,
  privateKey,
  keyId,
  teamId,
  topic,
  clock,
  requestTimeoutMs = DEFAULT_REQUEST_TIMEOUT_MS,
}: ApnsGatewayOptions): PushGateway {
  const client = createPushClient(origin, requestTimeoutMs);
  let providerToken: ProviderToken | null = null;

  function getProviderToken(): ProviderToken {
    const nowMs = clock.now();
    if (providerToken === null || nowMs >= providerToken.renewAtMs) {
      const jwt = new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: keyId })
        .setIssuer(teamId)
        .setIssuedAt(new Date(nowMs))
        .sign(privateKey);
      providerToken = { jwt, renewAtMs: nowMs + PROVIDER_TOKEN_LIFETIME_MS };
    }
    return providerToken;
  }

  async function postMessage(message: PushMessage): Promise<PushResult> {
    const usedToken = getProviderToken();
    const headers = {
      authorization: `bearer ${await usedToken.jwt}`,
      'apns-topic': topic,
      'apns-push-type': 'alert',
      'apns-priority': '10',
      'apns-expiration': String(Math.floor(message.expiresAtMs / SECOND_MS)),
      'apns-collapse-id': message.collapseId,
    };
    const path = `/3/device/${encodeURIComponent(message.to)}`;
    const result = toPushResult(await client.postJson(path, headers, buildApnsPayload(message)));

    if (result.status === 'retry' && result.reason === EXPIRED_TOKEN_REASON) usedToken.renewAtMs = 0;
    return result;
  }

  return { sendMessage: (message) => postMessage(message).catch(toConnectionFailure), close: client.close };
}

function toPushResult(response: PushResponse): PushResult {
  const { statusCode } = response;
  if (statusCode === 200) return { status: 'delivered' };

  const errorBody = parseJson(response.body, errorBodySchema);
  const reason = errorBody?.reason ?? `HTTP ${statusCode}`;
  if (statusCode === 410) return { status: 'dead-token', invalidatedAtMs: errorBody?.timestamp ?? null };
  if (statusCode === 429 || statusCode >= 500 || reason === EXPIRED_TOKEN_REASON) {
    return { status: 'retry', reason, retryAfterMs: 0 };
  }
  // BadDeviceToken ends here and keeps its token: APNs also gives it for a token of the other environment.
  return { status: 'rejected', reason };
}
