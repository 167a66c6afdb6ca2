import type { IncomingHttpHeaders } from 'node:http';

import type { Clock } from '../../src/clock.ts';
import type { Festival } from '../../src/configuration/festival.ts';
import type { Fault, RequestTarget, SimulatedResponse } from './faults.ts';
import type { SimulatedPortal } from './simulated-portal.ts';

export interface ProtocolContext {
  portal: SimulatedPortal;
  festival: Festival;
  clock: Clock;
}

export interface SimulatedRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface ReadRoute extends RequestTarget {
  createResponse: (faultType: Fault['type'] | undefined) => SimulatedResponse;
}

export interface Protocol {
  /** The path of the tent's `portal.url`. */
  basePath: string;
  /** Returns null for a request that is none of the protocol's reads. */
  findRoute: (request: SimulatedRequest) => ReadRoute | null;
}
