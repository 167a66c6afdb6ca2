import { toFestivalTime } from '@festival-tables/domain';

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
  if (permission !== 'granted' || isDeviceRefused || !feedCache) return false;

  const { feed, clockOffsetMs } = feedCache;
  const today = toFestivalTime(clock.now() + clockOffsetMs, feed.season.timeZone).date;
  return alerts.some(
    (alert) => alert.enabled && alert.serverSyncState === 'synced' && !getAlertExpiry(alert, feed, today),
  );
}
