import { HOUR_MS, SECOND_MS } from '@festival-tables/domain';
import { type Dispatcher, Pool } from 'undici';

import type { PushResult } from './push-gateway.ts';

export const DEFAULT_REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

// The channel's SETTINGS frame lowers the stream limit, so a burst needs several connections.
const MAX_CONNECTION_COUNT = 8;
const MAX_STREAM_COUNT = 1000;
const MAX_RESPONSE_BYTES = 64 * 1024;

export interface PushResponse {
  statusCode: number;
  headers: Dispatcher.ResponseData['headers'];
  body: string;
}

interface PushClient {
  /** Rejects on a connection error or a timeout. */
  postJson: (path: string, headers: Record<string, string>, payload: object) => Promise<PushResponse>;
  close: () => Promise<void>;
}

/** An HTTP/2 client for one channel. undici resends the requests that a GOAWAY frame refused. */
export function createPushClient(origin: string, requestTimeoutMs: number): PushClient {
  // undici's Pool documents `useH2c`, but its types lack it. It applies to `http` origins only.
  const poolOptions: Pool.Options & { useH2c: boolean } = {
    useH2c: true,
    connections: MAX_CONNECTION_COUNT,
    // Apple asks providers to keep connections open.
    keepAliveTimeout: HOUR_MS,
    maxResponseSize: MAX_RESPONSE_BYTES,
    // undici closes a connection whose PING is unanswered at the next one. With its default of 60 s, a
    // connection that the network has dropped would take every attempt of the retry period.
    h2Options: { maxConcurrentStreams: MAX_STREAM_COUNT, pingInterval: requestTimeoutMs },
  };
  const pool = new Pool(origin, poolOptions);

  async function sendRequest(options: Dispatcher.RequestOptions): Promise<PushResponse> {
    const { statusCode, headers, body } = await pool.request(options);
    return { statusCode, headers, body: await body.text() };
  }

  return {
    postJson(path, headers, payload) {
      const controller = new AbortController();
      return new Promise((resolve, reject) => {
        // undici's timeouts and abort handling skip a request that still waits for a stream.
        const timer = setTimeout(() => {
          const error = new Error(`No response within ${requestTimeoutMs} ms`);
          controller.abort(error);
          reject(error);
        }, requestTimeoutMs);

        sendRequest({
          method: 'POST',
          path,
          headers: { ...headers, 'content-type': 'application/json' },
          body: JSON.stringify(payload),
          signal: controller.signal,
        })
          .finally(() => clearTimeout(timer))
          .then(resolve, reject);
      });
    },
    close: () => pool.destroy(),
  };
}

/** The result of an attempt that got no response. */
export function toConnectionFailure(error: unknown): PushResult {
  return { status: 'retry', reason: String(error), retryAfterMs: 0 };
}
