import { type FeedSnapshot, feedSnapshotSchema, SECOND_MS } from '@festival-tables/domain';

import { subscribeToFeedEvents } from './feed-event-stream';
import type { FeedResponse, FeedSource } from './feed-source';
import { REQUEST_TIMEOUT_MS } from './request-timing';

const NOT_MODIFIED_STATUS = 304;

export function createHttpFeedSource(apiUrl: string): FeedSource {
  let lastResponse: { etag: string; feed: FeedSnapshot } | null = null;

  async function fetchFeed(after?: string): Promise<FeedResponse> {
    // Requests can overlap, and a 304 confirms the snapshot whose ETag this request sent.
    const validatedResponse = lastResponse;
    const query = after === undefined ? '' : `?after=${encodeURIComponent(after)}`;
    const response = await fetch(`${apiUrl}/v1/feed${query}`, {
      headers: validatedResponse ? { 'If-None-Match': validatedResponse.etag } : {},
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });

    if (response.status === NOT_MODIFIED_STATUS && validatedResponse) {
      return toFeedResponse(validatedResponse.feed, response.headers);
    }
    if (!response.ok) throw new Error(`GET /v1/feed returned status ${response.status}`);

    const feed = feedSnapshotSchema.parse(await response.json());
    const etag = response.headers.get('ETag');
    lastResponse = etag === null ? null : { etag, feed };
    return toFeedResponse(feed, response.headers);
  }

  return {
    fetchFeed,
    subscribeToChanges: (onChange) => subscribeToFeedEvents(`${apiUrl}/v1/feed/events`, onChange),
  };
}

function toFeedResponse(feed: FeedSnapshot, headers: Headers): FeedResponse {
  const headerTimeMs = Date.parse(headers.get('Date') ?? '') + Number(headers.get('Age')) * SECOND_MS;
  const generatedAtMs = Date.parse(feed.generatedAt);
  // Date is rounded down to whole seconds, and headerTimeMs is NaN without it. generatedAt is a lower bound.
  return { feed, serverTimeMs: headerTimeMs > generatedAtMs ? headerTimeMs : generatedAtMs };
}
