import { generateKeyPairSync } from 'node:crypto';

import { MINUTE_MS } from '@festival-tables/domain';
import { TEST_NOW, TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import { expect, onTestFinished, test } from 'vitest';

import { createManualClock } from '../../dev/manual-clock.ts';
import { buildApnsError, startApnsServer } from '../../dev/push-servers/apns-server.ts';
import { createApnsGateway } from '../../src/push/apns-gateway.ts';
import { buildPushMessage, sendBurst } from './push-messages.ts';

async function startChannel(gatewayOverrides = {}) {
  const clock = createManualClock(TEST_NOW_MS);
  const server = await startApnsServer({ clock });
  const gateway = createApnsGateway({ ...server.gatewayOptions, clock, ...gatewayOverrides });
  onTestFinished(async () => {
    await gateway.close();
    await server.close();
  });
  const countProviderTokens = () => new Set(server.pushes.map(({ headers }) => headers.authorization)).size;
  return { clock, server, gateway, countProviderTokens };
}

test('sends the headers and the payload that APNs and expo-notifications expect', async () => {
  const { server, gateway } = await startChannel();

  expect(await gateway.sendMessage(buildPushMessage())).toEqual({ status: 'delivered' });

  expect(server.pushes).toEqual([
    {
      pushToken: 'a1b2c3',
      collapseId: 'collapse-1',
      headers: expect.objectContaining({ 'apns-priority': '10', 'apns-expiration': '1789804560' }),
      payload: {
        aps: {
          alert: { title: 'Table free: Tent A', body: 'Sun 20 Sep · evening · instant' },
          sound: 'default',
          'interruption-level': 'time-sensitive',
        },
        body: { listingId: 'listing-1', groupKey: 'group-1', openedAt: TEST_NOW },
      },
    },
  ]);
});

test.each([
  [410, 'Unregistered', { status: 'dead-token', invalidatedAtMs: 1234 }],
  [400, 'BadDeviceToken', { status: 'rejected', reason: 'BadDeviceToken' }],
  [403, 'Forbidden', { status: 'rejected', reason: 'Forbidden' }],
  [413, 'PayloadTooLarge', { status: 'rejected', reason: 'PayloadTooLarge' }],
  [429, 'TooManyRequests', { status: 'retry', reason: 'TooManyRequests', retryAfterMs: 0 }],
  [503, 'Shutdown', { status: 'retry', reason: 'Shutdown', retryAfterMs: 0 }],
])('maps %i %s to its result', async (statusCode, reason, expectedResult) => {
  const { server, gateway } = await startChannel();
  server.respondWith(() => buildApnsError(statusCode, reason, 1234));

  expect(await gateway.sendMessage(buildPushMessage())).toEqual(expectedResult);
});

test('retries a server error that has no body', async () => {
  const { server, gateway } = await startChannel();
  server.respondWith(() => ({ statusCode: 502 }));

  expect(await gateway.sendMessage(buildPushMessage())).toMatchObject({
    status: 'retry',
    reason: 'HTTP 502',
  });
});

test('is rejected when it signs with another key', async () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const { gateway } = await startChannel({ privateKey });

  expect(await gateway.sendMessage(buildPushMessage())).toEqual({
    status: 'rejected',
    reason: 'InvalidProviderToken',
  });
});

test.each([
  ['keeps its provider token for 20 minutes', 20, 1],
  ['renews its provider token within 59 minutes', 59, 2],
])('%s', async (_description, minuteCount, expectedTokenCount) => {
  const { clock, gateway, countProviderTokens } = await startChannel();
  await sendBurst(gateway, 10);

  clock.advanceBy(minuteCount * MINUTE_MS);
  await sendBurst(gateway, 10);

  expect(countProviderTokens()).toBe(expectedTokenCount);
});

test('retries with a new provider token after ExpiredProviderToken', async () => {
  const { server, gateway } = await startChannel();
  await gateway.sendMessage(buildPushMessage());
  const expiredAuthorization = server.pushes[0].headers.authorization;
  server.respondWith(({ headers }) =>
    headers.authorization === expiredAuthorization ? buildApnsError(403, 'ExpiredProviderToken') : null,
  );

  expect([await sendBurst(gateway, 1), await sendBurst(gateway, 1)]).toEqual([
    { retry: 1 },
    { delivered: 1 },
  ]);
});

test('delivers a burst on new connections, which allow one stream at first', async () => {
  const { gateway } = await startChannel();

  expect(await sendBurst(gateway, 500)).toEqual({ delivered: 500 });
});
