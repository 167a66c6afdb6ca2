import {
  formatListingNotification,
  groupListingsByDay,
  type Listing,
  type ListingGroup,
  listOpenListings,
  toTimestamp,
} from '@festival-tables/domain';

import type { Database } from '../database/database.ts';
import { fireMatchingAlerts, lockAlertActivity } from './alert-matching.ts';
import { createNotification } from './delivery-job.ts';
import type { NotificationContext } from './notification-context.ts';

/** Notifies each device once per group of `listings`. Groups fire in the Board's order, earliest first. */
export async function enqueueListingNotifications(
  context: NotificationContext,
  transaction: Database,
  listings: readonly Listing[],
  readAtMs: number,
): Promise<void> {
  const { season, tents } = context.festival;
  const openListings = listOpenListings({ listings: [...listings], season }, readAtMs);
  if (openListings.length === 0) return;

  await lockAlertActivity(transaction);
  for (const group of groupListingsByDay(openListings, tents).flatMap((day) => day.groups)) {
    await enqueueGroupNotifications(context, transaction, group, readAtMs);
  }
}

async function enqueueGroupNotifications(
  { festival, clock, queue }: NotificationContext,
  transaction: Database,
  group: ListingGroup,
  readAtMs: number,
): Promise<void> {
  const tent = festival.tents.find(({ id }) => id === group.tentId);
  if (!tent) throw new Error(`The festival has no tent with id "${group.tentId}"`);

  const devices = await fireMatchingAlerts(transaction, group, clock.now());

  // `openedAt` is taken after matching, not at the read: the app concludes "gone" from any later feed
  // without the group, and no feed has the group before this transaction commits.
  const nowMs = clock.now();
  const listing = group.listings.find(({ firstSeenAt }) => firstSeenAt === group.firstSeenAt);
  const data = {
    listingId: (listing ?? group.listings[0]).id,
    groupKey: group.key,
    openedAt: toTimestamp(nowMs),
  };

  const deliveries = [...Map.groupBy(devices, (device) => device.language)].flatMap(([language, members]) => {
    const text = formatListingNotification(group, tent.name, language);
    const notification = createNotification(text, data, nowMs, readAtMs);
    return members.map(({ platform, pushToken }) => ({ platform, pushToken, notification }));
  });
  await queue.enqueueDeliveries(transaction, deliveries, 'high');
}
