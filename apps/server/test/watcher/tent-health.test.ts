import { expect, test } from 'vitest';

import {
  createTentHealth,
  getTentStatus,
  recordDetailsFailure,
  recordDetailsSuccess,
  recordIndexFailure,
  recordIndexSuccess,
} from '../../src/watcher/tent-health.ts';

function failIndexReads(failures, health = createTentHealth('ok')) {
  return failures.reduce((current, failure) => recordIndexFailure(current, failure), health);
}

function failDetailsReads(entryIds, entryCount) {
  return entryIds.reduce(
    (health, entryId) => recordDetailsFailure(health, 'unreachable', entryId, entryCount),
    createTentHealth('ok'),
  );
}

test('stays pending until the details of a non-empty index have been read', () => {
  expect(getTentStatus(recordIndexSuccess(createTentHealth('pending'), 5))).toBe('pending');
});

test('is ok after an empty index', () => {
  expect(getTentStatus(recordIndexSuccess(createTentHealth('pending'), 0))).toBe('ok');
});

test.each([
  [['blocked'], 'blocked'],
  [['unreachable', 'unreachable'], 'ok'],
  [['unreachable', 'unreachable', 'rate-limited'], 'unreachable'],
  [['unrecognized', 'unrecognized', 'unrecognized'], 'unrecognized'],
])('after the index failures %j the status is %s', (failures, expectedStatus) => {
  expect(getTentStatus(failIndexReads(failures))).toBe(expectedStatus);
});

test('counts only consecutive index failures', () => {
  const recovered = recordIndexSuccess(failIndexReads(['unreachable', 'unreachable']), 5);

  expect(getTentStatus(failIndexReads(['unreachable'], recovered))).toBe('ok');
});

test.each([
  [['a', 'b', 'c'], 5, 'unreachable'],
  [['a', 'a', 'a', 'b'], 5, 'ok'],
  [['a', 'a'], 1, 'ok'],
  [['a', 'a', 'a'], 1, 'unreachable'],
])('after failed details of %j among %i entries the status is %s', (entryIds, entryCount, expectedStatus) => {
  expect(getTentStatus(failDetailsReads(entryIds, entryCount))).toBe(expectedStatus);
});

test('does not recover from failed details through a readable index', () => {
  expect(getTentStatus(recordIndexSuccess(failDetailsReads(['a', 'b', 'c'], 5), 5))).toBe('unreachable');
});

test('recovers from failed details through a successful details read', () => {
  expect(getTentStatus(recordDetailsSuccess(failDetailsReads(['a', 'b', 'c'], 5)))).toBe('ok');
});
