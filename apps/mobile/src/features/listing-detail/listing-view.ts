import {
  type FeedSnapshot,
  getGroupKey,
  groupListings,
  type Listing,
  type ListingGroup,
} from '@festival-tables/domain';

export interface ListingView {
  group: ListingGroup;
  /** True when none of the group's listings is open any more. */
  isGone: boolean;
}

interface ListingQuery {
  listingId: string;
  /** Finds the group's other listings once `listingId` has left the feed. */
  groupKey: string | undefined;
}

/** Returns the open listings of the listing's group, else its gone or ended ones, else null. */
export function findListingView(
  feed: FeedSnapshot,
  openListings: readonly Listing[],
  { listingId, groupKey }: ListingQuery,
): ListingView | null {
  const listing = feed.listings.find(({ id }) => id === listingId);
  const key = listing ? getGroupKey(listing) : groupKey;
  const findGroup = (listings: readonly Listing[]): ListingGroup | undefined =>
    groupListings(listings.filter((candidate) => getGroupKey(candidate) === key))[0];

  const openGroup = findGroup(openListings);
  if (openGroup) return { group: openGroup, isGone: false };
  const goneGroup = findGroup(feed.listings);
  return goneGroup ? { group: goneGroup, isGone: true } : null;
}
