import { randomUUID } from 'node:crypto';

import { listSeasonDates } from '@festival-tables/domain';
import { buildCriteria } from '@festival-tables/domain/test/builders';
import { onTestFinished } from 'vitest';

import { buildUpcomingSeason, startServerProcess } from '../../benchmarks/support/server-process.ts';
import { startApnsServer } from '../../dev/push-servers/apns-server.ts';
import { startPortalSimulator } from '../../dev/simulator/portal-simulator.ts';
import { createSystemClock } from '../../src/clock.ts';
import { createApiClient } from '../support/api-client.ts';
import { buildFestival } from '../support/builders.ts';

/** `npm run test:faults` runs these tests at full length, and holds them to the documented recovery time. */
const IS_FULL_RUN = process.env.FAULT_TEST_LENGTH === 'full';
export const KILL_COUNT = IS_FULL_RUN ? 50 : 2;
export const OUTAGE_DURATION_MS = IS_FULL_RUN ? 30_000 : 2000;
export const RECOVERY = { timeout: IS_FULL_RUN ? 15_000 : 50_000 };

const season = buildUpcomingSeason();
const SEASON_DATES = listSeasonDates(season);

/** Server processes on one database and one APNs server. Each has its own portal, which shows who polls. */
export async function startDeployment({ database, databaseUrl }) {
  const apns = await startApnsServer();
  onTestFinished(() => apns.close());
  const portals = [];
  const shifts = [];

  async function startInstance(instanceDatabaseUrl = databaseUrl) {
    const simulator = await startPortalSimulator({
      clock: createSystemClock(),
      festival: buildFestival({
        season,
        tents: buildFestival().tents.slice(0, 1),
        indexIntervalMs: 300,
        rateLimits: { 'festzelt-api': { minIntervalMs: 10, scope: 'shared' } },
      }),
    });
    onTestFinished(() => simulator.close());
    portals.push(simulator.getPortal('tent-a'));
    portals.at(-1).setShifts(shifts);

    const server = await startServerProcess({
      databaseUrl: instanceDatabaseUrl,
      festival: simulator.festival,
      environment: apns.environment,
    });
    onTestFinished(() => server.stop('SIGKILL'));
    return { ...server, requests: simulator.requests, api: createApiClient(server.url) };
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
    const now = new Date();
    const ids = Array.from({ length: userCount }, () => randomUUID());
    const criteria = buildCriteria({ tentIds: ['tent-a'] });
    await database.deleteFrom('users').execute();
    await database
      .insertInto('users')
      .values(ids.map((id) => ({ id, refreshTokenHash: id, lastActiveAt: now })))
      .execute();
    await database
      .insertInto('devices')
      .values(
        ids.map((id) => ({ userId: id, pushToken: id, platform: 'ios', language: 'en', registeredAt: now })),
      )
      .execute();
    await database
      .insertInto('alerts')
      .values(ids.map((id) => ({ ...criteria, userId: id, id, enabled: true })))
      .execute();
    return ids;
  }

  return { apns, startInstance, openTable, replaceUsers };
}
