import { buildListing, TEST_SEASON } from '@festival-tables/domain/test/builders';

import shippedFestival from '../../config/festival.json' with { type: 'json' };
import { type Festival, festivalSchema, type FestivalTent } from '../../src/configuration/festival.ts';
import type { ListingRow } from '../../src/database/tables/listings.ts';

export function buildFestivalTent(overrides: Partial<FestivalTent> = {}): FestivalTent {
  const id = overrides.id ?? 'tent-a';
  return {
    id,
    name: 'Tent A',
    bookingUrl: `https://portal.example/${id}`,
    active: true,
    sortOrder: 1,
    portal: { type: 'festzelt-api', url: 'http://127.0.0.1:9/lp', companyId: 'TENTA' },
    ...overrides,
  };
}

/** Has the shipped shifts, index interval and rate limits, and no real portal. */
export function buildFestival(overrides: Partial<Festival> = {}): Festival {
  return festivalSchema.parse({
    ...shippedFestival,
    season: TEST_SEASON,
    tents: [buildFestivalTent(), buildFestivalTent({ id: 'tent-b', name: 'Tent B', sortOrder: 2 })],
    ...overrides,
  });
}

export function buildListingRow(overrides: Partial<ListingRow> = {}): ListingRow {
  const { bookingUrl, firstSeenAt, lastSeenAt, ...fields } = buildListing();
  return {
    ...fields,
    entryId: 'entry-1',
    shiftId: 'shift-1',
    areaId: 'area-1',
    firstSeenAt: new Date(firstSeenAt),
    lastSeenAt: new Date(lastSeenAt),
    missedPollCount: 0,
    goneAt: null,
    ...overrides,
  };
}
