import { formatTimestamp, matchesCriteria, SECOND_MS } from '@festival-tables/domain';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n/use-language';
import type { StoredAlert } from '../../store/alert-table';
import { useNotificationPermission } from '../account/use-notification-permission';
import { useFeed, useNow } from '../feed/feed-provider';
import { getAlertExpiry } from './alert-expiry';
import { type AlertStatus, listAlertStatuses } from './alert-status';
import { type AlertTexts, formatAlert } from './format-alert';
import { useDelayedFlag } from './use-delayed-flag';

/** Most uploads finish within this time, and a status that flashed would only make the row jump. */
export const PENDING_STATUS_DELAY_MS = SECOND_MS;

interface AlertDetails extends AlertTexts {
  statuses: AlertStatus[];
  matchCount: number;
  /** Null when it has never triggered and a status already says more. */
  triggerText: string | null;
}

/** Derives what an alert's row shows. `today` is the festival date, or null without a feed. */
export function useAlertDetails(alert: StoredAlert, today: string | null): AlertDetails {
  const { t } = useTranslation();
  const language = useLanguage();
  const { feed, openListings } = useFeed();
  const nowMs = useNow();
  const { permission } = useNotificationPermission();
  const isPendingVisible = useDelayedFlag(alert.serverSyncState === 'pending', PENDING_STATUS_DELAY_MS);

  const statuses = listAlertStatuses(alert, {
    expiry: feed && today ? getAlertExpiry(alert, feed, today) : null,
    areNotificationsOff: permission !== null && permission !== 'granted',
  }).filter((status) => status !== 'pending' || isPendingVisible);

  const { lastTriggeredAt } = alert;
  const time =
    feed && lastTriggeredAt && formatTimestamp(lastTriggeredAt, nowMs, feed.season.timeZone, language);
  const neverTriggeredText = statuses.length === 0 && !lastTriggeredAt ? t('alerts.neverTriggered') : null;

  return {
    ...formatAlert(alert, feed?.tents ?? [], language, t),
    statuses,
    matchCount: openListings.filter((listing) => matchesCriteria(listing, alert)).length,
    triggerText: time ? t('alerts.lastTriggered', { time }) : neverTriggeredText,
  };
}
