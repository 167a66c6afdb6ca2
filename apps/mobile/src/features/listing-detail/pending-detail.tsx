import { parseGroupKey } from '@festival-tables/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Group } from '../../ui/group';
import { SkeletonBar } from '../../ui/skeleton-bar';
import { useFeed } from '../feed/feed-provider';
import { DetailHeading } from './detail-heading';
import { DetailLayout } from './detail-layout';

const SKELETON_VALUE_WIDTHS = [120, 152, 104, 64];

interface PendingDetailProps {
  state: 'loading' | 'unverified' | 'unknown';
  /** From a notification. It names the tent, so booking need not wait for the feed. */
  groupKey: string | undefined;
  onRetry: () => void;
}

/** Table detail for a listing that the feed does not hold. */
export function PendingDetail({ state, groupKey, onRetry }: PendingDetailProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { feed } = useFeed();
  const shift = parseGroupKey(groupKey ?? '');
  const tent = feed?.tents.find(({ id }) => id === shift?.tentId);

  return (
    <DetailLayout
      title={tent?.name}
      heading={tent && shift && <DetailHeading tentName={tent.name} date={shift.date} slot={shift.slot} />}
      bookingUrl={tent?.bookingUrl}
    >
      {state === 'loading' && (
        <View accessible role="progressbar" aria-label={t('listingDetail.loading')}>
          <Group>
            {SKELETON_VALUE_WIDTHS.map((width) => (
              <View key={width} style={styles.skeletonRow}>
                <SkeletonBar width={80} height={14} />
                <SkeletonBar width={width} height={14} />
              </View>
            ))}
          </Group>
        </View>
      )}
      {state === 'unverified' && (
        <EmptyState
          illustration="offline"
          title={t('listingDetail.unverified.title')}
          message={t('listingDetail.unverified.message')}
        >
          <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      )}
      {state === 'unknown' && (
        <EmptyState
          illustration="signpost"
          title={t('listingDetail.unknown.title')}
          message={t('listingDetail.unknown.message')}
        >
          <Button label={t('listingDetail.unknown.openBoard')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      )}
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  skeletonRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    paddingVertical: 18,
  },
});
