import fastifyCors from '@fastify/cors';
import { MINUTE_MS, SECOND_MS, toEpochMs } from '@festival-tables/domain';
import type { FastifyPluginAsync } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import type { Logger } from 'pino';

import { type Clock, createSystemClock } from '../src/clock.ts';
import { DEFAULT_FESTIVAL_FILE, type Festival, loadFestival } from '../src/configuration/festival.ts';
import { createDatabase, type Database } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { createPortalTransport } from '../src/portals/portal-transport.ts';
import { startServer } from '../src/start-server.ts';
import { createWatcherStore } from '../src/watcher/watcher-store.ts';
import { createDevPushGateway } from './dev-push-gateway.ts';
import { createLoggingErrorReporter } from './logging-error-reporter.ts';
import { createManualClock } from './manual-clock.ts';
import { createSimulatorControlRoutes } from './simulator/control-routes.ts';
import { type PortalSimulator, startPortalSimulator } from './simulator/portal-simulator.ts';
import { createSeededRandom } from './simulator/random.ts';
import { populatePortals } from './simulator/sample-data.ts';
import { createSimulatorWatch, DEV_CONTACT_URL, readAllTents } from './simulator-watch.ts';

const DEV_INDEX_INTERVAL_MS = 3 * SECOND_MS;
const DEV_SESSION_SECRET = 'a-public-session-secret-for-development';
const FIRST_START_TIME = '09:30';
const SAMPLE_DATA_SEED = 1;

/** The first read is dated back by this much, so that the Board does not start with every table marked "New". */
const FIRST_READ_AGE_MS = 11 * MINUTE_MS;

interface DevServerOptions {
  databaseUrl: string;
  host: string;
  port: number;
  logger: Logger;
  /** Its portal URLs are replaced by the simulator's. Default: the shipped file. */
  festivalFile?: string;
}

export interface DevServer {
  url: string;
  simulator: PortalSimulator;
  clock: Clock;
  stop: () => Promise<void>;
}

/** Starts the production server on simulated portals, a stand-in push channel and a clock inside the season. */
export async function startDevServer({
  databaseUrl,
  host,
  port,
  logger,
  festivalFile = DEFAULT_FESTIVAL_FILE,
}: DevServerOptions): Promise<DevServer> {
  await using resources = new AsyncDisposableStack();
  const database = resources.adopt(createDatabase(databaseUrl, logger), (pool) => pool.destroy());
  await migrateDatabase(database);

  const festival = removeRateLimits(await loadFestival(festivalFile));
  const resumeTimeMs = await getResumeTime(database, festival);
  const clock = createOffsetClock(resumeTimeMs + FIRST_READ_AGE_MS);
  const simulator = await startPortalSimulator({ festival, clock, shouldLogReads: false });
  resources.defer(simulator.close);
  populatePortals(simulator, createSeededRandom(SAMPLE_DATA_SEED));

  const { sendRequest, close } = createPortalTransport({ contactUrl: DEV_CONTACT_URL });
  resources.defer(close);
  const store = createWatcherStore({ database, festival, notifyMatchingAlerts: () => Promise.resolve() });
  // The second read is current, so that the first feed shows every tent as checked.
  for (const readClock of [createManualClock(resumeTimeMs), clock]) {
    await readAllTents(createSimulatorWatch({ simulator, sendRequest, store, clock: readClock, logger }));
  }

  const pushGateway = createDevPushGateway();
  const server = await startServer({
    databaseUrl,
    host,
    port,
    clock,
    logger,
    sessionSecret: DEV_SESSION_SECRET,
    contactUrl: DEV_CONTACT_URL,
    festival: simulator.festival,
    kaeferApiKey: simulator.kaeferApiKey,
    errorReporter: createLoggingErrorReporter(logger),
    pushGateways: { ios: pushGateway, android: pushGateway },
    plugins: [
      fastifyPlugin(allowBrowserPreview),
      pushGateway.registerRoutes,
      createSimulatorControlRoutes(simulator),
    ],
  });
  resources.defer(server.stop);

  const runningResources = resources.move();
  return { url: server.url, simulator, clock, stop: () => runningResources.disposeAsync() };
}

function removeRateLimits(festival: Festival): Festival {
  const rateLimits = Object.entries(festival.rateLimits).map(
    ([portalType, rateLimit]) => [portalType, { ...rateLimit, minIntervalMs: 0 }] as const,
  );
  return { ...festival, indexIntervalMs: DEV_INDEX_INTERVAL_MS, rateLimits: Object.fromEntries(rateLimits) };
}

/** The clock continues from the last run, so that stored timestamps are never in the future. */
async function getResumeTime(database: Database, { season }: Festival): Promise<number> {
  const tentStates = await database.selectFrom('tentStates').select('lastSuccessfulReadAt').execute();
  return Math.max(
    toEpochMs({ date: season.startDate, time: FIRST_START_TIME }, season.timeZone),
    ...tentStates.map((state) => state.lastSuccessfulReadAt?.getTime() ?? 0),
  );
}

function createOffsetClock(startMs: number): Clock {
  const systemClock = createSystemClock();
  const offsetMs = startMs - systemClock.now();
  return { ...systemClock, now: () => systemClock.now() + offsetMs };
}

const allowBrowserPreview: FastifyPluginAsync = async (app) => {
  await app.register(fastifyCors, {
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['date', 'age', 'etag'],
  });
};
