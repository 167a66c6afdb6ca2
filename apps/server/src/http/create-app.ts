import rateLimit from '@fastify/rate-limit';
import { SECOND_MS } from '@festival-tables/domain';
import {
  fastify,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyPluginAsync,
  LogController,
} from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { addAlertRoutes } from '../alerts/alert-routes.ts';
import type { Clock } from '../clock.ts';
import type { Festival } from '../configuration/festival.ts';
import type { Database } from '../database/database.ts';
import { addDeviceRoutes } from '../devices/device-routes.ts';
import type { FeedEvents } from '../feed/feed-events.ts';
import type { FeedPublisher } from '../feed/feed-publisher.ts';
import { addFeedRoutes } from '../feed/feed-routes.ts';
import type { ErrorReporter } from '../monitoring/error-reporter.ts';
import type { Metrics } from '../monitoring/metrics.ts';
import type { NotificationService } from '../notifications/notification-service.ts';
import type { PushGateways } from '../push/push-gateway.ts';
import { createAccessTokens } from '../sessions/access-tokens.ts';
import { requireAuthentication } from '../sessions/authentication.ts';
import { addSessionDeletionRoute, addSignInRoutes } from '../sessions/session-routes.ts';
import { createErrorHandler } from './error-handler.ts';
import { addHealthRoutes } from './health-routes.ts';
import { addOpenApiDocument } from './openapi.ts';
import { ProblemError } from './problem.ts';

/** The largest valid body, an alert with every list at its limit, has under 6 KB. */
const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const TIMEOUT_CHECK_INTERVAL_MS = 5 * SECOND_MS;

interface AppOptions {
  database: Database;
  festival: Festival;
  clock: Clock;
  logger: FastifyBaseLogger;
  metrics: Metrics;
  errorReporter: ErrorReporter;
  sessionSecret: string;
  /** Comma-separated addresses or CIDR ranges of the proxies whose `X-Forwarded-For` counts. */
  trustProxy: string | false;
  feedPublisher: FeedPublisher;
  feedEvents: FeedEvents;
  pushGateways: PushGateways;
  sendTestNotification: NotificationService['sendTestNotification'];
  plugins: readonly FastifyPluginAsync[];
}

export async function createApp(options: AppOptions): Promise<FastifyInstance> {
  const { database, clock } = options;
  const accessTokens = await createAccessTokens(options.sessionSecret, clock);
  const handleError = createErrorHandler(options.metrics, options.errorReporter);

  const app = fastify({
    loggerInstance: options.logger,
    // Fastify's own request log has the client's address.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: options.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    http: { headersTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS },
    // A request on an open connection is still served during shutdown.
    return503OnClosing: false,
    frameworkErrors: handleError,
  });
  app.removeContentTypeParser('text/plain');
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ProblemError('not_found', 'No route has this method and path.');
  });
  const getDateHeader = createDateHeaderCache(clock);
  app.addHook('onRequest', (_request, reply, done) => {
    // The app corrects the phone's clock by `Date`, so it must come from the clock that stamps the feed.
    reply.headers({ date: getDateHeader(), 'cache-control': 'no-store' });
    done();
  });

  for (const plugin of options.plugins) await app.register(plugin);
  await app.register(rateLimit, { global: false });
  await addOpenApiDocument(app);

  addHealthRoutes(app, database);
  addFeedRoutes(app, options);
  addSignInRoutes(app, { database, clock, accessTokens });
  await app.register((userScope, _options, done) => {
    requireAuthentication(userScope, { database, accessTokens });
    addSessionDeletionRoute(userScope, database);
    addDeviceRoutes(userScope, options);
    addAlertRoutes(userScope, options);
    done();
  });
  return app;
}

/** Formats the date once a second, as Node does for its own header. */
function createDateHeaderCache(clock: Clock): () => string {
  let cached = { second: NaN, text: '' };
  return () => {
    const second = Math.floor(clock.now() / SECOND_MS);
    if (second !== cached.second) cached = { second, text: new Date(second * SECOND_MS).toUTCString() };
    return cached.text;
  };
}
