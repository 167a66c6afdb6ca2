import {
  type AlertUpload,
  areCriteriaEqual,
  type CriteriaScope,
  restrictCriteria,
  type ServerAlert,
} from '@festival-tables/domain';

import { isPermanentError } from '../../services/account-api';
import type { Services } from '../../services/services';
import type { AlertTable, StoredAlert } from '../../store/alert-table';
import type { SessionManager } from './session-manager';

interface SyncContext {
  services: Pick<Services, 'accountApi' | 'errorReporter'>;
  sessionManager: SessionManager;
  alerts: AlertTable;
  scope: CriteriaScope;
  /** Returns the id of the tombstone whose undo period is running. */
  getUndoableAlertId: () => string | null;
}

/**
 * Makes the server's alerts equal to the phone's. It compares the two lists instead of replaying edits, so a
 * lost response or a killed app is repaired by the next call. The user can edit during any request, so each
 * step reads the table again. Rejects at the first error that a retry could overcome.
 */
export async function syncAlerts(context: SyncContext): Promise<void> {
  const { services, sessionManager, alerts } = context;
  const serverAlerts = await sessionManager.authorizeRequest(services.accountApi.listAlerts);

  for (const alert of alerts.get()) {
    applyServerAlert(context, alert, serverAlerts.find(({ id }) => id === alert.id) ?? null);
  }
  // Deletes go first, to make room under the server's limit.
  for (const { id } of serverAlerts) await deleteAlertIfObsolete(context, id);
  for (const { id } of alerts.get()) await saveAlertIfPending(context, id);
}

function applyServerAlert(context: SyncContext, alert: StoredAlert, serverAlert: ServerAlert | null): void {
  const { alerts, scope } = context;
  if (!serverAlert && isDeletionDue(context, alert)) {
    alerts.removeAlert(alert.id);
    return;
  }
  const unsyncedState = alert.serverSyncState === 'failed' ? 'failed' : 'pending';
  alerts.updateAlert(alert.id, {
    serverSyncState: areUploadsEqual(toUpload(alert, scope), serverAlert) ? 'synced' : unsyncedState,
    lastTriggeredAt: serverAlert?.lastTriggeredAt ?? alert.lastTriggeredAt,
  });
}

async function deleteAlertIfObsolete(context: SyncContext, alertId: string): Promise<void> {
  const { services, sessionManager, alerts, scope } = context;
  const alert = alerts.findAlert(alertId);
  const isObsolete = !alert || isDeletionDue(context, alert) || toUpload(alert, scope) === null;
  if (!isObsolete) return;

  await sessionManager.authorizeRequest((accessToken) =>
    services.accountApi.deleteAlert(accessToken, alertId),
  );
  const currentAlert = alerts.findAlert(alertId);
  if (currentAlert) applyServerAlert(context, currentAlert, null);
}

async function saveAlertIfPending(context: SyncContext, alertId: string): Promise<void> {
  const { services, sessionManager, alerts, scope } = context;
  const alert = alerts.findAlert(alertId);
  if (alert?.serverSyncState !== 'pending' || alert.isDeleted) return;
  const upload = toUpload(alert, scope);
  if (!upload) return;

  const serverSyncState = await sessionManager.authorizeRequest(async (accessToken) => {
    try {
      await services.accountApi.saveAlert(accessToken, alertId, upload);
      return 'synced';
    } catch (error) {
      if (!isPermanentError(error)) throw error;
      services.errorReporter.reportError(error);
      return 'failed';
    }
  });
  // An edit made during the request stays pending for the next call.
  const currentAlert = alerts.findAlert(alertId);
  if (currentAlert && areUploadsEqual(toUpload(currentAlert, scope), upload)) {
    alerts.updateAlert(alertId, { serverSyncState });
  }
}

function isDeletionDue({ getUndoableAlertId }: SyncContext, alert: StoredAlert): boolean {
  return alert.isDeleted && alert.id !== getUndoableAlertId();
}

/** The server refuses dates and tents outside `scope`. Null means that the alert stays on the phone only. */
function toUpload(alert: StoredAlert, scope: CriteriaScope): AlertUpload | null {
  const criteria = restrictCriteria(alert, scope);
  return criteria && { ...criteria, enabled: alert.enabled };
}

function areUploadsEqual(left: AlertUpload | null, right: AlertUpload | null): boolean {
  if (!left || !right) return left === right;
  return left.enabled === right.enabled && areCriteriaEqual(left, right);
}
