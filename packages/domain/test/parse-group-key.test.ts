import { expect, test } from 'vitest';

import { getGroupKey, parseGroupKey } from '../src/index.ts';
import { buildListing } from './builders.ts';

test('reads the key of a group whose shift label contains the separator', () => {
  const groupKey = getGroupKey(buildListing({ shiftLabel: 'Abend | spät' }));

  expect(parseGroupKey(groupKey)).toEqual({
    tentId: 'tent-a',
    date: '2026-09-20',
    slot: 'evening',
    bookingType: 'instant',
  });
});

test.each(['', 'tent-a', 'tent-a|tomorrow|evening|instant|Abend'])('returns null for "%s"', (groupKey) => {
  expect(parseGroupKey(groupKey)).toBeNull();
});
