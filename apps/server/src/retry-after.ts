import { DAY_MS, SECOND_MS } from '@festival-tables/domain';

/** A pause outlasts restarts, so one wrong header must not end a tent's season. */
const MAX_RETRY_AFTER_MS = DAY_MS;

/** `Retry-After` is a number of seconds or an HTTP date. Returns null for any other text. */
export function parseRetryAfterMs(header: string, nowMs: number): number | null {
  if (/^\d+$/.test(header)) return Math.min(Number(header) * SECOND_MS, MAX_RETRY_AFTER_MS);
  // `Date.parse` also accepts text such as "-1", so the zone of an HTTP date is required.
  const retryAtMs = header.endsWith(' GMT') ? Date.parse(header) : NaN;
  return Number.isNaN(retryAtMs) ? null : Math.min(Math.max(0, retryAtMs - nowMs), MAX_RETRY_AFTER_MS);
}
