import { describe, expect, test } from 'vitest';

import { setUpTestDatabase } from '../support/test-database.ts';
import { buildPortalTent, buildShift, PORTAL_TYPES, startWatcherFixture } from './watcher-fixture.ts';

const testDatabase = await setUpTestDatabase();

/** Starts watching one tent and returns once `shifts` are on the board. */
async function watchShifts(portalType, shifts, options = {}) {
  const watcher = await startWatcherFixture(testDatabase, {
    tents: [buildPortalTent('tent-a', portalType)],
    ...options,
  });
  watcher.portal.setShifts(shifts);
  await watcher.runMinutes(3);
  return watcher;
}

describe.each(PORTAL_TYPES)('%s', (portalType) => {
  test.each([
    { type: 'rate-limit', requestCount: 3 },
    { type: 'server-error' },
    { type: 'hang', requestCount: 2 },
    { type: 'challenge' },
  ])('changes no listing and notifies nobody across a $type', async (fault) => {
    await using watcher = await watchShifts(portalType, [buildShift(21)], {
      requestTimeoutMs: fault.type === 'hang' ? 1500 : undefined,
    });
    const [listing] = (await watcher.getFeed()).listings;
    await watcher.addUser({ tentIds: ['tent-a'] });

    watcher.portal.injectFault(fault);
    await watcher.runMinutes(8);
    watcher.portal.clearFaults();
    await watcher.runMinutes(fault.type === 'challenge' ? 26 : 3);

    expect((await watcher.getFeed()).listings).toEqual([{ ...listing, lastSeenAt: expect.any(String) }]);
    expect(watcher.messages).toEqual([]);
  });

  test.each(['empty-body', 'maintenance', 'changed-shape'])(
    'treats %s as a failed read, not as no tables',
    async (type) => {
      await using watcher = await watchShifts(portalType, [buildShift(21)]);

      watcher.portal.injectFault({ type });
      await watcher.runMinutes(4);

      expect([await watcher.getTentStatus(), await watcher.listTables()]).toEqual([
        'unrecognized',
        ['21 Area 1'],
      ]);
    },
  );

  test('counts no miss for a malformed row and still reads the others', async () => {
    await using watcher = await watchShifts(portalType, [buildShift(21), buildShift(22)]);

    watcher.portal.injectFault({ type: 'malformed-row', kind: 'index' });
    watcher.portal.openArea(buildShift(22), { id: 2, label: 'Area 2', seats: 8 });
    await watcher.runMinutes(7);

    expect(await watcher.listTables()).toEqual(['21 Area 1', '22 Area 1', '22 Area 2']);
  });
});

describe.each([
  ['festzelt-api', '2100'],
  ['festzelt-livewire', '2026-09-21'],
])('%s details', (portalType, firstEntryId) => {
  test('a failed details request counts no miss and does not affect other entries', async () => {
    await using watcher = await watchShifts(portalType, [buildShift(21), buildShift(22)]);

    watcher.portal.injectFault({ type: 'server-error', kind: 'details', entryId: firstEntryId });
    watcher.portal.openArea(buildShift(22), { id: 2, label: 'Area 2' });
    await watcher.runMinutes(12);

    expect([await watcher.getTentStatus(), await watcher.listTables()]).toEqual([
      'ok',
      ['21 Area 1', '22 Area 1', '22 Area 2'],
    ]);
  });

  test.each([[[21]], [[21, 22, 23, 24]]])(
    'a tent is not ok when the details of days %j all fail',
    async (days) => {
      await using watcher = await watchShifts(
        portalType,
        days.map((day) => buildShift(day)),
      );

      watcher.portal.injectFault({ type: 'server-error', kind: 'details' });
      await watcher.runMinutes(9);

      expect(await watcher.getTentStatus()).toBe('unreachable');
    },
  );
});

describe('a portal that refuses every request', () => {
  async function watchRefusingPortal() {
    const watcher = await watchShifts('festzelt-api', [buildShift(21)]);
    watcher.portal.injectFault({ type: 'forbidden' });
    return watcher;
  }

  test('is blocked at once and keeps its listings at first', async () => {
    await using watcher = await watchRefusingPortal();

    await watcher.runMinutes(1);

    expect([await watcher.getTentStatus(), await watcher.listTables()]).toEqual(['blocked', ['21 Area 1']]);
  });

  test('has no listings in the feed after 30 minutes', async () => {
    await using watcher = await watchRefusingPortal();

    await watcher.runMinutes(30);

    expect((await watcher.getFeed()).listings).toEqual([]);
  });

  test('gets one request every 30 minutes, also across a restart', async () => {
    await using watcher = await watchRefusingPortal();

    await watcher.runMinutes(10);
    await watcher.restartPolling();
    await watcher.runMinutes(50);

    expect(watcher.listRequestTimes({ status: 403 })).toHaveLength(2);
  });

  test('is reported to the operator once, also across a restart', async () => {
    await using watcher = await watchRefusingPortal();

    await watcher.runMinutes(40);
    await watcher.restartPolling();
    await watcher.runMinutes(40);

    expect(watcher.reportError).toHaveBeenCalledExactlyOnceWith(expect.any(Error), {
      tentId: 'tent-a',
      status: 'blocked',
    });
  });
});
