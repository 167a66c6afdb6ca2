import { getGroupKey } from '@festival-tables/domain';
import { buildFeed, buildListing } from '@festival-tables/domain/test/builders';

import { getNotifiedAvailability } from '../../src/features/notification-routing/check-notified-listing';
import { getNotificationRoute } from '../../src/features/notification-routing/notification-route';

const ALERT_ID = '00000000-0000-4000-8000-000000000001';
const DATA = { listingId: 'a', groupKey: getGroupKey(buildListing()), openedAt: '2026-09-19T07:41:00.000Z' };

describe('getNotificationRoute', () => {
  test('leads from a table to Table detail', () => {
    expect(getNotificationRoute(DATA)).toEqual({
      pathname: '/listing/[id]',
      params: { id: 'a', groupKey: 'tent-a|2026-09-20|evening|instant|Abend', openedAt: DATA.openedAt },
    });
  });

  test('leads from "+N more tables" to the alert\'s matches', () => {
    expect(getNotificationRoute({ alertId: ALERT_ID })).toEqual({
      pathname: '/',
      params: { alertId: ALERT_ID },
    });
  });

  test('leads from a test notification to Settings', () => {
    expect(getNotificationRoute({ isTest: true })).toEqual({ pathname: '/settings' });
  });

  test.each([undefined, null, 'text', {}, { alertId: 1 }])('leads from %j to the Board', (data) => {
    expect(getNotificationRoute(data)).toEqual({ pathname: '/' });
  });
});

describe('getNotifiedAvailability', () => {
  const goneListing = buildListing({ id: 'a', status: 'gone' });

  test.each([
    ['open', 'holds the listing', '07:41:01', [buildListing({ id: 'a' })]],
    [
      'open',
      'holds it with another booking type',
      '07:50:00',
      [buildListing({ id: 'a', bookingType: 'request' })],
    ],
    ['open', 'holds another area of its group', '07:50:00', [goneListing, buildListing({ id: 'b' })]],
    ['unknown', 'is older than the opening', '07:40:00', []],
    ['unknown', 'may precede the commit', '07:41:02', []],
    [
      'unknown',
      'holds an earlier disappearance',
      '07:41:02',
      [{ ...goneListing, lastSeenAt: '2026-09-19T07:35:00Z' }],
    ],
    [
      'gone',
      'holds it as gone since the opening',
      '07:41:02',
      [{ ...goneListing, lastSeenAt: DATA.openedAt }],
    ],
    ['gone', 'lacks it well after the opening', '07:41:31', [buildListing({ id: 'b', tentId: 'tent-b' })]],
  ])('is %s for a feed that %s', (expectedAvailability, _, time, listings) => {
    const feed = buildFeed({ generatedAt: `2026-09-19T${time}.000Z`, listings });

    expect(getNotifiedAvailability(feed, DATA)).toBe(expectedAvailability);
  });
});
