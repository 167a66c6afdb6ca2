import { type FeedSnapshot, type FeedTent, formatTimestamp } from '@festival-tables/domain';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLanguage } from '../../i18n/use-language';
import { useServices } from '../../services/services-context';
import { useStoredValue } from '../../store/store-context';
import { Banner } from '../../ui/banner';
import { Group } from '../../ui/group';
import { ScreenScrollView } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useShowToast } from '../../ui/toast-context';
import { SPACING } from '../../ui/tokens';
import { useFeed, useNow } from '../feed/feed-provider';
import { getTentCoverage } from '../feed/tent-coverage';
import { ConnectionRequired } from '../filters/connection-required';
import { formatTentStatus } from './format-tent-status';
import { TentStatusRow } from './tent-status-row';

export function TentStatusSheet(): ReactNode {
  const { t } = useTranslation();
  const { feed } = useFeed();
  if (feed) return <TentStatusList feed={feed} />;

  return (
    <Sheet title={t('tentStatus.title')}>
      <ScreenScrollView>
        <ConnectionRequired />
      </ScreenScrollView>
    </Sheet>
  );
}

function TentStatusList({ feed }: { feed: FeedSnapshot }): ReactNode {
  const { t } = useTranslation();
  const { browser } = useServices();
  const { openListings, status } = useFeed();
  const [browserChoice] = useStoredValue('browserChoice');
  const showToast = useShowToast();
  const language = useLanguage();
  const nowMs = useNow();
  const { timeZone } = feed.season;

  const tents = feed.tents
    .filter((tent) => tent.active)
    .sort((left, right) => left.sortOrder - right.sortOrder);
  const isLive = status === 'live';
  const sections = [
    { title: t('tentStatus.notChecked'), tents: tents.filter((tent) => tent.status !== 'ok') },
    {
      title: t(isLive ? 'tentStatus.live' : 'tentStatus.checked'),
      tents: tents.filter((tent) => tent.status === 'ok'),
    },
  ].filter((section) => section.tents.length > 0);

  function openPortal(tent: FeedTent): void {
    browser
      .openUrl(tent.bookingUrl, browserChoice)
      .catch(() => showToast({ message: t('tentStatus.openError') }));
  }

  return (
    <Sheet title={t('tentStatus.checkedCount', getTentCoverage(feed.tents))}>
      <ScreenScrollView>
        <Text variant="detail" color="secondaryText" style={styles.explanation}>
          {t('tentStatus.explanation')}
        </Text>
        {!isLive && (
          <Banner
            icon={ClockIcon}
            title={t('tentStatus.outdated', {
              time: formatTimestamp(feed.generatedAt, nowMs, timeZone, language),
            })}
          />
        )}
        {sections.map((section) => (
          <Section key={section.title} title={section.title}>
            <Group>
              {section.tents.map((tent) => (
                <TentStatusRow
                  key={tent.id}
                  tent={tent}
                  statusText={formatTentStatus(tent, { t, language, timeZone, nowMs })}
                  freeCount={openListings.filter((listing) => listing.tentId === tent.id).length}
                  onPress={() => openPortal(tent)}
                />
              ))}
            </Group>
          </Section>
        ))}
      </ScreenScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: SPACING.xs },
});
