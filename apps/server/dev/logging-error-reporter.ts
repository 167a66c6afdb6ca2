import type { Logger } from 'pino';

import type { ErrorReporter } from '../src/monitoring/error-reporter.ts';

export function createLoggingErrorReporter(logger: Logger): ErrorReporter {
  return { reportError: (error, tags) => logger.error({ err: error, tags }, 'Error report') };
}
