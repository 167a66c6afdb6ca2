import { parseRetryAfterMs } from '../retry-after.ts';
import { PortalError, type PortalFailure } from './portal-error.ts';
import type { PortalResponse } from './portal-transport.ts';

const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);

export function isRedirect(response: PortalResponse): boolean {
  return REDIRECT_STATUSES.has(response.status);
}

// `Server: cloudflare` and the challenge-platform script are on normal pages too, so only this header counts.
export function isChallenge(response: PortalResponse): boolean {
  return response.headers.get('cf-mitigated') === 'challenge';
}

/** Returns null for a response whose body can be parsed. */
export function getResponseFailure(response: PortalResponse): PortalFailure | null {
  const { status } = response;
  if (isChallenge(response) || status === 401 || status === 403) return 'blocked';
  if (status === 429) return 'rate-limited';
  if (status >= 500 || status === 408) return 'unreachable';
  return status === 200 ? null : 'unrecognized';
}

export function assertSuccessfulResponse(response: PortalResponse, nowMs: number): void {
  const failure = getResponseFailure(response);
  if (failure === null) return;

  const detail = isChallenge(response) ? ' and a challenge' : '';
  throw new PortalError(failure, `${response.url.href} responded with status ${response.status}${detail}`, {
    retryAfterMs: parseRetryAfterMs(response.headers.get('retry-after') ?? '', nowMs),
  });
}
