import type { Season } from '@festival-tables/domain';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useRouter, useScrollToTop } from 'expo-router';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';
import { type RefreshControlProps, StyleSheet } from 'react-native';

import { SPACING } from '../../ui/tokens';
import { BoardCard } from './board-card';
import type { BoardRow } from './board-rows';
import { DayHeading } from './day-heading';
import { useListKey } from './use-list-key';
import type { TouchHandlers } from './use-touch-hold';

export interface BoardListHandle {
  scrollToDate: (date: string) => Promise<void>;
}

interface BoardListProps {
  rows: BoardRow[];
  season: Season;
  header: ReactElement | null;
  refreshControl: ReactElement<RefreshControlProps>;
  touchHandlers: TouchHandlers;
  onTopDateChange: (date: string) => void;
  ref: Ref<BoardListHandle>;
}

export function BoardList({
  rows,
  season,
  header,
  refreshControl,
  touchHandlers,
  onTopDateChange,
  ref,
}: BoardListProps): ReactNode {
  const router = useRouter();
  const listRef = useRef<FlashListRef<BoardRow>>(null);
  const isScrollingToDate = useRef(false);
  const { listKey, trackScroll } = useListKey(rows[0]?.date);
  useScrollToTop(listRef);

  const headingIndices = useMemo(
    () => rows.flatMap((row, index) => (row.type === 'heading' ? [index] : [])),
    [rows],
  );

  useImperativeHandle(ref, () => ({
    scrollToDate: async (date) => {
      const index = rows.findIndex((row) => row.date === date);
      isScrollingToDate.current = true;
      // A jump, as from a section index. It goes one point further, so that rounding cannot leave the
      // previous day's heading sticky.
      await listRef.current?.scrollToIndex({ index, animated: false, viewOffset: 1 });
      isScrollingToDate.current = false;
    },
  }));

  const handleStickyIndexChange = (index: number): void => {
    // The index is -1 above the first heading.
    const row = rows[Math.max(index, 0)];
    if (row && !isScrollingToDate.current) onTopDateChange(row.date);
  };

  const openListing = useCallback(
    (id: string) => router.navigate({ pathname: '/listing/[id]', params: { id } }),
    [router],
  );

  const renderRow = useCallback<ListRenderItem<BoardRow>>(
    ({ item, target }) =>
      item.type === 'heading' ? (
        <DayHeading {...item} season={season} isSticky={target === 'StickyHeader'} />
      ) : (
        <BoardCard {...item} onOpen={openListing} />
      ),
    [season, openListing],
  );

  return (
    <FlashList
      key={listKey}
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowId}
      getItemType={getRowType}
      ListHeaderComponent={header}
      stickyHeaderIndices={headingIndices}
      onLoad={() => handleStickyIndexChange(0)}
      onChangeStickyIndex={handleStickyIndexChange}
      onScroll={trackScroll}
      refreshControl={refreshControl}
      {...touchHandlers}
      contentContainerStyle={styles.content}
    />
  );
}

function getRowId(row: BoardRow): string {
  return row.id;
}

function getRowType(row: BoardRow): string {
  return row.type;
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
});
