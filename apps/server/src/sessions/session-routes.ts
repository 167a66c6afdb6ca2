import { sessionRefreshSchema, sessionSchema } from '@festival-tables/domain';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Clock } from '../clock.ts';
import type { Database } from '../database/database.ts';
import { emptyResponseSchema, PROBLEM_RESPONSE } from '../http/openapi.ts';
import { ProblemError } from '../http/problem.ts';
import { ADDRESS_RATE_LIMIT, USER_RATE_LIMIT } from '../http/rate-limits.ts';
import type { AccessTokens } from './access-tokens.ts';
import { getUserId } from './authentication.ts';
import { createUser, deleteUser, redeemRefreshToken } from './user-queries.ts';

interface SignInRouteOptions {
  database: Database;
  clock: Clock;
  accessTokens: AccessTokens;
}

export function addSignInRoutes(
  app: FastifyInstance,
  { database, clock, accessTokens }: SignInRouteOptions,
): void {
  const routes = app.withTypeProvider<ZodTypeProvider>();

  routes.post(
    '/v1/session',
    {
      config: { rateLimit: ADDRESS_RATE_LIMIT },
      schema: { summary: 'Create an anonymous user', response: { 201: sessionSchema, ...PROBLEM_RESPONSE } },
    },
    async (_request, reply) => {
      const user = await createUser(database, clock.now());
      return reply.code(201).send({ ...user, ...(await accessTokens.issueToken(user.userId)) });
    },
  );

  routes.post(
    '/v1/session/refresh',
    {
      config: { rateLimit: ADDRESS_RATE_LIMIT },
      schema: {
        summary: 'Get a new access token',
        body: sessionRefreshSchema,
        response: { 200: sessionSchema, ...PROBLEM_RESPONSE },
      },
    },
    async (request) => {
      // The refresh token does not rotate: a phone that misses this response keeps its session.
      const { refreshToken } = request.body;
      const userId = await redeemRefreshToken(database, refreshToken, clock.now());
      if (userId === null) throw new ProblemError('unauthorized', 'refreshToken belongs to no user.');
      return { userId, refreshToken, ...(await accessTokens.issueToken(userId)) };
    },
  );
}

export function addSessionDeletionRoute(app: FastifyInstance, database: Database): void {
  app.delete(
    '/v1/session',
    {
      config: { rateLimit: USER_RATE_LIMIT },
      schema: {
        summary: 'Delete the user with their alerts and device',
        response: { 204: emptyResponseSchema, ...PROBLEM_RESPONSE },
      },
    },
    async (request, reply) => {
      await deleteUser(database, getUserId(request));
      return reply.code(204).send();
    },
  );
}
