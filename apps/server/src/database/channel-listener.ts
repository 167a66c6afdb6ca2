import pg from 'pg';
import type { Logger } from 'pino';

import type { Clock } from '../clock.ts';
import { type BackgroundTask, startRepeatingTask } from '../repeating-task.ts';
import { createConnectionConfig } from './database.ts';

const RECONNECT_DELAY_MS = 1000;
const PING_INTERVAL_MS = 5000;
const QUERY_TIMEOUT_MS = 4000;

interface ChannelListenerOptions {
  databaseUrl: string;
  channel: string;
  clock: Clock;
  logger: Logger;
  /** Also called after each connect, because PostgreSQL keeps no notifications for an absent listener. */
  onNotification: () => void;
}

/** Holds a `LISTEN` connection, and replaces it when it fails. */
export function startChannelListener(options: ChannelListenerOptions): BackgroundTask {
  const { databaseUrl, channel, clock, logger, onNotification } = options;

  async function listenUntilDisconnected(stopSignal: AbortSignal): Promise<void> {
    const client = new pg.Client(createConnectionConfig(databaseUrl, QUERY_TIMEOUT_MS));
    const failure = new AbortController();
    const signal = AbortSignal.any([stopSignal, failure.signal]);
    client.on('error', (error) => failure.abort(error));
    client.on('notification', onNotification);

    try {
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
      onNotification();
      while (!signal.aborted) {
        // A connection that only listens would never notice that its peer is gone.
        await client.query('select 1');
        await clock.sleep(PING_INTERVAL_MS, signal);
      }
      failure.signal.throwIfAborted();
    } finally {
      await client.end();
    }
  }

  return startRepeatingTask({
    name: `listen ${channel}`,
    intervalMs: RECONNECT_DELAY_MS,
    clock,
    logger,
    runTask: listenUntilDisconnected,
  });
}
