import { type Counts, joinTextParts } from '@festival-tables/domain';
import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LozengeBackground } from '../../ui/lozenge-background';
import { insertNoBreakSpaces } from '../../ui/no-break-spaces';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

interface CountSummaryProps {
  counts: Counts;
  /** The count without the filter; null when there is no filter. */
  totalCount: number | null;
}

interface BoardHeaderProps {
  /** Null when the number of free tables is not known. The app's name shows instead. */
  summary: CountSummaryProps | null;
  accessory?: ReactNode;
  children?: ReactNode;
}

export function BoardHeader({ summary, accessory, children }: BoardHeaderProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasChildren = Children.toArray(children).length > 0;
  return (
    <View style={[{ paddingTop: insets.top + SPACING.sm }, !hasChildren && styles.withoutChildren]}>
      <LozengeBackground />
      <View style={styles.titleLine}>
        {summary ? (
          <CountSummary {...summary} />
        ) : (
          <Text variant="subtitle" color="onHeader" role="heading" style={styles.fill}>
            {t('common.appName')}
          </Text>
        )}
        {accessory}
      </View>
      {children}
    </View>
  );
}

function CountSummary({ counts, totalCount }: CountSummaryProps): ReactNode {
  const { t } = useTranslation();
  const title = t('board.header.free', { count: counts.free });

  let subtitle = joinTextParts([
    t('board.header.instantCount', { instantCount: counts.instant }),
    t('board.header.tentCount', { count: counts.tents }),
  ]);
  if (totalCount) subtitle = t('board.header.total', { totalCount });
  else if (counts.free === 0) subtitle = t('board.header.rightNow');

  return (
    <View
      accessible
      role="heading"
      aria-label={`${counts.free} ${title}, ${subtitle}`}
      style={styles.summary}
    >
      <Text variant="count" color="onHeader">
        {counts.free}
      </Text>
      <View style={styles.fill}>
        <Text variant="time" color="onHeader">
          {title}
        </Text>
        <Text variant="detail" color="onHeaderSecondary">
          {insertNoBreakSpaces(subtitle)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  withoutChildren: { paddingBottom: SPACING.md },
  titleLine: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg + SPACING.xs,
    paddingRight: SPACING.lg,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
});
