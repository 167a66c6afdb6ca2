import { useRouter } from 'expo-router';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { Screen, ScreenScrollView } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Section } from '../../ui/section';
import { useFeed } from '../feed/feed-provider';
import { SaveFailureBanner } from '../storage/save-failure-banner';
import { BackupSection } from './backup-section';
import { NotificationSection } from './notification-section';
import { PrivacySection } from './privacy-section';
import { SeasonRow } from './season-row';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { feed } = useFeed();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ScreenScrollView>
        <SaveFailureBanner />
        <NotificationSection />
        <BackupSection />
        <PrivacySection />
        <Section title={t('settings.about.title')} footnote={t('settings.about.statement')}>
          <Group>
            {feed && <SeasonRow season={feed.season} />}
            <Row icon={InfoIcon} label={t('settings.about.more')} onPress={() => router.navigate('/about')} />
          </Group>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
