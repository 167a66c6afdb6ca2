import {
  type FeedSnapshot,
  formatCriteria,
  formatSeasonRange,
  getSeasonPhase,
} from '@festival-tables/domain';
import { useRouter } from 'expo-router';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useFeed, useNow } from '../feed/feed-provider';
import type { UnavailableReason } from './board-content';
import type { BoardCriteria } from './use-board-criteria';

/** No listing matches the criteria. */
export function EmptyBoard({
  feed,
  criteria,
  alert,
  leaveAlert,
  resetFilter,
}: BoardCriteria & { feed: FeedSnapshot }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const router = useRouter();
  const hiddenCount = useFeed().openListings.length;
  const isBeforeSeason = getSeasonPhase(feed.season, useNow()) === 'before';

  if (alert) {
    return (
      <EmptyState
        illustration="bell"
        title={t('board.empty.alertTitle')}
        message={t('board.empty.alertMessage')}
      >
        <Button variant="secondary" label={t('board.empty.leaveAlert')} onPress={leaveAlert} />
      </EmptyState>
    );
  }

  const criteriaText = formatCriteria(criteria, feed.tents, language);
  const unfilteredMessage = isBeforeSeason
    ? t('board.empty.beforeSeasonMessage', { season: formatSeasonRange(feed.season, language) })
    : t('board.empty.message');
  return (
    <EmptyState
      illustration={isBeforeSeason ? 'calendar' : 'tent'}
      title={t('board.empty.title')}
      message={
        criteriaText ? t('board.empty.filteredMessage', { criteria: criteriaText }) : unfilteredMessage
      }
    >
      <Button
        icon={BellRingingIcon}
        label={t('board.empty.setAlert')}
        onPress={() => router.navigate({ pathname: '/alert-editor', params: { prefill: 'filters' } })}
      />
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('board.empty.showOthers', { count: hiddenCount })}
          onPress={resetFilter}
        />
      )}
    </EmptyState>
  );
}

/** The feed is empty for a reason other than "nothing free". */
export function UnavailableBoard({
  feed,
  reason,
}: {
  feed: FeedSnapshot;
  reason: UnavailableReason;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const router = useRouter();

  if (reason === 'seasonOver') {
    return (
      <EmptyState
        illustration="calendar"
        title={t('board.empty.seasonOverTitle')}
        message={t('board.empty.seasonOverMessage', { season: formatSeasonRange(feed.season, language) })}
      />
    );
  }
  return (
    <EmptyState
      illustration="signpost"
      title={t('board.empty.uncheckedTitle')}
      message={t('board.empty.uncheckedMessage')}
    >
      <Button label={t('board.empty.openTentStatus')} onPress={() => router.navigate('/tent-status')} />
    </EmptyState>
  );
}
