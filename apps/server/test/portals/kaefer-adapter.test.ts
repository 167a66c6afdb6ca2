import { pino } from 'pino';
import { expect, test } from 'vitest';

import { parseSlots } from '../../src/portals/kaefer/parse-slots.ts';
import { buildFestivalTent } from '../support/builders.ts';
import {
  buildPortalConfig,
  buildSimulatedShift,
  createTestAdapter,
  createTestTransport,
  readTent,
  startSimulatedTent,
} from '../support/simulated-tent.ts';
import { buildSlotRow } from './fixtures.ts';
import { startLoopbackServer } from './loopback-server.ts';

function parseRow(overrides) {
  return parseSlots(JSON.stringify([buildSlotRow(overrides)]));
}

test('reads an offer with its local hours and largest table from the index alone', async () => {
  const area = { id: 2, label: 'Garten', start: '15:30', end: '19:00', seats: 10 };
  const { readIndex } = await startSimulatedTent('kaefer', [
    buildSimulatedShift({ label: 'Nachmittag', areas: [area] }),
  ]);

  expect(await readIndex()).toEqual({
    entries: [],
    skippedRows: [],
    offers: [
      {
        entryId: '101',
        shiftId: '101',
        areaId: '2',
        date: '2026-09-21',
        shiftLabel: 'Nachmittag',
        areaLabel: 'Garten',
        hours: { startTime: '15:30', endTime: '19:00' },
        seats: 10,
        bookingType: 'request',
      },
    ],
  });
});

test('a row with two free areas has two offers', () => {
  expect(parseRow({ tische1: '12, 4', anzBereich: 1 }).offers).toMatchObject([
    { areaId: '1', areaLabel: 'Innen', seats: 8 },
    { areaId: '2', areaLabel: 'Außen', seats: 12 },
  ]);
});

test.each([
  ['6,8', 0],
  ['6,8', null],
  ['6,8', -1],
  [null, 3],
  ['', 3],
])('table sizes %j with capacity %j are ambiguous and no offer', (tische, anz) => {
  expect(parseRow({ tische, anz })).toMatchObject({ offers: [], ambiguousAreas: [{ areaId: '1' }] });
});

test('an unknown zeit_ID gets no label instead of a default', () => {
  expect(parseRow({ zeit_ID: 2 }).offers[0].shiftLabel).toBe('');
});

test.each([{ tische: 'sechs' }, { anz: undefined }, { res_ab: '25:00:00' }, { rDatum: '21.09.2026' }])(
  'skips a row with %o and names its shift',
  (overrides) => {
    const body = JSON.stringify([buildSlotRow(overrides), buildSlotRow({ slot_id: 12 })]);

    expect(parseSlots(body)).toMatchObject({ offers: [{ shiftId: '12' }], skippedRows: [{ shiftId: '11' }] });
  },
);

test('logs unchanged ambiguous areas once', async () => {
  const body = JSON.stringify([buildSlotRow({ anz: 0 })]);
  const { url } = await startLoopbackServer((_request, response) => response.end(body));
  const logLines = [];
  const adapter = createTestAdapter({
    tent: buildFestivalTent({ portal: buildPortalConfig('kaefer', url.href) }),
    sendRequest: createTestTransport().sendRequest,
    logger: pino({}, { write: (line) => logLines.push(JSON.parse(line)) }),
  });

  await readTent(adapter);
  await readTent(adapter);

  expect(logLines).toMatchObject([
    { tentId: 'tent-a', ambiguousAreas: [{ tableSizes: [6, 8], capacity: 0 }] },
  ]);
});

test('a wrong key is blocked', async () => {
  const { readIndex } = await startSimulatedTent('kaefer', [], { kaeferApiKey: 'wrong-key' });

  await expect(readIndex()).rejects.toMatchObject({ failure: 'blocked' });
});

test('there is no adapter without a key', () => {
  const tent = buildFestivalTent({ portal: buildPortalConfig('kaefer') });

  expect(createTestAdapter({ tent, kaeferApiKey: null })).toBeNull();
});
