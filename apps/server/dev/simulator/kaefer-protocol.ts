import { toFestivalTime } from '@festival-tables/domain';

import { createJsonResponse, type Fault, type SimulatedResponse } from './faults.ts';
import type { Protocol, ProtocolContext } from './protocol.ts';
import { getAreaHours, type SimulatedArea, type SimulatedShift } from './simulated-shift.ts';

export const SIMULATED_KAEFER_API_KEY = 'simulated-kaefer-key';

const BASE_PATH = '/api';
const ACCEPTED_TYPES = 'application/vnd.iman.v1+json, application/json';
const DEFAULT_SEAT_COUNT = 8;

const SHIFT_TYPE_IDS = new Map<string | null, number>([
  ['Mittag', 0],
  ['Nachmittag', 1],
]);
const UNKNOWN_SHIFT_TYPE_ID = 2;

export function createKaeferProtocol({ portal, festival }: ProtocolContext): Protocol {
  function formatLocalTime(epochMs: number): string {
    return `${toFestivalTime(epochMs, festival.season.timeZone).time}:00`;
  }

  function createRow(shift: SimulatedShift): Record<string, unknown> {
    const firstArea = shift.areas.find(({ id }) => id === 1);
    const secondArea = shift.areas.find(({ id }) => id === 2);
    const { startMs, endMs } = getAreaHours(shift, firstArea ?? secondArea, festival);
    return {
      slot_id: /^[1-9]\d*$/.test(shift.id) ? Number(shift.id) : shift.id,
      zeit_ID: SHIFT_TYPE_IDS.get(shift.label) ?? UNKNOWN_SHIFT_TYPE_ID,
      rDatum: `${shift.date}T00:00:00`,
      res_ab: formatLocalTime(startMs),
      res_bis: formatLocalTime(endMs),
      bereich: firstArea?.label ?? 'Innen',
      tische: formatTableSizes(firstArea),
      anz: firstArea ? 1 : 0,
      bereich1: secondArea?.label ?? 'Außen',
      tische1: formatTableSizes(secondArea),
      anzBereich: secondArea ? 1 : 0,
    };
  }

  function createSlotResponse(faultType: Fault['type'] | undefined): SimulatedResponse {
    const rows = portal.listShifts().map(createRow);
    if (faultType === 'malformed-row' && rows[0]) rows[0].rDatum = null;
    return createJsonResponse(faultType === 'changed-shape' ? { slots: rows } : rows);
  }

  return {
    basePath: BASE_PATH,

    findRoute({ method, url, headers }) {
      if (method !== 'GET' || url.pathname !== `${BASE_PATH}/slot`) return null;
      return {
        kind: 'index',
        createResponse(faultType) {
          if (headers['x-api-key'] !== SIMULATED_KAEFER_API_KEY) {
            return createJsonResponse({ title: 'Unauthorized' }, 401);
          }
          if (headers['app-version'] !== '1.0' || headers.accept !== ACCEPTED_TYPES) {
            return createJsonResponse({ title: 'Unsupported API version' }, 400);
          }
          return createSlotResponse(faultType);
        },
      };
    },
  };
}

function formatTableSizes(area: SimulatedArea | undefined): string | null {
  if (!area) return null;
  const seats = area.seats ?? DEFAULT_SEAT_COUNT;
  return `${Math.ceil(seats / 2)},${seats}`;
}
