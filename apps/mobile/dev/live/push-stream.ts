import { createParser } from 'eventsource-parser';
import { z } from 'zod';

import type { Unsubscribe } from '../../src/services/unsubscribe';

const RECONNECT_DELAY_MS = 1000;

const pushSchema = z.object({ title: z.string(), body: z.string(), data: z.unknown() });
export type Push = z.infer<typeof pushSchema>;

/** Listens to the dev server's fake gateway, and reconnects while that server restarts. */
export function subscribeToPushStream(url: string, onPush: (push: Push) => void): Unsubscribe {
  const abortController = new AbortController();

  function connect(): void {
    if (abortController.signal.aborted) return;
    readPushStream(url, abortController.signal, onPush).then(scheduleReconnection, scheduleReconnection);
  }

  function scheduleReconnection(): void {
    setTimeout(connect, RECONNECT_DELAY_MS);
  }

  connect();
  return () => abortController.abort();
}

async function readPushStream(url: string, signal: AbortSignal, onPush: (push: Push) => void): Promise<void> {
  const response = await fetch(url, { headers: { Accept: 'text/event-stream' }, signal });
  if (!response.ok || !response.body) throw new Error(`GET ${url} returned status ${response.status}`);

  const parser = createParser({ onEvent: ({ data }) => onPush(pushSchema.parse(JSON.parse(data))) });
  const decoder = new TextDecoder();
  const reader = response.body.getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}
