import { MAX_BACKUP_BYTE_COUNT, parseBackup, serializeBackup } from '@festival-tables/domain';
import { buildAlert, TEST_NOW_MS } from '@festival-tables/domain/test/builders';

import { readBackupFile } from '../../src/features/settings/read-backup-file';

const BACKUP_TEXT = serializeBackup([buildAlert({ name: 'Käfer' })], TEST_NOW_MS);

function buildFile(bytes: Uint8Array, byteCount = bytes.length) {
  return { byteCount, readBytes: jest.fn(async () => bytes) };
}

test('reads a backup with a byte order mark', async () => {
  const file = buildFile(Buffer.from(`\uFEFF${BACKUP_TEXT}`));

  expect(await readBackupFile(file)).toEqual(parseBackup(BACKUP_TEXT));
});

test('refuses a backup in another encoding instead of garbling its names', async () => {
  expect(await readBackupFile(buildFile(Buffer.from(BACKUP_TEXT, 'latin1')))).toBe('notBackup');
});

test('reads a backup of exactly 1 MB', async () => {
  const bytes = Buffer.alloc(MAX_BACKUP_BYTE_COUNT, ' ');
  bytes.write(BACKUP_TEXT);

  expect(await readBackupFile(buildFile(bytes))).toEqual(parseBackup(BACKUP_TEXT));
});

test('refuses a file over 1 MB without reading it', async () => {
  const file = buildFile(new Uint8Array(), MAX_BACKUP_BYTE_COUNT + 1);

  expect(await readBackupFile(file)).toBe('tooLarge');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('refuses a file over 1 MB whose reported size is 0', async () => {
  expect(await readBackupFile(buildFile(new Uint8Array(MAX_BACKUP_BYTE_COUNT + 1), 0))).toBe('tooLarge');
});
