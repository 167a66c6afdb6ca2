// These count index intervals.
const UNWATCHED_REREAD_INTERVAL_COUNT = 5;
const OVERDUE_INTERVAL_COUNT = 10;
const MAX_BACKOFF_INTERVAL_COUNT = 10;

/** What decides when an index entry's details are read. */
export interface EntrySchedule {
  /** True until the first attempt to read the entry. */
  isNew: boolean;
  /** The last successful read, or when the entry appeared. */
  lastReadAtMs: number;
  hasPendingMiss: boolean;
  matchingAlertCount: number;
  consecutiveFailureCount: number;
  lastAttemptAtMs: number;
}

/** Selects the new entry that most alerts wait for. */
export function selectNewEntry<Entry extends EntrySchedule>(entries: readonly Entry[]): Entry | undefined {
  return findMaximum(
    entries.filter((entry) => entry.isNew),
    (entry) => entry.matchingAlertCount,
  );
}

/** Selects the known entry to read again, or none when nothing is due. */
export function selectDueEntry<Entry extends EntrySchedule>(
  entries: readonly Entry[],
  nowMs: number,
  intervalMs: number,
): Entry | undefined {
  const getAgeMs = (entry: Entry): number => nowMs - entry.lastReadAtMs;
  const dueEntries = entries.filter((entry) => !entry.isNew && nowMs >= getDueTimeMs(entry, intervalMs));
  const urgentEntries = dueEntries.filter(
    (entry) => entry.hasPendingMiss || getAgeMs(entry) >= OVERDUE_INTERVAL_COUNT * intervalMs,
  );

  // On a fixed request budget, read rates in proportion to the square root of demand minimize the mean wait.
  return (
    findMaximum(urgentEntries, getAgeMs) ??
    findMaximum(dueEntries, (entry) => getAgeMs(entry) * Math.sqrt(1 + entry.matchingAlertCount))
  );
}

function getDueTimeMs(entry: EntrySchedule, intervalMs: number): number {
  if (entry.consecutiveFailureCount > 0) {
    const intervalCount = Math.min(2 ** (entry.consecutiveFailureCount - 1), MAX_BACKOFF_INTERVAL_COUNT);
    return entry.lastAttemptAtMs + intervalCount * intervalMs;
  }
  const isWatched = entry.hasPendingMiss || entry.matchingAlertCount > 0;
  return entry.lastReadAtMs + (isWatched ? 1 : UNWATCHED_REREAD_INTERVAL_COUNT) * intervalMs;
}

function findMaximum<Item>(items: readonly Item[], getScore: (item: Item) => number): Item | undefined {
  return items.toSorted((left, right) => getScore(right) - getScore(left))[0];
}
