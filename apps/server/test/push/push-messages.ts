import { MINUTE_MS } from '@festival-tables/domain';
import { TEST_NOW, TEST_NOW_MS } from '@festival-tables/domain/test/builders';

export function buildPushMessage(overrides = {}) {
  return {
    to: 'a1b2c3',
    title: 'Table free: Tent A',
    body: 'Sun 20 Sep · evening · instant',
    data: { listingId: 'listing-1', groupKey: 'group-1', openedAt: TEST_NOW },
    collapseId: 'collapse-1',
    expiresAtMs: TEST_NOW_MS + 15 * MINUTE_MS,
    ...overrides,
  };
}

/** Sends `messageCount` messages at once, and counts the results by status. */
export async function sendBurst(gateway, messageCount) {
  const results = await Promise.all(
    Array.from({ length: messageCount }, (_, index) =>
      gateway.sendMessage(buildPushMessage({ to: `${index}` })),
    ),
  );
  const resultsByStatus = Map.groupBy(results, (result) => result.status);
  return Object.fromEntries(Array.from(resultsByStatus, ([status, members]) => [status, members.length]));
}
