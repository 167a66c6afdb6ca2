import {
  type FeedSnapshot,
  isWeekendDate,
  type Listing,
  listSeasonDates,
  toTimestamp,
} from '@festival-tables/domain';
import { buildFeed, TEST_NOW_MS, TEST_SEASON } from '@festival-tables/domain/test/builders';

import { buildShiftListings, listAreaNames, SAMPLE_SHIFTS, type SampleShift } from './sample-listings';
import { buildSampleTents } from './sample-tents';

const { midday, afternoon, evening, estimatedMidday } = SAMPLE_SHIFTS;
const instant = { bookingType: 'instant' } as const;
const newEvening = { ...evening, ...instant, seenMinutesAgo: 0, openedMinutesAgo: 4 };

const SAMPLE_BOARD: SampleShift[] = [
  { tentId: 'fischer-vroni', date: '2026-09-19', ...estimatedMidday, areas: ['Boxen'], seenMinutesAgo: 2 },
  { tentId: 'kaefer', date: '2026-09-19', ...afternoon, areas: [null], seats: 8 },
  { tentId: 'schottenhamel', date: '2026-09-19', ...newEvening, areas: listAreaNames(3) },
  { tentId: 'armbrustschuetzen', date: '2026-09-20', ...estimatedMidday, areas: [null], seenMinutesAgo: 4 },
  { tentId: 'marstall', date: '2026-09-20', ...midday, ...instant, areas: ['Galerie'] },
  { tentId: 'weinzelt', date: '2026-09-21', ...midday, startTime: '12:00', areas: listAreaNames(9) },
  { tentId: 'hacker', date: '2026-09-22', ...estimatedMidday, areas: listAreaNames(3), seats: 10 },
  { tentId: 'ochsenbraterei', date: '2026-09-22', ...estimatedMidday, areas: listAreaNames(2) },
  { tentId: 'marstall', date: '2026-09-22', ...midday, ...instant, areas: listAreaNames(6) },
  { tentId: 'armbrustschuetzen', date: '2026-09-23', ...estimatedMidday, areas: listAreaNames(3) },
  { tentId: 'schuetzen', date: '2026-09-23', ...evening, ...instant, areas: listAreaNames(4) },
  { tentId: 'fischer-vroni', date: '2026-09-24', ...estimatedMidday, areas: listAreaNames(4) },
  { tentId: 'schottenhamel', date: '2026-09-28', ...midday, ...instant, areas: listAreaNames(3) },
  { tentId: 'kaefer', date: '2026-09-29', ...afternoon, areas: ['Obergeschoss'], seats: 6 },
];

/** Tents whose portals publish hours and instant booking, and list many areas per shift. */
const DETAILED_TENT_IDS = ['marstall', 'schottenhamel', 'schuetzen', 'weinzelt'];

/** A feed of the festival's tents, of which all but two could be checked. */
export function buildFestivalFeed(listings: Listing[], nowMs = TEST_NOW_MS): FeedSnapshot {
  const tents = buildSampleTents(nowMs, { hofbraeu: 'unreachable', poschner: 'blocked' });
  return buildFeed({ generatedAt: toTimestamp(nowMs), tents, listings });
}

/** 42 free, 17 instant, 9 tents. */
export function buildSampleFeed(nowMs = TEST_NOW_MS): FeedSnapshot {
  const listings = SAMPLE_BOARD.flatMap((shift) => buildShiftListings(shift, nowMs));
  return buildFestivalFeed(listings, nowMs);
}

/** A deterministic feed shaped like the portals' data: mostly weekday middays, with 1 to 25 areas a shift. */
export function buildLargeFeed(listingCount: number, nowMs = TEST_NOW_MS): FeedSnapshot {
  const tents = buildSampleTents(nowMs);
  const shifts = listSeasonDates(TEST_SEASON).flatMap((date) =>
    tents.flatMap((tent) => listTentShifts(tent.id, date)),
  );

  const listings: Listing[] = [];
  // A prime stride visits the shifts in a scattered order. Each further pass adds another shift label.
  for (let index = 0; listings.length < listingCount; index += 1) {
    const shift = shifts[(index * 331) % shifts.length];
    if (!shift) throw new RangeError('The sample season has no shifts');
    const passIndex = Math.floor(index / shifts.length);
    const maxAreaCount = DETAILED_TENT_IDS.includes(shift.tentId) ? 25 : 4;
    const areas = listAreaNames(1 + (((index * 13) % 29) % maxAreaCount));
    for (const listing of buildShiftListings({ ...shift, areas, seenMinutesAgo: index % 7 }, nowMs)) {
      const shiftLabel = passIndex === 0 ? listing.shiftLabel : `${listing.shiftLabel} ${passIndex + 1}`;
      listings.push({ ...listing, id: listings.length.toString(16).padStart(16, '0'), shiftLabel });
    }
  }
  return buildFeed({ generatedAt: toTimestamp(nowMs), tents, listings: listings.slice(0, listingCount) });
}

function listTentShifts(tentId: string, date: string): Omit<SampleShift, 'areas'>[] {
  const shifts = DETAILED_TENT_IDS.includes(tentId)
    ? [{ ...midday, ...instant }, evening]
    : [estimatedMidday, { ...afternoon, isTimeEstimated: true, seats: 10 }];
  return shifts.slice(0, isWeekendDate(date) ? 1 : 2).map((shift) => ({ ...shift, tentId, date }));
}
