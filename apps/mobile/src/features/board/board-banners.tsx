import {
  type Alert,
  type FeedSnapshot,
  formatCriteria,
  formatFestivalDay,
  formatTimestamp,
} from '@festival-tables/domain';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n/use-language';
import { Banner } from '../../ui/banner';
import { insertNoBreakSpaces } from '../../ui/no-break-spaces';
import { useWillAlertsFire } from '../alerts/use-will-alerts-fire';
import type { FeedStatus } from '../feed/feed-controller';
import { useNow } from '../feed/feed-provider';

interface ConnectionBannerProps {
  feed: FeedSnapshot;
  status: FeedStatus;
  onRetry: () => void;
}

/** Says that the board is a cached one, and why. Renders nothing while it is current. */
export function ConnectionBanner({ feed, status, onRetry }: ConnectionBannerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useNow();
  const willAlertsFire = useWillAlertsFire();
  if (status !== 'offline' && status !== 'error') return null;

  const time = formatTimestamp(feed.generatedAt, nowMs, feed.season.timeZone, language);
  return status === 'offline' ? (
    <Banner
      shape="bar"
      icon={WifiSlashIcon}
      title={t('board.banner.offline', { time })}
      message={willAlertsFire ? t('board.banner.alertsFire') : undefined}
    />
  ) : (
    <Banner
      shape="bar"
      tone="error"
      icon={WarningCircleIcon}
      title={t('board.banner.error')}
      message={t('board.banner.lastUpdated', { time })}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

interface AlertBannerProps {
  alert: Alert;
  feed: FeedSnapshot;
  onLeave: () => void;
}

export function AlertBanner({ alert, feed, onLeave }: AlertBannerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Banner
      shape="bar"
      tone="action"
      icon={BellRingingIcon}
      title={alert.name ?? t('board.banner.alertMatches')}
      message={insertNoBreakSpaces(formatCriteria(alert, feed.tents, language))}
      action={{ label: t('common.close'), onPress: onLeave }}
    />
  );
}

export function BeforeSeasonBanner({ feed }: { feed: FeedSnapshot }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Banner
      shape="bar"
      tone="action"
      icon={CalendarDotsIcon}
      title={t('board.banner.beforeSeason', { day: formatFestivalDay(feed.season.startDate, language) })}
      message={t('board.banner.beforeSeasonMessage')}
    />
  );
}
