import { alertSchema, compareText } from '@festival-tables/domain';
import type { Store } from 'tinybase/store';
import { z } from 'zod';

import { createObservable, type Observable } from '../async/observable';
import { parseStoredJson } from './stored-value';

const TABLE_ID = 'alerts';
// One JSON cell per row: tinybase reserves strings that start with U+FFFD, and a name may be any text.
const CELL_ID = 'json';

const storedAlertSchema = alertSchema.extend({
  serverSyncState: z.enum(['synced', 'pending', 'failed']),
  /** True for a tombstone: the row stays until the server no longer has the alert. */
  isDeleted: z.boolean(),
});
export type StoredAlert = z.infer<typeof storedAlertSchema>;

/**
 * Its value lists every readable alert, tombstones included, newest first. A listener must not write to the
 * store: tinybase ignores such writes.
 */
export interface AlertTable extends Observable<readonly StoredAlert[]> {
  findAlert: (alertId: string) => StoredAlert | undefined;
  addAlerts: (alerts: readonly StoredAlert[]) => void;
  /** Does nothing when the alert does not exist. */
  updateAlert: (alertId: string, changes: Partial<Omit<StoredAlert, 'id'>>) => void;
  removeAlert: (alertId: string) => void;
  removeAllAlerts: () => void;
}

export function createAlertTable(store: Store): AlertTable {
  const readAlert = (alertId: string): StoredAlert | undefined =>
    parseStoredJson(store.getCell(TABLE_ID, alertId, CELL_ID), storedAlertSchema);

  const writeAlert = (alert: StoredAlert): void => {
    store.setCell(TABLE_ID, alert.id, CELL_ID, JSON.stringify(storedAlertSchema.parse(alert)));
  };

  const readAlerts = (): StoredAlert[] =>
    store
      .getRowIds(TABLE_ID)
      .flatMap((alertId) => readAlert(alertId) ?? [])
      .sort(compareAlerts);

  const { get, set, subscribe } = createObservable<readonly StoredAlert[]>(readAlerts());
  store.addTableListener(TABLE_ID, () => set(readAlerts()));

  return {
    get,
    subscribe,
    findAlert: readAlert,
    addAlerts: (alerts) => store.transaction(() => alerts.forEach(writeAlert)),
    updateAlert(alertId, changes) {
      const alert = readAlert(alertId);
      if (alert) writeAlert({ ...alert, ...changes });
    },
    removeAlert: (alertId) => store.delRow(TABLE_ID, alertId),
    removeAllAlerts: () => store.delTable(TABLE_ID),
  };
}

function compareAlerts(left: StoredAlert, right: StoredAlert): number {
  return Date.parse(right.createdAt) - Date.parse(left.createdAt) || compareText(left.id, right.id);
}
