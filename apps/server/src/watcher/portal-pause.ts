import { MINUTE_MS, SECOND_MS } from '@festival-tables/domain';

import type { PortalError } from '../portals/portal-error.ts';

const BLOCKED_PAUSE_MS = 30 * MINUTE_MS;
const RATE_LIMITED_PAUSE_MS = 120 * SECOND_MS;

/** Ends a read whose tent was paused while the read waited for its request slot. */
export class TentPausedError extends Error {}

interface PortalPause {
  scope: 'tent' | 'limiter';
  durationMs: number;
}

export function getPauseAfterFailure({ failure, retryAfterMs }: PortalError): PortalPause | null {
  if (failure === 'rate-limited')
    return { scope: 'limiter', durationMs: retryAfterMs ?? RATE_LIMITED_PAUSE_MS };
  if (failure === 'blocked')
    return { scope: 'tent', durationMs: Math.max(BLOCKED_PAUSE_MS, retryAfterMs ?? 0) };
  return retryAfterMs === null ? null : { scope: 'tent', durationMs: retryAfterMs };
}
