import { useObservable } from '../../async/observable';
import { useServices } from '../../services/services-context';
import { useStoredValue } from '../../store/store-context';
import { useAccount } from '../account/account-provider';
import { getAlertExpiry } from './alert-expiry';
import { useAlerts } from './use-alerts';

/** True when the server has an alert that can match and the phone would show its notification. */
export function useWillAlertsFire(): boolean {
  const { clock } = useServices();
  const account = useAccount();
  const permission = useObservable(account.pushAccess.permission);
  const isDeviceRefused = useObservable(account.isDeviceRefused);
  const [feedCache] = useStoredValue('feedCache');
  const alerts = useAlerts();
  if (permission !== 'granted' || isDeviceRefused) return false;

  return alerts.some(
    (alert) =>
      alert.enabled &&
      alert.serverSyncState === 'synced' &&
      !(feedCache && getAlertExpiry(alert, feedCache.feed, clock.now() + feedCache.clockOffsetMs)),
  );
}
