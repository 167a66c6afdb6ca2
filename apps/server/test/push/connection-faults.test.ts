import { describe, expect, onTestFinished, test } from 'vitest';

import { startApnsServer } from '../../dev/push-servers/apns-server.ts';
import { startFcmServer } from '../../dev/push-servers/fcm-server.ts';
import { createSystemClock } from '../../src/clock.ts';
import { createApnsGateway } from '../../src/push/apns-gateway.ts';
import { createFcmGateway } from '../../src/push/fcm-gateway.ts';
import { startTcpProxy } from '../support/tcp-proxy.ts';
import { sendBurst } from './push-messages.ts';

describe.each([
  ['APNs', startApnsServer, createApnsGateway],
  ['FCM', startFcmServer, createFcmGateway],
])('%s', (_channel, startServer, createGateway) => {
  function openGateway(server, overrides) {
    const gateway = createGateway({ ...server.gatewayOptions, clock: createSystemClock(), ...overrides });
    onTestFinished(() => gateway.close());
    return gateway;
  }

  async function startChannel(gatewayOverrides = {}) {
    const server = await startServer();
    onTestFinished(() => server.close());
    return { server, gateway: openGateway(server, gatewayOverrides) };
  }

  test('delivers each message of a burst once across a GOAWAY', async () => {
    const { server, gateway } = await startChannel();
    let requestCount = 0;
    server.respondWith(() => {
      requestCount += 1;
      if (requestCount === 5) server.sendGoaway();
      return null;
    });

    expect(await sendBurst(gateway, 500)).toEqual({ delivered: 500 });
    expect(server.pushes).toHaveLength(500);
  });

  test('asks for a retry when the channel is down', async () => {
    const { server, gateway } = await startChannel();
    await server.close();

    expect(await sendBurst(gateway, 50)).toEqual({ retry: 50 });
  });

  test('asks for a retry when the connection drops during a request', async () => {
    const { server, gateway } = await startChannel();
    server.respondWith(() => server.close().then(() => null));

    expect(await sendBurst(gateway, 50)).toEqual({ retry: 50 });
  });

  test('times out when the channel hangs, also for messages that wait for a stream', async () => {
    const { server, gateway } = await startChannel({ requestTimeoutMs: 100 });
    server.respondWith(() => Promise.withResolvers().promise);

    expect(await sendBurst(gateway, 500)).toEqual({ retry: 500 });
  });

  test('delivers again after the channel has hung', async () => {
    const { server, gateway } = await startChannel({ requestTimeoutMs: 500 });
    server.respondWith(() => Promise.withResolvers().promise);
    await sendBurst(gateway, 50);

    server.respondWith(() => null);

    await expect.poll(() => sendBurst(gateway, 1)).toEqual({ delivered: 1 });
  });

  test('replaces a connection that the network has silently dropped', async () => {
    const { server } = await startChannel();
    const proxy = await startTcpProxy(server.origin);
    const gateway = openGateway(server, { origin: proxy.url, requestTimeoutMs: 500 });
    await expect.poll(() => sendBurst(gateway, 1)).toEqual({ delivered: 1 });

    proxy.hang();
    proxy.restore();

    await expect.poll(() => sendBurst(gateway, 1)).toEqual({ delivered: 1 });
  });
});
