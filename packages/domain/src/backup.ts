import { z } from 'zod';

import { type Alert, alertSchema, validateAlert } from './alert.ts';
import { type CriteriaScope, restrictCriteria } from './criteria-scope.ts';
import { criteriaSchema } from './criteria.ts';
import { timestampSchema, toTimestamp } from './festival-time.ts';
import { parseJson } from './json.ts';

export const MAX_BACKUP_BYTE_COUNT = 1_000_000;

const BACKUP_FORMAT = 'alerts-backup';
const BACKUP_VERSION = 1;

/** More than fit in `MAX_BACKUP_BYTE_COUNT` as valid alerts. It bounds the time that a crafted file takes. */
const MAX_ENTRY_COUNT = 10_000;

const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  // Entries are parsed one by one, so that an invalid entry does not cost the others.
  alerts: z.array(z.unknown()).max(MAX_ENTRY_COUNT),
});
export type Backup = z.infer<typeof backupSchema>;

const optionalTimestampSchema = z.iso
  .datetime({ offset: true })
  .transform((value) => toTimestamp(Date.parse(value)))
  .pipe(timestampSchema)
  .nullable()
  .catch(null);

// Only the fields that decide what an alert does are required. A missing list is never read as "all".
const entrySchema = criteriaSchema.extend({
  enabled: alertSchema.shape.enabled,
  name: alertSchema.shape.name.default(null),
  createdAt: optionalTimestampSchema,
  lastTriggeredAt: optionalTimestampSchema,
});

export const BACKUP_SKIP_REASONS = ['duplicate', 'outOfScope', 'invalid', 'limit'] as const;
type BackupSkipReason = (typeof BACKUP_SKIP_REASONS)[number];

export interface BackupMerge {
  importedAlerts: Alert[];
  /** One reason for each entry that was skipped. */
  skipReasons: BackupSkipReason[];
}

export function serializeBackup(alerts: readonly Alert[], nowMs: number): string {
  const backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: toTimestamp(nowMs),
    // Parsing removes the properties that only the phone uses, such as the sync state.
    alerts: alerts.map((alert) => alertSchema.parse(alert)),
  };
  return `${JSON.stringify(backup, null, 2)}\n`;
}

/** Returns null when `text` is not a backup of this format and version. */
export function parseBackup(text: string): Backup | null {
  return parseJson(text, backupSchema) ?? null;
}

/** Selects the entries of `backup` to add to `existingAlerts`. */
export function mergeBackup({
  backup,
  existingAlerts,
  scope,
  nowMs,
  createAlertId,
}: {
  backup: Backup;
  existingAlerts: readonly Alert[];
  scope: CriteriaScope;
  nowMs: number;
  createAlertId: () => string;
}): BackupMerge {
  const merge: BackupMerge = { importedAlerts: [], skipReasons: [] };
  // Two alerts that differ only outside the scope fire for the same tables, so they are duplicates.
  const knownCriteria = existingAlerts.map((alert) => restrictCriteria(alert, scope) ?? alert);

  for (const entry of backup.alerts) {
    const alert = entrySchema.safeParse(entry).data;
    if (!alert) {
      merge.skipReasons.push('invalid');
      continue;
    }
    const criteria = restrictCriteria(alert, scope);
    if (!criteria) {
      merge.skipReasons.push('outOfScope');
      continue;
    }
    const validationError = validateAlert(criteria, knownCriteria);
    if (validationError) {
      merge.skipReasons.push(validationError === 'empty' ? 'invalid' : validationError);
      continue;
    }
    knownCriteria.push(criteria);
    const createdAt = alert.createdAt ?? toTimestamp(nowMs);
    // The file's id may belong to an alert that was edited or deleted since the export.
    merge.importedAlerts.push({ ...alert, ...criteria, createdAt, id: createAlertId() });
  }
  return merge;
}
