import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScreenScrollView } from '../../ui/screen';
import { useFeed } from '../feed/feed-provider';
import { useManualRefresh } from '../feed/use-manual-refresh';
import { BoardHeader } from './board-header';
import { BoardSkeleton, HeaderSkeleton } from './board-skeleton';
import { LoadedBoard } from './loaded-board';

export function BoardScreen(): ReactNode {
  const { t } = useTranslation();
  const { feed, status } = useFeed();
  const { isRefreshing, startRefresh } = useManualRefresh();
  if (feed) return <LoadedBoard feed={feed} />;

  const isOffline = status === 'offline';
  const isLoading = status === 'loading';
  const header = <BoardHeader summary={null}>{isLoading && <HeaderSkeleton />}</BoardHeader>;
  return (
    <Screen statusBarStyle="light" header={header}>
      {isLoading ? (
        <BoardSkeleton />
      ) : (
        <ScreenScrollView>
          <EmptyState
            illustration={isOffline ? 'offline' : 'signpost'}
            title={t(isOffline ? 'board.empty.offlineTitle' : 'board.empty.errorTitle')}
            message={t(isOffline ? 'board.empty.offlineMessage' : 'board.empty.errorMessage')}
          >
            <Button label={t('common.retry')} isBusy={isRefreshing} onPress={startRefresh} />
          </EmptyState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
