import { randomUUID } from 'node:crypto';

import {
  MINUTE_MS,
  type NotificationData,
  notificationDataSchema,
  type NotificationText,
} from '@festival-tables/domain';
import { z } from 'zod';

const NOTIFICATION_LIFETIME_MS = 15 * MINUTE_MS;

const notificationSchema = z.object({
  title: z.string(),
  body: z.string(),
  data: notificationDataSchema,
  collapseId: z.string(),
  expiresAtMs: z.number(),
  /** The time of the read that found the listing. Null for a summary or a test notification. */
  readAtMs: z.number().nullable(),
});
type Notification = z.infer<typeof notificationSchema>;

const retryStateSchema = z.object({ failedAttemptCount: z.int(), firstAttemptAtMs: z.number() });
export type RetryState = z.infer<typeof retryStateSchema>;

/** A job's data. A notification is stored once for all of its recipients. */
export const deliveryJobSchema = z.object({
  multicasts: z.array(z.object({ notification: notificationSchema, pushTokens: z.array(z.string()) })),
  retry: retryStateSchema.nullable(),
});
export type DeliveryJob = z.infer<typeof deliveryJobSchema>;

/** One notification for one device. */
export interface Delivery {
  notification: Notification;
  pushToken: string;
}

export function createNotification(
  text: NotificationText,
  data: NotificationData,
  nowMs: number,
  readAtMs: number | null = null,
): Notification {
  // The job stores the collapse id, so a redelivery repeats it and no other notification has it.
  const collapseId = randomUUID();
  return { ...text, data, collapseId, expiresAtMs: nowMs + NOTIFICATION_LIFETIME_MS, readAtMs };
}

export function buildDeliveryJob(deliveries: readonly Delivery[], retry: RetryState | null): DeliveryJob {
  const multicasts = Array.from(
    Map.groupBy(deliveries, (delivery) => delivery.notification),
    ([notification, members]) => ({ notification, pushTokens: members.map(({ pushToken }) => pushToken) }),
  );
  return { multicasts, retry };
}

export function listDeliveries({ multicasts }: DeliveryJob): Delivery[] {
  return multicasts.flatMap(({ notification, pushTokens }) =>
    pushTokens.map((pushToken) => ({ notification, pushToken })),
  );
}
