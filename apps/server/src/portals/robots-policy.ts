import { DAY_MS } from '@festival-tables/domain';
import robotsParser from 'robots-parser';

import type { Clock } from '../clock.ts';
import type { ReadContext } from './portal-adapter.ts';
import { PortalError } from './portal-error.ts';
import { type PortalResponse, USER_AGENT_PRODUCT } from './portal-transport.ts';
import { assertSuccessfulResponse, isChallenge } from './response-status.ts';

/** The longest time that RFC 9309 allows. */
const ROBOTS_CACHE_DURATION_MS = DAY_MS;

type RobotsRules = ReturnType<typeof robotsParser>;

export interface RobotsPolicy {
  /** Rejects with a `PortalError` when robots.txt disallows `url` or cannot be fetched. */
  assertAllowed: (url: URL, context: ReadContext) => Promise<void>;
}

interface RobotsPolicyOptions {
  portalUrl: string;
  clock: Clock;
  fetchFile: (url: URL, context: ReadContext) => Promise<PortalResponse>;
}

export function createRobotsPolicy({ portalUrl, clock, fetchFile }: RobotsPolicyOptions): RobotsPolicy {
  const robotsUrl = new URL('/robots.txt', portalUrl);
  let cache: { rules: RobotsRules; expiresAtMs: number } | null = null;

  async function getRules(context: ReadContext): Promise<RobotsRules> {
    if (cache && clock.now() < cache.expiresAtMs) return cache.rules;

    const response = await fetchFile(robotsUrl, context);
    const hasRules = !isFileUnavailable(response);
    if (hasRules) assertSuccessfulResponse(response, clock.now());

    const rules = robotsParser(robotsUrl.href, hasRules ? response.body : '');
    cache = { rules, expiresAtMs: clock.now() + ROBOTS_CACHE_DURATION_MS };
    return rules;
  }

  return {
    async assertAllowed(url, context) {
      const rules = await getRules(context);
      if (!rules.isAllowed(url.href, USER_AGENT_PRODUCT)) {
        throw new PortalError('blocked', `${robotsUrl.href} disallows ${url.href}`);
      }
    },
  };
}

// RFC 9309 reads any 4xx as "no rules". A challenge or 429 refuses this client, whatever file it requests.
function isFileUnavailable(response: PortalResponse): boolean {
  const { status } = response;
  return (status === 204 || (status >= 400 && status < 500 && status !== 429)) && !isChallenge(response);
}
