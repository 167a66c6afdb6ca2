import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics } from 'prom-client';

import type { Metrics } from './metrics.ts';

/** Serves `GET /metrics`, with Node's process metrics. It has its own port, so that it need not be public. */
export function createMetricsApp({ registry }: Metrics): FastifyInstance {
  collectDefaultMetrics({ register: registry });
  const app = fastify();
  app.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  return app;
}
