import { notificationDataSchema } from '@festival-tables/domain';

type NotificationRoute =
  | { pathname: '/listing/[id]'; params: { id: string; groupKey: string; openedAt: string } }
  | { pathname: '/'; params?: { alertId: string } }
  | { pathname: '/settings' };

/** `data` is a notification's data. Data that this version of the app does not know opens the Board. */
export function getNotificationRoute(data: unknown): NotificationRoute {
  const result = notificationDataSchema.safeParse(data);
  if (!result.success) return { pathname: '/' };

  if ('listingId' in result.data) {
    const { listingId, groupKey, openedAt } = result.data;
    return { pathname: '/listing/[id]', params: { id: listingId, groupKey, openedAt } };
  }
  if ('alertId' in result.data) return { pathname: '/', params: { alertId: result.data.alertId } };
  return { pathname: '/settings' };
}
