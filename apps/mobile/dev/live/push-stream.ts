import { z } from 'zod';

import { readEventStream } from '../../src/services/event-stream';
import type { Unsubscribe } from '../../src/services/unsubscribe';

const RECONNECT_DELAY_MS = 1000;

const pushSchema = z.object({ title: z.string(), body: z.string(), data: z.unknown() });
export type Push = z.infer<typeof pushSchema>;

/** Listens to the dev server's fake gateway, and reconnects while that server restarts. */
export function subscribeToPushStream(url: string, onPush: (push: Push) => void): Unsubscribe {
  const abortController = new AbortController();

  function connect(): void {
    if (abortController.signal.aborted) return;
    readEventStream(url, abortController.signal, {
      onEvent: ({ data }) => onPush(pushSchema.parse(JSON.parse(data))),
    }).then(scheduleReconnection, scheduleReconnection);
  }

  function scheduleReconnection(): void {
    setTimeout(connect, RECONNECT_DELAY_MS);
  }

  connect();
  return () => abortController.abort();
}
