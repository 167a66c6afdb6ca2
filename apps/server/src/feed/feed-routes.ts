import { feedSnapshotSchema, feedSummarySchema, timestampSchema } from '@festival-tables/domain';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { sendPreparedResponse } from '../http/prepared-response.ts';
import { ProblemError } from '../http/problem.ts';
import { ADDRESS_RATE_LIMIT } from '../http/rate-limits.ts';
import type { FeedEvents } from './feed-events.ts';
import type { FeedPublisher } from './feed-publisher.ts';

const feedQuerySchema = z.object({
  after: timestampSchema.optional().describe("An event's generatedAt. It only varies a CDN's cache key."),
});
const notModifiedSchema = z.undefined().describe('If-None-Match names the current ETag');

interface FeedRouteOptions {
  feedPublisher: FeedPublisher;
  feedEvents: FeedEvents;
}

export function addFeedRoutes(app: FastifyInstance, { feedPublisher, feedEvents }: FeedRouteOptions): void {
  // The two documents have no rate limit: a refusal would cost as much as sending the prepared bytes.
  app.get(
    '/v1/feed',
    {
      schema: {
        summary: 'Get every listing and the status of every tent',
        querystring: feedQuerySchema,
        response: { 200: feedSnapshotSchema, 304: notModifiedSchema },
      },
    },
    (request, reply) => sendPreparedResponse(request, reply, feedPublisher.getPublishedFeed().feed),
  );

  app.get(
    '/v1/feed/summary',
    {
      schema: {
        summary: "Get the widgets' counts",
        response: { 200: feedSummarySchema, 304: notModifiedSchema },
      },
    },
    (request, reply) => sendPreparedResponse(request, reply, feedPublisher.getPublishedFeed().summary),
  );

  app.get(
    '/v1/feed/events',
    {
      exposeHeadRoute: false,
      config: { rateLimit: ADDRESS_RATE_LIMIT },
      schema: {
        summary: 'Receive a "change" event when a listing opens or goes',
        response: { 200: { content: { 'text/event-stream': { schema: z.string() } } } },
      },
    },
    (request, reply) => {
      if (!feedEvents.hasCapacity()) {
        throw new ProblemError('too_many_streams', 'This instance accepts no more event streams.');
      }
      // `x-accel-buffering` stops nginx from holding events back.
      reply.headers({ 'content-type': 'text/event-stream', 'x-accel-buffering': 'no', connection: 'close' });
      reply.hijack();
      for (const [name, value] of Object.entries(reply.getHeaders())) {
        if (value !== undefined) reply.raw.setHeader(name, value);
      }
      // Without chunked encoding the body is the rest of the connection, and an event is one socket write.
      reply.raw.removeHeader('transfer-encoding');
      reply.raw.flushHeaders();
      feedEvents.addStream(request.socket);
    },
  );

  // The listener closes only when every response has ended.
  app.addHook('preClose', feedEvents.stop);
}
