import { SECOND_MS } from '@festival-tables/domain';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useObservable } from '../../async/observable';
import { useServices } from '../../services/services-context';
import { useAppStore } from '../../store/store-context';
import { Banner } from '../../ui/banner';
import { useAccount } from '../account/account-provider';
import { useNotificationPermission } from '../account/use-notification-permission';
import { PENDING_STATUS_DELAY_MS } from './use-alert-details';
import { useAlertActions } from './use-alerts';
import { useDelayedFlag } from './use-delayed-flag';
import { useWillAlertsFire } from './use-will-alerts-fire';

/** The platform normally issues a push token within a second or two. */
const MISSING_TOKEN_DELAY_MS = 15 * SECOND_MS;

function useIsOnline(): boolean {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}

/** Says why no notification can reach this phone, if that is so. */
export function NotificationBanner(): ReactNode {
  const { t } = useTranslation();
  const { permission, changePermission } = useNotificationPermission();
  const account = useAccount();
  const isDeviceRefused = useObservable(account.isDeviceRefused);
  const token = useObservable(account.pushAccess.token);
  const isOnline = useIsOnline();
  const isTokenMissing = useDelayedFlag(
    permission === 'granted' && isOnline && !token,
    MISSING_TOKEN_DELAY_MS,
  );

  if (permission === 'denied' || permission === 'undetermined') {
    const isDenied = permission === 'denied';
    return (
      <Banner
        tone="action"
        icon={isDenied ? BellSlashIcon : BellRingingIcon}
        title={t(`alerts.permission.${permission}Title`)}
        message={t(`alerts.permission.${permission}Message`)}
        action={{
          label: t(isDenied ? 'alerts.permission.openSettings' : 'alerts.permission.allow'),
          onPress: changePermission,
        }}
        actionPosition="below"
      />
    );
  }
  if (!isDeviceRefused && !isTokenMissing) return null;

  return (
    <Banner
      tone="error"
      icon={BellSlashIcon}
      title={t('alerts.permission.refusedTitle')}
      message={t(isDeviceRefused ? 'alerts.permission.refusedMessage' : 'alerts.permission.noTokenMessage')}
    />
  );
}

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const willAlertsFire = useWillAlertsFire();
  if (isOnline) return null;

  return (
    <Banner
      icon={WifiSlashIcon}
      title={t('alerts.offline.title')}
      message={t(willAlertsFire ? 'alerts.offline.stillFiring' : 'alerts.offline.message')}
    />
  );
}

/** Accounts for the alerts that have left the list but not yet the server. */
export function PendingDeletionBanner(): ReactNode {
  const { t } = useTranslation();
  const alerts = useObservable(useAppStore().alerts);
  const undoableAlertId = useObservable(useAlertActions().undoableAlertId);
  const count = alerts.filter((alert) => alert.isDeleted && alert.id !== undoableAlertId).length;
  if (!useDelayedFlag(count > 0, PENDING_STATUS_DELAY_MS)) return null;

  return <Banner icon={CloudArrowUpIcon} title={t('alerts.pendingDeletions', { count })} />;
}
