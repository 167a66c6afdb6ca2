import { setImmediate } from 'node:timers/promises';

import { type DevicePlatform, HOUR_MS, SECOND_MS } from '@festival-tables/domain';
import type { Logger } from 'pino';

import type { Clock } from '../clock.ts';
import type { Database } from '../database/database.ts';
import type { ErrorReporter } from '../monitoring/error-reporter.ts';
import type { Metrics } from '../monitoring/metrics.ts';
import type { PushGateway, PushResult } from '../push/push-gateway.ts';
import { type DeadToken, deleteDeadTokens } from './dead-tokens.ts';
import {
  buildDeliveryJob,
  type Delivery,
  type DeliveryJob,
  listDeliveries,
  type RetryState,
} from './delivery-job.ts';
import type { DeliveryQueue } from './delivery-queue.ts';
import { getRetryDelayMs, isRetryPeriodOver } from './retry-policy.ts';

/**
 * Requests that a job starts per turn of the event loop. Saving an alert takes about ten turns, so longer turns
 * show in the API's latency. This does not limit the requests in flight.
 */
const REQUESTS_PER_TURN = 2;

/** The operator hears of a problem at most this often, however many messages it affects. */
const REPORT_INTERVAL_MS = HOUR_MS;

interface DeliveryWorkerOptions {
  platform: DevicePlatform;
  gateway: PushGateway;
  queue: DeliveryQueue;
  database: Database;
  clock: Clock;
  logger: Logger;
  metrics: Metrics;
  errorReporter: ErrorReporter;
}

interface Attempt {
  delivery: Delivery;
  result: PushResult;
}

/** Sends one platform's jobs. A job ends after one attempt per message; failed messages get a new job. */
export async function startDeliveryWorker(options: DeliveryWorkerOptions): Promise<void> {
  const { platform, gateway, queue, database, clock, logger, metrics, errorReporter } = options;
  const reportTimesByProblem = new Map<string, number>();

  async function runJob(job: DeliveryJob): Promise<void> {
    const startedAtMs = clock.now();
    const deliveries = listDeliveries(job);
    const isOverdue = job.retry !== null && isRetryPeriodOver(job.retry, startedAtMs);
    const currentDeliveries = deliveries.filter(
      ({ notification }) => !isOverdue && notification.expiresAtMs > startedAtMs,
    );
    recordDrops(deliveries.length - currentDeliveries.length);

    const attempts = await sendDeliveries(currentDeliveries);
    logFailures(attempts);
    await retryFailedAttempts(attempts, {
      failedAttemptCount: (job.retry?.failedAttemptCount ?? 0) + 1,
      firstAttemptAtMs: job.retry?.firstAttemptAtMs ?? startedAtMs,
    });
    await removeDeadTokens(attempts, startedAtMs);
  }

  async function sendDeliveries(deliveries: readonly Delivery[]): Promise<Attempt[]> {
    const attempts: Promise<Attempt>[] = [];
    for (const delivery of deliveries) {
      attempts.push(sendDelivery(delivery));
      if (attempts.length % REQUESTS_PER_TURN === 0) await setImmediate();
    }
    return Promise.all(attempts);
  }

  async function sendDelivery(delivery: Delivery): Promise<Attempt> {
    const { readAtMs, ...content } = delivery.notification;
    const result = await gateway.sendMessage({ to: delivery.pushToken, ...content });
    metrics.pushes.inc({ platform, result: result.status });
    if (result.status === 'delivered' && readAtMs !== null) {
      metrics.detectionToPush.observe({ platform }, (clock.now() - readAtMs) / SECOND_MS);
    }
    return { delivery, result };
  }

  async function retryFailedAttempts(attempts: readonly Attempt[], retry: RetryState): Promise<void> {
    const failures = attempts.flatMap(({ delivery, result }) =>
      result.status === 'retry' ? [{ ...delivery, retryAfterMs: result.retryAfterMs }] : [],
    );
    for (const [retryAfterMs, deliveries] of Map.groupBy(failures, (failure) => failure.retryAfterMs)) {
      const delayMs = getRetryDelayMs(retry.failedAttemptCount, retryAfterMs, Math.random());
      if (isRetryPeriodOver(retry, clock.now() + delayMs)) recordDrops(deliveries.length);
      else await queue.enqueueRetry(platform, buildDeliveryJob(deliveries, retry), delayMs);
    }
  }

  async function removeDeadTokens(attempts: readonly Attempt[], startedAtMs: number): Promise<void> {
    const deadTokens = attempts.flatMap(({ delivery: { pushToken }, result }): DeadToken[] =>
      result.status === 'dead-token'
        ? [{ pushToken, invalidatedAtMs: result.invalidatedAtMs ?? startedAtMs }]
        : [],
    );
    if (deadTokens.length === 0) return;

    // A failed job would repeat its delivered messages, and the next push reports these tokens again.
    await deleteDeadTokens(database, deadTokens).catch((error: unknown) => {
      logger.warn({ err: error, platform }, 'Cannot delete dead push tokens');
    });
  }

  function logFailures(attempts: readonly Attempt[]): void {
    const failures = attempts.flatMap(({ result }) => ('reason' in result ? [result] : []));
    for (const [reason, results] of Map.groupBy(failures, (failure) => failure.reason)) {
      logger.warn({ platform, reason, messageCount: results.length }, 'Push attempts failed');
      if (results.some(({ status }) => status === 'rejected')) {
        reportProblem(`The ${platform} push channel rejected a message: ${reason}`);
      }
    }
  }

  function recordDrops(messageCount: number): void {
    if (messageCount === 0) return;
    metrics.pushes.inc({ platform, result: 'dropped' }, messageCount);
    logger.error({ platform, messageCount }, 'Dropped undeliverable push messages');
    reportProblem(`Dropped undeliverable ${platform} push messages`);
  }

  function reportProblem(problem: string): void {
    const reportedAtMs = reportTimesByProblem.get(problem) ?? -Infinity;
    if (clock.now() - reportedAtMs < REPORT_INTERVAL_MS) return;
    reportTimesByProblem.set(problem, clock.now());
    errorReporter.reportError(new Error(problem), { platform });
  }

  await queue.startWorkers(platform, runJob);
}
