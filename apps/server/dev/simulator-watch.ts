import type { Logger } from 'pino';

import type { Clock } from '../src/clock.ts';
import { createMetrics } from '../src/monitoring/metrics.ts';
import { createPortalAdapter } from '../src/portals/create-portal-adapter.ts';
import type { ReadContext } from '../src/portals/portal-adapter.ts';
import type { SendRequest } from '../src/portals/portal-transport.ts';
import { type CreateAdapter, createReaderGroups } from '../src/watcher/reader-groups.ts';
import type { WatcherContext } from '../src/watcher/watcher-context.ts';
import type { WatcherStore } from '../src/watcher/watcher-store.ts';
import { createLoggingErrorReporter } from './logging-error-reporter.ts';
import type { PortalSimulator } from './simulator/portal-simulator.ts';

export const DEV_CONTACT_URL = 'https://operator.example/contact';

/** What the production watcher needs to read the simulator without a server around it. */
export interface SimulatorWatch {
  context: WatcherContext;
  createAdapter: CreateAdapter;
}

interface SimulatorWatchOptions {
  simulator: PortalSimulator;
  sendRequest: SendRequest;
  store: WatcherStore;
  clock: Clock;
  logger: Logger;
}

export function createSimulatorWatch({
  simulator,
  sendRequest,
  store,
  clock,
  logger,
}: SimulatorWatchOptions): SimulatorWatch {
  const { festival, kaeferApiKey } = simulator;
  const metrics = createMetrics();
  return {
    context: { festival, store, clock, logger, metrics, errorReporter: createLoggingErrorReporter(logger) },
    createAdapter: (tent) =>
      createPortalAdapter({
        tent,
        season: festival.season,
        sendRequest,
        clock,
        logger,
        metrics,
        kaeferApiKey,
      }),
  };
}

/** Reads every tent's index and all its details once, without the scheduler and its rate limits. */
export async function readAllTents({ context, createAdapter }: SimulatorWatch): Promise<void> {
  const readContext: ReadContext = {
    signal: new AbortController().signal,
    acquireRequestSlot: () => Promise.resolve(),
  };
  for (const { readers } of await createReaderGroups(createAdapter, context)) {
    for (const reader of readers) {
      await reader.readIndex(readContext, () => []);
      for (const entry of reader.listEntries()) await reader.readDetails(entry, readContext);
    }
  }
}
