import { TEST_SEASON } from '@festival-tables/domain/test/builders';
import { describe, expect, test } from 'vitest';

import { parseDefinitions, parseGuestlists } from '../../src/portals/festzelt-api/parse-api-responses.ts';
import { buildSimulatedShift, startSimulatedTent } from '../support/simulated-tent.ts';
import { buildAreaRow, buildGuestlistRow } from './fixtures.ts';

function startApiTent(shifts) {
  return startSimulatedTent('festzelt-api', shifts);
}

function buildShifts(shiftCount) {
  return Array.from({ length: shiftCount }, (_, index) => buildSimulatedShift({ id: `S${index}` }));
}

function parseAreas(areas) {
  const guestlist = { id: 'A', date: '2026-09-21', shiftLabel: 'Mittag', bookingType: 'request' };
  return parseDefinitions(JSON.stringify({ status: 200, data: { areas } }), guestlist, TEST_SEASON);
}

describe('index', () => {
  test('has one entry for each shift', async () => {
    const { readIndex } = await startApiTent([
      buildSimulatedShift({ id: 'A', isInstant: true }),
      buildSimulatedShift({ id: 'B', date: '2026-09-22', label: null }),
    ]);

    expect((await readIndex()).entries).toMatchObject([
      { id: 'A', date: '2026-09-21', shiftLabel: 'Mittag', bookingType: 'instant' },
      { id: 'B', date: '2026-09-22', shiftLabel: null, bookingType: 'request' },
    ]);
  });

  test('takes the date from the first 10 characters, whatever the time', () => {
    const { guestlists } = parseGuestlists([buildGuestlistRow({ date: '2026-09-21T23:00:00+00:00' })]);

    expect(guestlists[0].date).toBe('2026-09-21');
  });

  test.each([undefined, null, 'CONFIRMED', 1])('reservation state %s is on request', (state) => {
    const { guestlists } = parseGuestlists([buildGuestlistRow({ new_reservation_state: state })]);

    expect(guestlists[0].bookingType).toBe('request');
  });

  test('lists a repeated uid once', () => {
    expect(parseGuestlists([buildGuestlistRow(), buildGuestlistRow()]).guestlists).toHaveLength(1);
  });

  test('skips a malformed row and names its uid', async () => {
    const { portal, readIndex } = await startApiTent(buildShifts(2));
    portal.injectFault({ type: 'malformed-row' });

    expect(await readIndex()).toMatchObject({ entries: [{ id: 'S1' }], skippedRows: [{ entryId: 'S0' }] });
  });

  test.each(['', '.', '..', 'a\u0000b', '\ud800', null])('skips a row with uid %j and names no id', (uid) => {
    const { skippedRows } = parseGuestlists([buildGuestlistRow(), buildGuestlistRow({ uid })]);

    expect(skippedRows).toEqual([{ reason: expect.stringContaining('uid') }]);
  });
});

describe('pagination', () => {
  test.each([
    { shiftCount: 1, hasZeroPageCount: true, expectedQueries: [''] },
    { shiftCount: 3, hasZeroPageCount: false, expectedQueries: ['', '?page=2'] },
    { shiftCount: 4, hasZeroPageCount: true, expectedQueries: ['', '?page=2', '?page=3'] },
  ])(
    'reads $shiftCount rows in pages of 2 with hasZeroPageCount $hasZeroPageCount',
    async ({ shiftCount, hasZeroPageCount, expectedQueries }) => {
      const { portal, readIndex, simulator } = await startApiTent(buildShifts(shiftCount));
      portal.setOptions({ pageSize: 2, hasZeroPageCount });

      const { entries } = await readIndex();

      expect(entries).toHaveLength(shiftCount);
      expect(simulator.requests.slice(1).map(({ path }) => path.replace('/lp/guestlists', ''))).toEqual(
        expectedQueries,
      );
    },
  );

  test('an index past the page limit has a skipped row without ids, so that it counts no miss', async () => {
    const { portal, readIndex } = await startApiTent(buildShifts(7));
    portal.setOptions({ pageSize: 1 });

    const { entries, skippedRows } = await readIndex();

    expect(entries).toHaveLength(5);
    expect(skippedRows).toEqual([{ reason: 'guestlists exceeds 5 pages' }]);
  });
});

describe('details', () => {
  test("converts an area's UTC hours to the festival's time zone", async () => {
    const area = { id: 7, label: 'Galerie', start: '2026-09-21T16:30:00Z', end: '2026-09-21T22:30:00Z' };
    const { readTent } = await startApiTent([
      buildSimulatedShift({ label: 'Abend', isInstant: true, areas: [area] }),
    ]);

    expect((await readTent()).offers).toEqual([
      {
        entryId: '101',
        shiftId: '101',
        areaId: '7',
        date: '2026-09-21',
        shiftLabel: 'Abend',
        areaLabel: 'Galerie',
        hours: { startTime: '18:30', endTime: '00:30' },
        seats: null,
        bookingType: 'instant',
      },
    ]);
  });

  test('keeps areas of one label apart', () => {
    const { offers } = parseAreas([buildAreaRow({ id: 1 }), buildAreaRow({ id: 2 })]);

    expect(offers.map(({ areaId }) => areaId)).toEqual(['1', '2']);
  });

  test('an area with null hours has none', () => {
    expect(parseAreas([buildAreaRow({ start: null, end: null })]).offers[0].hours).toBeNull();
  });

  test('a shift without areas has no offer', async () => {
    const { readTent } = await startApiTent([buildSimulatedShift({ areas: [] })]);

    expect(await readTent()).toEqual({ offers: [], skippedRows: [] });
  });

  test('skips a malformed area and names its ids', () => {
    expect(parseAreas([buildAreaRow({ id: 1, start: '11:00' }), buildAreaRow({ id: 2 })])).toMatchObject({
      offers: [{ areaId: '2' }],
      skippedRows: [{ entryId: 'A', shiftId: 'A', areaId: '1' }],
    });
  });

  test('a uid stays one path segment', async () => {
    const { readTent, simulator } = await startApiTent([buildSimulatedShift({ id: '../a?b#c%2F' })]);

    await readTent();

    expect(simulator.requests.at(-1).path).toBe('/lp/guestlists/..%2Fa%3Fb%23c%252F/definitions');
  });
});
