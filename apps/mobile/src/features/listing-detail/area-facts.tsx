import { joinTextParts, type ListingGroup } from '@festival-tables/domain';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/use-layout-scale';
import { useTheme } from '../../ui/use-theme';
import { type AreaRow, listAreaRows } from './area-rows';
import { FactRow } from './fact-row';

/** More areas than this are listed below the label instead of beside it. */
const MAX_INLINE_AREA_COUNT = 3;

export function AreaFacts({ listings }: Pick<ListingGroup, 'listings'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const label = t('listingDetail.areas', { count: listings.length });
  if (listings.length === 1) return <FactRow icon={MapPinIcon} label={label} value={listings[0].area} />;

  const rows = listAreaRows(listings);
  const formatTerms = ({ hours, seats }: AreaRow): string =>
    joinTextParts([hours, seats === null ? null : t('board.card.seats', { count: seats })]);

  if (listings.length <= MAX_INLINE_AREA_COUNT && !isLargeText) {
    const lines = rows.map((row, index) => (
      <Text key={row.key} variant="detailStrong">
        {index > 0 && '\n'}
        {row.names.join(', ')}{' '}
        <Text variant="detail" color="secondaryText">
          {formatTerms(row)}
        </Text>
      </Text>
    ));
    return <FactRow icon={MapPinIcon} label={label} value={lines} />;
  }

  return (
    <FactRow icon={MapPinIcon} label={label}>
      {rows.map((row) => (
        <View key={row.key} style={styles.areaRow}>
          <Text variant="detailStrong">{formatTerms(row)}</Text>
          <View style={styles.names}>
            {row.names.map((name) => (
              <View key={name} style={[styles.name, { backgroundColor: colors.background }]}>
                <Text variant="detail">{name}</Text>
              </View>
            ))}
          </View>
        </View>
      ))}
    </FactRow>
  );
}

const styles = StyleSheet.create({
  areaRow: { gap: 6, paddingTop: SPACING.xs },
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  name: { flexShrink: 1, paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.chip },
});
