import { deviceRegistrationSchema } from '@festival-tables/domain';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Clock } from '../clock.ts';
import type { Database } from '../database/database.ts';
import { emptyResponseSchema, PROBLEM_RESPONSE } from '../http/openapi.ts';
import { createValidationProblem, ProblemError } from '../http/problem.ts';
import { TEST_NOTIFICATION_RATE_LIMIT, USER_RATE_LIMIT } from '../http/rate-limits.ts';
import type { NotificationService } from '../notifications/notification-service.ts';
import type { PushGateways } from '../push/push-gateway.ts';
import { getUserId, runUserTransaction } from '../sessions/authentication.ts';
import { replaceDevice } from './device-queries.ts';

interface DeviceRouteOptions {
  database: Database;
  clock: Clock;
  pushGateways: PushGateways;
  sendTestNotification: NotificationService['sendTestNotification'];
}

export function addDeviceRoutes(
  app: FastifyInstance,
  { database, clock, pushGateways, sendTestNotification }: DeviceRouteOptions,
): void {
  const routes = app.withTypeProvider<ZodTypeProvider>();

  routes.post(
    '/v1/devices',
    {
      config: { rateLimit: USER_RATE_LIMIT },
      schema: {
        summary: "Replace the user's device",
        body: deviceRegistrationSchema,
        response: { 204: emptyResponseSchema, ...PROBLEM_RESPONSE },
      },
    },
    async (request, reply) => {
      const { platform } = request.body;
      if (!pushGateways[platform]) {
        throw createValidationProblem([
          { field: 'platform', message: `this server has no push channel for "${platform}"` },
        ]);
      }

      const device = { ...request.body, userId: getUserId(request), registeredAt: new Date(clock.now()) };
      await runUserTransaction(database, device.userId, (transaction) => replaceDevice(transaction, device));
      return reply.code(204).send();
    },
  );

  routes.post(
    '/v1/devices/test-notification',
    {
      config: { rateLimit: TEST_NOTIFICATION_RATE_LIMIT },
      schema: {
        summary: "Send a test notification to the user's device",
        response: { 202: emptyResponseSchema, ...PROBLEM_RESPONSE },
      },
    },
    async (request, reply) => {
      const isEnqueued = await sendTestNotification(getUserId(request));
      if (!isEnqueued) throw new ProblemError('no_device', 'The user has no registered device.');
      return reply.code(202).send();
    },
  );
}
