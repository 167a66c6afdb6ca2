import { type DeviceRegistration, type Listing, type ListingGroup, MINUTE_MS } from '@festival-tables/domain';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/database.ts';

const MAX_NOTIFICATIONS_PER_WINDOW = 5;
const WINDOW_DURATION_MS = 10 * MINUTE_MS;

/** The SQL form of `matchesCriteria`, for a row of `alerts`. Its expressions are those of the GIN index. */
export function buildMatchPredicate(
  listing: Pick<Listing, 'tentId' | 'date' | 'slot' | 'bookingType'>,
): RawBuilder<boolean> {
  return sql<boolean>`
    wildcard_if_empty(tent_ids) && array[${listing.tentId}, '*']
    and wildcard_if_empty(dates) && array[${listing.date}, '*']
    and wildcard_if_empty(slots) && array[${listing.slot}, '*']
    and wildcard_if_empty(booking_types) && array[${listing.bookingType}, '*']
  `;
}

/**
 * Waits for the other transactions that write alert activity or summaries. They update thousands of the same
 * rows in no fixed order, so without this lock they would deadlock.
 */
export async function lockAlertActivity(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('alert_activity'))`.execute(transaction);
}

/**
 * Fires the enabled alerts that match `group` and have not yet fired for all of its listings. Returns the
 * devices with such an alert under the burst cap; for the other users, the group goes into their alerts'
 * pending summaries. The caller holds `lockAlertActivity`.
 */
export async function fireMatchingAlerts(
  transaction: Database,
  group: ListingGroup,
  nowMs: number,
): Promise<DeviceRegistration[]> {
  const now = new Date(nowMs);

  // One statement keeps the matches, often tens of thousands, out of the process that also serves the API.
  const { rows } = await sql<DeviceRegistration>`
    with group_listings (listing_id, first_seen_at) as (
      select * from unnest(
        ${group.listings.map((listing) => listing.id)}::text[],
        ${group.listings.map((listing) => listing.firstSeenAt)}::timestamptz[]
      )
    ),
    earlier_openings as (
      select listing_id, opening_id from group_listings join opening_listings using (listing_id, first_seen_at)
    ),
    already_fired as (
      select alert_key
      from earlier_openings join openings on id = opening_id, unnest(alert_keys) as alert_key
      group by alert_key
      having count(distinct listing_id) = ${group.listings.length}
    ),
    fired as (
      insert into alert_activity as activity
        (user_id, alert_id, last_triggered_at, window_ends_at, window_match_count)
      select user_id, id, ${now}, ${new Date(nowMs + WINDOW_DURATION_MS)}, 1
      from alerts
      where enabled and ${buildMatchPredicate(group)}
      on conflict (user_id, alert_id) do update set
        last_triggered_at = excluded.last_triggered_at,
        window_ends_at = case
          when activity.window_ends_at > ${now} then activity.window_ends_at else excluded.window_ends_at end,
        window_match_count = case
          when activity.window_ends_at > ${now} then activity.window_match_count + 1 else 1 end
      where activity.alert_key not in (select alert_key from already_fired)
      returning user_id, alert_id, alert_key, window_ends_at, window_match_count
    ),
    outcomes as (
      select *, min(window_match_count) over (partition by user_id) > ${MAX_NOTIFICATIONS_PER_WINDOW} as is_withheld
      from fired
    ),
    opening as (
      insert into openings (alert_keys) select array_agg(alert_key) from fired having count(*) > 0 returning id
    ),
    saved_listings as (
      insert into opening_listings (opening_id, listing_id, first_seen_at)
      select opening.id, listing_id, first_seen_at from opening, group_listings
    ),
    saved_summaries as (
      insert into pending_summaries as summary (due_at, user_id, alert_id, opening_ids)
      select window_ends_at, user_id, alert_id, array[opening.id]
      from outcomes, opening
      where is_withheld
      on conflict (due_at, user_id, alert_id) do update set
        opening_ids = summary.opening_ids || excluded.opening_ids
    )
    select push_token, platform, language
    from (select distinct user_id from outcomes where not is_withheld) as notified_users
    join devices using (user_id)
  `.execute(transaction);
  return rows;
}
