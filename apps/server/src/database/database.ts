import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { AccountTables } from './tables/accounts.ts';
import type { ListingTables } from './tables/listings.ts';
import type { NotificationTables } from './tables/notifications.ts';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;

/** A connection pool or a transaction. Names are camelCase in TypeScript and snake_case in SQL. */
export type Database = Kysely<AccountTables & ListingTables & NotificationTables>;

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without a listener, an error on an idle connection ends the process.
  pool.on('error', (error) => {
    logger.warn({ err: error }, 'Idle database connection failed');
  });
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}
