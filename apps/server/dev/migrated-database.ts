import type { Logger } from 'pino';

import { createDatabase, type Database } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { createTemporaryDatabase } from './database-admin.ts';

/** Creates a temporary database with the server's tables. `resources` disconnects from it and drops it. */
export async function createMigratedDatabase(
  resources: AsyncDisposableStack,
  logger: Logger,
): Promise<{ database: Database; databaseUrl: string }> {
  const { url: databaseUrl, dropDatabase } = await createTemporaryDatabase();
  resources.defer(dropDatabase);
  const database = resources.adopt(createDatabase(databaseUrl, logger), (pool) => pool.destroy());
  await migrateDatabase(database);
  return { database, databaseUrl };
}
