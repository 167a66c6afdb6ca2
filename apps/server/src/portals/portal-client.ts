import type { CookieJar } from 'tough-cookie';

import type { Clock } from '../clock.ts';
import type { FestivalTent } from '../configuration/festival.ts';
import type { Metrics } from '../monitoring/metrics.ts';
import { type LivewireUpdate, serializeLivewireUpdate } from './livewire-update.ts';
import type { ReadContext } from './portal-adapter.ts';
import { PortalError } from './portal-error.ts';
import type { PortalRequest, PortalResponse, SendRequest } from './portal-transport.ts';
import { assertSuccessfulResponse, getResponseFailure, isRedirect } from './response-status.ts';
import { createRobotsPolicy } from './robots-policy.ts';

const MAX_REDIRECT_COUNT = 5;

/** Laravel's status for an expired session or CSRF token. */
const SESSION_EXPIRED_STATUS = 419;

interface GetRequest {
  url: URL;
  headers: Record<string, string>;
  cookieJar?: CookieJar;
}

/**
 * The only requests that an adapter can send. Each one obeys robots.txt, stays on the portal's origin, takes a
 * request slot and rejects with a `PortalError` unless its status is 200.
 */
export interface PortalClient {
  sendGet: (request: GetRequest, context: ReadContext) => Promise<PortalResponse>;
  /** Resolves with null when the session has expired. */
  sendLivewireUpdate: (update: LivewireUpdate, context: ReadContext) => Promise<PortalResponse | null>;
}

export interface PortalClientOptions {
  tent: FestivalTent;
  sendRequest: SendRequest;
  clock: Clock;
  metrics: Metrics;
}

export function createPortalClient({ tent, sendRequest, clock, metrics }: PortalClientOptions): PortalClient {
  const portalOrigin = new URL(tent.portal.url).origin;
  const robotsPolicy = createRobotsPolicy({
    portalUrl: tent.portal.url,
    clock,
    fetchFile: (url, context) =>
      followRedirects(url, (hopUrl) => sendInSlot({ url: hopUrl, method: 'GET', headers: {} }, context)),
  });

  async function sendInSlot(
    { cookieJar, ...request }: Omit<PortalRequest, 'signal'> & { cookieJar?: CookieJar },
    { acquireRequestSlot, signal }: ReadContext,
  ): Promise<PortalResponse> {
    await acquireRequestSlot();
    const cookie = cookieJar?.getCookieStringSync(request.url.href);
    const headers = cookie ? { ...request.headers, cookie } : request.headers;
    const response = await sendAndCount({ ...request, headers, signal });
    for (const setCookie of response.headers.getSetCookie()) {
      cookieJar?.setCookieSync(setCookie, request.url.href, { ignoreError: true });
    }
    return response;
  }

  async function sendAndCount(request: PortalRequest): Promise<PortalResponse> {
    try {
      const response = await sendRequest(request);
      metrics.portalRequests.inc({ tent: tent.id, result: getMetricResult(response) });
      return response;
    } catch (error) {
      if (error instanceof PortalError) metrics.portalRequests.inc({ tent: tent.id, result: error.failure });
      throw error;
    }
  }

  async function assertRequestAllowed(url: URL, context: ReadContext): Promise<void> {
    if (url.origin !== portalOrigin) {
      throw new PortalError('unrecognized', `${url.href} is outside the portal's origin ${portalOrigin}`);
    }
    await robotsPolicy.assertAllowed(url, context);
  }

  return {
    async sendGet(request, context) {
      const response = await followRedirects(request.url, async (url) => {
        await assertRequestAllowed(url, context);
        return sendInSlot({ ...request, url, method: 'GET' }, context);
      });
      assertSuccessfulResponse(response, clock.now());
      return response;
    },

    async sendLivewireUpdate(update, context) {
      const { updateUrl: url, cookieJar } = update.session;
      await assertRequestAllowed(url, context);
      const request = serializeLivewireUpdate(update);
      const response = await sendInSlot({ ...request, url, method: 'POST', cookieJar }, context);
      if (response.status === SESSION_EXPIRED_STATUS) return null;
      assertSuccessfulResponse(response, clock.now());
      return response;
    },
  };
}

async function followRedirects(
  firstUrl: URL,
  sendHop: (url: URL) => Promise<PortalResponse>,
): Promise<PortalResponse> {
  let response = await sendHop(firstUrl);
  for (let redirectCount = 0; isRedirect(response); redirectCount++) {
    if (redirectCount === MAX_REDIRECT_COUNT) {
      throw new PortalError('unrecognized', `${firstUrl.href} exceeds ${MAX_REDIRECT_COUNT} redirects`);
    }
    const location = response.headers.get('location');
    const nextUrl = location === null ? null : URL.parse(location, response.url.href);
    if (nextUrl?.origin !== firstUrl.origin) {
      throw new PortalError('unrecognized', `${response.url.href} redirects off its origin, to ${location}`);
    }
    response = await sendHop(nextUrl);
  }
  return response;
}

function getMetricResult(response: PortalResponse): string {
  if (isRedirect(response)) return 'redirect';
  const failure = getResponseFailure(response);
  // A missing robots.txt or an expired session has such a status, and neither fails the read.
  return failure === 'unrecognized' ? 'unexpected-status' : (failure ?? 'ok');
}
