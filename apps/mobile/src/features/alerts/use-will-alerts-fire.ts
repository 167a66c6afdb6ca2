import { toFestivalTime } from '@festival-tables/domain';

import { useObservable } from '../../async/observable';
import { useAccount } from '../account/account-provider';
import { useFeed, useNow } from '../feed/feed-provider';
import { getAlertExpiry } from './alert-expiry';
import { useAlerts } from './use-alerts';

/** True when the server has an alert that can match and the phone would show its notification. */
export function useWillAlertsFire(): boolean {
  const account = useAccount();
  const permission = useObservable(account.pushAccess.permission);
  const isDeviceRefused = useObservable(account.isDeviceRefused);
  const { feed } = useFeed();
  const nowMs = useNow();
  const alerts = useAlerts();
  if (permission !== 'granted' || isDeviceRefused || !feed) return false;

  const today = toFestivalTime(nowMs, feed.season.timeZone).date;
  return alerts.some(
    (alert) => alert.enabled && alert.serverSyncState === 'synced' && !getAlertExpiry(alert, feed, today),
  );
}
