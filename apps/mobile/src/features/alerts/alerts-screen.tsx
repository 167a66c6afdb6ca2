import { MAX_ALERT_COUNT, toFestivalTime } from '@festival-tables/domain';
import { useRouter } from 'expo-router';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Group } from '../../ui/group';
import { IconButton } from '../../ui/icon-button';
import { Screen, ScreenScrollView } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Section } from '../../ui/section';
import { useFeed, useNow } from '../feed/feed-provider';
import { SaveFailureBanner } from '../storage/save-failure-banner';
import { NotificationBanner, OfflineBanner, PendingDeletionBanner } from './alert-banners';
import { AlertRow } from './alert-row';
import { useAlerts } from './use-alerts';
import { useDeleteAlert } from './use-delete-alert';

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const alerts = useAlerts();
  const deleteAlert = useDeleteAlert();
  const { feed } = useFeed();
  const nowMs = useNow();
  const today = feed && toFestivalTime(nowMs, feed.season.timeZone).date;

  const openEditor = (): void => router.navigate('/alert-editor');
  const addButton = (
    <IconButton icon={PlusIcon} label={t('alerts.newAlert')} variant="primary" onPress={openEditor} />
  );

  return (
    <Screen header={<ScreenHeader title={t('alerts.title')} accessory={addButton} />}>
      <ScreenScrollView>
        <SaveFailureBanner />
        <OfflineBanner />
        <NotificationBanner />
        {alerts.length === 0 ? (
          <EmptyState illustration="bell" title={t('alerts.empty.title')} message={t('alerts.empty.message')}>
            <Button label={t('alerts.empty.action')} icon={BellRingingIcon} onPress={openEditor} />
          </EmptyState>
        ) : (
          <Section footnote={t('alerts.footnote', { alertCount: alerts.length, max: MAX_ALERT_COUNT })}>
            <Group>
              {alerts.map((alert) => (
                <AlertRow key={alert.id} alert={alert} today={today} onDelete={deleteAlert} />
              ))}
            </Group>
          </Section>
        )}
        <PendingDeletionBanner />
      </ScreenScrollView>
    </Screen>
  );
}
