import { randomUUID } from 'node:crypto';

import pg from 'pg';

import { ConfigurationError } from '../src/configuration/configuration-error.ts';
import { parseDatabaseUrl } from '../src/configuration/environment.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres@localhost:5432/festival_tables_dev';
const CONNECTION_TIMEOUT_MS = 5000;

interface TemporaryDatabase {
  url: string;
  dropDatabase: () => Promise<void>;
}

export function getDevDatabaseUrl(): string {
  return parseDatabaseUrl(process.env) ?? DEFAULT_DATABASE_URL;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const { rowCount } = await runAdminQuery(databaseUrl, 'select from pg_database where datname = $1', [name]);
  if (rowCount === 0) await runAdminQuery(databaseUrl, `create database ${pg.escapeIdentifier(name)}`);
}

/** Creates an empty database on the development server. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `festival_tables_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await runAdminQuery(url, `create database ${name}`);
  return {
    url,
    async dropDatabase() {
      await runAdminQuery(url, `drop database if exists ${name} with (force)`);
    },
  };
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function runAdminQuery(
  databaseUrl: string,
  text: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    const reason = error instanceof pg.DatabaseError ? error.message : 'no answer';
    throw new ConfigurationError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${reason}). Start it, or set DATABASE_URL in .env.`,
      { cause: error },
    );
  } finally {
    await client.end();
  }
}
