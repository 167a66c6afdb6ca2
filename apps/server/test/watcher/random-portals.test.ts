import { SECOND_MS } from '@festival-tables/domain';
import { PROPERTY_SEED } from '@festival-tables/domain/test/arbitraries';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { setUpTestDatabase } from '../support/test-database.ts';
import { buildPortalTent, buildShift, listGaps, startWatcherFixture } from './watcher-fixture.ts';

const testDatabase = await setUpTestDatabase();

const TENTS = [
  buildPortalTent('api-1'),
  buildPortalTent('api-2'),
  buildPortalTent('livewire', 'festzelt-livewire'),
  buildPortalTent('kaefer', 'kaefer'),
];
const DAYS = [21, 22];
const AREA_IDS = [1, 2];
const FAULT_TYPES = [
  'rate-limit',
  'server-error',
  'challenge',
  'empty-body',
  'maintenance',
  'session-expired',
  'changed-shape',
  'malformed-row',
];

const stepArbitrary = fc.record({
  tentId: fc.constantFrom(...TENTS.map(({ id }) => id)),
  areaIdsByDay: fc.tuple(...DAYS.map(() => fc.subarray(AREA_IDS))),
  fault: fc.option(
    fc.record({
      type: fc.constantFrom(...FAULT_TYPES),
      kind: fc.constantFrom('index', 'details', undefined),
      requestCount: fc.integer({ min: 1, max: 5 }),
    }),
    { freq: 2 },
  ),
  durationSeconds: fc.integer({ min: 5, max: 150 }),
});

function getTableKey({ tentId, date, area }) {
  return `${tentId} ${date} ${area}`;
}

function listOfferedKeys(simulator) {
  return TENTS.flatMap(({ id: tentId }) =>
    simulator
      .getPortal(tentId)
      .listShifts()
      .flatMap(({ date, areas }) => areas.map(({ label }) => getTableKey({ tentId, date, area: label }))),
  );
}

/** The portals do not change during a step, so whatever opens or goes in it must agree with them. */
async function runStep(watcher, { tentId, areaIdsByDay, fault, durationSeconds }) {
  const portal = watcher.simulator.getPortal(tentId);
  portal.setShifts(
    DAYS.map((day, index) => buildShift(day, areaIdsByDay[index])).filter(({ areas }) => areas.length > 0),
  );
  if (fault) portal.injectFault(fault);
  const offeredKeys = listOfferedKeys(watcher.simulator);
  const startedAt = new Date(watcher.clock.now());
  const openingCount = watcher.openings.length;

  await watcher.clock.runFor(durationSeconds * SECOND_MS);

  const goneListings = await testDatabase.database
    .selectFrom('listings')
    .selectAll()
    .where('goneAt', '>', startedAt)
    .execute();
  return {
    falseOpenings: watcher.openings
      .slice(openingCount)
      .map(getTableKey)
      .filter((key) => !offeredKeys.includes(key)),
    falselyGone: goneListings.map(getTableKey).filter((key) => offeredKeys.includes(key)),
  };
}

test(
  'random changes and faults give no false opening, no false "gone" and no exceeded rate limit',
  { timeout: 240_000 },
  async () => {
    await fc.assert(
      fc.property(fc.array(stepArbitrary, { minLength: 25, maxLength: 25 }), async (steps) => {
        await testDatabase.clearDatabase();
        await using watcher = await startWatcherFixture(testDatabase, { tents: TENTS });

        for (const step of steps)
          expect(await runStep(watcher, step)).toEqual({ falseOpenings: [], falselyGone: [] });

        for (const { id } of TENTS) watcher.simulator.getPortal(id).clearFaults();
        await watcher.runMinutes(45);
        const openListings = (await watcher.getFeed()).listings.filter(({ status }) => status === 'open');
        expect(openListings.map(getTableKey).sort()).toEqual(listOfferedKeys(watcher.simulator).sort());

        const getMinGapMs = (tentIdPrefix) =>
          Math.min(
            ...listGaps(
              watcher.simulator.requests
                .filter(({ tentId }) => tentId.startsWith(tentIdPrefix))
                .map(({ timeMs }) => timeMs),
            ),
          );
        expect(getMinGapMs('api')).toBeGreaterThanOrEqual(3000);
        expect(Math.min(getMinGapMs('livewire'), getMinGapMs('kaefer'))).toBeGreaterThanOrEqual(10_000);
        expect(watcher.listRequestTimes({ kind: 'forbidden' })).toEqual([]);
      }),
      { seed: PROPERTY_SEED, numRuns: 4, endOnFailure: true },
    );
  },
);
