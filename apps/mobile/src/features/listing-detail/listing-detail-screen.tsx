import { type ListingNotificationData, notificationDataSchema } from '@festival-tables/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { useFeed } from '../feed/feed-provider';
import { useListingCheck } from './use-listing-check';
import { DetailHeading } from './detail-heading';
import { DetailLayout } from './detail-layout';
import { GoneNotice } from './gone-notice';
import { BookingAdvice, ListingFacts } from './listing-facts';
import { PendingDetail } from './pending-detail';
import { ShareButton } from './share-button';
import { useListingView } from './use-listing-view';

/** A notification adds the `groupKey` and `openedAt` parameters. */
export function ListingDetailScreen(): ReactNode {
  const { id, groupKey, openedAt } = useLocalSearchParams<{
    id: string;
    groupKey?: string;
    openedAt?: string;
  }>();
  const notification = useMemo(() => {
    const { data } = notificationDataSchema.safeParse({ listingId: id, groupKey, openedAt });
    return data && 'listingId' in data ? data : null;
  }, [id, groupKey, openedAt]);

  // The router reuses the screen for another listing's link.
  return <ListingDetail key={`${id}|${openedAt ?? ''}`} listingId={id} notification={notification} />;
}

interface ListingDetailProps {
  listingId: string;
  notification: ListingNotificationData | null;
}

function ListingDetail({ listingId, notification }: ListingDetailProps): ReactNode {
  const { feed } = useFeed();
  const view = useListingView(listingId, notification?.groupKey);
  const { checkState, retryCheck } = useListingCheck(notification, view === null);

  // A cached feed can be older than the notification, so its "gone" counts only after the check.
  const isGoneUnverified = notification !== null && view?.isGone && checkState !== 'checked';
  if (!feed || !view || isGoneUnverified) {
    const state = checkState === 'checked' ? 'unknown' : checkState;
    return <PendingDetail state={state} groupKey={notification?.groupKey} onRetry={retryCheck} />;
  }

  const { group, isGone } = view;
  const { timeZone } = feed.season;
  const tentName = feed.tents.find(({ id }) => id === group.tentId)?.name ?? group.tentId;
  const listing = group.listings.find(({ id }) => id === listingId) ?? group.listings[0];
  return (
    <DetailLayout
      title={tentName}
      heading={<DetailHeading tentName={tentName} date={group.date} slot={group.slot} hours={group} />}
      barAccessory={!isGone && <ShareButton group={group} tentName={tentName} />}
      bookingUrl={listing.bookingUrl}
    >
      {isGone && <GoneNotice group={group} timeZone={timeZone} />}
      <ListingFacts {...view} timeZone={timeZone} />
      <BookingAdvice group={group} />
    </DetailLayout>
  );
}
