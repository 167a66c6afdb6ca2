import pg from 'pg';
import type { Logger } from 'pino';

import { createSystemClock } from '../clock.ts';
import { type BackgroundTask, startRepeatingTask } from '../repeating-task.ts';

/** Any number that nothing else in this database uses as an advisory lock key. */
const WATCHER_LOCK_KEY = 7_190_001;

const HEARTBEAT_INTERVAL_MS = 500;

// A leader that is cut off stops after one heartbeat and query timeout. PostgreSQL releases its lock only
// after the longer idle timeout, so two instances never lead at once.
const QUERY_TIMEOUT_MS = 2500;
const IDLE_SESSION_TIMEOUT_MS = 4000;

interface LeaderElectionOptions {
  databaseUrl: string;
  logger: Logger;
  startLeaderTask: () => BackgroundTask;
}

/** Runs the leader task while this instance holds the advisory lock, and competes for it otherwise. */
export function startLeaderElection({
  databaseUrl,
  logger,
  startLeaderTask,
}: LeaderElectionOptions): BackgroundTask {
  // PostgreSQL measures the idle timeout in real time, whichever clock the rest of the server runs on.
  const clock = createSystemClock();

  async function competeForLock(stopSignal: AbortSignal): Promise<void> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    const connection = new AbortController();
    client.on('error', (error) => connection.abort(error));
    const signal = AbortSignal.any([stopSignal, connection.signal]);

    let leaderTask: BackgroundTask | undefined;
    try {
      await client.connect();
      await client.query(`set idle_session_timeout = ${IDLE_SESSION_TIMEOUT_MS}`);
      while (!signal.aborted) {
        if (leaderTask) {
          await client.query('select 1');
        } else if (await tryLock(client)) {
          logger.info('This instance is now the watcher');
          leaderTask = startLeaderTask();
        }
        await clock.sleep(HEARTBEAT_INTERVAL_MS, signal);
      }
      connection.signal.throwIfAborted();
    } finally {
      if (leaderTask) logger.info('This instance is no longer the watcher');
      await leaderTask?.stop();
      await client.end();
    }
  }

  return startRepeatingTask({
    name: 'leader-election',
    intervalMs: HEARTBEAT_INTERVAL_MS,
    clock,
    logger,
    runTask: competeForLock,
  });
}

async function tryLock(client: pg.Client): Promise<boolean> {
  const { rowCount } = await client.query('select where pg_try_advisory_lock($1)', [WATCHER_LOCK_KEY]);
  return rowCount === 1;
}
