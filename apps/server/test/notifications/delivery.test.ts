import { HOUR_MS, MINUTE_MS } from '@festival-tables/domain';
import { TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';

import { insertAlerts, insertUsers } from '../../dev/seed-accounts.ts';
import { setUpTestDatabase } from '../support/test-database.ts';
import { buildSeparateListings, startNotificationFixture } from './notification-fixture.ts';

const DELIVERED = { status: 'delivered' };
const RETRY = { status: 'retry', reason: 'ServiceUnavailable', retryAfterMs: 0 };

const testDatabase = await setUpTestDatabase();
const { database } = testDatabase;

let fixture;
beforeEach(async () => {
  fixture = await startNotificationFixture(testDatabase);
});

function failFirstAttempt(pushToken) {
  const { ios } = fixture;
  ios.respondWith(({ to }) =>
    to === pushToken && ios.attempts.filter((attempt) => attempt.to === to).length === 1 ? RETRY : DELIVERED,
  );
}

test('splits 1,001 recipients into three jobs and delivers to each once', async () => {
  await insertAlerts(database, await insertUsers(database, 1001, { nowMs: 0 }), [{ tentIds: ['tent-a'] }]);

  const jobCount = await database.transaction().execute(async (transaction) => {
    await fixture.openListings([{}], transaction);
    return (await sql`select id from pgboss.job`.execute(transaction)).rows.length;
  });

  const pushTokens = (await fixture.waitForDelivery()).map(({ to }) => to);
  expect([jobCount, pushTokens.length, new Set(pushTokens).size]).toEqual([3, 1001, 1001]);
});

test('retries only the message that failed', async () => {
  await fixture.createAlert({ device: { pushToken: 'failing' } });
  await fixture.createAlert({ device: { pushToken: 'working' } });
  failFirstAttempt('failing');

  await fixture.openListings();

  expect(await fixture.waitForDelivery()).toMatchObject([{ to: 'working' }, { to: 'failing' }]);
});

test('a retry repeats the collapse id and the expiry', async () => {
  await fixture.createAlert({ device: { pushToken: 'failing' } });
  failFirstAttempt('failing');

  await fixture.openListings();

  expect(await fixture.waitForDelivery()).toEqual([fixture.ios.attempts[0]]);
});

test("waits at least the channel's retry delay", async () => {
  await fixture.createAlert();
  fixture.ios.respondWith(() => ({ ...RETRY, retryAfterMs: MINUTE_MS }));

  await fixture.openListings();

  await expect
    .poll(() => fixture.countRows("pgboss.job where start_after >= created_on + interval '60 seconds'"))
    .toBe(1);
});

test('drops and counts a message that has failed for 2 minutes', async () => {
  await fixture.createAlert();
  fixture.ios.respondWith(() => {
    fixture.clock.advanceBy(MINUTE_MS);
    return RETRY;
  });

  await fixture.openListings();
  await fixture.waitForDelivery();

  expect([fixture.ios.attempts.length, await fixture.getPushCount('dropped')]).toEqual([2, 1]);
});

test('drops and counts a message that waited past its expiry', async () => {
  await fixture.createAlert();

  await database.transaction().execute(async (transaction) => {
    await fixture.openListings([{}], transaction);
    fixture.clock.advanceBy(15 * MINUTE_MS);
  });
  await fixture.waitForDelivery();

  expect([fixture.ios.attempts.length, await fixture.getPushCount('dropped')]).toEqual([0, 1]);
});

test('a hanging channel does not delay the other', async () => {
  await fixture.createAlert({ device: { platform: 'ios' } });
  await fixture.createAlert({ device: { platform: 'android' } });
  const hangingResult = Promise.withResolvers();
  fixture.ios.respondWith(() => hangingResult.promise);

  await fixture.openListings(buildSeparateListings(5));

  await expect.poll(() => fixture.android.messages).toHaveLength(5);
  hangingResult.resolve(DELIVERED);
});

test('hanging retries do not delay a new notification', async () => {
  await fixture.createAlert({ device: { pushToken: 'failing' } });
  await fixture.createAlert({ device: { pushToken: 'working' }, tentIds: ['tent-b'] });
  const hangingResult = Promise.withResolvers();
  fixture.ios.respondWith(({ to }) => {
    if (to === 'working') return DELIVERED;
    return fixture.ios.attempts.length <= 5 ? RETRY : hangingResult.promise;
  });
  await fixture.openListings(buildSeparateListings(5));
  await expect.poll(() => fixture.ios.attempts.length).toBeGreaterThan(5);
  await expect.poll(() => fixture.countRows('pgboss.job where start_after > now()')).toBe(0);

  await fixture.openListings([{ id: 'new', tentId: 'tent-b' }]);

  await expect.poll(() => fixture.ios.messages).toMatchObject([{ to: 'working' }]);
  hangingResult.resolve(DELIVERED);
});

test.each([
  ['removes a dead token', { status: 'dead-token', invalidatedAtMs: null }, 0],
  [
    'removes a token invalidated after its registration',
    { status: 'dead-token', invalidatedAtMs: TEST_NOW_MS + 1 },
    0,
  ],
  [
    'keeps a token registered after its invalidation',
    { status: 'dead-token', invalidatedAtMs: TEST_NOW_MS - 1 },
    1,
  ],
  ['keeps the token of a rejected message', { status: 'rejected', reason: 'BadDeviceToken' }, 1],
])('%s', async (_description, result, expectedDeviceCount) => {
  await fixture.createAlert();
  fixture.ios.respondWith(() => result);

  await fixture.openListings();
  await fixture.waitForDelivery();

  expect(await fixture.countRows('devices')).toBe(expectedDeviceCount);
});

test('reports a reason for rejection once', async () => {
  await fixture.createAlert();
  fixture.ios.respondWith(() => ({ status: 'rejected', reason: 'InvalidProviderToken' }));

  await fixture.openListings(buildSeparateListings(3));
  await fixture.waitForDelivery();

  expect(fixture.reportedErrors).toEqual(['The ios push channel rejected a message: InvalidProviderToken']);
});

test('reports a lasting problem again after an hour', async () => {
  await fixture.createAlert();
  fixture.ios.respondWith(() => ({ status: 'rejected', reason: 'InvalidProviderToken' }));
  await fixture.openListings([{ id: 'first' }]);
  await fixture.waitForDelivery();

  fixture.clock.advanceBy(HOUR_MS);
  await fixture.openListings([{ id: 'second' }]);
  await fixture.waitForDelivery();

  expect(fixture.reportedErrors).toHaveLength(2);
});

test('measures the time from the read to the push', async () => {
  await fixture.createAlert();
  fixture.ios.respondWith(() => {
    fixture.clock.advanceBy(1500);
    return DELIVERED;
  });

  await fixture.openListings();
  await fixture.waitForDelivery();

  expect(await fixture.metrics.registry.metrics()).toContain(
    'festival_detection_to_push_seconds_sum{platform="ios"} 1.5',
  );
});

test('reports the depth of the queue', async () => {
  await fixture.createAlert();
  const hangingResult = Promise.withResolvers();
  fixture.ios.respondWith(() => hangingResult.promise);

  await fixture.openListings(buildSeparateListings(5));

  await fixture.advanceUntil(
    () => fixture.metrics.registry.metrics(),
    expect.stringContaining('festival_push_queue_depth{platform="ios"} 5'),
  );
  hangingResult.resolve(DELIVERED);
  expect(await fixture.waitForDelivery()).toHaveLength(5);
});

test('deletes a finished job, which holds push tokens, at the next maintenance', async () => {
  await fixture.createAlert();
  await fixture.openListings();
  await fixture.waitForDelivery();

  await expect
    .poll(async () => {
      await sql`update pgboss.queue set maintain_on = null`.execute(database);
      return fixture.countRows('pgboss.job');
    })
    .toBe(0);
});
