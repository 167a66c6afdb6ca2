import { once } from 'node:events';
import { createServer } from 'node:net';

import { describe, expect, onTestFinished, test } from 'vitest';

import { startApnsServer } from '../../dev/push-servers/apns-server.ts';
import { startTcpProxy } from '../support/tcp-proxy.ts';
import { setUpTestDatabase } from '../support/test-database.ts';
import { startFastPortal, startTestProcess, UPCOMING_SEASON } from '../support/test-process.ts';

const { databaseUrl } = await setUpTestDatabase();

const EVENING_SHIFT = { id: 'evening', date: UPCOMING_SEASON.startDate, label: 'Abend' };

/** Starts a portal simulator, an APNs server and the production entry, all on loopback. */
async function startTestServer(environment = {}) {
  const { festival, portal } = await startFastPortal();
  const apns = await startApnsServer();
  onTestFinished(() => apns.close());

  const server = await startTestProcess({
    databaseUrl,
    festival,
    environment: { ...apns.environment, ...environment },
  });
  return { server, apns, portal, api: server.api };
}

async function addUserWithAlert(api) {
  const user = await api.createUser();
  await user.registerDevice({ pushToken: 'ab12' });
  await user.saveAlert({ tentIds: ['tent-a'], slots: ['evening'] });
  return user;
}

test('delivers a push through the real APNs gateway when a matching table opens', async () => {
  const { api, apns, portal } = await startTestServer();
  await addUserWithAlert(api);

  portal.openArea(EVENING_SHIFT, { id: 1, label: 'Galerie' });

  await expect.poll(() => apns.pushes).toHaveLength(1);
  await expect.poll(async () => (await api.getFeed()).listings).toHaveLength(1);
  const [listing] = (await api.getFeed()).listings;
  expect(apns.pushes[0]).toMatchObject({
    pushToken: 'ab12',
    payload: { aps: { alert: { title: 'Table free: Tent A' } }, body: { listingId: listing.id } },
  });
});

test('delivers a test notification through the real APNs gateway', async () => {
  const { api, apns } = await startTestServer();
  const user = await addUserWithAlert(api);

  await user.sendRequest('POST', '/v1/devices/test-notification');

  await expect.poll(() => apns.pushes).toMatchObject([{ pushToken: 'ab12' }]);
});

test('serves metrics on their own listener only', async () => {
  const { server, api } = await startTestServer({ METRICS_PORT: '0' });
  const { metricsUrl } = server.logLines.map((line) => JSON.parse(line)).find((entry) => entry.metricsUrl);

  const { status } = await api.sendRequest('GET', '/metrics');

  const metricsText = await (await fetch(`${metricsUrl}/metrics`)).text();
  expect(status).toBe(404);
  expect(metricsText).toContain('festival_http_problems_total{code="not_found"} 1');
});

describe('shutdown', () => {
  test('ends the event streams and exits with 0 on SIGTERM', async () => {
    const { server, api } = await startTestServer();
    const stream = await api.openEventStream();

    const exitCode = await server.stop('SIGTERM');

    expect([exitCode, await stream.completion]).toEqual([0, 'ended']);
  });

  test('finishes a delivery in progress although SIGINT arrives twice, as under npm start', async () => {
    const { server, api, apns } = await startTestServer();
    const user = await addUserWithAlert(api);
    const [request, reply] = [Promise.withResolvers(), Promise.withResolvers()];
    apns.respondWith(() => {
      request.resolve();
      return reply.promise;
    });
    await user.sendRequest('POST', '/v1/devices/test-notification');
    await request.promise;

    process.kill(server.pid, 'SIGINT');
    await expect.poll(() => server.logLines.join()).toContain('Server stopping');
    const exitCode = server.stop('SIGINT');
    reply.resolve(null);

    expect(await exitCode).toBe(0);
  });
});

describe('exits with one line', () => {
  test('for a bad variable', async () => {
    await expect(startTestServer({ SESSION_SECRET: 'short' })).rejects.toThrow(
      /^Server exited with code 1: Invalid configuration: SESSION_SECRET must have at least 32 .*\n$/,
    );
  });

  test('for a missing key file', async () => {
    await expect(startTestServer({ APNS_KEY_FILE: 'missing.p8' })).rejects.toThrow(
      /^Server exited with code 1: .*APNS_KEY_FILE missing\.p8.*\n$/,
    );
  });

  test('for an unreachable database', async () => {
    const proxy = await startTcpProxy(databaseUrl);
    proxy.disconnect();

    await expect(startTestServer({ DATABASE_URL: proxy.url })).rejects.toThrow(
      /^Server exited with code 1: Cannot use PostgreSQL \(.+\)\. Start it, or correct DATABASE_URL\.\n$/,
    );
  });

  test('for a port that is in use', async () => {
    const listener = createServer();
    await once(listener.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void listener.close());

    await expect(startTestServer({ PORT: String(listener.address().port) })).rejects.toThrow(
      /^Server exited with code 1: Cannot listen on HOST 127\.0\.0\.1, PORT \d+: .*EADDRINUSE.*\n$/,
    );
  });
});
