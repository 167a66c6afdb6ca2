import { describe, expect, test } from 'vitest';

import { setUpTestDatabase } from '../support/test-database.ts';
import { buildPortalTent, buildShift, PORTAL_TYPES, startWatcherFixture } from './watcher-fixture.ts';

const testDatabase = await setUpTestDatabase();

function watchTent(portalType = 'festzelt-api') {
  return startWatcherFixture(testDatabase, { tents: [buildPortalTent('tent-a', portalType)] });
}

async function offerShifts(watcher, shifts, minuteCount) {
  watcher.portal.setShifts(shifts);
  await watcher.runMinutes(minuteCount);
}

describe.each(PORTAL_TYPES)('%s', (portalType) => {
  test('a sold-out portal is a successful read', async () => {
    await using watcher = await watchTent(portalType);

    await offerShifts(watcher, [], 1);

    expect([await watcher.getTentStatus(), await watcher.listTables()]).toEqual(['ok', []]);
  });

  test('one area opens and one goes when an area replaces another', async () => {
    await using watcher = await watchTent(portalType);
    await offerShifts(watcher, [buildShift(21, [1])], 2);

    await offerShifts(watcher, [buildShift(21, [2])], 8);

    expect([await watcher.listTables('open'), await watcher.listTables('gone')]).toEqual([
      ['21 Area 2'],
      ['21 Area 1'],
    ]);
  });

  test('the first table after everything was sold out notifies', async () => {
    await using watcher = await watchTent(portalType);
    await watcher.addUser({ tentIds: ['tent-a'] });
    await offerShifts(watcher, [], 3);

    await offerShifts(watcher, [buildShift(21)], 2);

    expect(watcher.messages).toMatchObject([
      { title: 'Table free: Tent A', body: 'Mon 21 Sep · midday · on request' },
    ]);
  });
});

test('a Livewire date without shifts gives no listing', async () => {
  await using watcher = await watchTent('festzelt-livewire');
  watcher.portal.setOptions({ datesWithoutShifts: ['2026-09-21'] });

  await watcher.runMinutes(2);

  expect([await watcher.getTentStatus(), await watcher.listTables()]).toEqual(['ok', []]);
});

test('an API shift without areas gives no listing', async () => {
  await using watcher = await watchTent();

  await offerShifts(watcher, [buildShift(21, [])], 1);

  expect([await watcher.getTentStatus(), await watcher.listTables()]).toEqual(['ok', []]);
});

test("takes each Livewire shift's slot from its label, and skips an unknown label", async () => {
  await using watcher = await watchTent('festzelt-livewire');
  const labels = ['Nachmittag', 'Frühschoppen', 'Mittagstisch', 'ABEND', 'Sonderschicht'];

  await offerShifts(
    watcher,
    labels.map((label, index) => buildShift(21, [1], { id: `${index + 1}`, label })),
    3,
  );

  const { listings } = await watcher.getFeed();
  expect(Object.fromEntries(listings.map(({ shiftLabel, slot }) => [shiftLabel, slot]))).toEqual({
    Nachmittag: 'afternoon',
    Frühschoppen: 'midday',
    Mittagstisch: 'midday',
    ABEND: 'evening',
  });
});

test('a table that flaps every 2 minutes for an hour notifies once', async () => {
  await using watcher = await watchTent();
  await watcher.addUser({ tentIds: ['tent-a'] });

  for (let cycleIndex = 0; cycleIndex < 15; cycleIndex++) {
    await offerShifts(watcher, [buildShift(21)], 2);
    await offerShifts(watcher, [], 2);
  }

  expect([watcher.openings.length, watcher.messages.length]).toEqual([15, 1]);
});

test('a table that returns after 2 hours notifies again', async () => {
  await using watcher = await watchTent();
  await watcher.addUser({ tentIds: ['tent-a'] });
  await offerShifts(watcher, [buildShift(21)], 2);
  await offerShifts(watcher, [], 120);

  await offerShifts(watcher, [buildShift(21)], 2);

  expect(watcher.messages).toHaveLength(2);
});

test('a table that returns after 5 minutes notifies an alert that was set meanwhile', async () => {
  await using watcher = await watchTent();
  await offerShifts(watcher, [buildShift(21)], 2);
  await offerShifts(watcher, [], 5);
  await watcher.addUser({ tentIds: ['tent-a'] });

  await offerShifts(watcher, [buildShift(21)], 2);

  expect(watcher.messages).toHaveLength(1);
});

test('a shift with 15 areas that matches three alerts of one user notifies once', async () => {
  await using watcher = await watchTent();
  await watcher.addUser({ tentIds: ['tent-a'] }, { dates: ['2026-09-21'] }, { slots: ['midday'] });

  await offerShifts(
    watcher,
    [
      buildShift(
        21,
        Array.from({ length: 15 }, (_, index) => index + 1),
      ),
    ],
    3,
  );

  expect([watcher.openings.length, watcher.messages.length]).toEqual([15, 1]);
});

test('a shift that has ended notifies nobody', async () => {
  await using watcher = await watchTent();
  await watcher.addUser({ tentIds: ['tent-a'] });

  await offerShifts(
    watcher,
    [buildShift(19, [], { areas: [{ id: 1, label: 'Area 1', start: '08:00', end: '09:30' }] })],
    2,
  );

  expect([await watcher.listTables(), watcher.messages]).toEqual([[], []]);
});

test('a restart notifies nobody', async () => {
  await using watcher = await watchTent();
  await offerShifts(watcher, [buildShift(21)], 2);
  await watcher.addUser({ tentIds: ['tent-a'] });

  await watcher.restartPolling();
  await watcher.runMinutes(3);

  expect(watcher.messages).toEqual([]);
});
