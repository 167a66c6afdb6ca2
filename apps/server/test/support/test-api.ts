import { TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import { onTestFinished, vi } from 'vitest';

import { createManualClock } from '../../dev/manual-clock.ts';
import { createDatabase } from '../../src/database/database.ts';
import { startFeedEvents } from '../../src/feed/feed-events.ts';
import { startFeedPublisher } from '../../src/feed/feed-publisher.ts';
import { createApp } from '../../src/http/create-app.ts';
import { createLogger } from '../../src/monitoring/logger.ts';
import { createMetrics } from '../../src/monitoring/metrics.ts';
import { createApiClient } from './api-client.ts';
import { buildFestival } from './builders.ts';
import { createFakePushGateway } from './fake-push-gateway.ts';

export const TEST_SESSION_SECRET = 'a-session-secret-that-only-tests-use';

/** Serves the API and the feed on loopback until the test ends, without watcher or delivery worker. */
export async function startTestApi(databaseUrl: string, { queryTimeoutMs, ...overrides } = {}) {
  const logLines: string[] = [];
  const logger = createLogger({ write: (line) => logLines.push(line) });
  const options = {
    database: createDatabase(databaseUrl, logger, queryTimeoutMs),
    databaseUrl,
    festival: buildFestival(),
    clock: createManualClock(TEST_NOW_MS),
    logger,
    metrics: createMetrics(),
    errorReporter: { reportError: vi.fn() },
    sessionSecret: TEST_SESSION_SECRET,
    trustProxy: false,
    pushGateways: { ios: createFakePushGateway() },
    sendTestNotification: vi.fn(),
    plugins: [],
    ...overrides,
  };
  const feedEvents = startFeedEvents(options);
  const feedPublisher = await startFeedPublisher({
    ...options,
    onOpenListingsChange: feedEvents.announceChange,
  });
  const app = await createApp({ ...options, feedEvents, feedPublisher });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  onTestFinished(async () => {
    await app.close();
    await feedPublisher.stop();
    await options.database.destroy();
  });
  return { ...options, ...createApiClient(url), app, feedEvents, logLines };
}
