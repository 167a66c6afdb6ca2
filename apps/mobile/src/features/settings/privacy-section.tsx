import { BugIcon } from 'phosphor-react-native/src/icons/Bug';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoredValue } from '../../store/store-context';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Switch } from '../../ui/switch';
import { useAccount } from '../account/account-provider';
import { RowSpinner, ServerActionError } from './server-action-feedback';
import { useServerAction } from './use-server-action';

export function PrivacySection(): ReactNode {
  const { t } = useTranslation();
  const [isCrashReportingEnabled, setIsCrashReportingEnabled] = useStoredValue('isCrashReportingEnabled');
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useServerAction(useAccount().deleteAccount, t('settings.privacy.deleted'));
  const crashReportingLabel = t('settings.privacy.crashReporting');

  function confirmDeletion(): void {
    setIsConfirming(false);
    deletion.startAction();
  }

  return (
    <Section title={t('settings.privacy.title')}>
      <Group>
        <Row
          icon={BugIcon}
          label={crashReportingLabel}
          accessory={
            <Switch
              label={crashReportingLabel}
              isOn={isCrashReportingEnabled}
              onChange={setIsCrashReportingEnabled}
            />
          }
        />
        <Row
          icon={TrashIcon}
          label={t('settings.privacy.deleteData')}
          accessory={deletion.status === 'running' ? <RowSpinner /> : undefined}
          isDisabled={deletion.status === 'running'}
          onPress={() => setIsConfirming(true)}
        />
      </Group>
      {deletion.status === 'failed' && <ServerActionError title={t('settings.privacy.deleteFailed')} />}
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('settings.privacy.confirmTitle')}
        message={t('settings.privacy.confirmMessage')}
        confirmLabel={t('settings.privacy.confirm')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </Section>
  );
}
