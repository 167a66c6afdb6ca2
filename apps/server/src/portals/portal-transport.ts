import { SECOND_MS } from '@festival-tables/domain';
import { Agent, fetch, type Headers, type Response } from 'undici';

import { PortalError } from './portal-error.ts';

/** The name under which a portal's robots.txt can address this client. */
export const USER_AGENT_PRODUCT = 'FestivalTables';

/** Applies after decompression. The largest known response, a Livewire page, has about 80 KB. */
export const MAX_RESPONSE_BYTES = 1024 * 1024;

const DEFAULT_REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export interface PortalRequest {
  url: URL;
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface PortalResponse {
  url: URL;
  status: number;
  headers: Headers;
  body: string;
}

/**
 * Sends one request, follows no redirect and resolves with the complete body, whatever the status.
 * Rejects with the reason of `signal` when it aborts, and otherwise with a `PortalError`.
 */
export type SendRequest = (request: PortalRequest) => Promise<PortalResponse>;

export interface PortalTransport {
  sendRequest: SendRequest;
  close: () => Promise<void>;
}

interface PortalTransportOptions {
  contactUrl: string;
  /** Covers the connection, the headers and the body. */
  requestTimeoutMs?: number;
}

export function createPortalTransport({
  contactUrl,
  requestTimeoutMs = DEFAULT_REQUEST_TIMEOUT_MS,
}: PortalTransportOptions): PortalTransport {
  const dispatcher = new Agent();
  // `href` is ASCII, as a header value must be.
  const userAgent = `${USER_AGENT_PRODUCT}/1.0 (+${new URL(contactUrl).href})`;

  async function sendRequest({ url, method, headers, body, signal }: PortalRequest): Promise<PortalResponse> {
    const timeoutSignal = AbortSignal.timeout(requestTimeoutMs);
    try {
      const response = await fetch(url, {
        method,
        headers: { ...headers, 'user-agent': userAgent },
        body,
        redirect: 'manual',
        signal: AbortSignal.any([signal, timeoutSignal]),
        dispatcher,
      });
      return { url, status: response.status, headers: response.headers, body: await readBody(response) };
    } catch (error) {
      signal.throwIfAborted();
      if (error instanceof PortalError) throw error;
      const reason = timeoutSignal.aborted ? `timeout after ${requestTimeoutMs} ms` : describeError(error);
      throw new PortalError('unreachable', `${method} ${url.href} failed: ${reason}`, { cause: error });
    }
  }

  return { sendRequest, close: () => dispatcher.destroy() };
}

async function readBody(response: Response): Promise<string> {
  const stream: AsyncIterable<Uint8Array> | null = response.body;
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of stream ?? []) {
    byteCount += chunk.byteLength;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new PortalError(
        'unrecognized',
        `Response of ${response.url} exceeds ${MAX_RESPONSE_BYTES} bytes`,
      );
    }
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

// `fetch` reports every network error as "fetch failed" and names the real one in `cause`.
function describeError(error: unknown): string {
  return String(error instanceof Error && error.cause instanceof Error ? error.cause : error);
}
