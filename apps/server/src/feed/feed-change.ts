import { sql } from 'kysely';

import type { Database } from '../database/database.ts';

export const FEED_CHANGE_CHANNEL = 'feed_change';

/** Tells every instance, when `transaction` commits, that listings or tent states have changed. */
export async function announceFeedChange(transaction: Database): Promise<void> {
  await sql`select pg_notify(${FEED_CHANGE_CHANNEL}, '')`.execute(transaction);
}
