import {
  formatTestNotification,
  type Listing,
  MINUTE_MS,
  platformSchema,
  SECOND_MS,
} from '@festival-tables/domain';
import type { Logger } from 'pino';

import type { Clock } from '../clock.ts';
import type { Festival } from '../configuration/festival.ts';
import type { Database } from '../database/database.ts';
import type { ErrorReporter } from '../monitoring/error-reporter.ts';
import type { Metrics } from '../monitoring/metrics.ts';
import type { PushGateways } from '../push/push-gateway.ts';
import { type BackgroundTask, startRepeatingTask } from '../repeating-task.ts';
import { createNotification } from './delivery-job.ts';
import { type DeliveryQueue, startDeliveryQueue } from './delivery-queue.ts';
import { startDeliveryWorker } from './delivery-worker.ts';
import { enqueueListingNotifications } from './listing-notifications.ts';
import type { NotificationContext } from './notification-context.ts';
import { deleteObsoleteRecords } from './notification-retention.ts';
import { enqueueDueSummaries } from './summary-notifications.ts';

const SUMMARY_INTERVAL_MS = 2 * SECOND_MS;
const QUEUE_DEPTH_INTERVAL_MS = 5 * SECOND_MS;
const RETENTION_INTERVAL_MS = 10 * MINUTE_MS;

export interface NotificationService extends BackgroundTask {
  /**
   * Matches alerts and enqueues their notifications inside `transaction`. `listings` are one tent's listings
   * that opened, returned or changed booking type in one read. An alert fires once per `id` and `firstSeenAt`.
   * Transactions with listings run one at a time from this call until they end.
   */
  notifyMatchingAlerts: (
    transaction: Database,
    listings: readonly Listing[],
    readAtMs: number,
  ) => Promise<void>;
  /** Enqueues a test notification. Returns false when the user has no device. */
  sendTestNotification: (userId: string) => Promise<boolean>;
}

interface NotificationServiceOptions {
  database: Database;
  databaseUrl: string;
  festival: Festival;
  clock: Clock;
  logger: Logger;
  metrics: Metrics;
  errorReporter: ErrorReporter;
  /** The caller closes them after `stop`. */
  pushGateways: PushGateways;
}

export async function startNotificationService(
  options: NotificationServiceOptions,
): Promise<NotificationService> {
  const { database, databaseUrl, festival, clock, logger, metrics, pushGateways } = options;
  const queue = await startDeliveryQueue(databaseUrl, logger);
  const context = { database, festival, clock, queue };

  for (const platform of platformSchema.options) {
    const gateway = pushGateways[platform];
    if (gateway) await startDeliveryWorker({ ...options, platform, gateway, queue });
  }

  const tasks = [
    {
      name: 'notification-summaries',
      intervalMs: SUMMARY_INTERVAL_MS,
      runTask: (signal: AbortSignal) => enqueueDueSummaries(context, signal),
    },
    {
      name: 'notification-retention',
      intervalMs: RETENTION_INTERVAL_MS,
      runTask: () => deleteObsoleteRecords(database),
    },
    {
      name: 'queue-depth',
      intervalMs: QUEUE_DEPTH_INTERVAL_MS,
      runTask: () => updateQueueDepth(queue, metrics),
    },
  ].map((task) => startRepeatingTask({ ...task, clock, logger }));

  return {
    notifyMatchingAlerts: (transaction, listings, readAtMs) =>
      enqueueListingNotifications(context, transaction, listings, readAtMs),
    sendTestNotification: (userId) => enqueueTestNotification(context, userId),
    async stop() {
      await Promise.all(tasks.map((task) => task.stop()));
      await queue.stop();
    },
  };
}

async function enqueueTestNotification(
  { database, clock, queue }: NotificationContext,
  userId: string,
): Promise<boolean> {
  const device = await database
    .selectFrom('devices')
    .select(['platform', 'pushToken', 'language'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!device) return false;

  const { platform, pushToken, language } = device;
  const notification = createNotification(formatTestNotification(language), { isTest: true }, clock.now());
  await queue.enqueueDeliveries(database, [{ platform, pushToken, notification }], 'high');
  return true;
}

async function updateQueueDepth(queue: DeliveryQueue, metrics: Metrics): Promise<void> {
  for (const platform of platformSchema.options) {
    metrics.queueDepth.set({ platform }, await queue.countJobs(platform));
  }
}
