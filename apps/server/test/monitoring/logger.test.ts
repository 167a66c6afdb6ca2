import { expect, test } from 'vitest';

import { createLogger } from '../../src/monitoring/logger.ts';
import { setUpTestDatabase } from '../support/test-database.ts';

const { database } = await setUpTestDatabase();

function formatErrorLog(error: unknown) {
  const lines: string[] = [];
  createLogger({ write: (line) => lines.push(line) }).error({ err: error }, 'Failed');
  return lines.join('');
}

test("logs an error's type, message, stack and cause", () => {
  const line = formatErrorLog(new RangeError('outer', { cause: new Error('inner') }));

  expect(JSON.parse(line).err).toMatchObject({
    type: 'RangeError',
    message: 'outer',
    stack: expect.stringContaining('logger.test.ts'),
    cause: { message: 'inner' },
  });
});

test('leaves out the row that a database error quotes', async () => {
  const error = await database
    .insertInto('devices')
    .values({
      userId: crypto.randomUUID(),
      pushToken: 'secret-token',
      platform: 'other',
      language: 'en',
      registeredAt: new Date(),
    })
    .execute()
    .catch((reason) => reason);

  const line = formatErrorLog(new Error('wrapped', { cause: error }));

  expect(error.detail).toContain('secret-token');
  expect(line).toContain('devices_platform_check');
  expect(line).not.toContain('secret-token');
});

test('leaves out any other property of an error', () => {
  const error = Object.assign(new Error('failed'), { headers: { authorization: 'Bearer secret-token' } });

  expect(formatErrorLog(error)).not.toContain('secret-token');
});
