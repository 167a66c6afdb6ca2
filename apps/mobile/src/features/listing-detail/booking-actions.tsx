import { ArrowUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUpRight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BrowserChoice } from '../../services/browser';
import { useServices } from '../../services/services-context';
import { useStoredValue } from '../../store/store-context';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { useShowToast } from '../../ui/toast-context';

export function BookButton({ bookingUrl }: { bookingUrl: string }): ReactNode {
  const { t } = useTranslation();
  const [browserChoice] = useStoredValue('browserChoice');
  const openBookingPage = useOpenBookingPage(bookingUrl);
  return (
    <Button
      label={t('listingDetail.book')}
      trailingIcon={ArrowUpRightIcon}
      onPress={() => openBookingPage(browserChoice)}
    />
  );
}

/** Opens the page in the other browser, which the book button uses from then on. */
export function BookingOptions({ bookingUrl }: { bookingUrl: string }): ReactNode {
  const { t } = useTranslation();
  const [browserChoice, setBrowserChoice] = useStoredValue('browserChoice');
  const openBookingPage = useOpenBookingPage(bookingUrl);
  const otherChoice = browserChoice === 'in-app' ? 'external' : 'in-app';
  return (
    <View>
      <Button
        variant="text"
        size="small"
        label={t(`listingDetail.switchBrowser.${otherChoice}`)}
        onPress={() => {
          setBrowserChoice(otherChoice);
          openBookingPage(otherChoice);
        }}
      />
      <Text variant="caption" color="secondaryText" align="center">
        {t('listingDetail.independence')}
      </Text>
    </View>
  );
}

function useOpenBookingPage(bookingUrl: string): (choice: BrowserChoice) => void {
  const { t } = useTranslation();
  const { browser } = useServices();
  const showToast = useShowToast();
  return (choice) => {
    browser.openUrl(bookingUrl, choice).catch(() => showToast({ message: t('listingDetail.openFailed') }));
  };
}
