import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Database } from '../database/database.ts';
import { ProblemError } from '../http/problem.ts';
import type { AccessTokens } from './access-tokens.ts';
import { hasUser, lockUser } from './user-queries.ts';

const BEARER_TOKEN_PATTERN = /^Bearer (\S{1,1024})$/i;

interface AuthenticationOptions {
  database: Database;
  accessTokens: AccessTokens;
}

/** Makes every route of `scope` answer 401 unless the request has the access token of an existing user. */
export function requireAuthentication(
  scope: FastifyInstance,
  { database, accessTokens }: AuthenticationOptions,
): void {
  scope.decorateRequest('userId', '');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });

  scope.addHook('onRequest', async (request) => {
    const token = BEARER_TOKEN_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    const userId = token === undefined ? null : await accessTokens.verifyToken(token);
    if (userId === null) {
      throw new ProblemError('unauthorized', 'The access token is missing, invalid or expired.');
    }
    request.setDecorator('userId', userId);
  });

  // The rate limit runs between the two hooks, so a refused request costs no query.
  scope.addHook('preValidation', async (request) => {
    if (!(await hasUser(database, getUserId(request)))) throw createDeletedUserProblem();
  });
}

export function getUserId(request: FastifyRequest): string {
  return request.getDecorator<string>('userId');
}

/** Runs `writeData` in a transaction, after the user's other writes and never after the user's deletion. */
export async function runUserTransaction<Result>(
  database: Database,
  userId: string,
  writeData: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    if (!(await lockUser(transaction, userId))) throw createDeletedUserProblem();
    return writeData(transaction);
  });
}

function createDeletedUserProblem(): ProblemError {
  return new ProblemError('unauthorized', "The access token's user has been deleted.");
}
