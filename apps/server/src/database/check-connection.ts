import pg from 'pg';

import { ConfigurationError } from '../configuration/configuration-error.ts';
import { type Database, pingDatabase } from './database.ts';

/** Rejects with a one-line `ConfigurationError` when PostgreSQL does not answer or refuses the login. */
export async function checkDatabaseConnection(database: Database): Promise<void> {
  try {
    await pingDatabase(database);
  } catch (error) {
    // The AggregateError of a host name with several addresses has no message.
    const reason = error instanceof Error && error.message !== '' ? error.message : 'no answer';
    const advice = error instanceof pg.DatabaseError ? 'Correct' : 'Start it, or correct';
    throw new ConfigurationError(`Cannot use PostgreSQL (${reason}). ${advice} DATABASE_URL.`, {
      cause: error,
    });
  }
}
