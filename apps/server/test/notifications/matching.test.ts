import { HOUR_MS, matchesCriteria, MINUTE_MS } from '@festival-tables/domain';
import { criteriaArbitrary, listingArbitrary, PROPERTY_SEED } from '@festival-tables/domain/test/arbitraries';
import { TEST_NOW, TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';

import { buildMatchPredicate } from '../../src/notifications/alert-matching.ts';
import { setUpTestDatabase } from '../support/test-database.ts';
import { startNotificationFixture } from './notification-fixture.ts';

const testDatabase = await setUpTestDatabase();
const { database } = testDatabase;

let fixture;
beforeEach(async () => {
  fixture = await startNotificationFixture(testDatabase);
});

test('acceptance 7: a new listing that matches an alert for Tent A, evening is delivered', async () => {
  await fixture.createAlert({ tentIds: ['tent-a'], slots: ['evening'], device: { pushToken: 'phone' } });

  await fixture.openListings([{ id: 'listing-1' }]);

  await expect
    .poll(() => fixture.ios.messages, { timeout: 10_000 })
    .toEqual([
      {
        to: 'phone',
        title: 'Table free: Tent A',
        body: 'Sun 20 Sep · evening · instant',
        data: {
          listingId: 'listing-1',
          groupKey: 'tent-a|2026-09-20|evening|instant|Abend',
          openedAt: TEST_NOW,
        },
        collapseId: expect.stringMatching(/^.{1,64}$/),
        expiresAtMs: TEST_NOW_MS + 15 * MINUTE_MS,
      },
    ]);
});

test('the SQL predicate equals matchesCriteria', async () => {
  const property = fc.asyncProperty(listingArbitrary, criteriaArbitrary, async (listing, criteria) => {
    const { rows } = await sql`
      select ${buildMatchPredicate(listing)} as is_match
      from (
        values (${criteria.tentIds}::text[], ${criteria.dates}::text[], ${criteria.slots}::text[], ${criteria.bookingTypes}::text[])
      ) as alerts (tent_ids, dates, slots, booking_types)
    `.execute(database);

    expect(rows).toEqual([{ isMatch: matchesCriteria(listing, criteria) }]);
  });

  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 500 });
});

test.each([
  ['for another tent', { tentIds: ['tent-b'] }],
  ['that is paused', { enabled: false }],
])('does not notify an alert %s', async (_description, alert) => {
  await fixture.createAlert(alert);

  await fixture.openListings();

  expect(await fixture.waitForDelivery()).toEqual([]);
});

test('does not notify about a listing that has ended', async () => {
  await fixture.createAlert();

  await fixture.openListings([{ date: '2026-09-19', startTime: '08:00', endTime: '09:30' }]);

  expect(await fixture.waitForDelivery()).toEqual([]);
});

test('sends nothing when the transaction rolls back', async () => {
  await fixture.createAlert();
  const transaction = await database.startTransaction().execute();
  await fixture.openListings([{}], transaction);

  await transaction.rollback().execute();

  expect(await fixture.waitForDelivery()).toEqual([]);
});

test("uses each device's language", async () => {
  await fixture.createAlert({ device: { pushToken: 'english', language: 'en' } });
  await fixture.createAlert({ device: { pushToken: 'german', language: 'de' } });

  await fixture.openListings();

  const messages = await fixture.waitForDelivery();
  expect(Object.fromEntries(messages.map(({ to, title }) => [to, title]))).toEqual({
    english: 'Table free: Tent A',
    german: 'Tisch frei: Tent A',
  });
});

test("uses each device's channel", async () => {
  await fixture.createAlert({ device: { pushToken: 'iphone', platform: 'ios' } });
  await fixture.createAlert({ device: { pushToken: 'pixel', platform: 'android' } });

  await fixture.openListings();

  expect(await fixture.waitForDelivery()).toMatchObject([{ to: 'iphone' }]);
  expect(fixture.android.messages).toMatchObject([{ to: 'pixel' }]);
});

test('sends one notification when 15 areas open and three alerts of one user match', async () => {
  const userId = await fixture.createUser();
  await fixture.createAlert({ userId });
  await fixture.createAlert({ userId, slots: ['evening'] });
  await fixture.createAlert({ userId, dates: ['2026-09-20'] });

  await fixture.openListings(Array.from({ length: 15 }, (_, index) => ({ id: `area-${index}` })));

  expect(await fixture.waitForDelivery()).toHaveLength(1);
});

