import { BACKUP_SKIP_REASONS, type BackupMerge, MAX_ALERT_COUNT } from '@festival-tables/domain';
import { useRouter } from 'expo-router';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/banner';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { useAnnouncement } from '../../ui/use-announcement';
import { type ImportResult, useBackup } from './use-backup';

export function BackupSection(): ReactNode {
  const { t } = useTranslation();
  const { importResult, exportAlerts, importAlerts } = useBackup();
  return (
    <Section title={t('settings.backup.title')}>
      <Group>
        <Row icon={ExportIcon} label={t('settings.backup.export')} onPress={() => void exportAlerts()} />
        <Row
          icon={DownloadSimpleIcon}
          label={t('settings.backup.import')}
          onPress={() => void importAlerts()}
        />
      </Group>
      {importResult && <ImportResultBanner result={importResult} />}
    </Section>
  );
}

function ImportResultBanner({ result }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation();
  if (typeof result !== 'string') return <MergeBanner merge={result} />;

  return (
    <Banner
      tone="error"
      icon={WarningCircleIcon}
      title={t(`settings.backup.errors.${result}`)}
      message={t(result === 'noFeed' ? 'settings.backup.noFeedHint' : 'settings.backup.errorHint')}
    />
  );
}

function MergeBanner({ merge: { importedAlerts, skipReasons } }: { merge: BackupMerge }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const importedCount = importedAlerts.length;
  const title = t('settings.backup.result', { importedCount, skippedCount: skipReasons.length });
  useAnnouncement(title);

  const reasonLines = BACKUP_SKIP_REASONS.filter((reason) => skipReasons.includes(reason)).map((reason) => {
    const skippedCount = skipReasons.filter((skipReason) => skipReason === reason).length;
    return t(`settings.backup.skipped.${reason}`, { skippedCount, max: MAX_ALERT_COUNT });
  });
  const showAction = { label: t('settings.backup.showAlerts'), onPress: () => router.navigate('/alerts') };
  return (
    <Banner
      tone="action"
      icon={importedCount > 0 ? CheckCircleIcon : InfoIcon}
      title={title}
      message={reasonLines.length > 0 ? reasonLines.join('\n') : undefined}
      action={importedCount > 0 ? showAction : undefined}
    />
  );
}
