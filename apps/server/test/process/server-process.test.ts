import { once } from 'node:events';
import { createServer } from 'node:net';

import { describe, expect, onTestFinished, test } from 'vitest';

import { buildUpcomingSeason, startServerProcess } from '../../benchmarks/support/server-process.ts';
import { startApnsServer } from '../../dev/push-servers/apns-server.ts';
import { startPortalSimulator } from '../../dev/simulator/portal-simulator.ts';
import { createSystemClock } from '../../src/clock.ts';
import { createApiClient } from '../support/api-client.ts';
import { buildFestival, buildFestivalTent } from '../support/builders.ts';
import { startDatabaseProxy } from '../support/database-proxy.ts';
import { setUpTestDatabase } from '../support/test-database.ts';

const { databaseUrl } = await setUpTestDatabase();

const season = buildUpcomingSeason();
const EVENING_SHIFT = { id: 'evening', date: season.startDate, label: 'Abend' };

/** Starts a portal simulator, an APNs server and the production entry, all on loopback. */
async function startTestServer(environment = {}) {
  const simulator = await startPortalSimulator({
    clock: createSystemClock(),
    festival: buildFestival({
      season,
      tents: [buildFestivalTent()],
      indexIntervalMs: 500,
      rateLimits: { 'festzelt-api': { minIntervalMs: 50, scope: 'shared' } },
    }),
  });
  onTestFinished(() => simulator.close());
  const apns = await startApnsServer();
  onTestFinished(() => apns.close());

  const server = await startServerProcess({
    databaseUrl,
    festival: simulator.festival,
    environment: { ...apns.environment, ...environment },
  });
  onTestFinished(() => server.stop('SIGKILL'));
  return { server, apns, portal: simulator.getPortal('tent-a'), api: createApiClient(server.url) };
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

test('recovers by itself from a database outage', async () => {
  const proxy = await startDatabaseProxy(databaseUrl);
  const { api, apns, portal } = await startTestServer({ DATABASE_URL: proxy.url });
  await addUserWithAlert(api);
  proxy.disconnect();
  expect((await api.sendRequest('GET', '/readyz')).status).toBe(503);
  portal.openArea(EVENING_SHIFT, { id: 1, label: 'Galerie' });

  proxy.restore();

  await expect.poll(() => apns.pushes).toHaveLength(1);
  await expect.poll(async () => (await api.getFeed()).counts.free).toBe(1);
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
    const proxy = await startDatabaseProxy(databaseUrl);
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
