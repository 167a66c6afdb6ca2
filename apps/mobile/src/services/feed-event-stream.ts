import { SECOND_MS, timestampSchema } from '@festival-tables/domain';
import { createParser } from 'eventsource-parser';
import { z } from 'zod';

import { getRetryDelayMs } from './retry-delay';
import type { Unsubscribe } from './unsubscribe';

/** The server sends a heartbeat every 25 s. A dropped mobile connection often raises no error. */
const IDLE_TIMEOUT_MS = 60 * SECOND_MS;
const MAX_EVENT_LENGTH = 4096;

const changeEventSchema = z.object({ generatedAt: timestampSchema });

interface StreamHandlers {
  onOpen: () => void;
  onData: () => void;
  onChange: (generatedAt: string) => void;
}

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
    failureCount += 1;
    // Jitter keeps the clients of a restarted server from reconnecting at the same moment.
    startTimer(connect, getRetryDelayMs(failureCount) * (0.5 + Math.random() / 2));
  }

  function connect(): void {
    abortController = new AbortController();
    restartIdleTimeout();
    const handlers: StreamHandlers = {
      onOpen: () => {
        if (failureCount > 0) onChange();
      },
      onData: () => {
        failureCount = 0;
        restartIdleTimeout();
      },
      onChange,
    };
    // A failed stream is routine on a mobile network and polling covers it, so it counts as an ended one.
    readEventStream(url, abortController, handlers).then(scheduleReconnection, scheduleReconnection);
  }

  connect();
  return () => {
    isSubscribed = false;
    clearTimeout(timer);
    abortController.abort();
  };
}

async function readEventStream(
  url: string,
  abortController: AbortController,
  { onOpen, onData, onChange }: StreamHandlers,
): Promise<void> {
  const parser = createParser({
    maxBufferSize: MAX_EVENT_LENGTH,
    onEvent: ({ event, data }) => {
      if (event === 'change') onChange(changeEventSchema.parse(JSON.parse(data)).generatedAt);
    },
  });

  try {
    const response = await fetch(url, {
      headers: { Accept: 'text/event-stream' },
      signal: abortController.signal,
    });
    if (!response.ok || !response.body) throw new Error(`GET ${url} returned status ${response.status}`);
    onOpen();

    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      onData();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    // Closes the connection after an invalid event.
    abortController.abort();
  }
}
