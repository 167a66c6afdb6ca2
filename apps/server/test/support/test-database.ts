import { sql } from 'kysely';
import { afterAll, beforeEach } from 'vitest';

import { createMigratedDatabase } from '../../dev/migrated-database.ts';
import { createSilentLogger } from './silent-logger.ts';

/** Await at the top of a test file: creates a migrated database for that file, emptied before each test. */
export async function setUpTestDatabase() {
  const resources = new AsyncDisposableStack();
  const { database, databaseUrl } = await createMigratedDatabase(resources, createSilentLogger());

  async function clearDatabase() {
    const { rows } = await sql<{ name: string }>`
      select format('%I.%I', schemaname, tablename) as name from pg_tables
      where (schemaname = 'public' and tablename not like 'kysely%') or (schemaname = 'pgboss' and tablename = 'job')
    `.execute(database);
    await sql.raw(rows.map(({ name }) => `delete from ${name}`).join(';')).execute(database);
  }

  beforeEach(clearDatabase);
  afterAll(() => resources.disposeAsync());
  return { database, databaseUrl, clearDatabase };
}
