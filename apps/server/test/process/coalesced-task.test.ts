import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { createCoalescedTask } from '../../src/coalesced-task.ts';
import { createSilentLogger } from '../support/silent-logger.ts';

/** Each run stays in progress until the test settles its entry of `runs`. */
function createTestTask() {
  const runs: PromiseWithResolvers<void>[] = [];
  const task = createCoalescedTask({
    name: 'test',
    logger: createSilentLogger(),
    runTask() {
      runs.push(Promise.withResolvers());
      return runs.at(-1).promise;
    },
  });
  return { task, runs };
}

test('starts no second run while one is in progress', () => {
  const { task, runs } = createTestTask();

  task.requestRun();
  task.requestRun();

  expect(runs).toHaveLength(1);
});

test('answers all requests during a run with one more run', async () => {
  const { task, runs } = createTestTask();
  for (let count = 0; count < 5; count++) task.requestRun();

  for (const run of runs) {
    run.resolve();
    await setImmediate();
  }

  expect(runs).toHaveLength(2);
});

test('runs again after a failed run', async () => {
  const { task, runs } = createTestTask();
  task.requestRun();
  runs[0].reject(new Error('failed'));
  await setImmediate();

  task.requestRun();

  expect(runs).toHaveLength(2);
});

test('drops a waiting request when it stops', async () => {
  const { task, runs } = createTestTask();
  task.requestRun();
  task.requestRun();

  const stopped = task.stop();
  runs[0].resolve();
  await stopped;

  expect(runs).toHaveLength(1);
});
