import type { Listing } from '@festival-tables/domain';

import type { Database } from '../database/database.ts';
import type { BackgroundTask } from '../repeating-task.ts';

export interface NotificationService extends BackgroundTask {
  /**
   * Matches alerts and enqueues their notifications inside `transaction`. `listings` are one tent's listings
   * that opened, returned or changed booking type in one read. An alert fires once per `id` and `firstSeenAt`.
   */
  notifyMatchingAlerts: (
    transaction: Database,
    listings: readonly Listing[],
    readAtMs: number,
  ) => Promise<void>;
  /** Enqueues a test notification. Returns false when the user has no device. */
  sendTestNotification: (userId: string) => Promise<boolean>;
}
