import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { AccountTables } from './tables/accounts.ts';
import type { ListingTables } from './tables/listings.ts';
import type { NotificationTables } from './tables/notifications.ts';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 4000;

/** Also the longest time for which a connection that hangs can stall the watcher. */
const DEFAULT_QUERY_TIMEOUT_MS = 20_000;

/** Releases the locks of an instance that lost its network in a transaction, before its successor needs them. */
const IDLE_TRANSACTION_TIMEOUT_MS = 8000;

/** A connection pool or a transaction. Names are camelCase in TypeScript and snake_case in SQL. */
export type Database = Kysely<AccountTables & ListingTables & NotificationTables>;

export function createConnectionConfig(databaseUrl: string, queryTimeoutMs: number): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    // PostgreSQL does not notice that a client has left. The query would keep its locks and its connection slot.
    statement_timeout: queryTimeoutMs,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // Only in this mode does pg close a connection whose query timed out. Otherwise it returns to the pool.
    pipeline: true,
  };
}

export function createDatabase(
  databaseUrl: string,
  logger: Logger,
  queryTimeoutMs = DEFAULT_QUERY_TIMEOUT_MS,
): Database {
  const pool = new pg.Pool({ ...createConnectionConfig(databaseUrl, queryTimeoutMs), max: POOL_SIZE });
  // An `error` event without a listener ends the process, and the pool listens only to idle connections.
  pool.on('connect', (client) => {
    client.on('error', (error) => {
      logger.warn({ err: error }, 'Database connection failed');
    });
  });
  pool.on('error', () => {
    logger.debug('Removed a failed idle connection from the pool');
  });
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}

export async function pingDatabase(database: Database): Promise<void> {
  await sql`select 1`.execute(database);
}
