import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useFeed } from '../feed/feed-provider';

/** Stands in for content that needs the season and the tents before the first feed has arrived. */
export function ConnectionRequired(): ReactNode {
  const { t } = useTranslation();
  const { status, refresh } = useFeed();
  return (
    <EmptyState
      illustration="offline"
      title={t('filters.connectionRequired.title')}
      message={t('filters.connectionRequired.message')}
    >
      <Button label={t('common.retry')} isBusy={status === 'loading'} onPress={() => void refresh()} />
    </EmptyState>
  );
}
