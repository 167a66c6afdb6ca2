import { SECOND_MS } from '@festival-tables/domain';

import type { FeedSource } from '../../services/feed-source';
import type { Unsubscribe } from '../../services/unsubscribe';

/** Spreads the requests of all connected phones, and leaves a second of the 2 s target for the request. */
const MAX_JITTER_MS = SECOND_MS;

/** Calls `refresh` after each change, one call at a time. Changes that arrive meanwhile share the next call. */
export function startLiveUpdates(
  feedSource: FeedSource,
  refresh: (after?: string) => Promise<void>,
): Unsubscribe {
  let pendingChange: { generatedAt?: string } | null = null;
  let timer: ReturnType<typeof setTimeout> | null = null;

  function scheduleRefresh(): void {
    if (pendingChange && timer === null) {
      timer = setTimeout(() => void refreshPendingChange(), Math.random() * MAX_JITTER_MS);
    }
  }

  async function refreshPendingChange(): Promise<void> {
    const after = pendingChange?.generatedAt;
    pendingChange = null;
    await refresh(after);
    timer = null;
    scheduleRefresh();
  }

  const unsubscribe = feedSource.subscribeToChanges((generatedAt) => {
    pendingChange = { generatedAt };
    scheduleRefresh();
  });

  return () => {
    unsubscribe();
    pendingChange = null;
    if (timer !== null) clearTimeout(timer);
  };
}
