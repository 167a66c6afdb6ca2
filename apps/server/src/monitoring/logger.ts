import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type Logger, pino } from 'pino';

/** Writes JSON lines, by default to standard output, without users' tokens or addresses. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: serializeError, req: serializeRequest } }, destination);
}

// Only these fields are copied. Others hold secrets: pg's `detail` quotes the row that failed, pg's
// `client` has the connection's password, and an HTTP client's error has the request's headers.
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}
