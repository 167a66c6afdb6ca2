import { sql } from 'kysely';
import { afterAll, beforeEach } from 'vitest';

import { createTemporaryDatabase } from '../../dev/database-admin.ts';
import { createDatabase } from '../../src/database/database.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';
import { createSilentLogger } from './silent-logger.ts';

/** Await at the top of a test file: creates a migrated database for that file, emptied before each test. */
export async function setUpTestDatabase() {
  const { url, dropDatabase } = await createTemporaryDatabase();
  const database = createDatabase(url, createSilentLogger());
  await migrateDatabase(database);

  async function clearDatabase() {
    const { rows } = await sql<{ name: string }>`
      select format('%I.%I', schemaname, tablename) as name from pg_tables
      where (schemaname = 'public' and tablename not like 'kysely%') or (schemaname = 'pgboss' and tablename = 'job')
    `.execute(database);
    await sql.raw(rows.map(({ name }) => `delete from ${name}`).join(';')).execute(database);
  }

  beforeEach(clearDatabase);
  afterAll(async () => {
    await database.destroy();
    await dropDatabase();
  });
  return { database, databaseUrl: url, clearDatabase };
}
