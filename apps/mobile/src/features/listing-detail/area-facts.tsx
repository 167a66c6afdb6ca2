import { joinTextParts, type Listing } from '@festival-tables/domain';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useTheme } from '../../ui/use-theme';
import { listAreaRows } from './area-rows';
import { FactRow } from './fact-row';

export function AreaFacts({ listings }: { listings: readonly [Listing, ...Listing[]] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('listingDetail.areas', { count: listings.length });
  if (listings.length === 1)
    return <FactRow icon={MapPinIcon} label={label} value={listings[0].area ?? ''} />;

  return (
    <FactRow icon={MapPinIcon} label={label}>
      {listAreaRows(listings).map(({ key, hours, seats, names }) => (
        <View key={key} style={styles.areaRow}>
          {names.map((name) => (
            <View key={name} style={[styles.name, { backgroundColor: colors.background }]}>
              <Text variant="detailStrong">{name}</Text>
            </View>
          ))}
          <Text variant="detail" color="secondaryText" style={styles.hours}>
            {joinTextParts([hours, seats === null ? null : t('board.card.seats', { count: seats })])}
          </Text>
        </View>
      ))}
    </FactRow>
  );
}

const styles = StyleSheet.create({
  areaRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1, paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.chip },
  hours: { marginLeft: 'auto' },
});
