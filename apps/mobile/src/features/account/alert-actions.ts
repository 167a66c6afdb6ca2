import {
  type Alert,
  type AlertValidationError,
  areCriteriaEqual,
  type Criteria,
  normalizeCriteria,
  toTimestamp,
  validateAlert,
} from '@festival-tables/domain';

import { createObservable, type Observable } from '../../async/observable';
import type { Services } from '../../services/services';
import type { AlertTable, StoredAlert } from '../../store/alert-table';

interface AlertDraft {
  /** The alert to change. Without it, a new alert is created. */
  id?: string;
  name?: string;
  criteria: Criteria;
}

/** Each action changes the phone's alerts at once; the server follows in the background. */
export interface AlertActions {
  /** The id of the deleted alert whose request waits for the end of its undo period. */
  undoableAlertId: Observable<string | null>;
  /** Returns null once the alert is saved. */
  saveAlert: (draft: AlertDraft) => AlertValidationError | null;
  /** `newAlerts` must be valid beside the existing alerts. */
  addAlerts: (newAlerts: readonly Alert[]) => void;
  setAlertEnabled: (alertId: string, enabled: boolean) => void;
  retryAlert: (alertId: string) => void;
  deleteAlert: (alertId: string, undoPeriodMs: number) => void;
  /** Undoes a deletion, also when its request has gone out, unless the alert is no longer valid. */
  restoreAlert: (alert: Alert) => void;
  endUndoPeriod: () => void;
}

export function listLiveAlerts(alerts: readonly StoredAlert[]): StoredAlert[] {
  return alerts.filter((alert) => !alert.isDeleted);
}

export function createAlertActions({
  services: { clock, createUuid },
  alerts,
  requestSync,
}: {
  services: Pick<Services, 'clock' | 'createUuid'>;
  alerts: AlertTable;
  requestSync: () => void;
}): AlertActions {
  // Not persisted: after a restart the undo period is over and the tombstone is due.
  const undoableAlertId = createObservable<string | null>(null);
  let undoTimer: ReturnType<typeof setTimeout> | undefined;

  function endUndoPeriod(): void {
    if (undoableAlertId.get() === null) return;
    clearTimeout(undoTimer);
    undoableAlertId.set(null);
    requestSync();
  }

  function addAlerts(newAlerts: readonly Alert[]): void {
    // An undo after this could restore a duplicate or exceed the limit.
    endUndoPeriod();
    alerts.addAlerts(newAlerts.map((alert) => ({ ...alert, serverSyncState: 'pending', isDeleted: false })));
    requestSync();
  }

  function queueUpload(alertId: string, changes: Partial<Alert> = {}): void {
    alerts.updateAlert(alertId, { ...changes, serverSyncState: 'pending' });
    requestSync();
  }

  function saveAlert(draft: AlertDraft): AlertValidationError | null {
    const criteria = normalizeCriteria(draft.criteria);
    const trimmedName = draft.name?.trim() ?? '';
    const name = trimmedName === '' ? null : trimmedName;
    const liveAlerts = listLiveAlerts(alerts.get());
    const editedAlert = liveAlerts.find((alert) => alert.id === draft.id);
    const otherAlerts = liveAlerts.filter((alert) => alert !== editedAlert);
    const validationError = validateAlert(criteria, otherAlerts);
    if (validationError) return validationError;

    if (!editedAlert) {
      const createdAt = toTimestamp(clock.now());
      addAlerts([{ ...criteria, id: createUuid(), name, enabled: true, createdAt, lastTriggeredAt: null }]);
    } else if (areCriteriaEqual(editedAlert, criteria)) {
      alerts.updateAlert(editedAlert.id, { name });
    } else {
      endUndoPeriod();
      queueUpload(editedAlert.id, { ...criteria, name });
    }
    return null;
  }

  return {
    undoableAlertId,
    saveAlert,
    addAlerts,
    setAlertEnabled: (alertId, enabled) => queueUpload(alertId, { enabled }),
    retryAlert: (alertId) => queueUpload(alertId),
    deleteAlert(alertId, undoPeriodMs) {
      endUndoPeriod();
      undoableAlertId.set(alertId);
      alerts.updateAlert(alertId, { isDeleted: true });
      undoTimer = setTimeout(endUndoPeriod, undoPeriodMs);
    },
    restoreAlert(alert) {
      if (undoableAlertId.get() === alert.id) {
        alerts.updateAlert(alert.id, { isDeleted: false });
        endUndoPeriod();
      } else if (validateAlert(alert, listLiveAlerts(alerts.get())) === null) {
        addAlerts([alert]);
      }
    },
    endUndoPeriod,
  };
}
