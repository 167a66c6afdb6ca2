import type { DevicePlatform, NotificationData } from '@festival-tables/domain';

export interface PushMessage {
  /** The device's push token. */
  to: string;
  title: string;
  body: string;
  data: NotificationData;
  /** The same for every repeat of one notification, so that the phone shows it once. At most 64 bytes. */
  collapseId: string;
  expiresAtMs: number;
}

export type PushResult =
  | { status: 'delivered' }
  /** `invalidatedAtMs` is null when the channel does not say since when the token is dead. */
  | { status: 'dead-token'; invalidatedAtMs: number | null }
  | { status: 'rejected'; reason: string }
  | { status: 'retry'; reason: string; retryAfterMs: number };

/** One push channel. */
export interface PushGateway {
  /** Makes one attempt. Never rejects: every failure is a result. */
  sendMessage: (message: PushMessage) => Promise<PushResult>;
  close: () => Promise<void>;
}

/** The configured channels: APNs for `ios`, FCM for `android`. */
export type PushGateways = Partial<Record<DevicePlatform, PushGateway>>;
