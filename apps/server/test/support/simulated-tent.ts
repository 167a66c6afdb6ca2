import { TEST_NOW_MS, TEST_SEASON } from '@festival-tables/domain/test/builders';
import { onTestFinished, vi } from 'vitest';

import { createManualClock } from '../../dev/manual-clock.ts';
import { startPortalSimulator } from '../../dev/simulator/portal-simulator.ts';
import type { SimulatedShift } from '../../dev/simulator/simulated-shift.ts';
import { DEV_CONTACT_URL } from '../../dev/simulator-watch.ts';
import { createMetrics } from '../../src/monitoring/metrics.ts';
import { createPortalAdapter } from '../../src/portals/create-portal-adapter.ts';
import type { PortalType } from '../../src/portals/portal-config.ts';
import { createPortalTransport } from '../../src/portals/portal-transport.ts';
import { buildFestival, buildFestivalTent } from './builders.ts';
import { createSilentLogger } from './silent-logger.ts';

export function buildPortalConfig(type: PortalType, url = 'http://127.0.0.1:9/') {
  return type === 'festzelt-api' ? { type, url, companyId: 'TENTA' } : { type, url };
}

export function buildSimulatedShift(overrides: Partial<SimulatedShift> = {}): SimulatedShift {
  return {
    id: '101',
    date: '2026-09-21',
    label: 'Mittag',
    areas: [{ id: 1, label: 'Galerie' }],
    ...overrides,
  };
}

export function createTestTransport(requestTimeoutMs?: number) {
  const transport = createPortalTransport({ contactUrl: DEV_CONTACT_URL, requestTimeoutMs });
  onTestFinished(transport.close);
  return transport;
}

/** Grants every request slot at once, and counts them. */
export function createReadContext() {
  return { acquireRequestSlot: vi.fn(() => Promise.resolve()), signal: new AbortController().signal };
}

export function createTestAdapter(options) {
  return createPortalAdapter({
    season: TEST_SEASON,
    clock: createManualClock(TEST_NOW_MS),
    logger: createSilentLogger(),
    metrics: createMetrics(),
    kaeferApiKey: 'test-key',
    ...options,
  });
}

/** Starts one simulated portal and its adapter. Both stop when the test ends. */
export async function startSimulatedTent(
  type: PortalType,
  shifts = [buildSimulatedShift()],
  adapterOptions = {},
) {
  const clock = createManualClock(TEST_NOW_MS);
  const festival = buildFestival({ tents: [buildFestivalTent({ portal: buildPortalConfig(type) })] });
  const simulator = await startPortalSimulator({ festival, clock });
  onTestFinished(simulator.close);

  const [tent] = simulator.festival.tents;
  const portal = simulator.getPortal(tent.id);
  portal.setShifts(shifts);
  const context = createReadContext();
  const metrics = createMetrics();
  const adapter = createTestAdapter({
    tent,
    clock,
    metrics,
    sendRequest: createTestTransport().sendRequest,
    kaeferApiKey: simulator.kaeferApiKey,
    ...adapterOptions,
  });

  return {
    simulator,
    portal,
    portalUrl: tent.portal.url,
    clock,
    metrics,
    context,
    readIndex: () => adapter.readIndex(context),
    readTent: () => readTent(adapter, context),
    listRequestKinds: () => simulator.requests.map(({ kind }) => kind),
  };
}

/** Reads the index and the details of every entry. */
export async function readTent(adapter, context = createReadContext()) {
  const index = await adapter.readIndex(context);
  const reads = [index];
  for (const entry of index.entries) reads.push(await entry.readDetails(context));
  return {
    offers: reads.flatMap(({ offers }) => offers),
    skippedRows: reads.flatMap(({ skippedRows }) => skippedRows),
  };
}
