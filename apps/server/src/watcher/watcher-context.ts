import type { Logger } from 'pino';

import type { Clock } from '../clock.ts';
import type { Festival } from '../configuration/festival.ts';
import type { ErrorReporter } from '../monitoring/error-reporter.ts';
import type { Metrics } from '../monitoring/metrics.ts';
import type { WatcherStore } from './watcher-store.ts';

export interface WatcherContext {
  festival: Festival;
  store: WatcherStore;
  clock: Clock;
  logger: Logger;
  metrics: Metrics;
  errorReporter: ErrorReporter;
}
