import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@festival-tables/domain';
import { TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import { expect, onTestFinished, test } from 'vitest';

import { createManualClock } from '../../dev/manual-clock.ts';
import { createUser } from '../../src/sessions/user-queries.ts';
import { startUserRetention } from '../../src/sessions/user-retention.ts';
import { buildAlertUpload } from '../support/api-client.ts';
import { createSilentLogger } from '../support/silent-logger.ts';
import { setUpTestDatabase } from '../support/test-database.ts';

const { database } = await setUpTestDatabase();

async function addUser({ inactiveDayCount, hasDevice = false, alert = null }) {
  const { userId } = await createUser(database, TEST_NOW_MS - inactiveDayCount * DAY_MS);
  if (hasDevice) {
    await database
      .insertInto('devices')
      .values({ userId, pushToken: userId, platform: 'ios', language: 'en', registeredAt: new Date(0) })
      .execute();
  }
  if (alert) {
    await database
      .insertInto('alerts')
      .values({ userId, id: randomUUID(), ...buildAlertUpload(alert) })
      .execute();
  }
}

async function countUsersAfterRetention() {
  const clock = createManualClock(TEST_NOW_MS);
  onTestFinished(startUserRetention({ database, clock, logger: createSilentLogger() }).stop);
  await expect.poll(clock.getNextWakeTime).not.toBe(Infinity);
  return (await database.selectFrom('users').select('id').execute()).length;
}

test.each([
  ['no data', {}],
  ['an enabled alert and no device', { alert: { enabled: true } }],
  ['a device and no alert', { hasDevice: true }],
  ['a device and a paused alert', { hasDevice: true, alert: { enabled: false } }],
])('deletes a user with %s after 91 inactive days', async (_description, options) => {
  await addUser({ inactiveDayCount: 91, ...options });

  expect(await countUsersAfterRetention()).toBe(0);
});

test('keeps a user after 90 inactive days', async () => {
  await addUser({ inactiveDayCount: 90 });

  expect(await countUsersAfterRetention()).toBe(1);
});

test('never deletes a user with an enabled alert and a device', async () => {
  await addUser({ inactiveDayCount: 1000, hasDevice: true, alert: { enabled: true } });

  expect(await countUsersAfterRetention()).toBe(1);
});

test('deletes more than one batch in one run', async () => {
  const ids = Array.from({ length: 1500 }, () => randomUUID());
  await database
    .insertInto('users')
    .values(ids.map((id) => ({ id, refreshTokenHash: id, lastActiveAt: new Date(0) })))
    .execute();

  expect(await countUsersAfterRetention()).toBe(0);
});
