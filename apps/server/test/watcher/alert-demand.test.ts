import { matchesCriteria } from '@festival-tables/domain';
import { criteriaArbitrary, listingArbitrary, PROPERTY_SEED } from '@festival-tables/domain/test/arbitraries';
import { buildListing } from '@festival-tables/domain/test/builders';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { insertAlerts, insertUsers } from '../../dev/seed-accounts.ts';
import { countMatchingAlerts, loadAlertDemand } from '../../src/watcher/alert-demand.ts';
import { setUpTestDatabase } from '../support/test-database.ts';

const { database } = await setUpTestDatabase();

async function addAlerts(alerts) {
  await insertAlerts(database, await insertUsers(database, 1, { nowMs: 0 }), alerts);
}

test('counts as many alerts as match a listing', async () => {
  const criteriaList = await fc.sample(criteriaArbitrary, { seed: PROPERTY_SEED, numRuns: 200 });
  await addAlerts(criteriaList);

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
  await addAlerts([{ slots: ['midday', 'evening'] }]);

  expect(countMatchingAlerts(await loadAlertDemand(database), buildListing({ slot: null }))).toBe(1);
});

test('ignores a paused alert', async () => {
  await addAlerts([{ slots: ['evening'], enabled: false }]);

  expect(await loadAlertDemand(database)).toEqual([]);
});
