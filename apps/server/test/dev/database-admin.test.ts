import { afterEach, expect, test, vi } from 'vitest';

import { getDevDatabaseUrl } from '../../dev/database-admin.ts';

afterEach(() => vi.unstubAllEnvs());

test('an empty DATABASE_URL gives the default', () => {
  vi.stubEnv('DATABASE_URL', '');

  expect(getDevDatabaseUrl()).toBe('postgres://postgres@localhost:5432/festival_tables_dev');
});

test.each(['localhost:5432', 'festival tables'])(
  'DATABASE_URL "%s" is refused in one line',
  (databaseUrl) => {
    vi.stubEnv('DATABASE_URL', databaseUrl);

    expect(getDevDatabaseUrl).toThrow(
      'Invalid configuration: DATABASE_URL must be a postgres:// URL. See .env.example.',
    );
  },
);
