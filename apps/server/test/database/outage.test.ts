import { TEST_NOW } from '@festival-tables/domain/test/builders';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createManualClock } from '../../dev/manual-clock.ts';
import { startChannelListener } from '../../src/database/channel-listener.ts';
import { isDatabaseOutage } from '../../src/database/database-outage.ts';
import { createDatabase, pingDatabase } from '../../src/database/database.ts';
import { buildListingRow } from '../support/builders.ts';
import { createSilentLogger } from '../support/silent-logger.ts';
import { startTcpProxy } from '../support/tcp-proxy.ts';
import { startTestApi } from '../support/test-api.ts';
import { setUpTestDatabase } from '../support/test-database.ts';

const { database, databaseUrl } = await setUpTestDatabase();

const QUERY_TIMEOUT_MS = 2000;

async function startApiBehindProxy() {
  const proxy = await startTcpProxy(databaseUrl);
  const api = await startTestApi(proxy.url, { queryTimeoutMs: QUERY_TIMEOUT_MS });
  return { proxy, api, user: await api.createUser() };
}

async function connectThroughProxy() {
  const proxy = await startTcpProxy(databaseUrl);
  const proxiedDatabase = createDatabase(proxy.url, createSilentLogger(), QUERY_TIMEOUT_MS);
  onTestFinished(() => proxiedDatabase.destroy());
  await pingDatabase(proxiedDatabase);
  return { proxy, proxiedDatabase };
}

describe('while the database is unreachable', () => {
  test('the feed is the last snapshot with its true age', async () => {
    await database.insertInto('listings').values(buildListingRow()).execute();
    const { proxy, api } = await startApiBehindProxy();

    proxy.disconnect();
    api.clock.advanceBy(30_000);
    await expect.poll(() => api.logLines.join()).toContain('refresh feed');

    const { body, headers } = await api.sendRequest('GET', '/v1/feed');
    expect(body).toMatchObject({ generatedAt: TEST_NOW, counts: { free: 1 } });
    expect(headers.get('date')).toBe('Sat, 19 Sep 2026 07:41:30 GMT');
  });

  test.each(['disconnect', 'hang'])('a write gets 503 with Retry-After (%s)', async (fault) => {
    const { proxy, user } = await startApiBehindProxy();

    proxy[fault]();
    const { body, headers } = await user.saveAlert();
    proxy.disconnect();

    expect(body).toMatchObject({ status: 503, code: 'database_unavailable' });
    expect(headers.get('retry-after')).toBe('5');
  });

  test('a refresh gets 503 and not 401, so the phone keeps its session', async () => {
    const { proxy, api, user } = await startApiBehindProxy();

    proxy.disconnect();
    const body = { refreshToken: user.refreshToken };

    expect((await api.sendRequest('POST', '/v1/session/refresh', { body })).status).toBe(503);
  });

  test('the process is live but not ready', async () => {
    const { proxy, api } = await startApiBehindProxy();

    proxy.disconnect();

    expect((await api.sendRequest('GET', '/healthz')).status).toBe(200);
    expect((await api.sendRequest('GET', '/readyz')).status).toBe(503);
  });
});

describe('after an outage', () => {
  test('the server is ready and accepts writes', async () => {
    const { proxy, api, user } = await startApiBehindProxy();
    proxy.disconnect();
    await user.saveAlert();

    proxy.restore();

    await expect.poll(async () => (await api.sendRequest('GET', '/readyz')).status).toBe(200);
    expect((await user.saveAlert()).status).toBe(200);
  });

  test('the feed has the changes that it missed', async () => {
    const { proxy, api } = await startApiBehindProxy();
    proxy.disconnect();
    await database.insertInto('listings').values(buildListingRow()).execute();

    proxy.restore();

    await expect
      .poll(async () => {
        api.clock.advanceBy(1000);
        return (await api.getFeed()).counts.free;
      })
      .toBe(1);
  });

  test.each(['disconnect', 'hang'])('a channel listener connects again (%s)', async (fault) => {
    const proxy = await startTcpProxy(databaseUrl);
    const clock = createManualClock(0);
    let callCount = 0;
    const listener = startChannelListener({
      databaseUrl: proxy.url,
      channel: 'test',
      clock,
      logger: createSilentLogger(),
      onNotification: () => callCount++,
    });
    onTestFinished(listener.stop);
    await expect.poll(() => callCount).toBe(1);

    proxy[fault]();
    proxy.restore();
    await expect
      .poll(() => {
        clock.advanceBy(1000);
        return callCount;
      })
      .toBe(2);
    await sql`notify test`.execute(database);

    await expect.poll(() => callCount).toBe(3);
  });
});

describe('the connection pool', () => {
  test('survives a connection that breaks in the middle of a transaction', async () => {
    const { proxy, proxiedDatabase } = await connectThroughProxy();

    const error = await proxiedDatabase
      .transaction()
      .execute(async (transaction) => {
        proxy.disconnect();
        await pingDatabase(transaction);
      })
      .catch((reason) => reason);

    expect(isDatabaseOutage(error)).toBe(true);
  });

  test('leaves no query running in PostgreSQL after its timeout', async () => {
    const shortTimeoutDatabase = createDatabase(databaseUrl, createSilentLogger(), QUERY_TIMEOUT_MS);
    onTestFinished(() => shortTimeoutDatabase.destroy());
    const runningQueries = sql`
      select pid from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'
    `;

    await expect(sql`select pg_sleep(60)`.execute(shortTimeoutDatabase)).rejects.toSatisfy(isDatabaseOutage);

    await expect.poll(async () => (await runningQueries.execute(database)).rows).toEqual([]);
  });

  test('discards a connection that hangs', async () => {
    const { proxy, proxiedDatabase } = await connectThroughProxy();
    proxy.hang();
    await expect(pingDatabase(proxiedDatabase)).rejects.toThrow('Query read timeout');

    proxy.restore();

    await expect.poll(() => pingDatabase(proxiedDatabase).then(() => 'answered')).toBe('answered');
  });
});

test('a wrong query is not an outage', async () => {
  const error = await sql`select * from missing_table`.execute(database).catch((reason) => reason);

  expect(isDatabaseOutage(error)).toBe(false);
});
