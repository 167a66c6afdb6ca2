import { SECOND_MS } from '@festival-tables/domain';
import type { FastifyPluginAsync } from 'fastify';
import type { Logger } from 'pino';

import type { Clock } from './clock.ts';
import type { Festival } from './configuration/festival.ts';
import { checkDatabaseConnection } from './database/check-connection.ts';
import { createDatabase } from './database/database.ts';
import { migrateDatabase } from './database/migrate.ts';
import { startFeedEvents } from './feed/feed-events.ts';
import { startFeedPublisher } from './feed/feed-publisher.ts';
import { createApp } from './http/create-app.ts';
import { startListening } from './http/listen.ts';
import type { ErrorReporter } from './monitoring/error-reporter.ts';
import { createMetricsApp } from './monitoring/metrics-app.ts';
import { createMetrics } from './monitoring/metrics.ts';
import { startNotificationService } from './notifications/notification-service.ts';
import { createPortalAdapter } from './portals/create-portal-adapter.ts';
import { createPortalTransport } from './portals/portal-transport.ts';
import type { PushGateways } from './push/push-gateway.ts';
import { startUserRetention } from './sessions/user-retention.ts';
import { startWatcher } from './watcher/start-watcher.ts';

/** With the connection timeout, this answers 503 before the app's 10 s request timeout. */
const API_QUERY_TIMEOUT_MS = 4 * SECOND_MS;

interface ServerOptions {
  databaseUrl: string;
  sessionSecret: string;
  host: string;
  port: number;
  /** Comma-separated addresses or CIDR ranges of the proxies whose `X-Forwarded-For` counts. */
  trustProxy?: string | false;
  /** The metrics listener is off without it. */
  metricsPort?: number;
  festival: Festival;
  clock: Clock;
  logger: Logger;
  errorReporter: ErrorReporter;
  /** The caller closes them after `stop`. */
  pushGateways: PushGateways;
  contactUrl: string;
  kaeferApiKey?: string;
  /** Registered before the API's own routes. */
  plugins?: FastifyPluginAsync[];
}

interface RunningServer {
  url: string;
  /** Finishes the requests, reads and deliveries in progress, then closes every connection. */
  stop: () => Promise<void>;
}

/** Starts the API, the watcher and the delivery worker. A failed start leaves nothing running. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const resources = new AsyncDisposableStack();
  try {
    const url = await startComponents(options, resources);
    return { url, stop: () => resources.disposeAsync() };
  } catch (error) {
    await resources.disposeAsync();
    throw error;
  }
}

/** Returns the API's URL. `resources` stops the components in the reverse of this order. */
async function startComponents(options: ServerOptions, resources: AsyncDisposableStack): Promise<string> {
  const { databaseUrl, host, port, metricsPort, festival, clock, logger, errorReporter, pushGateways } =
    options;
  const metrics = createMetrics();

  // Requests and the feed have their own pool, so that they never wait behind a fan-out.
  const database = createDatabase(databaseUrl, logger);
  const apiDatabase = createDatabase(databaseUrl, logger, API_QUERY_TIMEOUT_MS);
  resources.defer(() => database.destroy());
  resources.defer(() => apiDatabase.destroy());
  await checkDatabaseConnection(apiDatabase);
  await migrateDatabase(database);

  const dependencies = { database, databaseUrl, festival, clock, logger, metrics, errorReporter };
  const apiDependencies = { ...dependencies, database: apiDatabase };

  const notifications = await startNotificationService({ ...dependencies, pushGateways });
  resources.defer(notifications.stop);
  resources.defer(startUserRetention(dependencies).stop);

  const feedEvents = startFeedEvents(dependencies);
  resources.defer(feedEvents.stop);
  const feedPublisher = await startFeedPublisher({
    ...apiDependencies,
    onOpenListingsChange: feedEvents.announceChange,
  });
  resources.defer(feedPublisher.stop);

  if (metricsPort !== undefined) {
    const metricsApp = resources.use(createMetricsApp(metrics));
    const metricsUrl = await startListening(metricsApp, {
      host,
      port: metricsPort,
      portVariable: 'METRICS_PORT',
    });
    logger.info({ metricsUrl }, 'Metrics listener started');
  }

  const app = await createApp({
    ...apiDependencies,
    sessionSecret: options.sessionSecret,
    trustProxy: options.trustProxy ?? false,
    plugins: options.plugins ?? [],
    feedPublisher,
    feedEvents,
    pushGateways,
    sendTestNotification: notifications.sendTestNotification,
  });
  resources.use(app);
  const url = await startListening(app, { host, port, portVariable: 'PORT' });

  // The watcher is last, so that a server that cannot start sends no request to a portal.
  const { sendRequest, close } = createPortalTransport({ contactUrl: options.contactUrl });
  resources.defer(close);
  const adapterOptions = { season: festival.season, sendRequest, clock, logger, metrics };
  const watcher = startWatcher({
    ...dependencies,
    createAdapter: (tent) =>
      createPortalAdapter({ ...adapterOptions, tent, kaeferApiKey: options.kaeferApiKey }),
    notifyMatchingAlerts: notifications.notifyMatchingAlerts,
  });
  resources.defer(watcher.stop);

  return url;
}
