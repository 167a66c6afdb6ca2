import { type FeedSnapshot, type Listing, listOpenListings, MINUTE_MS } from '@festival-tables/domain';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { useObservable } from '../../async/observable';
import { useServices } from '../../services/services-context';
import { useAppStore } from '../../store/store-context';
import { createFeedController, type FeedController, type FeedStatus } from './feed-controller';

interface FeedContextValue {
  /** Null until a feed has ever arrived. */
  feed: FeedSnapshot | null;
  /** The feed's open listings that have not ended. */
  openListings: Listing[];
  status: FeedStatus;
  refresh: FeedController['refresh'];
}

const FeedContext = createContext<FeedContextValue | null>(null);
const NowContext = createContext<number | null>(null);

export function FeedProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const cache = useAppStore().values.feedCache;
  const [controller] = useState(() => createFeedController(services, cache));
  const { feed, status, nowMs } = useObservable(controller.state);

  useEffect(() => controller.start(), [controller]);

  // Listings end on whole minutes.
  const minuteStartMs = nowMs - (nowMs % MINUTE_MS);
  const openListings = useMemo(
    () => (feed ? listOpenListings(feed, minuteStartMs) : []),
    [feed, minuteStartMs],
  );
  const value = useMemo(
    () => ({ feed, openListings, status, refresh: controller.refresh }),
    [feed, openListings, status, controller],
  );

  return (
    <FeedContext value={value}>
      <NowContext value={nowMs}>{children}</NowContext>
    </FeedContext>
  );
}

export function useFeed(): FeedContextValue {
  const value = use(FeedContext);
  if (!value) throw new Error('useFeed requires a FeedProvider');
  return value;
}

/** Returns the server's time in epoch milliseconds, and renders again every 10 s. */
export function useNow(): number {
  const nowMs = use(NowContext);
  if (nowMs === null) throw new Error('useNow requires a FeedProvider');
  return nowMs;
}
