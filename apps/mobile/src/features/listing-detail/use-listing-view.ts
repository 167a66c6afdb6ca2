import { useState } from 'react';

import { useFeed } from '../feed/feed-provider';
import { findListingView, type ListingView } from './listing-view';

/** Follows a listing's group. Once the group has left the feed, returns its last state as gone. */
export function useListingView(listingId: string, groupKey: string | undefined): ListingView | null {
  const { feed, openListings } = useFeed();

  const findView = (previousView: ListingView | null): ListingView | null => {
    const query = { listingId, groupKey: previousView?.group.key ?? groupKey };
    const currentView = feed && findListingView(feed, openListings, query);
    return currentView ?? (previousView && { group: previousView.group, isGone: true });
  };

  // `openListings` changes with each feed and each minute.
  const [state, setState] = useState(() => ({ openListings, view: findView(null) }));
  if (state.openListings !== openListings) setState({ openListings, view: findView(state.view) });
  return state.view;
}
