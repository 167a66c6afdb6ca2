import { type Migration, Migrator } from 'kysely/migration';

import type { Database } from './database.ts';
import { createAccountTables } from './migrations/0001-accounts.ts';
import { createListingTables } from './migrations/0002-listings.ts';
import { createNotificationTables } from './migrations/0003-notifications.ts';

const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts': { up: createAccountTables },
  '0002-listings': { up: createListingTables },
  '0003-notifications': { up: createNotificationTables },
};

/** Applies pending migrations. Kysely holds a lock meanwhile, so instances can start together. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error !== undefined) throw new Error('Database migration failed', { cause: error });
}
