import { MINUTE_MS } from '@festival-tables/domain';
import { expect, test } from 'vitest';

import { selectDueEntry, selectNewEntry } from '../../src/watcher/entry-schedule.ts';

const NOW_MS = 100 * MINUTE_MS;

function buildEntry({ ageMinutes = 0, attemptAgeMinutes = ageMinutes, ...fields } = {}) {
  return {
    isNew: false,
    lastReadAtMs: NOW_MS - ageMinutes * MINUTE_MS,
    lastAttemptAtMs: NOW_MS - attemptAgeMinutes * MINUTE_MS,
    hasPendingMiss: false,
    matchingAlertCount: 0,
    consecutiveFailureCount: 0,
    ...fields,
  };
}

test('selects the new entry with the most alerts', () => {
  const entries = [
    buildEntry({ isNew: true }),
    buildEntry({ isNew: true, matchingAlertCount: 3 }),
    buildEntry({ matchingAlertCount: 9 }),
  ];

  expect(selectNewEntry(entries)).toBe(entries[1]);
});

test.each([
  [{ ageMinutes: 4.9 }, false],
  [{ ageMinutes: 5 }, true],
  [{ ageMinutes: 0.9, matchingAlertCount: 1 }, false],
  [{ ageMinutes: 1, matchingAlertCount: 1 }, true],
  [{ ageMinutes: 1, hasPendingMiss: true }, true],
  [{ ageMinutes: 50, consecutiveFailureCount: 1, attemptAgeMinutes: 0.9 }, false],
  [{ ageMinutes: 50, consecutiveFailureCount: 1, attemptAgeMinutes: 1 }, true],
  [{ ageMinutes: 50, consecutiveFailureCount: 3, attemptAgeMinutes: 3.9 }, false],
  [{ ageMinutes: 50, consecutiveFailureCount: 20, attemptAgeMinutes: 10 }, true],
])('an entry with %j is due: %s', (fields, expected) => {
  expect(selectDueEntry([buildEntry(fields)], NOW_MS, MINUTE_MS) !== undefined).toBe(expected);
});

test.each([
  [7, 0],
  [9, 1],
])(
  'weighs age by the square root of demand: against %i alerts, entry %i goes first',
  (matchingAlertCount, expectedIndex) => {
    const entries = [buildEntry({ ageMinutes: 6 }), buildEntry({ ageMinutes: 2, matchingAlertCount })];

    expect(selectDueEntry(entries, NOW_MS, MINUTE_MS)).toBe(entries[expectedIndex]);
  },
);

test.each([{ ageMinutes: 1, hasPendingMiss: true }, { ageMinutes: 10 }])(
  'puts an entry with %j before any demand',
  (fields) => {
    const entries = [buildEntry({ ageMinutes: 9, matchingAlertCount: 10_000 }), buildEntry(fields)];

    expect(selectDueEntry(entries, NOW_MS, MINUTE_MS)).toBe(entries[1]);
  },
);
