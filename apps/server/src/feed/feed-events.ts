import type { Writable } from 'node:stream';

import { SECOND_MS } from '@festival-tables/domain';
import type { Logger } from 'pino';

import type { Clock } from '../clock.ts';
import { createCoalescedTask } from '../coalesced-task.ts';
import type { Metrics } from '../monitoring/metrics.ts';
import { type BackgroundTask, startRepeatingTask } from '../repeating-task.ts';

const MAX_STREAM_COUNT = 20_000;
const MIN_EVENT_INTERVAL_MS = SECOND_MS;

/** Proxies commonly close a connection after 30 or 60 seconds of silence. */
const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;
const HEARTBEAT = ': heartbeat\n\n';

/** Bytes are buffered in the process only once the socket's own buffer is full. */
const MAX_BUFFERED_BYTES = 1024;

/** The server-sent event streams of one instance. `stop` ends them. */
export interface FeedEvents extends BackgroundTask {
  hasCapacity: () => boolean;
  addStream: (stream: Writable) => void;
  /** Sends a `change` event. Changes within a second of the last event become one event after that second. */
  announceChange: (generatedAt: string) => void;
}

interface FeedEventsOptions {
  clock: Clock;
  logger: Logger;
  metrics: Metrics;
}

export function startFeedEvents({ clock, logger, metrics }: FeedEventsOptions): FeedEvents {
  const streams = new Set<Writable>();
  let latestEvent = '';
  let isStopped = false;

  function broadcastMessage(message: string): void {
    for (const stream of streams) {
      if (stream.writableLength > MAX_BUFFERED_BYTES) stream.destroy();
      else stream.write(message);
    }
  }

  const sender = createCoalescedTask({
    name: 'send feed event',
    logger,
    async runTask(signal) {
      broadcastMessage(latestEvent);
      await clock.sleep(MIN_EVENT_INTERVAL_MS, signal);
    },
  });
  const heartbeat = startRepeatingTask({
    name: 'send heartbeat',
    intervalMs: HEARTBEAT_INTERVAL_MS,
    clock,
    logger,
    runTask() {
      broadcastMessage(HEARTBEAT);
      return Promise.resolve();
    },
  });

  return {
    hasCapacity: () => !isStopped && streams.size < MAX_STREAM_COUNT,

    addStream(stream) {
      // A client that has already left emits no further `close` event.
      if (stream.destroyed) return;
      streams.add(stream);
      metrics.eventStreams.inc();
      stream.once('close', () => {
        streams.delete(stream);
        metrics.eventStreams.dec();
      });
      // Some proxies and clients pass the headers on only with the first bytes of the body.
      stream.write(HEARTBEAT);
    },

    announceChange(generatedAt) {
      latestEvent = `event: change\ndata: ${JSON.stringify({ generatedAt })}\n\n`;
      sender.requestRun();
    },

    async stop() {
      isStopped = true;
      await Promise.all([sender.stop(), heartbeat.stop()]);
      // `end` would wait for the answer of a phone that has lost its network.
      for (const stream of streams) stream.destroy();
    },
  };
}
