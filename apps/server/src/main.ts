import { SECOND_MS } from '@festival-tables/domain';
import closeWithGrace from 'close-with-grace';

import { createSystemClock } from './clock.ts';
import { parseEnvironment } from './configuration/environment.ts';
import { loadFestival } from './configuration/festival.ts';
import { loadPushGateways } from './configuration/push-gateways.ts';
import { createLogger } from './monitoring/logger.ts';
import { createSentryErrorReporter } from './monitoring/sentry-error-reporter.ts';
import { runCommand } from './run-command.ts';
import { startServer } from './start-server.ts';

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;
const STOP_SIGNALS: closeWithGrace.Signals[] = ['SIGINT', 'SIGTERM'];

async function runServer(): Promise<void> {
  const environment = parseEnvironment(process.env);
  const clock = createSystemClock();
  const logger = createLogger();
  const errorReporter = createSentryErrorReporter(environment.SENTRY_DSN);
  const festival = await loadFestival(environment.FESTIVAL_FILE);
  const pushGateways = await loadPushGateways(environment, clock);

  const server = await startServer({
    databaseUrl: environment.DATABASE_URL,
    sessionSecret: environment.SESSION_SECRET,
    host: environment.HOST,
    port: environment.PORT,
    trustProxy: environment.TRUST_PROXY,
    metricsPort: environment.METRICS_PORT,
    contactUrl: environment.CONTACT_URL,
    kaeferApiKey: environment.KAEFER_API_KEY,
    festival,
    clock,
    logger,
    errorReporter,
    pushGateways,
  });

  // Also runs after an uncaught error, and then ends the process.
  const shutdown = closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger, skip: STOP_SIGNALS },
    async ({ err: error }) => {
      if (error) {
        logger.fatal({ err: error }, 'Uncaught error');
        errorReporter.reportError(error);
      }
      await server.stop();
      await Promise.all(Object.values(pushGateways).map((gateway) => gateway.close()));
      await errorReporter.close();
      logger.info('Server stopped');
    },
  );

  // npm forwards Ctrl-C, so the signal arrives twice. closeWithGrace would exit at once on the second.
  const stopRequest = Promise.withResolvers<NodeJS.Signals>();
  for (const signal of STOP_SIGNALS) process.on(signal, stopRequest.resolve);

  logger.info({ url: server.url }, 'Server started');
  logger.info({ signal: await stopRequest.promise }, 'Server stopping');
  shutdown.close();
}

await runCommand(runServer);
