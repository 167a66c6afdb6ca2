import type { Logger } from 'pino';
import pretty from 'pino-pretty';

import { createLogger } from '../src/monitoring/logger.ts';

/** Prints warnings and errors for a person to read. */
export function createDevLogger(): Logger {
  return createLogger(pretty({ minimumLevel: 'warn', ignore: 'pid,hostname', sync: true }));
}
