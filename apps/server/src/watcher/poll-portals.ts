import { once, setMaxListeners } from 'node:events';

import { HOUR_MS } from '@festival-tables/domain';

import { startRepeatingTask } from '../repeating-task.ts';
import type { DemandRow } from './alert-demand.ts';
import { pollLimiterGroup } from './poll-limiter-group.ts';
import { type CreateAdapter, createReaderGroups } from './reader-groups.ts';
import type { WatcherContext } from './watcher-context.ts';

/** Polls every tent until `signal` aborts. Only one instance may run this at a time. */
export async function pollPortals(
  createAdapter: CreateAdapter,
  context: WatcherContext,
  signal: AbortSignal,
): Promise<void> {
  const { festival, store, clock, logger, metrics } = context;
  const groups = await createReaderGroups(createAdapter, context);
  let demand: DemandRow[] = [];
  // Every loop and request of every tent listens to this signal.
  setMaxListeners(0, signal);

  const tasks = [
    startRepeatingTask({
      name: 'alert-demand',
      intervalMs: festival.indexIntervalMs,
      clock,
      logger,
      async runTask() {
        demand = await store.loadAlertDemand();
      },
    }),
    startRepeatingTask({
      name: 'listing-retention',
      intervalMs: HOUR_MS,
      clock,
      logger,
      runTask: () => store.deleteOldListings(clock.now()),
    }),
  ];

  try {
    await Promise.all(
      groups.map((group) => pollLimiterGroup({ ...group, getDemand: () => demand, context, signal })),
    );
    // Without any group, the line above returns at once.
    if (!signal.aborted) await once(signal, 'abort');
  } finally {
    await Promise.all(tasks.map((task) => task.stop()));
    // A former watcher must not keep exporting read times that no longer advance.
    metrics.tentLastSuccessfulRead.reset();
  }
}
