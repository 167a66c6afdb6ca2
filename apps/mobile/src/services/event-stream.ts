import { createParser, type EventSourceMessage } from 'eventsource-parser';

const MAX_EVENT_LENGTH = 4096;

export interface EventStreamHandlers {
  onOpen?: () => void;
  /** Reports each chunk, heartbeats included. */
  onData?: () => void;
  onEvent: (message: EventSourceMessage) => void;
}

/** Reads server-sent events until the stream ends. Rejects when it fails or a handler throws. */
export async function readEventStream(
  url: string,
  signal: AbortSignal,
  { onOpen, onData, onEvent }: EventStreamHandlers,
): Promise<void> {
  const response = await fetch(url, { headers: { Accept: 'text/event-stream' }, signal });
  if (!response.ok || !response.body) throw new Error(`GET ${url} returned status ${response.status}`);
  onOpen?.();

  const parser = createParser({ maxBufferSize: MAX_EVENT_LENGTH, onEvent });
  const decoder = new TextDecoder();
  const reader = response.body.getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    onData?.();
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}
