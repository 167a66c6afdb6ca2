import { type FeedSnapshot, formatTimestamp, MINUTE_MS } from '@festival-tables/domain';
import { useRouter } from 'expo-router';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLanguage } from '../../i18n/use-language';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useFeed, useNow } from '../feed/feed-provider';
import { getTentCoverage } from '../feed/tent-coverage';

/** A server without its database still answers, with its last snapshot. */
const MAX_LIVE_AGE_MS = 3 * MINUTE_MS;

export function FeedStatusLine({ feed }: { feed: FeedSnapshot }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const router = useRouter();
  const { status } = useFeed();
  const nowMs = useNow();

  const coverage = getTentCoverage(feed.tents);
  const isRecent = nowMs - Date.parse(feed.generatedAt) <= MAX_LIVE_AGE_MS;
  const isLive = status === 'live' && isRecent && coverage.checkedCount > 0;
  const time = formatTimestamp(feed.generatedAt, nowMs, feed.season.timeZone, language);

  return (
    <Touchable
      accessibilityHint={t('board.header.tentStatusHint')}
      hitSlop={{ top: SPACING.sm }}
      onPress={() => router.navigate('/tent-status')}
      style={styles.line}
    >
      <Icon source={isLive ? BroadcastIcon : ClockIcon} color="onHeader" size={16} weight="bold" />
      <Text
        variant="caption"
        color="onHeaderSecondary"

        style={styles.text}
      >
        {t(isLive ? 'board.header.live' : 'board.header.checkedAt', { time, ...coverage })}
      </Text>
      <Icon source={CaretRightIcon} color="onHeaderSecondary" size={12} weight="bold" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingBottom: 10,
  },
  text: { flexShrink: 1 },
});
