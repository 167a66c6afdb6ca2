import { type Listing, MINUTE_MS, toTimestamp } from '@festival-tables/domain';
import { buildListing } from '@festival-tables/domain/test/builders';

const AREA_NAMES = [
  'Balkon',
  'Galerie',
  'Hausboxe',
  'Mittelschiff Nord',
  'Mittelschiff Süd',
  'Seitenschiff Ost',
  'Seitenschiff West',
  'Brauereiboxe',
  'Empore',
  'Musikboxe',
  'Wirtsgarten',
  'Ratsboxe',
  'Anbau',
];

export const SAMPLE_SHIFTS = {
  midday: { slot: 'midday', shiftLabel: 'Mittag', startTime: '11:30', endTime: '16:30' },
  afternoon: { slot: 'afternoon', shiftLabel: 'Nachmittag', startTime: '15:30', endTime: '19:00' },
  evening: { slot: 'evening', shiftLabel: 'Abend', startTime: '17:00', endTime: '23:00' },
  estimatedMidday: {
    slot: 'midday',
    shiftLabel: 'Mittag',
    startTime: '11:00',
    endTime: '16:30',
    isTimeEstimated: true,
  },
} satisfies Record<string, Partial<Listing>>;

export interface SampleShift extends Partial<Listing> {
  tentId: string;
  date: string;
  /** One listing each. */
  areas: (string | null)[];
  seenMinutesAgo?: number;
  openedMinutesAgo?: number;
}

export function listAreaNames(areaCount: number): string[] {
  return Array.from({ length: areaCount }, (_, index) => {
    const name = AREA_NAMES[index % AREA_NAMES.length] ?? '';
    const repetitionCount = Math.floor(index / AREA_NAMES.length);
    return repetitionCount === 0 ? name : `${name} ${repetitionCount + 1}`;
  });
}

/** The listings' ids are `<tentId>-<date>-<slot>-<area index>`. */
export function buildShiftListings(shift: SampleShift, nowMs: number): Listing[] {
  const { areas, seenMinutesAgo = 1, openedMinutesAgo = 95, ...overrides } = shift;
  return areas.map((area, index) => {
    const listing = buildListing({
      bookingType: 'request',
      area,
      firstSeenAt: toTimestamp(nowMs - openedMinutesAgo * MINUTE_MS),
      lastSeenAt: toTimestamp(nowMs - seenMinutesAgo * MINUTE_MS),
      ...overrides,
    });
    return { ...listing, id: `${listing.tentId}-${listing.date}-${listing.slot}-${index}` };
  });
}
