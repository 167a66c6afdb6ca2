import {
  type Criteria,
  type DeviceRegistration,
  formatSummaryNotification,
  isListingStale,
  type Listing,
  listOpenListings,
  matchesCriteria,
} from '@festival-tables/domain';
import { sql } from 'kysely';

import type { Festival } from '../configuration/festival.ts';
import type { Database } from '../database/database.ts';
import { toListing } from '../feed/listing-row.ts';
import { lockAlertActivity } from './alert-matching.ts';
import { createNotification } from './delivery-job.ts';
import type { NotificationContext } from './notification-context.ts';

/** Bounds how long a transaction keeps newly opened tables waiting for the lock. */
const SUMMARY_BATCH_SIZE = 500;

interface DueSummary extends Criteria, DeviceRegistration {
  alertId: string;
  openingIds: number[];
}

/** Sends one "+N more tables" for each alert whose window has ended with matches over the burst cap. */
export async function enqueueDueSummaries(context: NotificationContext, signal: AbortSignal): Promise<void> {
  const { database, clock } = context;
  while (!signal.aborted && (await hasDueSummary(database, clock.now()))) {
    await database.transaction().execute((transaction) => enqueueSummaryBatch(context, transaction));
  }
}

async function hasDueSummary(database: Database, nowMs: number): Promise<boolean> {
  const summary = await database
    .selectFrom('pendingSummaries')
    .select('dueAt')
    .where('dueAt', '<=', new Date(nowMs))
    .limit(1)
    .executeTakeFirst();
  return summary !== undefined;
}

async function enqueueSummaryBatch(
  { festival, clock, queue }: NotificationContext,
  transaction: Database,
): Promise<void> {
  await lockAlertActivity(transaction);
  const nowMs = clock.now();
  const summaries = await takeDueSummaries(transaction, nowMs);
  const openingIds = [...new Set(summaries.flatMap((summary) => summary.openingIds))];
  const listingsByOpening = await loadOpenListings(transaction, openingIds, festival, nowMs);

  const deliveries = summaries.flatMap((summary) => {
    const { alertId, platform, pushToken, language } = summary;
    // The alert may have been edited during its window.
    const listings = summary.openingIds
      .flatMap((openingId) => listingsByOpening.get(openingId) ?? [])
      .filter((listing) => matchesCriteria(listing, summary));
    const listingCount = new Set(listings.map((listing) => listing.id)).size;
    if (listingCount === 0) return [];

    const text = formatSummaryNotification(listingCount, summary, festival.tents, language);
    return [{ platform, pushToken, notification: createNotification(text, { alertId }, nowMs) }];
  });
  await queue.enqueueDeliveries(transaction, deliveries, 'low');
}

/** Deletes a batch of due summaries, and returns those whose alert is enabled and has a device. */
async function takeDueSummaries(transaction: Database, nowMs: number): Promise<DueSummary[]> {
  const { rows } = await sql<DueSummary>`
    with due as (
      delete from pending_summaries
      where (due_at, user_id, alert_id) in (
        select due_at, user_id, alert_id from pending_summaries
        where due_at <= ${new Date(nowMs)} order by due_at limit ${SUMMARY_BATCH_SIZE}
      )
      returning user_id, alert_id, opening_ids
    )
    select alert_id, opening_ids, tent_ids, dates, slots, booking_types, push_token, platform, language
    from due
    join alerts on alerts.user_id = due.user_id and alerts.id = due.alert_id
    join devices on devices.user_id = due.user_id
    where enabled
  `.execute(transaction);
  return rows;
}

/** Loads, by opening id, the listings that the Board still shows. */
async function loadOpenListings(
  transaction: Database,
  openingIds: readonly number[],
  { tents, season }: Festival,
  nowMs: number,
): Promise<Map<number, Listing[]>> {
  const rows = await transaction
    .selectFrom('openingListings')
    .innerJoin('listings', 'listings.id', 'openingListings.listingId')
    .select('openingId')
    .selectAll('listings')
    .where('openingId', '=', sql<number>`any(${openingIds})`)
    .execute();

  const listingsByOpening = new Map<number, Listing[]>();
  for (const [openingId, members] of Map.groupBy(rows, (row) => row.openingId)) {
    const listings = members.flatMap((row) => {
      const tent = tents.find(({ id, active }) => active && id === row.tentId);
      return tent ? [toListing(row, tent)] : [];
    });
    listingsByOpening.set(
      openingId,
      listOpenListings({ listings, season }, nowMs).filter((listing) => !isListingStale(listing, nowMs)),
    );
  }
  return listingsByOpening;
}
