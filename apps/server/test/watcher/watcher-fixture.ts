import { MINUTE_MS } from '@festival-tables/domain';
import { TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';

import { insertAlerts, insertUsers } from '../../dev/seed-accounts.ts';
import { createSimulatedClock } from '../../dev/simulated-clock.ts';
import { startPortalSimulator } from '../../dev/simulator/portal-simulator.ts';
import { createSimulatorWatch, DEV_CONTACT_URL } from '../../dev/simulator-watch.ts';
import { trackStoreIo } from '../../dev/track-store-io.ts';
import { loadFeed } from '../../src/feed/load-feed.ts';
import { startNotificationService } from '../../src/notifications/notification-service.ts';
import { createPortalTransport } from '../../src/portals/portal-transport.ts';
import { pollPortals } from '../../src/watcher/poll-portals.ts';
import { createWatcherStore } from '../../src/watcher/watcher-store.ts';
import { buildFestival, buildFestivalTent } from '../support/builders.ts';
import { createFakePushGateway } from '../support/fake-push-gateway.ts';
import { createSilentLogger } from '../support/silent-logger.ts';

export const PORTAL_TYPES = ['festzelt-api', 'festzelt-livewire', 'kaefer'];

export function buildPortalTent(id, type = 'festzelt-api') {
  const portal = type === 'festzelt-api' ? buildFestivalTent().portal : { type, url: 'http://127.0.0.1:9/' };
  return buildFestivalTent({ id, portal });
}

export const API_TENTS = ['tent-a', 'tent-b', 'tent-c', 'tent-d'].map((id) => buildPortalTent(id));

/** A midday shift on the given day of September. Its areas are labeled "Area 1", "Area 2" and so on. */
export function buildShift(dayOfMonth, areaIds = [1], overrides = {}) {
  const areas = areaIds.map((id) => ({ id, label: `Area ${id}`, seats: 8 }));
  return { id: `${dayOfMonth}00`, date: `2026-09-${dayOfMonth}`, label: 'Mittag', areas, ...overrides };
}

/**
 * Runs the production scheduler, adapters, store and notifications against the simulator, over real HTTP and
 * with the shipped rate limits, on a simulated clock. Time does not wait for the portal of `untrackedTentId`.
 */
export async function startWatcherFixture(
  { database, databaseUrl },
  { tents = [buildPortalTent('tent-a')], startMs = TEST_NOW_MS, requestTimeoutMs, untrackedTentId } = {},
) {
  const resources = new AsyncDisposableStack();
  const clock = createSimulatedClock(startMs);
  const logger = createSilentLogger();
  const simulator = await startPortalSimulator({ festival: buildFestival({ tents }), clock });
  resources.defer(simulator.close);
  const { festival } = simulator;

  const transport = createPortalTransport({ contactUrl: DEV_CONTACT_URL, requestTimeoutMs });
  resources.defer(transport.close);
  const untrackedUrl = festival.tents.find(({ id }) => id === untrackedTentId)?.portal.url;
  function sendRequest(request, ...parameters) {
    const isTracked = !untrackedUrl || !String(request.url).startsWith(`${untrackedUrl}/`);
    return (isTracked ? clock.trackIo(transport.sendRequest) : transport.sendRequest)(request, ...parameters);
  }

  const openings = [];
  let hasPendingDeliveries = false;
  const store = createWatcherStore({
    database,
    festival,
    notifyMatchingAlerts(transaction, listings, readAtMs) {
      openings.push(...listings);
      hasPendingDeliveries = true;
      return notifications.notifyMatchingAlerts(transaction, listings, readAtMs);
    },
  });
  // Time also waits for delivery, or a notification would expire in the queue.
  async function saveReadAndDeliver(...parameters) {
    const listings = await store.saveRead(...parameters);
    if (hasPendingDeliveries) await expect.poll(() => countUnfinishedJobs(database)).toBe(0);
    hasPendingDeliveries = false;
    return listings;
  }

  const trackedStore = trackStoreIo({ ...store, saveRead: saveReadAndDeliver }, clock);
  const watch = createSimulatorWatch({ simulator, sendRequest, store: trackedStore, clock, logger });
  const context = { ...watch.context, errorReporter: { reportError: vi.fn() } };
  const gateway = createFakePushGateway();
  const notifications = await startNotificationService({
    ...context,
    database,
    databaseUrl,
    pushGateways: { ios: gateway },
  });
  resources.defer(notifications.stop);

  function startPolling() {
    const controller = new AbortController();
    const polling = pollPortals(watch.createAdapter, context, controller.signal);
    return async function stopPolling() {
      controller.abort();
      await polling;
    };
  }
  let stopPolling = startPolling();
  resources.defer(() => stopPolling());

  const getFeed = () => loadFeed(database, festival, clock.now());
  return {
    clock,
    simulator,
    openings,
    portal: simulator.getPortal(tents[0].id),
    messages: gateway.messages,
    reportError: context.errorReporter.reportError,
    getFeed,
    runMinutes: (minuteCount) => clock.runFor(minuteCount * MINUTE_MS),
    getTentStatus: async () => (await getFeed()).tents[0].status,
    /** Such as "21 Area 1": the day of the month and the area. */
    async listTables(status = 'open') {
      const listings = (await getFeed()).listings.filter((listing) => listing.status === status);
      return listings.map(({ date, area }) => `${date.slice(-2)} ${area}`).sort();
    },
    listRequestTimes: (fields) =>
      simulator.requests
        .filter((request) => Object.entries(fields).every(([name, value]) => request[name] === value))
        .map((request) => request.timeMs),
    async addUser(...alerts) {
      await insertAlerts(database, await insertUsers(database, 1, { nowMs: clock.now() }), alerts);
    },
    async restartPolling() {
      await stopPolling();
      stopPolling = startPolling();
    },
    [Symbol.asyncDispose]: () => resources.disposeAsync(),
  };
}

export function listGaps(times) {
  return times.slice(1).map((timeMs, index) => timeMs - times[index]);
}

async function countUnfinishedJobs(database) {
  const { rows } = await sql`select 1 from pgboss.job where state < 'completed'`.execute(database);
  return rows.length;
}
