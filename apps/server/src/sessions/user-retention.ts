import { DAY_MS, HOUR_MS } from '@festival-tables/domain';
import { sql } from 'kysely';
import type { Logger } from 'pino';

import type { Clock } from '../clock.ts';
import type { Database } from '../database/database.ts';
import { type BackgroundTask, startRepeatingTask } from '../repeating-task.ts';

const MAX_INACTIVE_MS = 90 * DAY_MS;
const BATCH_SIZE = 1000;

interface UserRetentionOptions {
  database: Database;
  clock: Clock;
  logger: Logger;
}

/** Deletes inactive users whom no notification can reach. A phone that returns uploads its alerts again. */
export function startUserRetention({ database, clock, logger }: UserRetentionOptions): BackgroundTask {
  return startRepeatingTask({
    name: 'delete abandoned users',
    intervalMs: HOUR_MS,
    clock,
    logger,
    async runTask(signal) {
      let userCount = BATCH_SIZE;
      while (userCount === BATCH_SIZE && !signal.aborted) {
        userCount = await deleteAbandonedUsers(database, new Date(clock.now() - MAX_INACTIVE_MS));
        if (userCount > 0) logger.info({ userCount }, 'Deleted abandoned users');
      }
    },
  });
}

async function deleteAbandonedUsers(database: Database, inactiveSince: Date): Promise<number> {
  // SKIP LOCKED leaves out a user who is returning right now, and lets instances run this together.
  const { numAffectedRows } = await sql`
    delete from users where id in (
      select id from users
      where last_active_at < ${inactiveSince} and not exists (
        select from alerts join devices using (user_id) where user_id = users.id and enabled
      )
      limit ${BATCH_SIZE}
      for update skip locked
    )
  `.execute(database);
  return Number(numAffectedRows);
}
