import { TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import { expect, onTestFinished, test } from 'vitest';

import { createManualClock } from '../../dev/manual-clock.ts';
import { buildFcmError, startFcmServer } from '../../dev/push-servers/fcm-server.ts';
import { createFcmGateway } from '../../src/push/fcm-gateway.ts';
import { buildPushMessage, sendBurst } from './push-messages.ts';

async function startChannel({ serverOptions = {}, ...gatewayOverrides } = {}) {
  const clock = createManualClock(TEST_NOW_MS);
  const server = await startFcmServer(serverOptions);
  const gateway = createFcmGateway({ ...server.gatewayOptions, clock, ...gatewayOverrides });
  onTestFinished(async () => {
    await gateway.close();
    await server.close();
  });
  return { clock, server, gateway };
}

test('sends the payload that FCM and expo-notifications expect', async () => {
  const { server, gateway } = await startChannel();

  expect(await gateway.sendMessage(buildPushMessage())).toEqual({ status: 'delivered' });

  expect(server.pushes[0].payload).toEqual({
    message: {
      token: 'a1b2c3',
      notification: { title: 'Table free: Tent A', body: 'Sun 20 Sep · evening · instant' },
      data: { body: '{"listingId":"listing-1","groupKey":"group-1","openedAt":"2026-09-19T07:41:00.000Z"}' },
      android: { priority: 'HIGH', ttl: '900s', notification: { channel_id: 'tables', tag: 'collapse-1' } },
    },
  });
});

test('gives a late message only its remaining lifetime', async () => {
  const { clock, server, gateway } = await startChannel();
  clock.advanceBy(100_000);

  await gateway.sendMessage(buildPushMessage());

  expect(server.pushes[0].payload.message.android.ttl).toBe('800s');
});

test.each([
  [404, 'NOT_FOUND', 'UNREGISTERED', { status: 'dead-token', invalidatedAtMs: null }],
  [404, 'NOT_FOUND', undefined, { status: 'rejected', reason: 'NOT_FOUND' }],
  [400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', { status: 'rejected', reason: 'INVALID_ARGUMENT' }],
  [401, 'UNAUTHENTICATED', undefined, { status: 'rejected', reason: 'UNAUTHENTICATED' }],
  [403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH', { status: 'rejected', reason: 'SENDER_ID_MISMATCH' }],
  [429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED', { status: 'retry', retryAfterMs: 60_000 }],
  [503, 'UNAVAILABLE', 'UNAVAILABLE', { status: 'retry', retryAfterMs: 10_000 }],
])('maps %i %s with error code %s to its result', async (statusCode, status, errorCode, expectedResult) => {
  const { server, gateway } = await startChannel();
  server.respondWith(() => buildFcmError(statusCode, status, errorCode));

  expect(await gateway.sendMessage(buildPushMessage())).toMatchObject(expectedResult);
});

test.each([429, 503])('honors Retry-After on a %i', async (statusCode) => {
  const { server, gateway } = await startChannel();
  server.respondWith(() => ({ statusCode, headers: { 'retry-after': '25' } }));

  expect(await gateway.sendMessage(buildPushMessage())).toMatchObject({ retryAfterMs: 25_000 });
});

test('honors a Retry-After date', async () => {
  const { server, gateway } = await startChannel();
  server.respondWith(() => ({
    statusCode: 503,
    headers: { 'retry-after': 'Sat, 19 Sep 2026 07:41:25 GMT' },
  }));

  expect(await gateway.sendMessage(buildPushMessage())).toMatchObject({ retryAfterMs: 25_000 });
});

test("delivers a burst larger than a connection's stream limit", async () => {
  const { gateway } = await startChannel();

  expect(await sendBurst(gateway, 500)).toEqual({ delivered: 500 });
});

test('requests one access token for all messages', async () => {
  const { server, gateway } = await startChannel();

  await sendBurst(gateway, 20);
  await sendBurst(gateway, 20);

  expect(server.accessTokens.size).toBe(1);
});

test('renews an access token that is about to expire', async () => {
  const { server, gateway } = await startChannel({ serverOptions: { accessTokenLifetimeSeconds: 60 } });

  await sendBurst(gateway, 1);
  await sendBurst(gateway, 1);

  expect(server.accessTokens.size).toBe(2);
});

test('asks for a retry when the access token is refused', async () => {
  const refusal = { error: 'invalid_grant', error_description: 'Invalid JWT Signature.' };
  const { gateway } = await startChannel({
    fetchImplementation: () => Promise.resolve(Response.json(refusal, { status: 400 })),
  });

  expect(await gateway.sendMessage(buildPushMessage())).toMatchObject({
    status: 'retry',
    reason: expect.stringContaining('invalid_grant'),
  });
});
