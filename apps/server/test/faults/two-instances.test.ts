import { expect, test } from 'vitest';

import { startTcpProxy } from '../support/tcp-proxy.ts';
import { setUpTestDatabase } from '../support/test-database.ts';
import { RECOVERY, startDeployment } from './deployment.ts';

const testDatabase = await setUpTestDatabase();

/** The watcher reaches the database through `proxy`. One user has an alert. */
async function startTwoInstances() {
  const deployment = await startDeployment(testDatabase);
  await deployment.replaceUsers(1);
  const proxy = await startTcpProxy(testDatabase.databaseUrl);
  const watcher = await deployment.startInstance(proxy.url);
  await expect.poll(() => watcher.requests.length).toBeGreaterThan(0);
  return { ...deployment, proxy, watcher, standby: await deployment.startInstance() };
}

async function countFreeTables({ api }) {
  return (await api.getFeed()).counts.free;
}

async function waitForIndexReads({ requests }, readCount) {
  const countReads = () => requests.filter(({ kind }) => kind === 'index').length;
  const expectedCount = countReads() + readCount;
  await expect.poll(countReads, RECOVERY).toBeGreaterThanOrEqual(expectedCount);
}

test('one instance polls, and both serve what it read', async () => {
  const { openTable, watcher, standby } = await startTwoInstances();

  openTable();

  await expect.poll(() => Promise.all([watcher, standby].map(countFreeTables))).toEqual([1, 1]);
  await waitForIndexReads(watcher, 5);
  expect(standby.requests).toEqual([]);
});

test('the standby takes over from a killed watcher without repeating a notification', async () => {
  const { apns, openTable, watcher, standby } = await startTwoInstances();
  openTable();
  await expect.poll(() => apns.pushes).toHaveLength(1);

  await watcher.stop('SIGKILL');
  openTable();

  await expect.poll(() => countFreeTables(standby), RECOVERY).toBe(2);
  await waitForIndexReads(standby, 5);
  await expect.poll(() => new Set(apns.pushes.map(({ collapseId }) => collapseId)).size).toBe(2);
});

test('a watcher whose connections hang stops before the standby starts', async () => {
  const { proxy, watcher, standby } = await startTwoInstances();

  proxy.hang();

  await waitForIndexReads(standby, 5);
  expect(watcher.requests.at(-1).timeMs).toBeLessThan(standby.requests[0].timeMs);
});

test.each(['disconnect', 'hang'])('both feeds are current again after a %s of the watcher', async (fault) => {
  const { apns, openTable, proxy, watcher, standby } = await startTwoInstances();
  proxy[fault]();
  openTable();
  await expect.poll(() => countFreeTables(standby), RECOVERY).toBe(1);

  proxy.restore();

  await expect.poll(() => countFreeTables(watcher), RECOVERY).toBe(1);
  await expect.poll(() => apns.pushes).toHaveLength(1);
});
