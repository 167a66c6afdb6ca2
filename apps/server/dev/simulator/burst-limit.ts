import { SECOND_MS } from '@festival-tables/domain';

import type { Clock } from '../../src/clock.ts';
import type { Fault } from './faults.ts';

export interface BurstLimit {
  maxRequestCount: number;
  windowMs: number;
}

/** Counts a request, and returns a 429 fault when it exceeds the limit. */
export type CheckBurst = () => Fault | null;

export function createBurstCheck(limit: BurstLimit | undefined, clock: Clock): CheckBurst {
  let requestTimes: number[] = [];

  return () => {
    if (!limit) return null;
    const nowMs = clock.now();
    requestTimes = [...requestTimes.filter((timeMs) => nowMs - timeMs < limit.windowMs), nowMs];
    if (requestTimes.length <= limit.maxRequestCount) return null;
    return { type: 'rate-limit', retryAfter: Math.ceil(limit.windowMs / SECOND_MS) };
  };
}