test('sends each group of a read with its own collapse id', async () => {
  await fixture.createAlert();

  await fixture.openListings([
    { id: 'instant', bookingType: 'instant' },
    { id: 'request', bookingType: 'request' },
  ]);

  const messages = await fixture.waitForDelivery();
  expect(new Set(messages.map((message) => message.collapseId)).size).toBe(2);
});

test('sets lastTriggeredAt on every matching alert', async () => {
  const userId = await fixture.createUser();
  const matchingIds = [await fixture.createAlert({ userId }), await fixture.createAlert({ userId })];
  await fixture.createAlert({ userId, tentIds: ['tent-b'] });

  await fixture.openListings();

  expect(
    await database
      .selectFrom('alertActivity')
      .select(['alertId', 'lastTriggeredAt'])
      .orderBy('alertId')
      .execute(),
  ).toEqual(matchingIds.sort().map((alertId) => ({ alertId, lastTriggeredAt: new Date(TEST_NOW) })));
});

test('notifies once about a listing that returns every 2 minutes for an hour', async () => {
  await fixture.createAlert();

  for (let index = 0; index < 30; index += 1) {
    await fixture.openListings();
    fixture.clock.advanceBy(2 * MINUTE_MS);
    await fixture.waitForDelivery();
  }

  expect(fixture.ios.messages).toHaveLength(1);
});

test('notifies again about a listing that returns with a new firstSeenAt', async () => {
  await fixture.createAlert();
  await fixture.openListings();
  await fixture.waitForDelivery();

  fixture.clock.advanceBy(2 * HOUR_MS);
  await fixture.openListings([{ firstSeenAt: new Date(fixture.clock.now()) }]);

  expect(await fixture.waitForDelivery()).toHaveLength(2);
});

test('a quick return notifies only the alert that was saved meanwhile', async () => {
  await fixture.createAlert({ device: { pushToken: 'earlier' } });
  await fixture.openListings();
  await fixture.waitForDelivery();
  await fixture.createAlert({ device: { pushToken: 'later' } });

  await fixture.openListings();

  expect(await fixture.waitForDelivery()).toMatchObject([{ to: 'earlier' }, { to: 'later' }]);
});

test('a change to instant notifies only the alert that has not fired', async () => {
  await fixture.createAlert({ device: { pushToken: 'any-type' } });
  await fixture.createAlert({ device: { pushToken: 'instant-only' }, bookingTypes: ['instant'] });
  await fixture.openListings([{ bookingType: 'request' }]);
  await fixture.waitForDelivery();

  await fixture.openListings([{ bookingType: 'instant' }]);

  expect(await fixture.waitForDelivery()).toMatchObject([{ to: 'any-type' }, { to: 'instant-only' }]);
});

test('names the new area when it opens together with a returning one', async () => {
  await fixture.createAlert();
  await fixture.openListings([{ id: 'returning' }]);
  await fixture.waitForDelivery();
  fixture.clock.advanceBy(MINUTE_MS);

  await fixture.openListings([{ id: 'returning' }, { id: 'new' }]);

  const messages = await fixture.waitForDelivery();
  expect(messages.map(({ data }) => data.listingId)).toEqual(['returning', 'new']);
});

test('does not notify when areas that were announced separately return together', async () => {
  await fixture.createAlert();
  await fixture.openListings([{ id: 'first' }]);
  await fixture.openListings([{ id: 'second' }]);

  await fixture.openListings([{ id: 'first' }, { id: 'second' }]);

  expect(await fixture.waitForDelivery()).toHaveLength(2);
});

test("sends a test notification to the user's device", async () => {
  const userId = await fixture.createUser({ pushToken: 'phone', language: 'de' });

  expect(await fixture.service.sendTestNotification(userId)).toBe(true);

  expect(await fixture.waitForDelivery()).toMatchObject([
    { to: 'phone', title: 'Testmitteilung', data: { isTest: true } },
  ]);
});

test('refuses a test notification for a user without a device', async () => {
  const userId = await fixture.createUser(null);

  expect(await fixture.service.sendTestNotification(userId)).toBe(false);
});
