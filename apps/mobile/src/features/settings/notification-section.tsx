import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useObservable } from '../../async/observable';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { useAccount } from '../account/account-provider';
import { useNotificationPermission } from '../account/use-notification-permission';
import { NotificationBanner } from '../alerts/alert-banners';
import { RowSpinner, ServerActionError } from './server-action-feedback';
import { useServerAction } from './use-server-action';

export function NotificationSection(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isDeviceRefused = useObservable(account.isDeviceRefused);
  const { permission, changePermission } = useNotificationPermission();
  const test = useServerAction(account.sendTestNotification, t('settings.notifications.testSent'));
  const isOff = permission === 'denied' || permission === 'undetermined';

  return (
    <Section
      title={t('settings.notifications.title')}
      footnote={isOff ? t(`settings.notifications.${permission}Hint`) : undefined}
    >
      <Group>
        <Row
          icon={permission === 'denied' ? BellSlashIcon : BellRingingIcon}
          label={t('settings.notifications.title')}
          value={permission ? t(`settings.notifications.${permission}`) : undefined}
          onPress={changePermission}
        />
        <Row
          icon={PaperPlaneTiltIcon}
          label={t('settings.notifications.sendTest')}
          accessory={test.status === 'running' ? <RowSpinner /> : undefined}
          isDisabled={isOff || test.status === 'running'}
          onPress={test.startAction}
        />
      </Group>
      {isDeviceRefused && <NotificationBanner />}
      {test.status === 'failed' && !isDeviceRefused && (
        <ServerActionError title={t('settings.notifications.testFailed')} />
      )}
    </Section>
  );
}
