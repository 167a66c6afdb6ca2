import { MINUTE_MS, SECOND_MS } from '@festival-tables/domain';

import type { RetryState } from './delivery-job.ts';

const RETRY_PERIOD_MS = 2 * MINUTE_MS;
const FIRST_BACKOFF_MS = SECOND_MS;
const MAX_BACKOFF_MS = 16 * SECOND_MS;
const MAX_JITTER_RATIO = 0.25;

export function isRetryPeriodOver({ firstAttemptAtMs }: RetryState, nowMs: number): boolean {
  return nowMs - firstAttemptAtMs > RETRY_PERIOD_MS;
}

/** `retryAfterMs` is the channel's minimum delay, and `randomValue` is between 0 and 1. */
export function getRetryDelayMs(
  failedAttemptCount: number,
  retryAfterMs: number,
  randomValue: number,
): number {
  const backoffMs = Math.min(MAX_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** (failedAttemptCount - 1));
  return Math.round(Math.max(backoffMs, retryAfterMs) * (1 + MAX_JITTER_RATIO * randomValue));
}
