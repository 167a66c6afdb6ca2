export interface RequestTarget {
  kind: 'robots' | 'landing-page' | 'index' | 'details';
  /** Of a details request: the shift's id on the API, the date on Livewire. */
  entryId?: string;
  /** Of a details request that reads one shift's areas. */
  shiftId?: string;
}

/** Applies to the requests that match its target fields. Without `kind`, that is all except robots.txt. */
export interface Fault extends Partial<RequestTarget> {
  type:
    | 'rate-limit'
    | 'server-error'
    | 'hang'
    | 'challenge'
    | 'forbidden'
    | 'empty-body'
    | 'maintenance'
    | 'login-redirect'
    | 'session-expired'
    // These two alter the portal's own content.
    | 'changed-shape'
    | 'malformed-row';
  /** Ends the fault after this many requests. Default: it lasts until `clearFaults`. */
  requestCount?: number;
  /** The `Retry-After` header: seconds or an HTTP date. */
  retryAfter?: number | string;
}

export interface SimulatedResponse {
  status: number;
  headers: Record<string, string | string[]>;
  body: string;
}

export function createJsonResponse(content: unknown, status = 200): SimulatedResponse {
  return { status, headers: { 'content-type': 'application/json' }, body: JSON.stringify(content) };
}

export function createHtmlResponse(html: string, status = 200): SimulatedResponse {
  return { status, headers: { 'content-type': 'text/html; charset=utf-8' }, body: html };
}

export function createTextPage(text: string, status: number): SimulatedResponse {
  return createHtmlResponse(`<!DOCTYPE html><html><title>${text}</title><body>${text}</body></html>`, status);
}

/** Returns the response that replaces the portal's own, or null when the fault has none. */
export function createFaultResponse({ type, retryAfter }: Fault): SimulatedResponse | null {
  switch (type) {
    case 'rate-limit': {
      const response = createJsonResponse({ message: 'Too Many Attempts.' }, 429);
      return retryAfter === undefined
        ? response
        : addHeaders(response, { 'retry-after': String(retryAfter) });
    }
    case 'server-error':
      return createTextPage('Server Error', 500);
    case 'challenge':
      return addHeaders(createTextPage('Just a moment...', 403), { 'cf-mitigated': 'challenge' });
    case 'forbidden':
      return createTextPage('Sorry, you have been blocked', 403);
    case 'empty-body':
      return createHtmlResponse('');
    case 'maintenance':
      return createTextPage('Wartungsarbeiten. Wir sind gleich wieder da.', 200);
    case 'login-redirect':
      return addHeaders(createTextPage('Redirecting', 302), { location: '/login' });
    case 'session-expired':
      return createTextPage('Page Expired', 419);
    case 'hang':
    case 'changed-shape':
    case 'malformed-row':
      return null;
  }
}

export function addHeaders(
  response: SimulatedResponse,
  headers: SimulatedResponse['headers'],
): SimulatedResponse {
  return { ...response, headers: { ...response.headers, ...headers } };
}
