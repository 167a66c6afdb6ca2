import { describe, expect, test } from 'vitest';

import { buildSimulatedShift, createReadContext, startSimulatedTent } from '../support/simulated-tent.ts';

const TWO_AREAS = [
  { id: 1, label: 'Galerie' },
  { id: 2, label: 'Boxen' },
];
const TWO_SHIFTS = [buildSimulatedShift(), buildSimulatedShift({ id: '102', label: 'Abend' })];
const TWO_DATES = [buildSimulatedShift(), buildSimulatedShift({ id: '201', date: '2026-09-22' })];

function startLivewireTent(shifts) {
  return startSimulatedTent('festzelt-livewire', shifts);
}

/** Runs `action` between the date step and the first shift step of a details read. */
function createInterruptedContext(action) {
  const context = createReadContext();
  context.acquireRequestSlot.mockResolvedValueOnce(undefined).mockImplementationOnce(async () => action());
  return context;
}

describe('index', () => {
  test('has one entry for each date of a full-size page with the Cloudflare script', async () => {
    const { portal, readIndex } = await startLivewireTent([...TWO_SHIFTS, TWO_DATES[1]]);
    portal.setOptions({ hasFullSizePages: true });

    expect((await readIndex()).entries).toMatchObject([
      { id: '2026-09-21', date: '2026-09-21', shiftLabel: null, bookingType: 'request' },
      { id: '2026-09-22', date: '2026-09-22', shiftLabel: null, bookingType: 'request' },
    ]);
  });

  test('an empty date select is a successful read', async () => {
    const { portal, readIndex } = await startLivewireTent([]);
    portal.setOptions({ hasEmptyDateSelect: true });

    expect(await readIndex()).toEqual({ entries: [], offers: [], skippedRows: [] });
  });

  test('skips a malformed date and names no id', async () => {
    const { portal, readIndex } = await startLivewireTent(TWO_DATES);
    portal.injectFault({ type: 'malformed-row' });

    const { entries, skippedRows } = await readIndex();

    expect(entries).toMatchObject([{ id: '2026-09-22' }]);
    expect(skippedRows).toEqual([{ reason: expect.stringContaining('date select') }]);
  });

  test('passes the landing page only on the first read', async () => {
    const { portal, readIndex, listRequestKinds } = await startLivewireTent();
    portal.setOptions({ hasLandingPage: true });

    await readIndex();
    await readIndex();

    expect(listRequestKinds()).toEqual(['robots', 'landing-page', 'index', 'index']);
  });

  test('starts at the landing page again after the form was not found', async () => {
    const { portal, readIndex, listRequestKinds } = await startLivewireTent();
    portal.setOptions({ hasLandingPage: true });
    portal.injectFault({ type: 'maintenance', kind: 'index', requestCount: 1 });

    await Promise.allSettled([readIndex()]);
    await readIndex();

    expect(listRequestKinds()).toEqual(['robots', 'landing-page', 'index', 'landing-page', 'index']);
  });
});

