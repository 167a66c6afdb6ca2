import { once, setMaxListeners } from 'node:events';

import { HOUR_MS } from '@festival-tables/domain';

import { startRepeatingTask } from '../repeating-task.ts';
import type { DemandRow } from './alert-demand.ts';
import { pollLimiterGroup } from './poll-limiter-group.ts';
import { type CreateAdapter, createReaderGroups } from './reader-groups.ts';
import type { WatcherContext } from './watcher-context.ts';

/** Limiters that started together would stay in step, and reach the portals and this process in bursts. */
const MAX_START_GAP_MS = 200;

/** The demand query scans every alert and slows the API, so it pauses for at least this multiple of its duration. */
const DEMAND_PAUSE_FACTOR = 30;

/** Polls every tent until `signal` aborts. Only one instance may run this at a time. */
export async function pollPortals(
  createAdapter: CreateAdapter,
  context: WatcherContext,
  signal: AbortSignal,
): Promise<void> {
  const { festival, store, clock, logger, metrics } = context;
  const groups = await createReaderGroups(createAdapter, context);
  const startGapMs = Math.min(MAX_START_GAP_MS, Math.floor(festival.indexIntervalMs / groups.length));
  let demand: DemandRow[] = [];
  // Every loop and request of every tent listens to this signal.
  setMaxListeners(0, signal);

  const tasks = [
    startRepeatingTask({
      name: 'alert-demand',
      intervalMs: festival.indexIntervalMs,
      clock,
      logger,
      async runTask(taskSignal) {
        const startedAtMs = clock.now();
        demand = await store.loadAlertDemand();
        const minPauseMs = (clock.now() - startedAtMs) * DEMAND_PAUSE_FACTOR;
        await clock.sleep(minPauseMs - festival.indexIntervalMs, taskSignal);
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
      groups.map(async (group, groupIndex) => {
        await clock.sleep(groupIndex * startGapMs, signal);
        await pollLimiterGroup({ ...group, getDemand: () => demand, context, signal });
      }),
    );
    // Without any group, the polling above ends at once.
    if (!signal.aborted) await once(signal, 'abort');
  } finally {
    await Promise.all(tasks.map((task) => task.stop()));
    // A former watcher must not keep exporting read times that no longer advance.
    metrics.tentLastSuccessfulRead.reset();
  }
}
