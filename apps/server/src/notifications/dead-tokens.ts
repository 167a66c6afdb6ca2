import { sql } from 'kysely';

import type { Database } from '../database/database.ts';

export interface DeadToken {
  pushToken: string;
  invalidatedAtMs: number;
}

/** Deletes the devices with these tokens, except those that registered after the token was invalidated. */
export async function deleteDeadTokens(database: Database, deadTokens: readonly DeadToken[]): Promise<void> {
  // A locked device is being registered again or deleted; waiting for it could deadlock.
  await sql`
    delete from devices where user_id in (
      select user_id
      from devices
      join unnest(
        ${deadTokens.map(({ pushToken }) => pushToken)}::text[],
        ${deadTokens.map(({ invalidatedAtMs }) => new Date(invalidatedAtMs))}::timestamptz[]
      ) as dead_tokens (push_token, invalidated_at) using (push_token)
      where registered_at <= invalidated_at
      for update of devices skip locked
    )
  `.execute(database);
}
