import { listSeasonDates } from '@festival-tables/domain';
import { onTestFinished } from 'vitest';

import { startApnsServer } from '../../dev/push-servers/apns-server.ts';
import { insertAlerts, insertUsers } from '../../dev/seed-accounts.ts';
import { startFastPortal, startTestProcess, UPCOMING_SEASON } from '../support/test-process.ts';

/** `npm run test:faults` runs these tests at full length, and holds them to the documented recovery time. */
const IS_FULL_RUN = process.env.FAULT_TEST_LENGTH === 'full';
export const KILL_COUNT = IS_FULL_RUN ? 50 : 2;
export const OUTAGE_DURATION_MS = IS_FULL_RUN ? 30_000 : 2000;
export const RECOVERY = { timeout: IS_FULL_RUN ? 15_000 : 50_000 };

const SEASON_DATES = listSeasonDates(UPCOMING_SEASON);

/** Server processes on one database and one APNs server. Each has its own portal, which shows who polls. */
export async function startDeployment({ database, databaseUrl }) {
  const apns = await startApnsServer();
  onTestFinished(() => apns.close());
  const portals = [];
  const shifts = [];

  async function startInstance(instanceDatabaseUrl = databaseUrl) {
    const { festival, requests, portal } = await startFastPortal();
    portals.push(portal);
    portal.setShifts(shifts);
    const options = { databaseUrl: instanceDatabaseUrl, festival, environment: apns.environment };
    return { ...(await startTestProcess(options)), requests };
  }

  /** Opens a table in a new shift, and returns that shift's id. */
  function openTable() {
    const date = SEASON_DATES[shifts.length % SEASON_DATES.length];
    shifts.push({ id: `shift-${shifts.length}`, date, label: 'Abend', areas: [{ id: 1, label: 'Galerie' }] });
    for (const portal of portals) portal.setShifts(shifts);
    return shifts.at(-1).id;
  }

  /** Replaces all users with new ones whose alert matches every table, and returns their push tokens. */
  async function replaceUsers(userCount) {
    await database.deleteFrom('users').execute();
    const userIds = await insertUsers(database, userCount, { nowMs: Date.now() });
    await insertAlerts(database, userIds, [{ tentIds: ['tent-a'] }]);
    return userIds;
  }

  return { apns, startInstance, openTable, replaceUsers };
}
