import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';

import { setUpTestDatabase } from '../support/test-database.ts';
import { buildSeparateListings, startNotificationFixture } from './notification-fixture.ts';

const testDatabase = await setUpTestDatabase();
const { database } = testDatabase;

let fixture;
beforeEach(async () => {
  fixture = await startNotificationFixture(testDatabase);
});

test('concurrent reads of two tents never exceed the cap', async () => {
  for (let index = 0; index < 20; index += 1) await fixture.createAlert({ tentIds: [], slots: ['evening'] });
  const listings = [
    ...buildSeparateListings(4, { id: 'a', tentId: 'tent-a' }),
    ...buildSeparateListings(4, { id: 'b', tentId: 'tent-b' }),
  ];

  await Promise.all(listings.map((listing) => fixture.openListings([listing])));

  const messagesByDevice = Map.groupBy(await fixture.waitForDelivery(), (message) => message.to);
  expect(Array.from(messagesByDevice.values(), (messages) => messages.length)).toEqual(Array(20).fill(5));
});

test.each([
  ['saving an alert', sql`update alerts set slots = '{midday}'`],
  ['deleting an alert', sql`delete from alerts`],
  ['deleting a user', sql`delete from users`],
])('%s does not wait for a fan-out that matched it', async (_description, statement) => {
  await fixture.createAlert();
  await fixture.openListings([{ id: 'earlier' }]);

  const result = await database.transaction().execute(async (fanOut) => {
    await fixture.openListings(buildSeparateListings(6), fanOut);
    return database.transaction().execute(async (request) => {
      await sql`set local lock_timeout = '1s'`.execute(request);
      return statement.execute(request);
    });
  });

  expect(result.numAffectedRows).toBe(1n);
});

test('a fan-out succeeds while the deletion of a matching user is in progress', async () => {
  const deletedUserId = await fixture.createUser();
  await fixture.createAlert({ userId: deletedUserId });
  await fixture.createAlert({ device: { pushToken: 'remaining' } });

  await database.transaction().execute(async (deletion) => {
    await deletion.deleteFrom('users').where('id', '=', deletedUserId).execute();
    await fixture.openListings();
  });

  expect((await fixture.waitForDelivery()).map(({ to }) => to)).toContain('remaining');
});
