import { SECOND_MS } from '@festival-tables/domain';

import type { Database } from '../database/database.ts';
import type { NotificationService } from '../notifications/notification-service.ts';
import { type BackgroundTask, startRepeatingTask } from '../repeating-task.ts';
import { startLeaderElection } from './leader-election.ts';
import { pollPortals } from './poll-portals.ts';
import type { CreateAdapter } from './reader-groups.ts';
import type { WatcherContext } from './watcher-context.ts';
import { createWatcherStore } from './watcher-store.ts';

const RESTART_DELAY_MS = SECOND_MS;

interface WatcherOptions extends Omit<WatcherContext, 'store'> {
  database: Database;
  databaseUrl: string;
  createAdapter: CreateAdapter;
  notifyMatchingAlerts: NotificationService['notifyMatchingAlerts'];
}

/** Polls the portals whenever this instance is the elected watcher. */
export function startWatcher(options: WatcherOptions): BackgroundTask {
  const { database, databaseUrl, createAdapter, notifyMatchingAlerts, ...dependencies } = options;
  const { festival, clock, logger } = dependencies;

  function watchPortals(signal: AbortSignal): Promise<void> {
    const store = createWatcherStore({ database, festival, notifyMatchingAlerts, signal });
    return pollPortals(createAdapter, { ...dependencies, store }, signal);
  }

  return startLeaderElection({
    databaseUrl,
    logger,
    startLeaderTask: () =>
      startRepeatingTask({
        name: 'watcher',
        intervalMs: RESTART_DELAY_MS,
        clock,
        logger,
        runTask: watchPortals,
      }),
  });
}
