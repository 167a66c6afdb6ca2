import { sql } from 'kysely';

import type { Database } from '../database/database.ts';

export const FEED_CHANGE_CHANNEL = 'feed_change';

/** Tells every instance, when `transaction` commits, that a listing has opened or gone. */
export async function announceFeedChange(transaction: Database): Promise<void> {
  await sql`select pg_notify(${FEED_CHANGE_CHANNEL}, '')`.execute(transaction);
}
