import { getWeekdayIndex } from '@festival-tables/domain';
import { PROPERTY_SEED } from '@festival-tables/domain/test/arbitraries';
import { TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import { fastify } from 'fastify';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createManualClock } from '../../dev/manual-clock.ts';
import { createSimulatorControlRoutes } from '../../dev/simulator/control-routes.ts';
import { startPortalSimulator } from '../../dev/simulator/portal-simulator.ts';
import { createSeededRandom } from '../../dev/simulator/random.ts';
import { makeRandomChange, populatePortals } from '../../dev/simulator/sample-data.ts';
import { DEFAULT_FESTIVAL_FILE, loadFestival } from '../../src/configuration/festival.ts';
import { resolveOffers } from '../../src/watcher/resolve-offers.ts';
import { createTestAdapter, createTestTransport, readTent } from '../support/simulated-tent.ts';

async function startShippedFestival() {
  const festival = await loadFestival(DEFAULT_FESTIVAL_FILE);
  const simulator = await startPortalSimulator({ festival, clock: createManualClock(TEST_NOW_MS) });
  onTestFinished(simulator.close);
  return simulator;
}

async function readSampleListings() {
  const simulator = await startShippedFestival();
  populatePortals(simulator, createSeededRandom(PROPERTY_SEED));
  const { festival, kaeferApiKey } = simulator;
  const { sendRequest } = createTestTransport();

  const listings = [];
  for (const tent of festival.tents) {
    const read = await readTent(createTestAdapter({ tent, sendRequest, kaeferApiKey }));
    listings.push(...resolveOffers(read, tent, festival).listings);
  }
  return listings;
}

function listTables(simulator) {
  return simulator.festival.tents.flatMap((tent) =>
    simulator
      .getPortal(tent.id)
      .listShifts()
      .flatMap(({ date, label, areas }) => areas.map((area) => `${tent.id} ${date} ${label} ${area.label}`)),
  );
}

test('replaces every portal URL with a loopback URL and keeps the booking URLs', async () => {
  const { tents } = (await startShippedFestival()).festival;

  expect(new Set(tents.map(({ portal }) => new URL(portal.url).hostname))).toEqual(new Set(['127.0.0.1']));
  expect(new Set(tents.map(({ bookingUrl }) => new URL(bookingUrl).protocol))).toEqual(new Set(['https:']));
});

describe('sample data', () => {
  test('the adapters read about 700 listings in 19 tents', async () => {
    const listings = await readSampleListings();

    expect(listings.length).toBeGreaterThan(600);
    expect(listings.length).toBeLessThan(800);
    expect(new Set(listings.map(({ tentId }) => tentId)).size).toBe(19);
  });

  test('under 5% of the listings are on weekend evenings', async () => {
    const listings = await readSampleListings();

    const weekendEvenings = listings.filter(
      ({ date, slot }) => slot === 'evening' && getWeekdayIndex(date) >= 4,
    );

    expect(weekendEvenings.length / listings.length).toBeLessThan(0.05);
  });

  test('one seed gives the same tables', async () => {
    const simulators = [await startShippedFestival(), await startShippedFestival()];

    for (const simulator of simulators) populatePortals(simulator, createSeededRandom(1));

    expect(listTables(simulators[0])).toEqual(listTables(simulators[1]));
  });

  test('a random change alters exactly the table that it reports', async () => {
    const simulator = await startShippedFestival();
    const random = createSeededRandom(PROPERTY_SEED);
    populatePortals(simulator, random);

    for (let changeCount = 0; changeCount < 50; changeCount++) {
      const previousTables = new Set(listTables(simulator));
      const { tentId, date, shift, area } = makeRandomChange(simulator, random, TEST_NOW_MS);

      const changedTables = previousTables.symmetricDifference(new Set(listTables(simulator)));
      expect([...changedTables]).toEqual([`${tentId} ${date} ${shift} ${area}`]);
    }
  });
});

describe('control route', () => {
  const TABLE = { tentId: 'hacker', date: '2026-09-26', shift: 'Abend', area: 'Galerie' };

  async function startControlRoutes() {
    const simulator = await startShippedFestival();
    const app = fastify().register(createSimulatorControlRoutes(simulator));
    onTestFinished(() => app.close());
    return {
      simulator,
      postChange: (body) => app.inject({ method: 'POST', url: '/simulator/tables', body }),
    };
  }

  test('opens the chosen table', async () => {
    const { simulator, postChange } = await startControlRoutes();

    await postChange(TABLE);

    expect(listTables(simulator)).toEqual(['hacker 2026-09-26 Abend Galerie']);
  });

  test('removes the chosen table', async () => {
    const { simulator, postChange } = await startControlRoutes();
    await postChange(TABLE);
    await postChange({ ...TABLE, area: 'Boxen' });

    await postChange({ ...TABLE, action: 'remove' });

    expect(listTables(simulator)).toEqual(['hacker 2026-09-26 Abend Boxen']);
  });

  test.each(['action', 'tentId', 'date', 'shift', 'area'])(
    'refuses an unknown %s and names the field',
    async (field) => {
      const { postChange } = await startControlRoutes();

      const response = await postChange({ ...TABLE, [field]: 'unknown' });

      expect(response.statusCode).toBe(400);
      expect(response.json().error).toContain(field);
    },
  );
});
