import { DAY_MS } from '@festival-tables/domain';
import { TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import { expect, onTestFinished, test } from 'vitest';

import { createManualClock } from '../../dev/manual-clock.ts';
import { insertAlerts, insertUsers } from '../../dev/seed-accounts.ts';
import { startUserRetention } from '../../src/sessions/user-retention.ts';
import { createSilentLogger } from '../support/silent-logger.ts';
import { setUpTestDatabase } from '../support/test-database.ts';

const { database } = await setUpTestDatabase();

async function addUser({ inactiveDayCount, hasDevice = false, alert = null }) {
  const nowMs = TEST_NOW_MS - inactiveDayCount * DAY_MS;
  const userIds = await insertUsers(database, 1, { nowMs, device: hasDevice ? {} : null });
  if (alert) await insertAlerts(database, userIds, [{ tentIds: ['tent-a'], ...alert }]);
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
  await insertUsers(database, 1500, { nowMs: 0, device: null });

  expect(await countUsersAfterRetention()).toBe(0);
});
