import { describe, expect, test } from 'vitest';

import { buildSimulatedShift, createTestTransport, startSimulatedTent } from '../support/simulated-tent.ts';

const FAULT_FAILURES = [
  ['rate-limit', 'rate-limited'],
  ['server-error', 'unreachable'],
  ['challenge', 'blocked'],
  ['forbidden', 'blocked'],
  ['empty-body', 'unrecognized'],
  ['maintenance', 'unrecognized'],
  ['changed-shape', 'unrecognized'],
  ['login-redirect', 'unrecognized'],
];

describe.each([
  ['festzelt-api', 'index'],
  ['festzelt-api', 'details'],
  ['festzelt-livewire', 'index'],
  ['festzelt-livewire', 'details'],
  ['kaefer', 'index'],
])('%s %s', (portalType, kind) => {
  test.each(FAULT_FAILURES)('fault %s fails the read as %s', async (type, failure) => {
    const { portal, readTent } = await startSimulatedTent(portalType);
    portal.injectFault({ type, kind });

    await expect(readTent()).rejects.toMatchObject({ name: 'PortalError', failure });
  });

  test('reads the same offers after every fault has ended', async () => {
    const { portal, readTent } = await startSimulatedTent(portalType);
    const expectedRead = await readTent();
    for (const [type] of FAULT_FAILURES) {
      portal.injectFault({ type, kind, requestCount: 1 });
      await Promise.allSettled([readTent()]);
    }

    expect(await readTent()).toEqual(expectedRead);
  });

  test('a list whose only row is malformed is unrecognized', async () => {
    const { portal, readTent } = await startSimulatedTent(portalType);
    portal.injectFault({ type: 'malformed-row', kind });

    await expect(readTent()).rejects.toMatchObject({ failure: 'unrecognized' });
  });
});

describe.each(['festzelt-api', 'festzelt-livewire', 'kaefer'])('%s', (portalType) => {
  test('a sold-out portal is a successful read', async () => {
    const { portal, readTent } = await startSimulatedTent(portalType);
    portal.removeArea('101', 1);

    expect(await readTent()).toEqual({ offers: [], skippedRows: [] });
  });

  test('discards dates outside the season', async () => {
    const dates = ['2026-09-18', '2026-09-19', '2026-10-04', '2026-10-05'];
    const shifts = dates.map((date, index) => buildSimulatedShift({ id: `10${index}`, date }));
    const { readTent } = await startSimulatedTent(portalType, shifts);

    expect((await readTent()).offers.map(({ date }) => date)).toEqual(['2026-09-19', '2026-10-04']);
  });

  test('keeps markup in a label as text', async () => {
    const label = '<b>Box "A" & Söhne</b>';
    const { readTent } = await startSimulatedTent(portalType, [
      buildSimulatedShift({ areas: [{ id: 1, label }] }),
    ]);

    expect((await readTent()).offers[0].areaLabel).toBe(label);
  });

  test('a hanging portal is unreachable', async () => {
    const { sendRequest } = createTestTransport(200);
    const { portal, readIndex, metrics } = await startSimulatedTent(portalType, [], { sendRequest });
    portal.injectFault({ type: 'hang', kind: 'robots' });

    await expect(readIndex()).rejects.toMatchObject({ failure: 'unreachable' });
    expect((await metrics.portalRequests.get()).values).toMatchObject([
      { labels: { result: 'unreachable' } },
    ]);
  });

  test('takes one request slot for each request', async () => {
    const { readTent, context, simulator } = await startSimulatedTent(portalType);

    await readTent();

    expect(context.acquireRequestSlot).toHaveBeenCalledTimes(simulator.requests.length);
  });
});
