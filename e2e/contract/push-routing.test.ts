import { describe, expect, test } from 'vitest';

import { getNotificationRoute } from '../../apps/mobile/src/features/notification-routing/notification-route.ts';
import { buildApnsPayload, buildFcmPayload } from '../../apps/server/src/push/push-payload.ts';

const ALERT_ID = '00000000-0000-4000-8000-000000000001';
const GROUP_KEY = 'braeurosl|2026-09-20|Frühschoppen "früh"|instant';
const OPENED_AT = '2026-09-19T07:41:00.000Z';

const sendAsJson = (payload) => JSON.parse(JSON.stringify(payload));

function buildMessage(data) {
  return {
    to: 'ab12',
    title: 'Table free: Bräurosl',
    body: 'Sun 20 Sep',
    data,
    collapseId: 'c1',
    expiresAtMs: 0,
  };
}

// The next two functions return `request.content.data` as expo-notifications 59 computes it.

/** NotificationRecords.swift: `userInfo["body"] as? [String: Any]` */
function receiveOnIos(message) {
  const { body } = sendAsJson(buildApnsPayload(message));
  return typeof body === 'object' ? body : null;
}

/**
 * NotificationSerializer.java passes `data.body` on as `dataString`, from the message in the foreground and from
 * the intent's extras otherwise. mapNotificationResponse.ts parses it.
 */
function receiveOnAndroid(message) {
  const { data } = sendAsJson(buildFcmPayload(message)).message;
  return typeof data.body === 'string' ? JSON.parse(data.body) : data;
}

describe.each([
  ['APNs', receiveOnIos],
  ['FCM', receiveOnAndroid],
])('a tap on a push through %s', (_channel, receiveData) => {
  const getRoute = (data) => getNotificationRoute(receiveData(buildMessage(data)));

  test('opens Table detail for a table', () => {
    expect(getRoute({ listingId: '0123456789abcdef', groupKey: GROUP_KEY, openedAt: OPENED_AT })).toEqual({
      pathname: '/listing/[id]',
      params: { id: '0123456789abcdef', groupKey: GROUP_KEY, openedAt: OPENED_AT },
    });
  });

  test('opens the matches of the alert for "+N more tables"', () => {
    expect(getRoute({ alertId: ALERT_ID })).toEqual({ pathname: '/', params: { alertId: ALERT_ID } });
  });

  test('opens Settings for a test notification', () => {
    expect(getRoute({ isTest: true })).toEqual({ pathname: '/settings' });
  });
});
