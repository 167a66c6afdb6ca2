import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { type Database, pingDatabase } from '../database/database.ts';
import { PROBLEM_RESPONSE } from './openapi.ts';
import { ADDRESS_RATE_LIMIT } from './rate-limits.ts';

const healthSchema = z.object({ status: z.literal('ok') });

export function addHealthRoutes(app: FastifyInstance, database: Database): void {
  app.get(
    '/healthz',
    { schema: { summary: 'Check that the process answers', response: { 200: healthSchema } } },
    () => ({ status: 'ok' }),
  );

  app.get(
    '/readyz',
    {
      config: { rateLimit: ADDRESS_RATE_LIMIT },
      schema: {
        summary: 'Check that the process and its database answer',
        response: { 200: healthSchema, ...PROBLEM_RESPONSE },
      },
    },
    async () => {
      await pingDatabase(database);
      return { status: 'ok' };
    },
  );
}
