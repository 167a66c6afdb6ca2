import {
  hasListingEnded,
  type ListingGroup,
  matchesCriteria,
  MAX_ALERT_COUNT,
  toFestivalTime,
} from '@festival-tables/domain';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useShowToast } from '../../ui/toast-context';
import { SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';
import { useAlertActions, useAlerts } from '../alerts/use-alerts';
import { useNow } from '../feed/feed-provider';

export function GoneNotice({ group, timeZone }: { group: ListingGroup; timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useShowToast();
  const { saveAlert } = useAlertActions();
  const hasAlert = useAlerts().some((alert) => alert.enabled && matchesCriteria(group, alert));
  const hasEnded = hasListingEnded(group, toFestivalTime(useNow(), timeZone));
  const title = t('listingDetail.gone.title');
  useAnnouncement(title);

  const createAlert = (): void => {
    const criteria = { tentIds: [group.tentId], dates: [group.date], slots: [group.slot], bookingTypes: [] };
    const error = saveAlert({ criteria });
    haptics.playEffect(error ? 'warning' : 'success');
    showToast({
      message: error
        ? t(`filters.errors.${error}`, { maxCount: MAX_ALERT_COUNT })
        : t('filters.alertCreated'),
    });
  };

  if (hasEnded) {
    return <Banner icon={ClockCountdownIcon} title={title} message={t('listingDetail.gone.endedMessage')} />;
  }
  return (
    <View style={styles.notice}>
      <Banner
        icon={ClockCountdownIcon}
        title={title}
        message={t(hasAlert ? 'listingDetail.gone.messageWithAlert' : 'listingDetail.gone.message')}
      />
      {!hasAlert && (
        <Button
          variant="secondary"
          icon={BellRingingIcon}
          label={t('listingDetail.gone.setAlert')}
          onPress={createAlert}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm },
});
