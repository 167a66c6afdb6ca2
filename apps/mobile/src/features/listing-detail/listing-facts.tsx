import { formatPortalDate, formatTimestamp, joinTextParts, type ListingGroup } from '@festival-tables/domain';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../i18n/use-language';
import { BookingTypeChip } from '../../ui/booking-type-chip';
import { Group } from '../../ui/group';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { formatAge, getAgeMinutes } from '../feed/age';
import { useNow } from '../feed/feed-provider';
import { AreaFacts } from './area-facts';
import { formatSeatRange } from './area-rows';
import { FactRow } from './fact-row';
import type { ListingView } from './listing-view';

export function ListingFacts({ group, isGone, timeZone }: ListingView & { timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useNow();

  const formatSighting = (timestamp: string): string => {
    const ageMinutes = getAgeMinutes(timestamp, nowMs);
    const time = ageMinutes === 0 ? null : formatTimestamp(timestamp, nowMs, timeZone, language);
    return joinTextParts([time, formatAge(ageMinutes, t)]);
  };

  return (
    <Group>
      <View accessible style={styles.bookingType}>
        <BookingTypeChip bookingType={group.bookingType} />
        {!isGone && <Text variant="detail">{t(`listingDetail.bookingType.${group.bookingType}`)}</Text>}
      </View>
      <FactRow
        icon={UsersThreeIcon}
        label={t('listingDetail.seats')}
        value={formatSeatRange(group.listings) ?? t('listingDetail.seatsUnknown')}
      />
      {group.listings.some((listing) => listing.area !== null) && <AreaFacts listings={group.listings} />}
      <FactRow
        icon={SparkleIcon}
        label={t('listingDetail.firstSeen')}
        value={formatSighting(group.firstSeenAt)}
      />
      <FactRow icon={EyeIcon} label={t('listingDetail.lastSeen')} value={formatSighting(group.lastSeenAt)} />
    </Group>
  );
}

/** No portal has a link to a shift, so this says what to choose there, in the portal's German. */
export function BookingAdvice({ group }: { group: ListingGroup }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('listingDetail.advice.title')}>
      <Text variant="detail" color="secondaryText" style={styles.advice}>
        <Trans
          i18nKey={
            group.shiftLabel ? 'listingDetail.advice.chooseDateAndShift' : 'listingDetail.advice.chooseDate'
          }
          // Components rather than values, so that Trans does not parse the portal's text as markup.
          components={{
            date: <PortalTerm text={formatPortalDate(group.date)} />,
            shift: <PortalTerm text={group.shiftLabel} />,
          }}
        />
        {group.isTimeEstimated && ` ${t('listingDetail.advice.estimatedHours')}`}
        {` ${t('listingDetail.advice.prepayment')}`}
      </Text>
    </Section>
  );
}

function PortalTerm({ text }: { text: string }): ReactNode {
  return <Text variant="detailStrong">{text}</Text>;
}

const styles = StyleSheet.create({
  bookingType: {
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  advice: { paddingHorizontal: SPACING.xs },
});
