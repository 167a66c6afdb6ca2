import { TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createManualClock } from '../../dev/manual-clock.ts';
import { startPortalSimulator } from '../../dev/simulator/portal-simulator.ts';
import { parsePage } from '../../src/portals/festzelt-livewire/parse-page.ts';
import { buildFestival } from '../support/builders.ts';
import { buildSimulatedShift, startSimulatedTent } from '../support/simulated-tent.ts';

const DATE_UPDATE = { 'data.createBookingStepOneForm.date': '2026-09-21' };

async function fetchSession(portalUrl) {
  const response = await fetch(portalUrl);
  const cookies = response.headers.getSetCookie().map((header) => header.split(';')[0]);
  return { ...parsePage(await response.text(), new URL(portalUrl)), cookies };
}

async function postUpdate(session, componentOverrides = {}) {
  const component = {
    snapshot: session.initialSnapshot,
    updates: DATE_UPDATE,
    calls: [],
    ...componentOverrides,
  };
  const { status } = await fetch(session.updateUrl, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'x-livewire': 'true',
      'x-csrf-token': session.csrfToken,
      referer: session.formUrl.href,
      cookie: session.cookies.join('; '),
    },
    body: JSON.stringify({ _token: session.csrfToken, components: [component] }),
  });
  return status;
}

describe('Livewire', () => {
  test('accepts a date update in the session of its GET', async () => {
    const { portalUrl } = await startSimulatedTent('festzelt-livewire');

    expect(await postUpdate(await fetchSession(portalUrl))).toBe(200);
  });

  test.each([
    ['an area', { updates: { 'data.createBookingStepOneForm.seatplan_area_id': '1' } }],
    [
      'a date and a party size',
      { updates: { ...DATE_UPDATE, 'data.createBookingStepOneForm.pax_options': '8_1_8' } },
    ],
    ['a method call', { calls: [{ method: 'createBooking', params: [] }] }],
  ])('rejects and records an update with %s', async (_description, componentOverrides) => {
    const { portalUrl, listRequestKinds } = await startSimulatedTent('festzelt-livewire');

    expect(await postUpdate(await fetchSession(portalUrl), componentOverrides)).toBe(422);
    expect(listRequestKinds()).toEqual(['index', 'forbidden']);
  });

  test.each([
    ['without the XSRF cookie', (session) => ({ cookies: session.cookies.slice(1) })],
    ['without the session cookie', (session) => ({ cookies: session.cookies.slice(0, 1) })],
    ['with the token of another GET', (_session, otherSession) => ({ csrfToken: otherSession.csrfToken })],
  ])('responds with 419 %s', async (_description, getOverrides) => {
    const { portalUrl } = await startSimulatedTent('festzelt-livewire');
    const session = await fetchSession(portalUrl);

    expect(await postUpdate({ ...session, ...getOverrides(session, await fetchSession(portalUrl)) })).toBe(
      419,
    );
  });

  test('rejects a snapshot that was parsed and serialized again', async () => {
    const { portalUrl } = await startSimulatedTent('festzelt-livewire');
    const session = await fetchSession(portalUrl);

    expect(await postUpdate(session, { snapshot: JSON.stringify(JSON.parse(session.initialSnapshot)) })).toBe(
      500,
    );
  });

  test('a full-size page has 60 to 80 KB', async () => {
    const { portal, portalUrl } = await startSimulatedTent('festzelt-livewire');
    portal.setOptions({ hasFullSizePages: true });

    const { byteLength } = await (await fetch(portalUrl)).bytes();

    expect(byteLength).toBeGreaterThan(60_000);
    expect(byteLength).toBeLessThan(80_000);
  });
});

test.each([
  ['festzelt-api', 'POST', '/guestlists'],
  ['festzelt-api', 'GET', '/guestlists/101/hold'],
  ['kaefer', 'POST', '/slot'],
])('%s rejects and records %s %s', async (portalType, method, path) => {
  const { portalUrl, listRequestKinds } = await startSimulatedTent(portalType);

  expect((await fetch(portalUrl + path, { method })).status).toBe(422);
  expect(listRequestKinds()).toEqual(['forbidden']);
});

test('the API requires the company header', async () => {
  const { portalUrl } = await startSimulatedTent('festzelt-api');

  expect((await fetch(`${portalUrl}/guestlists`, { headers: { accept: 'application/json' } })).status).toBe(
    400,
  );
});

test("logs a request with its tent, target and the clock's time", async () => {
  const { readTent, clock, simulator } = await startSimulatedTent('festzelt-livewire');
  clock.advanceBy(5000);

  await readTent();

  expect(simulator.requests.at(-1)).toEqual({
    tentId: 'tent-a',
    kind: 'details',
    entryId: '2026-09-21',
    shiftId: '101',
    timeMs: TEST_NOW_MS + 5000,
    method: 'POST',
    path: '/livewire/update',
    status: 200,
  });
});

test('a fault for one entry leaves the other entries readable', async () => {
  const shifts = [buildSimulatedShift({ id: 'A' }), buildSimulatedShift({ id: 'B' })];
  const { portal, readIndex, context } = await startSimulatedTent('festzelt-api', shifts);
  portal.injectFault({ type: 'server-error', entryId: 'A' });

  const results = await Promise.allSettled(
    (await readIndex()).entries.map((entry) => entry.readDetails(context)),
  );

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('the API tents share one burst limit, which ends with its window', async () => {
  const clock = createManualClock(TEST_NOW_MS);
  const burstLimit = { maxRequestCount: 1, windowMs: 10_000 };
  const simulator = await startPortalSimulator({ festival: buildFestival(), clock, burstLimit });
  onTestFinished(simulator.close);
  const [firstUrl, secondUrl] = simulator.festival.tents.map(
    ({ portal }) => new URL('/robots.txt', portal.url),
  );

  await fetch(firstUrl);
  await fetch(secondUrl);
  clock.advanceBy(10_000);
  await fetch(secondUrl);

  expect(simulator.requests.map(({ status }) => status)).toEqual([200, 429, 200]);
});
