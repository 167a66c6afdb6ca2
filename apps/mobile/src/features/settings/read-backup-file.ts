import { type Backup, MAX_BACKUP_BYTE_COUNT, parseBackup } from '@festival-tables/domain';

import type { PickedFile } from '../../services/file-picker';

export type BackupRefusal = 'tooLarge' | 'notBackup';

/** Judges a file by its content alone. Rejects when it cannot be read. */
export async function readBackupFile(file: PickedFile): Promise<Backup | BackupRefusal> {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) return 'tooLarge';

  const bytes = await file.readBytes();
  // An Android document provider may report a size of 0 for a file in the cloud.
  if (bytes.length > MAX_BACKUP_BYTE_COUNT) return 'tooLarge';

  let text: string;
  try {
    // TextDecoder removes a byte order mark. Without `fatal` it would garble names in another encoding.
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return 'notBackup';
  }
  return parseBackup(text) ?? 'notBackup';
}
