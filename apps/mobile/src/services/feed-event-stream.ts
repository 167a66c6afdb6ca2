import { SECOND_MS, timestampSchema } from '@festival-tables/domain';
import { z } from 'zod';

import { type EventStreamHandlers, readEventStream } from './event-stream';
import { getRetryDelayMs } from './request-timing';
import type { Unsubscribe } from './unsubscribe';

/** The server sends a heartbeat every 25 s. A dropped mobile connection often raises no error. */
const IDLE_TIMEOUT_MS = 60 * SECOND_MS;

const changeEventSchema = z.object({ generatedAt: timestampSchema });

/** Keeps the event stream at `url` open. After a reconnection it calls `onChange` without an argument. */
export function subscribeToFeedEvents(url: string, onChange: (generatedAt?: string) => void): Unsubscribe {
  let isSubscribed = true;
  let failureCount = 0;
  let abortController = new AbortController();
  // The idle timeout while connected, the retry delay while not.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    if (isSubscribed) timer = setTimeout(callback, delayMs);
  }

  function restartIdleTimeout(): void {
    startTimer(() => abortController.abort(), IDLE_TIMEOUT_MS);
  }

  function scheduleReconnection(): void {
    // The connection is still open after an invalid event.
    abortController.abort();
    failureCount += 1;
    // Jitter keeps the clients of a restarted server from reconnecting at the same moment.
    startTimer(connect, getRetryDelayMs(failureCount) * (0.5 + Math.random() / 2));
  }

  function connect(): void {
    abortController = new AbortController();
    restartIdleTimeout();
    const handlers: EventStreamHandlers = {
      onOpen: () => {
        if (failureCount > 0) onChange();
      },
      onData: () => {
        failureCount = 0;
        restartIdleTimeout();
      },
      onEvent: ({ event, data }) => {
        if (event === 'change') onChange(changeEventSchema.parse(JSON.parse(data)).generatedAt);
      },
    };
    // A failed stream is routine on a mobile network and polling covers it, so it counts as an ended one.
    readEventStream(url, abortController.signal, handlers).then(scheduleReconnection, scheduleReconnection);
  }

  connect();
  return () => {
    isSubscribed = false;
    clearTimeout(timer);
    abortController.abort();
  };
}
