import { fastify } from 'fastify';

import { createApiProtocol } from './api-protocol.ts';
import type { CheckBurst } from './burst-limit.ts';
import { createFaultResponse, createTextPage, type RequestTarget, type SimulatedResponse } from './faults.ts';
import { createKaeferProtocol } from './kaefer-protocol.ts';
import { createLivewireProtocol } from './livewire-protocol.ts';
import type { Protocol, ProtocolContext, ReadRoute, SimulatedRequest } from './protocol.ts';

export interface LoggedRequest extends Omit<RequestTarget, 'kind'> {
  tentId: string;
  /** A `forbidden` request is none of the protocol's reads, and so could hold or book a table. */
  kind: RequestTarget['kind'] | 'forbidden';
  /** The clock's time of arrival. */
  timeMs: number;
  method: string;
  path: string;
  /** Null when the request hangs. */
  status: number | null;
}

interface PortalServerOptions extends ProtocolContext {
  checkBurst: CheckBurst;
  logRequest: (request: LoggedRequest) => void;
}

export interface PortalServer {
  url: string;
  close: () => Promise<void>;
}

/** Each tent has its own port, because robots.txt and the Livewire update path belong to an origin. */
export async function startPortalServer(options: PortalServerOptions): Promise<PortalServer> {
  const { portal, clock, checkBurst, logRequest } = options;
  const protocol = createProtocol(options);

  function findRoute(request: SimulatedRequest): ReadRoute | null {
    const path = request.method === 'GET' ? request.url.pathname : null;
    if (path === '/login')
      return { kind: 'landing-page', createResponse: () => createTextPage('Anmelden', 200) };
    if (path === '/robots.txt') return { kind: 'robots', createResponse: createRobotsResponse };
    return protocol.findRoute(request);
  }

  function createRobotsResponse(): SimulatedResponse {
    const { robotsTxt } = portal.options;
    if (robotsTxt === null) return createTextPage('Not Found', 404);
    return { status: 200, headers: { 'content-type': 'text/plain' }, body: robotsTxt };
  }

  function createResponse(route: ReadRoute): SimulatedResponse | null {
    const fault = checkBurst() ?? portal.consumeFault(route);
    if (fault?.type === 'hang') return null;
    return (fault && createFaultResponse(fault)) ?? route.createResponse(fault?.type);
  }

  const app = fastify({ forceCloseConnections: true });
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) => done(null, body));
  app.all<{ Body: string | undefined }>('/*', ({ method, url: path, host, headers, body = '' }, reply) => {
    const route = findRoute({ method, url: new URL(`http://${host}${path}`), headers, body });
    const response = route ? createResponse(route) : createTextPage('Only read requests are allowed', 422);
    logRequest({
      tentId: portal.tent.id,
      kind: route?.kind ?? 'forbidden',
      entryId: route?.entryId,
      shiftId: route?.shiftId,
      timeMs: clock.now(),
      method,
      path,
      status: response?.status ?? null,
    });
    if (response)
      void reply
        .code(response.status)
        .headers({ server: 'cloudflare', ...response.headers })
        .send(response.body);
  });

  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url: origin + protocol.basePath, close: () => app.close() };
}

function createProtocol(context: ProtocolContext): Protocol {
  const { portal } = context.portal.tent;
  switch (portal.type) {
    case 'festzelt-api':
      return createApiProtocol(context, portal.companyId);
    case 'festzelt-livewire':
      return createLivewireProtocol(context);
    case 'kaefer':
      return createKaeferProtocol(context);
  }
}
