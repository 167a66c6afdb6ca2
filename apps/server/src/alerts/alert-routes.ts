import {
  alertIdSchema,
  alertUploadSchema,
  serverAlertListSchema,
  serverAlertSchema,
} from '@festival-tables/domain';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Festival } from '../configuration/festival.ts';
import type { Database } from '../database/database.ts';
import { emptyResponseSchema, PROBLEM_RESPONSE } from '../http/openapi.ts';
import { USER_RATE_LIMIT } from '../http/rate-limits.ts';
import { getUserId, runUserTransaction } from '../sessions/authentication.ts';
import { deleteAlert, listAlerts } from './alert-queries.ts';
import { saveAlert } from './save-alert.ts';

// PostgreSQL returns UUIDs in lower case.
const alertParamsSchema = z.object({ id: alertIdSchema.toLowerCase() });

interface AlertRouteOptions {
  database: Database;
  festival: Festival;
}

export function addAlertRoutes(app: FastifyInstance, { database, festival }: AlertRouteOptions): void {
  const routes = app.withTypeProvider<ZodTypeProvider>();

  routes.get(
    '/v1/alerts',
    {
      config: { rateLimit: USER_RATE_LIMIT },
      schema: {
        summary: "List the user's alerts",
        response: { 200: serverAlertListSchema, ...PROBLEM_RESPONSE },
      },
    },
    async (request) => ({ alerts: await listAlerts(database, getUserId(request)) }),
  );

  routes.put(
    '/v1/alerts/:id',
    {
      config: { rateLimit: USER_RATE_LIMIT },
      schema: {
        summary: 'Create or replace an alert',
        params: alertParamsSchema,
        body: alertUploadSchema,
        response: { 200: serverAlertSchema, ...PROBLEM_RESPONSE },
      },
    },
    (request) => {
      const userId = getUserId(request);
      return runUserTransaction(database, userId, (transaction) =>
        saveAlert(transaction, { userId, id: request.params.id, upload: request.body, festival }),
      );
    },
  );

  routes.delete(
    '/v1/alerts/:id',
    {
      config: { rateLimit: USER_RATE_LIMIT },
      schema: {
        summary: 'Delete an alert, if it exists',
        params: alertParamsSchema,
        response: { 204: emptyResponseSchema, ...PROBLEM_RESPONSE },
      },
    },
    async (request, reply) => {
      await deleteAlert(database, getUserId(request), request.params.id);
      return reply.code(204).send();
    },
  );
}
