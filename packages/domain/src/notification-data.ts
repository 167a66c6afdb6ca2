import { z } from 'zod';

import { alertIdSchema } from './alert.ts';
import { timestampSchema } from './festival-time.ts';

const listingNotificationDataSchema = z.object({
  listingId: z.string().min(1),
  groupKey: z.string().min(1),
  openedAt: timestampSchema,
});
export type ListingNotificationData = z.infer<typeof listingNotificationDataSchema>;

/** The data of a push: a table that opened, an alert's "+N more tables", or a test notification. */
export const notificationDataSchema = z.union([
  listingNotificationDataSchema,
  z.object({ alertId: alertIdSchema }),
  z.object({ isTest: z.literal(true) }),
]);
export type NotificationData = z.infer<typeof notificationDataSchema>;
