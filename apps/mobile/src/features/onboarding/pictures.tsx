import { ArrowUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUpRight';
import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Illustration } from '../../ui/illustrations/illustration';
import { Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useIsNarrowScreen } from '../../ui/use-layout-scale';
import { useTheme } from '../../ui/use-theme';
import type { CardContent } from '../board/board-rows';
import { ListingCard } from '../board/listing-card';
import { AlertCard, FloatingCard, TableNotificationCard } from './picture-cards';

const MIDDAY_TABLE: CardContent = {
  tentName: 'Marstall',
  slot: 'midday',
  startTime: '11:30',
  endTime: '16:30',
  isTimeEstimated: false,
  bookingType: 'instant',
  areaCount: 1,
  area: null,
  seats: 8,
  ageMinutes: 3,
  isNew: false,
};

const AFTERNOON_TABLE: CardContent = {
  ...MIDDAY_TABLE,
  tentName: 'Käfer',
  slot: 'afternoon',
  startTime: '15:30',
  endTime: '19:00',
  bookingType: 'request',
  ageMinutes: 1,
};

const EVENING_TABLE: CardContent = {
  ...MIDDAY_TABLE,
  tentName: 'Schottenhamel',
  slot: 'evening',
  startTime: '17:00',
  endTime: '23:00',
  seats: 10,
  ageMinutes: 0,
  isNew: true,
};

export function BoardPicture(): ReactNode {
  // Cards are taller on a narrow screen, and three would shrink until they were unreadable.
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <>
      {!isNarrowScreen && (
        <FloatingCard scale={0.9}>
          <ListingCard {...MIDDAY_TABLE} />
        </FloatingCard>
      )}
      <FloatingCard scale={0.95}>
        <ListingCard {...AFTERNOON_TABLE} />
      </FloatingCard>
      <FloatingCard>
        <ListingCard {...EVENING_TABLE} />
      </FloatingCard>
    </>
  );
}

export function AlertPicture(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const ringStyle = [styles.ring, { backgroundColor: colors.headerControl }];
  return (
    <>
      <FloatingCard scale={0.92}>
        <AlertCard tentName={EVENING_TABLE.tentName} />
      </FloatingCard>
      <View style={ringStyle}>
        <View style={ringStyle}>
          <View style={ringStyle}>
            <Icon source={BellRingingIcon} color="onHeader" size={36} weight="fill" />
          </View>
        </View>
      </View>
      <FloatingCard>
        <TableNotificationCard
          tentName={EVENING_TABLE.tentName}
          body={t('onboarding.example.eveningTable')}
        />
      </FloatingCard>
    </>
  );
}

export function OfficialPagePicture(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <FloatingCard scale={0.94}>
      <View style={styles.page}>
        <View style={[styles.addressBar, { backgroundColor: colors.neutralTint }]}>
          <Icon source={LockSimpleIcon} color="secondaryText" size={16} weight="fill" />
          <Text variant="detailStrong" align="center" style={styles.address}>
            {t('onboarding.example.officialPage')}
          </Text>
          <Icon source={ArrowUpRightIcon} size={16} weight="bold" />
        </View>
        <Illustration name="tent" height={176} />
      </View>
    </FloatingCard>
  );
}

export function NotificationsPicture(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="count" color="onHeader" align="center" style={styles.clock}>
        09:41
      </Text>
      <FloatingCard>
        <TableNotificationCard
          tentName={EVENING_TABLE.tentName}
          body={t('onboarding.example.eveningTable')}
        />
      </FloatingCard>
      <FloatingCard scale={0.94}>
        <TableNotificationCard tentName={MIDDAY_TABLE.tentName} body={t('onboarding.example.middayTable')} />
      </FloatingCard>
    </>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', padding: SPACING.md, borderRadius: RADIUS.full },
  page: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.md, paddingBottom: SPACING.xl },
  addressBar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  address: { flex: 1 },
  clock: { fontSize: 84, lineHeight: 100 },
});
