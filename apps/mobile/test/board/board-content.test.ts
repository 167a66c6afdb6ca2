import { groupListingsByDay } from '@festival-tables/domain';
import { buildFeed, buildListing, TEST_NOW_MS, TEST_SEASON } from '@festival-tables/domain/test/builders';

import { listStripDays } from '../../src/features/board/board-content';
import { buildBoardRows } from '../../src/features/board/board-rows';

const { tents } = buildFeed();

function buildCardRow(listings) {
  return buildBoardRows(groupListingsByDay(listings, tents), tents, TEST_NOW_MS)[1];
}

test('a card states no seats when its areas differ', () => {
  expect(buildCardRow([buildListing({ seats: 8 }), buildListing({ seats: 10 })]).seats).toBeNull();
});

test('a card seen after the current time is 0 minutes old', () => {
  expect(buildCardRow([buildListing({ lastSeenAt: '2026-09-19T07:41:30Z' })]).ageMinutes).toBe(0);
});

test.each([
  ['2026-09-19T07:40:55Z', { isArriving: true, isNew: true }],
  ['2026-09-19T07:36:00Z', { isArriving: false, isNew: true }],
  ['2026-09-19T07:30:00Z', { isArriving: false, isNew: false }],
])('a card that opened at %s is %j', (firstSeenAt, expectedFlags) => {
  expect(buildCardRow([buildListing({ firstSeenAt })])).toMatchObject(expectedFlags);
});

test('the day strip keeps yesterday while one of its shifts runs past midnight', () => {
  const sections = groupListingsByDay([buildListing({ date: '2026-10-03', endTime: '01:00' })], tents);

  expect(listStripDays(sections, TEST_SEASON, Date.parse('2026-10-03T22:30:00Z'))).toEqual([
    { date: '2026-10-03', listingCount: 1 },
    { date: '2026-10-04', listingCount: 0 },
  ]);
});
