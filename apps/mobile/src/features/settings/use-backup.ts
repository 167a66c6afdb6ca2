import { type BackupMerge, mergeBackup, serializeBackup } from '@festival-tables/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/services-context';
import { useAppStore } from '../../store/store-context';
import { useShowToast } from '../../ui/toast-context';
import { listLiveAlerts } from '../account/alert-actions';
import { useAlertActions } from '../alerts/use-alerts';
import { useFeed } from '../feed/feed-provider';
import { type BackupRefusal, readBackupFile } from './read-backup-file';

const BACKUP_FILE_NAME = 'festival-tables-alerts.json';

export type ImportResult = BackupMerge | BackupRefusal | 'unreadable' | 'noFeed';

interface BackupActions {
  /** The result of the last import, or null before one and after a cancelled one. */
  importResult: ImportResult | null;
  exportAlerts: () => Promise<void>;
  importAlerts: () => Promise<void>;
}

export function useBackup(): BackupActions {
  const { t } = useTranslation();
  const { clock, createUuid, errorReporter, filePicker, haptics, sharing } = useServices();
  const store = useAppStore();
  const { addAlerts } = useAlertActions();
  const { feed } = useFeed();
  const showToast = useShowToast();
  const [importResult, setImportResult] = useState<ImportResult | null>(null);

  async function exportAlerts(): Promise<void> {
    const alerts = listLiveAlerts(store.alerts.get());
    if (alerts.length === 0) {
      showToast({ message: t('settings.backup.nothingToExport') });
      return;
    }
    try {
      await sharing.shareJsonFile(BACKUP_FILE_NAME, serializeBackup(alerts, clock.now()));
    } catch (error) {
      errorReporter.reportError(error);
      showToast({ message: t('settings.backup.exportFailed') });
    }
  }

  async function importPickedFile(): Promise<ImportResult | null> {
    if (!feed) return 'noFeed';
    const file = await filePicker.pickFile();
    const backup = file && (await readBackupFile(file));
    if (backup === null || typeof backup === 'string') return backup;

    const existingAlerts = listLiveAlerts(store.alerts.get());
    const merge = mergeBackup({
      backup,
      existingAlerts,
      scope: feed,
      nowMs: clock.now(),
      createAlertId: createUuid,
    });
    addAlerts(merge.importedAlerts);
    haptics.playEffect('success');
    return merge;
  }

  async function importAlerts(): Promise<void> {
    setImportResult(null);
    try {
      setImportResult(await importPickedFile());
    } catch {
      // Not reported: the error's message can contain the name of the user's file.
      setImportResult('unreadable');
    }
  }

  return { importResult, exportAlerts, importAlerts };
}
