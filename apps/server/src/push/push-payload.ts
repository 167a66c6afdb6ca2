import { ANDROID_CHANNEL_ID, type NotificationData, type NotificationText } from '@festival-tables/domain';

import type { PushMessage } from './push-gateway.ts';

// JSON escaping turns a UTF-16 code unit into at most 7 bytes, so these keep a payload under 4,096 bytes.
const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 160;
const MAX_GROUP_KEY_LENGTH = 240;

interface ApnsPayload {
  aps: { alert: NotificationText; sound: string; 'interruption-level': 'time-sensitive' };
  body: NotificationData;
}

interface FcmPayload {
  message: {
    token: string;
    notification: NotificationText;
    data: { body: string };
    android: { priority: 'HIGH'; notification: { channel_id: string; tag: string } };
  };
}

/** expo-notifications reads the data from the `body` key. */
export function buildApnsPayload(message: PushMessage): ApnsPayload {
  return {
    aps: { alert: limitText(message), sound: 'default', 'interruption-level': 'time-sensitive' },
    body: limitData(message.data),
  };
}

/** expo-notifications parses the data from the JSON string in `data.body`. The gateway adds `android.ttl`. */
export function buildFcmPayload(message: PushMessage): FcmPayload {
  return {
    message: {
      token: message.to,
      notification: limitText(message),
      data: { body: JSON.stringify(limitData(message.data)) },
      android: {
        priority: 'HIGH',
        notification: { channel_id: ANDROID_CHANNEL_ID, tag: message.collapseId },
      },
    },
  };
}

function limitText({ title, body }: NotificationText): NotificationText {
  return { title: truncateText(title, MAX_TITLE_LENGTH), body: truncateText(body, MAX_BODY_LENGTH) };
}

function limitData(data: NotificationData): NotificationData {
  return 'groupKey' in data ? { ...data, groupKey: truncateText(data.groupKey, MAX_GROUP_KEY_LENGTH) } : data;
}

function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // The cut can leave the first half of a surrogate pair.
  return `${text.slice(0, maxLength - 1).replace(/\p{Surrogate}$/u, '')}…`;
}
