import { feedSnapshotSchema, MINUTE_MS } from '@festival-tables/domain';
import { PROPERTY_SEED } from '@festival-tables/domain/test/arbitraries';
import { TEST_NOW, TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildFeed } from '../../src/feed/build-feed.ts';
import { buildFestival, buildFestivalTent, buildListingRow } from '../support/builders.ts';

function buildTestFeed(overrides = {}) {
  return buildFeed({
    festival: buildFestival(),
    listingRows: [],
    tentStates: [],
    nowMs: TEST_NOW_MS,
    ...overrides,
  });
}

function getPastDate(ageMs: number) {
  return new Date(TEST_NOW_MS - ageMs);
}

function buildTentState(overrides = {}) {
  return {
    tentId: 'tent-a',
    status: 'ok',
    lastSuccessfulReadAt: getPastDate(0),
    pausedUntil: null,
    ...overrides,
  };
}

test("has exactly the fields of the app's schema, and so none of a portal's", () => {
  const feed = buildTestFeed({ listingRows: [buildListingRow()] });

  expect(feedSnapshotSchema.parse(feed)).toEqual(feed);
});

test('counts the open listings only', () => {
  const listingRows = [
    buildListingRow({ id: '1', bookingType: 'instant' }),
    buildListingRow({ id: '2', bookingType: 'request' }),
    buildListingRow({ id: '3', tentId: 'tent-b', status: 'gone', goneAt: getPastDate(0) }),
  ];

  expect(buildTestFeed({ listingRows }).counts).toEqual({ free: 2, instant: 1, tents: 1 });
});

describe('listings', () => {
  test.each([
    ['was seen 30 minutes ago', { lastSeenAt: getPastDate(30 * MINUTE_MS) }],
    ['went 10 minutes ago', { status: 'gone', goneAt: getPastDate(10 * MINUTE_MS) }],
    [
      'went just now, long unseen',
      { status: 'gone', goneAt: getPastDate(0), lastSeenAt: getPastDate(40 * MINUTE_MS) },
    ],
    ['ends in a minute', { date: '2026-09-19', startTime: '09:00', endTime: '09:42' }],
    ['ends after midnight', { date: '2026-09-19', startTime: '17:00', endTime: '00:30' }],
  ])('keeps a listing that %s', (_description, overrides) => {
    expect(buildTestFeed({ listingRows: [buildListingRow(overrides)] }).listings).toHaveLength(1);
  });

  test.each([
    ['is stale', { lastSeenAt: getPastDate(30 * MINUTE_MS + 1) }],
    ['went more than 10 minutes ago', { status: 'gone', goneAt: getPastDate(10 * MINUTE_MS + 1) }],
    ['has ended', { date: '2026-09-19', startTime: '09:00', endTime: '09:41' }],
    ['is outside the season', { date: '2026-10-05' }],
    ['belongs to a tent that the festival file lacks', { tentId: 'removed' }],
  ])('leaves out a listing that %s', (_description, overrides) => {
    expect(buildTestFeed({ listingRows: [buildListingRow(overrides)] }).listings).toEqual([]);
  });

  test('never brings a listing back without a read', async () => {
    const festival = buildFestival();
    const minutesArbitrary = fc.nat(45).map((minuteCount) => minuteCount * MINUTE_MS);
    const rowArbitrary = fc
      .tuple(minutesArbitrary, fc.option(minutesArbitrary), fc.constantFrom('09:30', '10:00', '00:30'))
      .map(([unseenMs, goneMs, endTime]) =>
        buildListingRow({
          date: '2026-09-19',
          startTime: '09:00',
          endTime,
          lastSeenAt: getPastDate(unseenMs),
          ...(goneMs !== null && { status: 'gone', goneAt: getPastDate(goneMs) }),
        }),
      );

    await fc.assert(
      fc.property(rowArbitrary, minutesArbitrary, (row, elapsedMs) => {
        const countListings = (nowMs) =>
          buildTestFeed({ festival, listingRows: [row], nowMs }).listings.length;

        expect(countListings(TEST_NOW_MS + elapsedMs)).toBeLessThanOrEqual(countListings(TEST_NOW_MS));
      }),
      { seed: PROPERTY_SEED },
    );
  });

  test('leaves out the listings of an inactive tent', () => {
    const festival = buildFestival({ tents: [buildFestivalTent({ active: false })] });

    expect(buildTestFeed({ festival, listingRows: [buildListingRow()] }).listings).toEqual([]);
  });
});

describe('tent status', () => {
  test('is pending before the first read', () => {
    expect(buildTestFeed().tents[0]).toMatchObject({ status: 'pending', lastSuccessfulReadAt: null });
  });

  test('is ok after a recent read', () => {
    const [tent] = buildTestFeed({ tentStates: [buildTentState()] }).tents;

    expect(tent).toMatchObject({ status: 'ok', lastSuccessfulReadAt: TEST_NOW });
  });

  test('is disabled for an inactive tent, whatever was stored', () => {
    const festival = buildFestival({ tents: [buildFestivalTent({ active: false })] });

    expect(buildTestFeed({ festival, tentStates: [buildTentState()] }).tents[0].status).toBe('disabled');
  });

  test.each(['ok', 'blocked'])('is disabled after the season, when %s was stored', (status) => {
    const nowMs = Date.parse('2026-10-04T22:00:00Z');

    expect(buildTestFeed({ nowMs, tentStates: [buildTentState({ status })] }).tents[0].status).toBe(
      'disabled',
    );
  });

  test('stays blocked however old the last read is', () => {
    const tentStates = [
      buildTentState({ status: 'blocked', lastSuccessfulReadAt: getPastDate(60 * MINUTE_MS) }),
    ];

    expect(buildTestFeed({ tentStates }).tents[0].status).toBe('blocked');
  });

  test.each([
    { indexIntervalMs: 60_000, unreadMs: 299_999, expectedStatus: 'ok' },
    { indexIntervalMs: 60_000, unreadMs: 300_000, expectedStatus: 'unreachable' },
    { indexIntervalMs: 2000, unreadMs: 59_999, expectedStatus: 'ok' },
    { indexIntervalMs: 2000, unreadMs: 60_000, expectedStatus: 'unreachable' },
  ])(
    'is $expectedStatus $unreadMs ms after a read at an interval of $indexIntervalMs ms',
    ({ indexIntervalMs, unreadMs, expectedStatus }) => {
      const festival = { ...buildFestival(), indexIntervalMs };
      const tentStates = [buildTentState({ lastSuccessfulReadAt: getPastDate(unreadMs) })];

      expect(buildTestFeed({ festival, tentStates }).tents[0].status).toBe(expectedStatus);
    },
  );
});
