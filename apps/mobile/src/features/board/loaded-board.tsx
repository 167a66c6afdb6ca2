import {
  countActiveFilterGroups,
  type FeedSnapshot,
  getSeasonPhase,
  normalizeCriteria,
} from '@festival-tables/domain';
import { useRouter } from 'expo-router';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { Screen } from '../../ui/screen';
import { SPACING } from '../../ui/tokens';
import { useTheme } from '../../ui/use-theme';
import { useFeed, useNow } from '../feed/feed-provider';
import { useManualRefresh } from '../feed/use-manual-refresh';
import { AlertBanner, BeforeSeasonBanner, ConnectionBanner } from './board-banners';
import { buildBoardContent, getUnavailableReason, listStripDays } from './board-content';
import { BoardHeader } from './board-header';
import { BoardList, type BoardListHandle } from './board-list';
import { buildBoardRows } from './board-rows';
import { DayStrip } from './day-strip';
import { EmptyBoard, UnavailableBoard } from './empty-board';
import { FeedStatusLine } from './feed-status-line';
import { FiltersButton } from './filters-button';
import { useBoardCriteria } from './use-board-criteria';
import { useHeldValue, useTouchHold } from './use-touch-hold';

export function LoadedBoard({ feed }: { feed: FeedSnapshot }): ReactNode {
  const router = useRouter();
  const { colors } = useTheme();
  const { openListings, status } = useFeed();
  const nowMs = useNow();
  const { isRefreshing, startRefresh } = useManualRefresh();
  const boardCriteria = useBoardCriteria();
  const { criteria, alert, leaveAlert } = boardCriteria;
  const listRef = useRef<BoardListHandle>(null);
  const [topDate, setTopDate] = useState('');

  const { sections, counts } = useMemo(
    () => buildBoardContent(openListings, feed.tents, criteria),
    [openListings, feed.tents, criteria],
  );
  const latestRows = useMemo(
    () => buildBoardRows(sections, feed.tents, nowMs),
    [sections, feed.tents, nowMs],
  );

  // Neither new rows nor a banner above them may move the row under a finger.
  const { isHeld, touchHandlers } = useTouchHold();
  const rows = useHeldValue(latestRows, isHeld);
  const bannerStatus = useHeldValue(status, isHeld);

  const hasRows = rows.length > 0;
  const seasonPhase = getSeasonPhase(feed.season, nowMs);
  const unavailableReason = openListings.length === 0 ? getUnavailableReason(feed.tents, seasonPhase) : null;
  const criteriaCount = countActiveFilterGroups(criteria);

  const openFilters = (): void => {
    if (alert) leaveAlert();
    router.navigate('/filters');
  };

  const selectDate = (date: string): void => {
    setTopDate(date);
    void listRef.current?.scrollToDate(date);
  };

  const header = (
    <>
      <BoardHeader
        summary={
          unavailableReason ? null : { counts, totalCount: criteriaCount > 0 ? openListings.length : null }
        }
        accessory={
          !unavailableReason && (
            <FiltersButton activeFilterCount={alert ? 0 : criteriaCount} onPress={openFilters} />
          )
        }
      >
        {unavailableReason !== 'seasonOver' && <FeedStatusLine feed={feed} />}
        {hasRows && (
          <DayStrip
            days={listStripDays(sections, feed.season, nowMs)}
            activeDate={sections.find((section) => section.date >= topDate)?.date}
            onSelect={selectDate}
          />
        )}
      </BoardHeader>
      <ConnectionBanner feed={feed} status={bannerStatus} onRetry={startRefresh} />
      {alert && <AlertBanner alert={alert} feed={feed} onLeave={leaveAlert} />}
    </>
  );

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.secondaryText}
      colors={[colors.action]}
      progressBackgroundColor={colors.surface}
    />
  );

  return (
    <Screen statusBarStyle="light" header={header}>
      {hasRows ? (
        <BoardList
          // Other criteria make another list, which starts at its top.
          key={JSON.stringify(normalizeCriteria(criteria))}
          ref={listRef}
          rows={rows}
          season={feed.season}
          header={seasonPhase === 'before' && !alert ? <BeforeSeasonBanner feed={feed} /> : null}
          refreshControl={refreshControl}
          touchHandlers={touchHandlers}
          onTopDateChange={setTopDate}
        />
      ) : (
        <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.emptyContent}>
          {unavailableReason ? (
            <UnavailableBoard feed={feed} reason={unavailableReason} />
          ) : (
            <EmptyBoard feed={feed} {...boardCriteria} />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
