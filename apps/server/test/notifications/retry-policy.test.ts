import { expect, test } from 'vitest';

import { getRetryDelayMs } from '../../src/notifications/retry-policy.ts';

test('doubles the delay up to 16 s', () => {
  const delays = [1, 2, 3, 4, 5, 6].map((failedAttemptCount) => getRetryDelayMs(failedAttemptCount, 0, 0));

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 16_000]);
});

test("adds up to a quarter to the channel's delay as jitter", () => {
  expect([getRetryDelayMs(1, 10_000, 0), getRetryDelayMs(1, 10_000, 1)]).toEqual([10_000, 12_500]);
});
