import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import type { IncomingHttpHeaders } from 'node:http2';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { HOUR_MS, SECOND_MS } from '@festival-tables/domain';
import { jwtVerify } from 'jose';

import { type Clock, createSystemClock } from '../../src/clock.ts';
import {
  type LoopbackPushServer,
  type LoopbackPushServerOptions,
  MAX_PAYLOAD_BYTES,
  type PushReply,
  type ReceivedPush,
  startLoopbackPushServer,
} from './loopback-push-server.ts';

const KEY_ID = 'KEYID12345';
const TEAM_ID = 'TEAMID1234';
const TOPIC = 'example.festivaltables';
const MAX_COLLAPSE_ID_BYTES = 64;

export interface ApnsServer extends LoopbackPushServer {
  /** The options of `createApnsGateway`, without `clock`. */
  gatewayOptions: { origin: string; privateKey: KeyObject; keyId: string; teamId: string; topic: string };
  /** The `APNS_*` variables that point a server process here. */
  environment: Record<string, string>;
}

/** Starts an APNs stand-in with a new signing key. `clock` decides whether a provider token has expired. */
export async function startApnsServer({
  clock = createSystemClock(),
  ...options
}: LoopbackPushServerOptions & { clock?: Clock } = {}): Promise<ApnsServer> {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const issueTimes = new Map<string, number | null>();

  async function parseRequest(headers: IncomingHttpHeaders, body: string): Promise<ReceivedPush | PushReply> {
    const jwt = headers.authorization?.match(/^bearer (.+)$/)?.[1];
    if (jwt === undefined) return buildApnsError(403, 'MissingProviderToken');
    if (!issueTimes.has(jwt)) issueTimes.set(jwt, await verifyProviderToken(jwt, publicKey));
    const issuedAtMs = issueTimes.get(jwt) ?? null;
    if (issuedAtMs === null) return buildApnsError(403, 'InvalidProviderToken');
    if (clock.now() - issuedAtMs > HOUR_MS) return buildApnsError(403, 'ExpiredProviderToken');
    return parseNotification(headers, body);
  }

  // With token authentication, APNs allows one stream until it has seen a valid token.
  const server = await startLoopbackPushServer(
    { initialStreamLimit: 1, streamLimit: 1000, parseRequest, successReply: { statusCode: 200 } },
    options,
  );
  const keyDirectory = await mkdtemp(join(tmpdir(), 'apns-key-'));
  const keyFile = join(keyDirectory, 'key.p8');
  await writeFile(keyFile, privateKey.export({ type: 'pkcs8', format: 'pem' }));

  return {
    ...server,
    gatewayOptions: { origin: server.origin, privateKey, keyId: KEY_ID, teamId: TEAM_ID, topic: TOPIC },
    environment: {
      APNS_ORIGIN: server.origin,
      APNS_KEY_FILE: keyFile,
      APNS_KEY_ID: KEY_ID,
      APNS_TEAM_ID: TEAM_ID,
      APNS_TOPIC: TOPIC,
    },
    async close() {
      await server.close();
      await rm(keyDirectory, { recursive: true, force: true });
    },
  };
}

export function buildApnsError(statusCode: number, reason: string, timestamp?: number): PushReply {
  return { statusCode, body: { reason, timestamp } };
}

/** Returns when the token was issued, or null for an invalid token. */
async function verifyProviderToken(jwt: string, publicKey: KeyObject): Promise<number | null> {
  const result = await jwtVerify(jwt, publicKey, { algorithms: ['ES256'], issuer: TEAM_ID }).catch(
    () => null,
  );
  if (result?.protectedHeader.kid !== KEY_ID || result.payload.iat === undefined) return null;
  return result.payload.iat * SECOND_MS;
}

function parseNotification(headers: IncomingHttpHeaders, body: string): ReceivedPush | PushReply {
  const pushToken = headers[':path']?.match(/^\/3\/device\/([^/?]+)$/)?.[1];
  const collapseId = String(headers['apns-collapse-id'] ?? '');
  if (headers[':method'] !== 'POST') return buildApnsError(405, 'MethodNotAllowed');
  if (pushToken === undefined) return buildApnsError(404, 'BadPath');
  if (headers['apns-topic'] !== TOPIC) return buildApnsError(400, 'TopicDisallowed');
  if (headers['apns-push-type'] !== 'alert') return buildApnsError(400, 'InvalidPushType');
  if (!/^\d+$/.test(String(headers['apns-expiration']))) return buildApnsError(400, 'BadExpirationDate');
  if (Buffer.byteLength(collapseId) > MAX_COLLAPSE_ID_BYTES) return buildApnsError(400, 'BadCollapseId');
  if (body === '') return buildApnsError(400, 'PayloadEmpty');
  if (Buffer.byteLength(body) > MAX_PAYLOAD_BYTES) return buildApnsError(413, 'PayloadTooLarge');
  return { pushToken, collapseId, headers, payload: JSON.parse(body) };
}
