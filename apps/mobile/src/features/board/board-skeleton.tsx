import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Group } from '../../ui/group';
import { SkeletonBar } from '../../ui/skeleton-bar';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useTheme } from '../../ui/use-theme';

/** The widths of the tent names, by day. */
const NAME_WIDTHS = [
  [104, 64, 120],
  [128, 80],
  [88, 112, 72],
];

const DAY_PLACEHOLDER_COUNT = 8;

/** Takes the height of the status line and the day strip, so that the header stays in position. */
export function HeaderSkeleton(): ReactNode {
  const fill = { backgroundColor: useTheme().colors.headerControl };
  return (
    <View aria-hidden style={styles.header}>
      <View style={[styles.statusLine, fill]} />
      <View style={styles.days}>
        {Array.from({ length: DAY_PLACEHOLDER_COUNT }, (_, index) => (
          <View key={index} style={[styles.day, fill]} />
        ))}
      </View>
    </View>
  );
}

export function BoardSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('board.loading')} style={styles.skeleton}>
      {NAME_WIDTHS.map((nameWidths) => (
        <View key={nameWidths.join()}>
          <View style={styles.heading}>
            <SkeletonBar width={96} height={18} />
          </View>
          <Group>
            {nameWidths.map((nameWidth) => (
              <View key={nameWidth} style={styles.card}>
                <View style={styles.column}>
                  <SkeletonBar width={52} height={16} />
                  <SkeletonBar width={36} />
                </View>
                <View style={[styles.column, styles.fill]}>
                  <SkeletonBar width={nameWidth} height={16} />
                  <SkeletonBar width={96} />
                </View>
                <SkeletonBar width={64} height={22} />
              </View>
            ))}
          </Group>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.lg,
    paddingLeft: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    overflow: 'hidden',
  },
  statusLine: { width: 200, height: 12, marginLeft: SPACING.xs, borderRadius: RADIUS.chip },
  days: { flexDirection: 'row', gap: 6 },
  day: { width: 50, height: 64, borderRadius: RADIUS.control },
  skeleton: { flex: 1, paddingHorizontal: SPACING.lg, overflow: 'hidden' },
  heading: { paddingHorizontal: SPACING.xs, paddingTop: 20, paddingBottom: SPACING.md },
  card: { flexDirection: 'row', gap: SPACING.lg, paddingHorizontal: SPACING.md, paddingVertical: SPACING.lg },
  column: { gap: 10 },
  fill: { flex: 1 },
});
