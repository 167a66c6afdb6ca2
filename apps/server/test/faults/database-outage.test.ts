import { setTimeout } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { startTcpProxy } from '../support/tcp-proxy.ts';
import { setUpTestDatabase } from '../support/test-database.ts';
import { OUTAGE_DURATION_MS, RECOVERY, startDeployment } from './deployment.ts';

const testDatabase = await setUpTestDatabase();

const PROBE_INTERVAL_MS = 500;

test.each(['disconnect', 'hang'])(
  'a server process degrades during a database %s and recovers by itself',
  { timeout: 180_000 },
  async (fault) => {
    const { apns, startInstance, openTable, replaceUsers } = await startDeployment(testDatabase);
    const proxy = await startTcpProxy(testDatabase.databaseUrl);
    const { api } = await startInstance(proxy.url);
    openTable();
    await expect.poll(async () => (await api.getFeed()).counts.free).toBe(1);
    await replaceUsers(1);

    proxy[fault]();
    const outageStartMs = Date.now();
    openTable();
    while (Date.now() < outageStartMs + OUTAGE_DURATION_MS) {
      const [feed, write, readiness] = await Promise.all([
        api.getFeed(),
        api.sendRequest('POST', '/v1/session'),
        api.sendRequest('GET', '/readyz'),
        setTimeout(PROBE_INTERVAL_MS),
      ]);
      expect([feed.counts.free, write.status, readiness.status]).toEqual([1, 503, 503]);
      expect(Date.parse(feed.generatedAt)).toBeLessThanOrEqual(outageStartMs);
    }
    proxy.restore();

    await expect.poll(async () => (await api.sendRequest('GET', '/readyz')).status, RECOVERY).toBe(200);
    await expect.poll(async () => (await api.getFeed()).counts.free, RECOVERY).toBe(2);
    await expect.poll(() => apns.pushes, RECOVERY).toHaveLength(1);
  },
);
