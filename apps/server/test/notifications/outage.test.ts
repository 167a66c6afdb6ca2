import { expect, test } from 'vitest';

import { startTcpProxy } from '../support/tcp-proxy.ts';
import { setUpTestDatabase } from '../support/test-database.ts';
import { startNotificationFixture } from './notification-fixture.ts';

const testDatabase = await setUpTestDatabase();

/** Starts an instance whose queue reaches the database through a proxy. */
async function startProxiedInstance() {
  const proxy = await startTcpProxy(testDatabase.databaseUrl);
  const fixture = await startNotificationFixture({ ...testDatabase, databaseUrl: proxy.url });
  await fixture.createAlert();
  return { proxy, fixture };
}

test('delivers a job that was enqueued while its queue had no database', async () => {
  const { proxy, fixture } = await startProxiedInstance();
  await fixture.openListings([{ id: 'before' }]);
  await fixture.waitForDelivery();
  proxy.disconnect();
  await fixture.openListings([{ id: 'during' }]);

  proxy.restore();

  expect(await fixture.waitForDelivery()).toHaveLength(2);
});

test('another instance repeats the message of a worker that stopped its heartbeat', async () => {
  const { proxy, fixture } = await startProxiedInstance();
  const hangingResult = Promise.withResolvers();
  fixture.ios.respondWith(() => hangingResult.promise);
  await fixture.openListings();
  await expect.poll(() => fixture.ios.attempts).toHaveLength(1);

  proxy.disconnect();
  const survivor = await startNotificationFixture(testDatabase);

  expect(await survivor.waitForDelivery()).toEqual(fixture.ios.attempts);
  proxy.restore();
  hangingResult.resolve({ status: 'delivered' });
});