describe('details', () => {
  test.each(['seatplan_area_id', 'seatplan_group_id'])('reads the areas of %s', async (areaField) => {
    const shift = buildSimulatedShift({
      label: 'Frühschoppen',
      areas: [{ id: 629, label: 'Boxen', seats: 10 }],
    });
    const { portal, readTent } = await startLivewireTent([shift]);
    portal.setOptions({ areaField });

    expect((await readTent()).offers).toEqual([
      {
        entryId: '2026-09-21',
        shiftId: '101',
        areaId: '629',
        date: '2026-09-21',
        shiftLabel: 'Frühschoppen',
        areaLabel: 'Boxen',
        hours: null,
        seats: 10,
        bookingType: 'request',
      },
    ]);
  });

  test('a shift without an area select is one offer without an area', async () => {
    const { portal, readTent } = await startLivewireTent([buildSimulatedShift({ areas: TWO_AREAS })]);
    portal.setOptions({ areaField: null });

    expect((await readTent()).offers).toMatchObject([{ areaId: '', areaLabel: null, seats: null }]);
  });

  test('an area select without enabled options is no offer', async () => {
    const { readTent } = await startLivewireTent([buildSimulatedShift({ areas: [] })]);

    expect(await readTent()).toEqual({ offers: [], skippedRows: [] });
  });

  test('a date without shifts is no offer', async () => {
    const { portal, readTent } = await startLivewireTent([]);
    portal.setOptions({ datesWithoutShifts: ['2026-09-21'] });

    expect(await readTent()).toEqual({ offers: [], skippedRows: [] });
  });

  test('a shift that sells out between the two steps is no offer', async () => {
    const { portal, readIndex } = await startLivewireTent();
    const [entry] = (await readIndex()).entries;

    const read = await entry.readDetails(createInterruptedContext(() => portal.removeArea('101', 1)));

    expect(read).toEqual({ offers: [], skippedRows: [] });
  });

  test('skips a malformed area and names its ids', async () => {
    const { portal, readTent } = await startLivewireTent([buildSimulatedShift({ areas: TWO_AREAS })]);
    portal.injectFault({ type: 'malformed-row', kind: 'details' });

    expect(await readTent()).toMatchObject({
      offers: [{ areaId: '2' }],
      skippedRows: [{ entryId: '2026-09-21', shiftId: '101', areaId: '1' }],
    });
  });

  test('skips a shift in a changed shape and reads the other one', async () => {
    const { portal, readTent } = await startLivewireTent(TWO_SHIFTS);
    portal.injectFault({ type: 'changed-shape', shiftId: '101' });

    const { offers, skippedRows } = await readTent();

    expect(offers).toMatchObject([{ shiftId: '102' }]);
    expect(skippedRows).toEqual([{ entryId: '2026-09-21', shiftId: '101', reason: expect.any(String) }]);
  });

  test('fails when every shift is in a changed shape', async () => {
    const { portal, readTent } = await startLivewireTent();
    portal.injectFault({ type: 'changed-shape', shiftId: '101' });

    await expect(readTent()).rejects.toMatchObject({ failure: 'unrecognized' });
  });

  test('sends nothing more after a shift step is refused', async () => {
    const { portal, readTent, simulator } = await startLivewireTent(TWO_SHIFTS);
    portal.injectFault({ type: 'rate-limit', shiftId: '101', retryAfter: 30 });

    await expect(readTent()).rejects.toMatchObject({ failure: 'rate-limited', retryAfterMs: 30_000 });
    expect(simulator.requests.at(-1).shiftId).toBe('101');
  });

  test('obeys robots.txt for the update path', async () => {
    const { portal, readTent } = await startLivewireTent();
    portal.setOptions({ robotsTxt: 'User-agent: *\nDisallow: /livewire/' });

    await expect(readTent()).rejects.toMatchObject({ failure: 'blocked' });
  });
});

describe('sessions', () => {
  test('a details read keeps its session while the index is read again', async () => {
    const { readIndex, simulator } = await startLivewireTent();
    const [entry] = (await readIndex()).entries;

    await entry.readDetails(createInterruptedContext(readIndex));

    expect(simulator.requests.slice(2)).toMatchObject([
      { kind: 'details', status: 200 },
      { kind: 'index', status: 200 },
      { kind: 'details', status: 200 },
    ]);
  });

  test('two interleaved details reads each get their own date', async () => {
    const { readIndex, context } = await startLivewireTent(TWO_DATES);
    const [firstEntry, secondEntry] = (await readIndex()).entries;
    let secondRead;

    const firstRead = await firstEntry.readDetails(
      createInterruptedContext(async () => (secondRead = await secondEntry.readDetails(context))),
    );

    expect([...firstRead.offers, ...secondRead.offers]).toMatchObject([
      { date: '2026-09-21', shiftId: '101' },
      { date: '2026-09-22', shiftId: '201' },
    ]);
  });

  test('a session that expires between the steps is replaced and the date is read again', async () => {
    const { portal, readIndex } = await startLivewireTent();
    const [entry] = (await readIndex()).entries;

    const { offers } = await entry.readDetails(createInterruptedContext(() => portal.expireSessions()));

    expect(offers).toMatchObject([{ areaId: '1' }]);
  });

  test('the other entries use the replaced session', async () => {
    const { readIndex, context, clock, simulator } = await startLivewireTent(TWO_DATES);
    const { entries } = await readIndex();
    clock.advanceBy(7_200_000);

    for (const entry of entries) await entry.readDetails(context);

    expect(simulator.requests.filter(({ status }) => status === 419)).toHaveLength(1);
  });

  test('fails after one new GET when status 419 persists', async () => {
    const { portal, readTent, listRequestKinds } = await startLivewireTent();
    portal.injectFault({ type: 'session-expired', kind: 'details' });

    await expect(readTent()).rejects.toMatchObject({ failure: 'unrecognized' });
    expect(listRequestKinds()).toEqual(['robots', 'index', 'details', 'index', 'details']);
  });
});
