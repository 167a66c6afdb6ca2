import { SECOND_MS } from '@festival-tables/domain';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

const FIRST_RETRY_DELAYS_MS = [5 * SECOND_MS, 15 * SECOND_MS];
const MAX_RETRY_DELAY_MS = 60 * SECOND_MS;

/** `failureCount` counts consecutive failures, from 1. */
export function getRetryDelayMs(failureCount: number): number {
  return FIRST_RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
}
