import type { RateLimitOptions } from '@fastify/rate-limit';
import { MINUTE_MS } from '@festival-tables/domain';

import { getUserId } from '../sessions/authentication.ts';

const TRACKED_CLIENT_COUNT = 20_000;

/** Per route and address. The largest tents hold about 10,000 people, who can share one carrier address. */
export const ADDRESS_RATE_LIMIT = {
  max: 10_000,
  timeWindow: MINUTE_MS,
  cache: TRACKED_CLIENT_COUNT,
} satisfies RateLimitOptions;

/** Shared by the routes that name it. Replacing 50 alerts by an import takes about 100 requests. */
export const USER_RATE_LIMIT = {
  max: 300,
  timeWindow: MINUTE_MS,
  cache: TRACKED_CLIENT_COUNT,
  keyGenerator: getUserId,
  groupId: 'user',
} satisfies RateLimitOptions;

export const TEST_NOTIFICATION_RATE_LIMIT = {
  ...USER_RATE_LIMIT,
  max: 5,
  groupId: 'test-notification',
} satisfies RateLimitOptions;
