import { setTimeout } from 'node:timers/promises';

import { PROPERTY_SEED } from '@festival-tables/domain/test/arbitraries';
import { expect, test } from 'vitest';

import { createSeededRandom } from '../../dev/simulator/random.ts';
import { setUpTestDatabase } from '../support/test-database.ts';
import { KILL_COUNT, RECOVERY, startDeployment } from './deployment.ts';

const testDatabase = await setUpTestDatabase();

/** More than one delivery job's worth, so that a kill can fall between jobs as well as inside one. */
const USER_COUNT = 600;
const MAX_KILL_DELAY_MS = 60;

async function waitUntilAfterRead({ requests }, shiftId, delayMs) {
  await expect.poll(() => requests.some(({ entryId }) => entryId === shiftId), { interval: 1 }).toBe(true);
  await setTimeout(delayMs);
}

async function waitForPushes(listPushes, pushCount) {
  await expect.poll(() => listPushes().length, { interval: 1 }).toBeGreaterThan(pushCount);
}

test(
  'a SIGKILL between read and delivery loses no notification, and a repeat keeps its collapse id',
  { timeout: KILL_COUNT * 70_000 },
  async () => {
    const { apns, startInstance, openTable, replaceUsers } = await startDeployment(testDatabase);
    const random = createSeededRandom(PROPERTY_SEED);
    let instance = await startInstance();

    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
      const pushTokens = new Set(await replaceUsers(USER_COUNT));
      const listPushes = () => apns.pushes.filter(({ pushToken }) => pushTokens.has(pushToken));
      const shiftId = openTable();

      // Alternately shortly after the read, and once a random share of the devices has been notified.
      if (killIndex % 2 === 0) await waitUntilAfterRead(instance, shiftId, random() * MAX_KILL_DELAY_MS);
      else await waitForPushes(listPushes, random() * USER_COUNT);
      await instance.stop('SIGKILL');
      const restart = startInstance();

      await expect
        .poll(() => new Set(listPushes().map(({ pushToken }) => pushToken)).size, RECOVERY)
        .toBe(USER_COUNT);
      instance = await restart;
    }

    const distinctNotifications = new Set(
      apns.pushes.map(({ pushToken, collapseId }) => `${pushToken} ${collapseId}`),
    );
    expect(distinctNotifications.size).toBe(KILL_COUNT * USER_COUNT);
  },
);
