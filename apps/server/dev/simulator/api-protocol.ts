import { toTimestamp } from '@festival-tables/domain';

import { createJsonResponse, type Fault, type SimulatedResponse } from './faults.ts';
import type { Protocol, ProtocolContext, ReadRoute, SimulatedRequest } from './protocol.ts';
import { getAreaHours } from './simulated-shift.ts';

const BASE_PATH = '/lp';
const DEFINITIONS_PATH_PATTERN = /^\/lp\/guestlists\/([^/]+)\/definitions$/;

export function createApiProtocol({ portal, festival, clock }: ProtocolContext, companyId: string): Protocol {
  function createIndexResponse(pageNumber: number, faultType: Fault['type'] | undefined): SimulatedResponse {
    const { pageSize, hasZeroPageCount } = portal.options;
    const shifts = portal.listShifts();
    const rows = shifts.map((shift, index) => ({
      // As on the real portal, the name is no reliable source for the date.
      name: `1. Montag, 01.01.2001 - ${shift.label ?? ''}`,
      date: faultType === 'malformed-row' && index === 0 ? null : `${shift.date}T00:00:00+00:00`,
      uid: shift.id,
      shift: shift.label === null ? null : { id: 1, label: shift.label },
      use_seatplan_in_public: true,
      new_reservation_state: shift.isInstant ? 'confirmed' : 'requested',
    }));

    const total = hasZeroPageCount ? 0 : rows.length;
    return createJsonResponse({
      meta: { curTime: formatInstant(clock.now()) },
      pagination: { total, current: pageNumber, perPage: pageSize, pages: Math.ceil(total / pageSize) },
      [faultType === 'changed-shape' ? 'items' : 'data']: rows.slice(
        (pageNumber - 1) * pageSize,
        pageNumber * pageSize,
      ),
    });
  }

  function createDetailsResponse(shiftId: string, faultType: Fault['type'] | undefined): SimulatedResponse {
    const shift = portal.listShifts().find(({ id }) => id === shiftId);
    const areas = shift?.areas.map((area, index) => {
      const { startMs, endMs } = getAreaHours(shift, area, festival);
      const start = faultType === 'malformed-row' && index === 0 ? 'ab Mittag' : formatInstant(startMs);
      return { id: area.id, label: area.label, start, end: formatInstant(endMs) };
    });
    return createJsonResponse({
      status: 200,
      data: {
        default_min_consumption: null,
        [faultType === 'changed-shape' ? 'zones' : 'areas']: areas ?? [],
      },
    });
  }

  function findReadRoute({ pathname, searchParams }: URL): ReadRoute | null {
    if (pathname === `${BASE_PATH}/guestlists`) {
      const pageNumber = Number(searchParams.get('page') ?? 1);
      return { kind: 'index', createResponse: (faultType) => createIndexResponse(pageNumber, faultType) };
    }

    const encodedId = DEFINITIONS_PATH_PATTERN.exec(pathname)?.[1];
    if (encodedId === undefined) return null;
    const shiftId = decodeURIComponent(encodedId);
    return {
      kind: 'details',
      entryId: shiftId,
      shiftId,
      createResponse: (faultType) => createDetailsResponse(shiftId, faultType),
    };
  }

  function findRoute({ method, url, headers }: SimulatedRequest): ReadRoute | null {
    const route = method === 'GET' ? findReadRoute(url) : null;
    if (!route || (headers['x-festzelt-os-company'] === companyId && headers.accept === 'application/json')) {
      return route;
    }
    return { ...route, createResponse: () => createJsonResponse({ message: 'Unknown company.' }, 400) };
  }

  return { basePath: BASE_PATH, findRoute };
}

function formatInstant(epochMs: number): string {
  return toTimestamp(epochMs).replace(/\.\d+Z$/, '+00:00');
}
