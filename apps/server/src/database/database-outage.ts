import pg from 'pg';

// Connection exception, transaction rollback, insufficient resources and operator intervention; then a
// read-only server after a failover and a transaction that was idle for too long.
const OUTAGE_SQLSTATE_PATTERN = /^(08|40|53|57|25006|25P03)/;

// pg reports a lost connection or a timeout as a plain Error without a code.
const OUTAGE_MESSAGE_PATTERN =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect)|is not queryable$/;

/** Tells a query that failed because the database is unavailable from one that is wrong. */
export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return error.severity === 'FATAL' || OUTAGE_SQLSTATE_PATTERN.test(error.code ?? '');
  }
  // Node reports one error per address of a host name.
  if (error instanceof AggregateError) return error.errors.some(isDatabaseOutage);
  return error instanceof Error && ('syscall' in error || OUTAGE_MESSAGE_PATTERN.test(error.message));
}
