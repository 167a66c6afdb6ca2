import type { StoredAlert } from '../../store/alert-table';
import type { AlertExpiry } from './alert-expiry';

export type AlertStatus = AlertExpiry | 'failed' | 'paused' | 'pending' | 'notificationsOff';

/** Lists everything that keeps an alert from working as the user set it. An expired alert has one status. */
export function listAlertStatuses(
  alert: Pick<StoredAlert, 'enabled' | 'serverSyncState'>,
  { expiry, areNotificationsOff }: { expiry: AlertExpiry | null; areNotificationsOff: boolean },
): AlertStatus[] {
  if (expiry) return [expiry];

  const statuses: AlertStatus[] = [];
  if (!alert.enabled) statuses.push('paused');
  if (areNotificationsOff) statuses.push('notificationsOff');
  if (alert.serverSyncState !== 'synced') statuses.push(alert.serverSyncState);
  return statuses;
}
