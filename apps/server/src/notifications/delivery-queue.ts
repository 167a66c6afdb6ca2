import { type DevicePlatform, platformSchema, SECOND_MS } from '@festival-tables/domain';
import { fromKysely, type Job, PgBoss, type Queue, type WorkOptions } from 'pg-boss';
import type { Logger } from 'pino';

import { createConnectionConfig, type Database } from '../database/database.ts';
import { buildDeliveryJob, type Delivery, type DeliveryJob, deliveryJobSchema } from './delivery-job.ts';

const BATCH_SIZE = 500;
const POOL_SIZE = 3;
const QUERY_TIMEOUT_MS = 10 * SECOND_MS;
const SHUTDOWN_TIMEOUT_MS = 5 * SECOND_MS;

/** Each priority has its own workers, so that retries and summaries never delay a newly opened table. */
const PRIORITIES = {
  high: { value: 1, workerCount: 3 },
  low: { value: 0, workerCount: 1 },
};

const QUEUE_OPTIONS: Omit<Queue, 'name'> = {
  notify: true,
  // pg-boss's minimum. The job of a killed worker is released this long after its last heartbeat.
  heartbeatSeconds: 10,
  expireInSeconds: 120,
  // Counts killed workers and database errors only: a message that fails gets a new job.
  retryLimit: 50,
  // Jobs hold push tokens. 0 would keep finished jobs forever.
  deleteAfterSeconds: 1,
  retentionSeconds: 3600,
};

const WORK_OPTIONS: WorkOptions = {
  burstWhenBatchFull: true,
  // pg-boss stays on the notify interval while its listener reconnects.
  pollingIntervalSeconds: 2,
  notifyPollingIntervalSeconds: 2,
};

interface PlatformDelivery extends Delivery {
  platform: DevicePlatform;
}

export interface DeliveryQueue {
  /** The jobs become visible when `transaction` commits. */
  enqueueDeliveries: (
    transaction: Database,
    deliveries: readonly PlatformDelivery[],
    priority: keyof typeof PRIORITIES,
  ) => Promise<void>;
  enqueueRetry: (platform: DevicePlatform, job: DeliveryJob, delayMs: number) => Promise<void>;
  startWorkers: (platform: DevicePlatform, runJob: (job: DeliveryJob) => Promise<void>) => Promise<void>;
  /** Counts the waiting and running jobs, as of pg-boss's last monitor pass. */
  countJobs: (platform: DevicePlatform) => Promise<number>;
  /** A job that outlasts the shutdown timeout returns to the queue. */
  stop: () => Promise<void>;
}

/** Starts pg-boss with one queue per platform. pg-boss runs on the database's time, not on the `Clock`. */
export async function startDeliveryQueue(databaseUrl: string, logger: Logger): Promise<DeliveryQueue> {
  const boss = new PgBoss({
    ...createConnectionConfig(databaseUrl, QUERY_TIMEOUT_MS),
    max: POOL_SIZE,
    useListenNotify: true,
    schedule: false,
    superviseIntervalSeconds: 1,
    monitorIntervalSeconds: 1,
    maintenanceIntervalSeconds: 30,
  });
  // Only the message: the details of a database error can quote a job's push tokens.
  boss.on('error', (error) => logger.warn({ reason: error.message }, 'Delivery queue failed'));
  boss.on('warning', (warning) => logger.warn({ reason: warning.message }, 'Delivery queue warning'));

  await boss.start();
  for (const platform of platformSchema.options) {
    await boss.createQueue(getQueueName(platform), QUEUE_OPTIONS);
  }

  return {
    async enqueueDeliveries(transaction, deliveries, priority) {
      for (const [platform, members] of Map.groupBy(deliveries, (delivery) => delivery.platform)) {
        for (let index = 0; index < members.length; index += BATCH_SIZE) {
          const data = buildDeliveryJob(members.slice(index, index + BATCH_SIZE), null);
          await boss.insert(getQueueName(platform), [{ data, priority: PRIORITIES[priority].value }], {
            db: fromKysely(transaction),
          });
        }
      }
    },

    async enqueueRetry(platform, job, delayMs) {
      await boss.send(getQueueName(platform), job, {
        priority: PRIORITIES.low.value,
        startAfter: delayMs / SECOND_MS,
      });
    },

    async startWorkers(platform, runJob) {
      async function runJobs(jobs: Job<unknown>[]): Promise<void> {
        try {
          for (const job of jobs) await runJob(deliveryJobSchema.parse(job.data));
        } catch (error) {
          logger.error({ err: error, platform }, 'Delivery job failed');
          throw error;
        }
      }

      for (const { value, workerCount } of Object.values(PRIORITIES)) {
        await boss.work(
          getQueueName(platform),
          { ...WORK_OPTIONS, minPriority: value, maxPriority: value, localConcurrency: workerCount },
          runJobs,
        );
      }
    },

    async countJobs(platform) {
      const queue = await boss.getQueue(getQueueName(platform));
      return queue ? queue.queuedCount + queue.activeCount : 0;
    },

    stop: () => boss.stop({ timeout: SHUTDOWN_TIMEOUT_MS }),
  };
}

function getQueueName(platform: DevicePlatform): string {
  return `push-${platform}`;
}
