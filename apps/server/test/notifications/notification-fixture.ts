import { listSeasonDates } from '@festival-tables/domain';
import { TEST_NOW_MS, TEST_SEASON } from '@festival-tables/domain/test/builders';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';

import { createManualClock } from '../../dev/manual-clock.ts';
import { insertAlerts, insertUsers } from '../../dev/seed-accounts.ts';
import { toListing } from '../../src/feed/listing-row.ts';
import { createMetrics } from '../../src/monitoring/metrics.ts';
import { startNotificationService } from '../../src/notifications/notification-service.ts';
import { buildFestival, buildFestivalTent, buildListingRow } from '../support/builders.ts';
import { createFakePushGateway } from '../support/fake-push-gateway.ts';
import { createSilentLogger } from '../support/silent-logger.ts';

/** Builds listings on different days, so that each is a group of its own. */
export function buildSeparateListings(listingCount, overrides = {}) {
  const { id: idPrefix = 'listing', ...fields } = overrides;
  return listSeasonDates(TEST_SEASON)
    .slice(1, listingCount + 1)
    .map((date, index) => ({ id: `${idPrefix}-${index + 1}`, date, ...fields }));
}

/** Starts the service on fake gateways and a manual clock, and stops it after the test. */
export async function startNotificationFixture(
  { database, databaseUrl },
  {
    clock = createManualClock(TEST_NOW_MS),
    ios = createFakePushGateway(),
    android = createFakePushGateway(),
  } = {},
) {
  const metrics = createMetrics();
  const reportedErrors = [];
  const service = await startNotificationService({
    database,
    databaseUrl,
    festival: buildFestival(),
    clock,
    logger: createSilentLogger(),
    metrics,
    errorReporter: { reportError: (error) => reportedErrors.push(error.message) },
    pushGateways: { ios, android },
  });
  onTestFinished(service.stop);

  async function createUser(device = {}) {
    const [userId] = await insertUsers(database, 1, { nowMs: clock.now(), device });
    return userId;
  }

  /** By default the alert selects Tent A and belongs to a new user with an iOS device. */
  async function createAlert({ device, ...fields } = {}) {
    const userId = fields.userId ?? (await createUser(device));
    const [id] = await insertAlerts(database, [userId], [{ tentIds: ['tent-a'], ...fields }]);
    return id;
  }

  /** Does what the watcher does for one read. A stored listing keeps its `firstSeenAt` unless one is given. */
  async function openListings(overridesList = [{}], transaction = null) {
    if (transaction === null) {
      return database.transaction().execute((created) => openListings(overridesList, created));
    }
    const now = new Date(clock.now());
    const listings = [];
    for (const overrides of overridesList) {
      const row = await transaction
        .insertInto('listings')
        .values(buildListingRow({ firstSeenAt: now, lastSeenAt: now, ...overrides }))
        .onConflict((conflict) =>
          conflict.column('id').doUpdateSet({ status: 'open', goneAt: null, lastSeenAt: now, ...overrides }),
        )
        .returningAll()
        .executeTakeFirstOrThrow();
      listings.push(toListing(row, buildFestivalTent({ id: row.tentId })));
    }
    await service.notifyMatchingAlerts(transaction, listings, now.getTime());
  }

  async function countRows(tableExpression) {
    const { rows } = await sql`select count(*)::int from ${sql.raw(tableExpression)}`.execute(database);
    return rows[0].count;
  }

  /** Waits until no job is left, and returns the messages delivered to iOS. */
  async function waitForDelivery() {
    await expect.poll(() => countRows("pgboss.job where state <= 'active'")).toBe(0);
    return ios.messages;
  }

  /** Advances the clock to each next run of the repeating tasks until `getValue` returns `expectedValue`. */
  async function advanceUntil(getValue, expectedValue) {
    await expect
      .poll(() => {
        const wakeAtMs = clock.getNextWakeTime();
        if (wakeAtMs - clock.now() <= 5000) clock.advanceBy(wakeAtMs - clock.now());
        return getValue();
      })
      .toEqual(expectedValue);
  }

  async function getPushCount(result, platform = 'ios') {
    const { values } = await metrics.pushes.get();
    return values.find(({ labels }) => labels.platform === platform && labels.result === result)?.value ?? 0;
  }

  return {
    service,
    clock,
    ios,
    android,
    metrics,
    reportedErrors,
    createUser,
    createAlert,
    openListings,
    countRows,
    waitForDelivery,
    advanceUntil,
    getPushCount,
  };
}
