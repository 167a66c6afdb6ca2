import { isDeepStrictEqual } from 'node:util';

import { isDateInSeason, type Listing, type Season, toFestivalTime } from '@festival-tables/domain';
import type { Logger } from 'pino';

import type { Festival, FestivalTent } from '../src/configuration/festival.ts';
import type { Database } from '../src/database/database.ts';
import { loadFeed } from '../src/feed/load-feed.ts';
import { createPortalTransport } from '../src/portals/portal-transport.ts';
import { createWatcherStore } from '../src/watcher/watcher-store.ts';
import { createManualClock } from './manual-clock.ts';
import type { RecordedSnapshot } from './recording.ts';
import { startPortalSimulator } from './simulator/portal-simulator.ts';
import { createSimulatorWatch, DEV_CONTACT_URL, readAllTents } from './simulator-watch.ts';

/** A listing is gone after two missed reads. */
const READS_PER_SNAPSHOT = 2;

const RECORDED_TENT: FestivalTent = {
  id: 'recorded',
  name: 'Recorded tent',
  bookingUrl: 'https://portal.example/recorded',
  active: true,
  sortOrder: 1,
  portal: { type: 'festzelt-api', url: 'http://127.0.0.1/lp', companyId: 'RECORDED' },
};

export interface ReplaySummary {
  firstListingCount: number;
  distinctListingCount: number;
  laterOpeningCount: number;
  /** The `recordedAt` of each snapshot after which the feed differed from the recording. */
  mismatchedSnapshots: string[];
}

interface ReplayOptions {
  snapshots: readonly RecordedSnapshot[];
  /** Supplies the season and the shifts. Its tents are not used. */
  festival: Festival;
  database: Database;
  logger: Logger;
}

/** Serves each snapshot from the simulator at its recorded time, and compares the resulting feed with it. */
export async function replayRecording({
  snapshots,
  database,
  logger,
  ...options
}: ReplayOptions): Promise<ReplaySummary> {
  await using resources = new AsyncDisposableStack();
  const clock = createManualClock(0);
  const festival = { ...options.festival, tents: [RECORDED_TENT] };
  const simulator = await startPortalSimulator({ festival, clock, shouldLogReads: false });
  resources.defer(simulator.close);
  const { sendRequest, close } = createPortalTransport({ contactUrl: DEV_CONTACT_URL });
  resources.defer(close);
  const store = createWatcherStore({ database, festival, notifyMatchingAlerts: () => Promise.resolve() });
  const watch = createSimulatorWatch({ simulator, sendRequest, store, clock, logger });

  const openingCounts: number[] = [];
  const mismatchedSnapshots: string[] = [];
  const distinctIds = new Set<string>();
  let previousIds = new Set<string>();

  for (const snapshot of snapshots) {
    clock.advanceBy(Date.parse(snapshot.recordedAt) - clock.now());
    simulator.getPortal(RECORDED_TENT.id).setShifts(
      snapshot.guestlists.map(({ uid, date, shift, areas }) => ({
        id: uid,
        date,
        label: shift?.label ?? null,
        areas,
      })),
    );
    for (let readCount = 0; readCount < READS_PER_SNAPSHOT; readCount++) await readAllTents(watch);

    const { listings } = await loadFeed(database, festival, clock.now());
    if (
      !isDeepStrictEqual(describeOpenListings(listings), describeRecordedAreas(snapshot, festival.season))
    ) {
      mismatchedSnapshots.push(snapshot.recordedAt);
    }

    const rows = await database.selectFrom('listings').select('id').where('status', '=', 'open').execute();
    const openIds = new Set(rows.map((row) => row.id));
    openingCounts.push(openIds.difference(previousIds).size);
    for (const id of openIds) distinctIds.add(id);
    previousIds = openIds;
  }

  const [firstListingCount = 0, ...laterCounts] = openingCounts;
  return {
    firstListingCount,
    distinctListingCount: distinctIds.size,
    laterOpeningCount: laterCounts.reduce((sum, count) => sum + count, 0),
    mismatchedSnapshots,
  };
}

function describeOpenListings(listings: readonly Listing[]): string[] {
  return listings
    .filter((listing) => listing.status === 'open')
    .map(({ date, shiftLabel, area, startTime, endTime }) =>
      [date, shiftLabel, area, startTime, endTime].join(),
    )
    .sort();
}

function describeRecordedAreas({ guestlists, recordedAt }: RecordedSnapshot, season: Season): string[] {
  const formatTime = (instant: string): string => toFestivalTime(Date.parse(instant), season.timeZone).time;
  return guestlists
    .filter(({ date }) => isDateInSeason(date, season))
    .flatMap(({ date, shift, areas }) =>
      areas
        .filter(({ end }) => Date.parse(end) > Date.parse(recordedAt))
        .map(({ label, start, end }) =>
          [date, shift?.label, label.trim(), formatTime(start), formatTime(end)].join(),
        ),
    )
    .sort();
}
