import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseOutage } from '../database/database-outage.ts';
import type { ErrorReporter } from '../monitoring/error-reporter.ts';
import type { Metrics } from '../monitoring/metrics.ts';
import { createValidationProblem, ProblemError } from './problem.ts';

const RETRY_AFTER_SECONDS = 5;

type ErrorHandler = (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void;

export function createErrorHandler(metrics: Metrics, errorReporter: ErrorReporter): ErrorHandler {
  return (error, request, reply) => {
    const { problem } = toProblemError(error);
    const route = `${request.method} ${request.routeOptions.url ?? 'unknown'}`;
    metrics.httpProblems.inc({ code: problem.code });

    if (problem.code === 'internal_error') {
      request.log.error({ err: error, route }, 'Request failed');
      errorReporter.reportError(error, { route });
    }
    if (problem.code === 'database_unavailable') {
      request.log.warn({ err: error, route }, 'Database is unavailable');
    }

    if (problem.status === 401) reply.header('www-authenticate', 'Bearer');
    if (problem.status === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
    reply.code(problem.status).type('application/problem+json').send(problem);
  };
}

function toProblemError(error: FastifyError): ProblemError {
  if (error instanceof ProblemError) return error;

  if (error.validation) {
    return createValidationProblem(
      error.validation.map(({ instancePath, message }) => ({
        field: instancePath === '/' ? 'body' : instancePath.slice(1).replaceAll('/', '.'),
        message: message ?? 'is invalid',
      })),
    );
  }

  // Fastify and its plugins set `statusCode` on the errors that they blame on the request.
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new ProblemError('body_too_large', message);
  if (statusCode === 415) return new ProblemError('unsupported_media_type', message);
  if (statusCode === 429) return new ProblemError('rate_limited', message);
  if (statusCode < 500) return new ProblemError('invalid_request', message);

  return isDatabaseOutage(error)
    ? new ProblemError('database_unavailable', 'The database is unavailable. Repeat the request later.')
    : new ProblemError('internal_error', 'The server failed to handle the request.');
}
