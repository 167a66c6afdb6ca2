import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useShowToast } from '../../ui/toast-context';
import { useFeed } from '../feed/feed-provider';

/** Stands in for content that needs the season and the tents before the first feed has arrived. */
export function ConnectionRequired(): ReactNode {
  const { t } = useTranslation();
  const { status, refresh } = useFeed();
  const showToast = useShowToast();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryFeed(): Promise<void> {
    setIsRetrying(true);
    const feed = await refresh();
    setIsRetrying(false);
    if (!feed) showToast({ message: t('filters.connectionRequired.retryFailed') });
  }

  return (
    <EmptyState
      illustration="offline"
      title={t('filters.connectionRequired.title')}
      message={t('filters.connectionRequired.message')}
    >
      <Button
        label={t('common.retry')}
        isBusy={isRetrying || status === 'loading'}
        onPress={() => void retryFeed()}
      />
    </EmptyState>
  );
}
