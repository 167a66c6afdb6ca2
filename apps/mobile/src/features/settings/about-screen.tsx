import { BugIcon } from 'phosphor-react-native/src/icons/Bug';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CloudIcon } from 'phosphor-react-native/src/icons/Cloud';
import { DetectiveIcon } from 'phosphor-react-native/src/icons/Detective';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { HandCoinsIcon } from 'phosphor-react-native/src/icons/HandCoins';
import { ScalesIcon } from 'phosphor-react-native/src/icons/Scales';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Group } from '../../ui/group';
import { IconButton } from '../../ui/icon-button';
import { LozengeBackground } from '../../ui/lozenge-background';
import { Row } from '../../ui/row';
import { Screen, ScreenScrollView } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useCloseScreen } from '../../ui/use-close-screen';
import { useFeed } from '../feed/feed-provider';
import { SeasonRow } from './season-row';

const STATEMENT_ICONS = {
  independence: ScalesIcon,
  noBooking: TicketIcon,
  noReselling: HandCoinsIcon,
  publicOnly: EyeIcon,
  anonymous: DetectiveIcon,
  serverData: CloudIcon,
  crashReports: BugIcon,
  deletion: TrashIcon,
};

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { feed } = useFeed();
  return (
    <Screen statusBarStyle="light" header={<AboutHeader />}>
      <ScreenScrollView>
        <Text color="secondaryText" style={styles.tagline}>
          {t('settings.about.tagline')}
        </Text>
        <Group>
          <StatementRow name="independence" />
          {feed && <SeasonRow season={feed.season} />}
        </Group>
        <Section title={t('settings.about.limitsTitle')}>
          <Group>
            <StatementRow name="noBooking" />
            <StatementRow name="noReselling" />
            <StatementRow name="publicOnly" />
          </Group>
        </Section>
        <Section title={t('settings.privacy.title')}>
          <Group>
            <StatementRow name="anonymous" />
            <StatementRow name="serverData" />
            <StatementRow name="crashReports" />
            <StatementRow name="deletion" />
          </Group>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

function AboutHeader(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
      <LozengeBackground />
      <IconButton icon={CaretLeftIcon} label={t('common.back')} variant="header" onPress={closeScreen} />
      <Text variant="subtitle" color="onHeader" role="heading" style={styles.title}>
        {t('common.appName')}
      </Text>
    </View>
  );
}

function StatementRow({ name }: { name: keyof typeof STATEMENT_ICONS }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      icon={STATEMENT_ICONS[name]}
      label={t(`settings.about.${name}`)}
      description={t(`settings.about.${name}Text`)}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  title: { flex: 1 },
  tagline: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.xs },
});
