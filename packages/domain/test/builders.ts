import {
  type Alert,
  countOpenListings,
  type Criteria,
  EMPTY_CRITERIA,
  type FeedSnapshot,
  type FeedTent,
  type Listing,
  type Season,
} from '../src/index.ts';

export const TEST_SEASON: Season = {
  startDate: '2026-09-19',
  endDate: '2026-10-04',
  timeZone: 'Europe/Berlin',
};

/** Saturday 19 September 2026, 09:41 in Munich. */
export const TEST_NOW = '2026-09-19T07:41:00.000Z';
export const TEST_NOW_MS = Date.parse(TEST_NOW);

export function buildTent(overrides: Partial<FeedTent> = {}): FeedTent {
  const id = overrides.id ?? 'tent-a';
  return {
    id,
    name: 'Tent A',
    bookingUrl: `https://portal.example/${id}`,
    active: true,
    sortOrder: 1,
    status: 'ok',
    lastSuccessfulReadAt: TEST_NOW,
    ...overrides,
  };
}

export function buildListing(overrides: Partial<Listing> = {}): Listing {
  const tentId = overrides.tentId ?? 'tent-a';
  return {
    id: '0123456789abcdef',
    tentId,
    date: '2026-09-20',
    slot: 'evening',
    shiftLabel: 'Abend',
    startTime: '17:00',
    endTime: '23:00',
    isTimeEstimated: false,
    seats: null,
    area: null,
    bookingType: 'instant',
    bookingUrl: `https://portal.example/${tentId}`,
    firstSeenAt: '2026-09-19T06:00:00.000Z',
    lastSeenAt: TEST_NOW,
    status: 'open',
    ...overrides,
  };
}

export function buildFeed(overrides: Partial<FeedSnapshot> = {}): FeedSnapshot {
  const listings = overrides.listings ?? [];
  return {
    generatedAt: TEST_NOW,
    season: TEST_SEASON,
    tents: [buildTent(), buildTent({ id: 'tent-b', name: 'Tent B', sortOrder: 2 })],
    listings,
    counts: countOpenListings(listings),
    ...overrides,
  };
}

export function buildCriteria(overrides: Partial<Criteria> = {}): Criteria {
  return { ...EMPTY_CRITERIA, ...overrides };
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    ...EMPTY_CRITERIA,
    id: '00000000-0000-4000-8000-000000000001',
    name: null,
    tentIds: ['tent-a'],
    enabled: true,
    createdAt: TEST_NOW,
    lastTriggeredAt: null,
    ...overrides,
  };
}
