import { useState } from 'react';

import { useFeed } from './feed-provider';

interface ManualRefresh {
  /** True during a refresh that the user asked for. Automatic ones show no spinner. */
  isRefreshing: boolean;
  startRefresh: () => void;
}

export function useManualRefresh(): ManualRefresh {
  const { refresh } = useFeed();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    startRefresh: () => {
      setIsRefreshing(true);
      void refresh().then(() => setIsRefreshing(false));
    },
  };
}
