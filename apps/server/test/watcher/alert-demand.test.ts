import { randomUUID } from 'node:crypto';

import { matchesCriteria } from '@festival-tables/domain';
import { criteriaArbitrary, listingArbitrary, PROPERTY_SEED } from '@festival-tables/domain/test/arbitraries';
import { buildCriteria, buildListing } from '@festival-tables/domain/test/builders';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { countMatchingAlerts, loadAlertDemand } from '../../src/watcher/alert-demand.ts';
import { setUpTestDatabase } from '../support/test-database.ts';

const { database } = await setUpTestDatabase();

async function insertAlerts(criteriaList, enabled = true) {
  const userId = randomUUID();
  await database
    .insertInto('users')
    .values({ id: userId, refreshTokenHash: userId, lastActiveAt: new Date() })
    .execute();
  await database
    .insertInto('alerts')
    .values(criteriaList.map((criteria) => ({ ...criteria, userId, id: randomUUID(), enabled })))
    .execute();
}

test('counts as many alerts as match a listing', async () => {
  const criteriaList = await fc.sample(criteriaArbitrary, { seed: PROPERTY_SEED, numRuns: 200 });
  await insertAlerts(criteriaList);

  const demand = await loadAlertDemand(database);

  await fc.assert(
    fc.property(listingArbitrary, (listing) => {
      const expectedCount = criteriaList.filter((criteria) => matchesCriteria(listing, criteria)).length;
      expect(countMatchingAlerts(demand, listing)).toBe(expectedCount);
    }),
    { seed: PROPERTY_SEED },
  );
});

test('counts an alert once for an entry that spans every slot', async () => {
  await insertAlerts([buildCriteria({ slots: ['midday', 'evening'] })]);

  expect(countMatchingAlerts(await loadAlertDemand(database), buildListing({ slot: null }))).toBe(1);
});

test('ignores a paused alert', async () => {
  await insertAlerts([buildCriteria({ slots: ['evening'] })], false);

  expect(await loadAlertDemand(database)).toEqual([]);
});
