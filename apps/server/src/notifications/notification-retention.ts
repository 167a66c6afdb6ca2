import { sql } from 'kysely';

import type { Database } from '../database/database.ts';

/**
 * Deletes the activity of deleted alerts, and each opening whose listings have all been deleted or have a new
 * `firstSeenAt`. Such an opening can no longer prevent a repeat; its age alone never decides.
 */
export async function deleteObsoleteRecords(database: Database): Promise<void> {
  await sql`
    delete from openings where not exists (
      select from opening_listings
      join listings on listings.id = listing_id and listings.first_seen_at = opening_listings.first_seen_at
      where opening_id = openings.id
    )
  `.execute(database);

  // Waiting for a row that a fan-out has locked could deadlock; the next run deletes it.
  await sql`
    delete from alert_activity where (user_id, alert_id) in (
      select user_id, alert_id from alert_activity as activity
      where not exists (select from alerts where user_id = activity.user_id and id = activity.alert_id)
      for update skip locked
    )
  `.execute(database);
}
