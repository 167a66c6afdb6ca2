import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../i18n/use-language';
import { Separator } from '../../ui/group';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { ArrivalHighlight } from './arrival-highlight';
import type { CardRow } from './board-rows';
import { formatCardLabel } from './card-text';
import { ListingCard } from './listing-card';

interface BoardCardProps extends CardRow {
  onOpen: (listingId: string) => void;
}

export const BoardCard = memo(function BoardCard({ onOpen, ...row }: BoardCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Touchable
      aria-label={formatCardLabel(row, t, language)}
      onPress={() => onOpen(row.listingId)}
      style={[styles.card, row.isFirstOfDay && styles.first, row.isLastOfDay && styles.last]}
    >
      <ListingCard {...row} backdrop={row.isArriving && <ArrivalHighlight key={row.id} />} />
      {!row.isFirstOfDay && (
        <View style={styles.separator}>
          <Separator />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, overflow: 'hidden' },
  // It takes no height, because FlashList ignores a change of one point when it recycles a row.
  separator: { position: 'absolute', top: 0, left: 0, right: 0 },
  first: { borderTopLeftRadius: RADIUS.group, borderTopRightRadius: RADIUS.group },
  last: { borderBottomLeftRadius: RADIUS.group, borderBottomRightRadius: RADIUS.group },
});
