import { expect, test } from 'vitest';

import { formatTimestamp } from '../src/index.ts';
import { TEST_NOW_MS } from './builders.ts';

test('gives only the time on the same festival day, even if the UTC date differs', () => {
  expect(formatTimestamp('2026-09-18T22:05:00Z', TEST_NOW_MS, 'Europe/Berlin', 'en')).toBe('00:05');
});

test.each([
  ['en', '18 Sep, 23:55'],
  ['de', '18. Sep, 23:55'],
] as const)('adds the date of another day in %s', (language, expectedText) => {
  expect(formatTimestamp('2026-09-18T21:55:00Z', TEST_NOW_MS, 'Europe/Berlin', language)).toBe(expectedText);
});
