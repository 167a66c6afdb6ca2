import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http2';

import { jwtVerify } from 'jose';
import { z } from 'zod';

import type { FcmServiceAccount } from '../../src/push/push-credentials.ts';
import {
  type LoopbackPushServer,
  MAX_PAYLOAD_BYTES,
  type PushReply,
  type ReceivedPush,
  startLoopbackPushServer,
} from './loopback-push-server.ts';

const PROJECT_ID = 'festival-tables';
const CLIENT_EMAIL = 'sender@festival-tables.example';
const TOKEN_AUDIENCE = 'https://oauth2.googleapis.com/token';
const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

// FCM refuses unknown fields and data values that are not strings.
const requestSchema = z.strictObject({
  message: z.strictObject({
    token: z.string().min(1),
    notification: z.strictObject({ title: z.string(), body: z.string() }),
    data: z.record(z.string(), z.string()),
    android: z.strictObject({
      priority: z.enum(['NORMAL', 'HIGH']),
      ttl: z.string().regex(/^\d+(\.\d+)?s$/),
      notification: z.strictObject({ channel_id: z.string(), tag: z.string() }),
    }),
  }),
});

interface FcmServer extends LoopbackPushServer {
  /** The options of `createFcmGateway`, without `clock`. The token request never leaves the process. */
  gatewayOptions: { origin: string; serviceAccount: FcmServiceAccount; fetchImplementation: typeof fetch };
  accessTokens: Set<string>;
}

/** Starts an FCM stand-in with a new service account. */
export async function startFcmServer({ accessTokenLifetimeSeconds = 3600 } = {}): Promise<FcmServer> {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessTokens = new Set<string>();

  async function issueAccessToken(_url: unknown, init?: RequestInit): Promise<Response> {
    const form = new URLSearchParams(await new Response(init?.body).text());
    const result = await jwtVerify(form.get('assertion') ?? '', publicKey, {
      algorithms: ['RS256'],
      issuer: CLIENT_EMAIL,
      audience: TOKEN_AUDIENCE,
    }).catch(() => null);
    if (result?.payload.scope !== MESSAGING_SCOPE) {
      return Response.json({ error: 'invalid_grant', error_description: 'Invalid JWT' }, { status: 400 });
    }

    const accessToken = randomUUID();
    accessTokens.add(accessToken);
    return Response.json({
      access_token: accessToken,
      expires_in: accessTokenLifetimeSeconds,
      token_type: 'Bearer',
    });
  }

  function parseRequest(headers: IncomingHttpHeaders, body: string): ReceivedPush | PushReply {
    const accessToken = headers.authorization?.match(/^Bearer (.+)$/)?.[1] ?? '';
    if (!accessTokens.has(accessToken)) return buildFcmError(401, 'UNAUTHENTICATED');
    if (headers[':path'] !== `/v1/projects/${PROJECT_ID}/messages:send`)
      return buildFcmError(404, 'NOT_FOUND');

    const payload = requestSchema.safeParse(JSON.parse(body)).data;
    if (!payload || Buffer.byteLength(body) - payload.message.token.length > MAX_PAYLOAD_BYTES) {
      return buildFcmError(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT');
    }
    const { token, android } = payload.message;
    return { pushToken: token, collapseId: android.notification.tag, headers, payload };
  }

  const server = await startLoopbackPushServer(
    {
      initialStreamLimit: 100,
      streamLimit: 100,
      parseRequest: (headers, body) => Promise.resolve(parseRequest(headers, body)),
      successReply: { statusCode: 200, body: { name: `projects/${PROJECT_ID}/messages/1` } },
    },
    {},
  );
  const serviceAccount = {
    project_id: PROJECT_ID,
    client_email: CLIENT_EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
  return {
    ...server,
    gatewayOptions: { origin: server.origin, serviceAccount, fetchImplementation: issueAccessToken },
    accessTokens,
  };
}

export function buildFcmError(statusCode: number, status: string, errorCode?: string): PushReply {
  const details = errorCode && [
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
  ];
  return { statusCode, body: { error: { code: statusCode, message: status, status, details } } };
}
