import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NotificationCard } from '../../ui/notification-card';
import { SwitchTrack } from '../../ui/switch';
import { Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useTheme } from '../../ui/use-theme';

/** A card that floats above the lozenges. A smaller `scale` moves it into the distance. */
export function FloatingCard({ scale = 1, children }: { scale?: number; children: ReactNode }): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <View
      style={[
        styles.card,
        isDark && styles.outlined,
        { backgroundColor: colors.surface, transform: [{ scale }] },
      ]}
    >
      {children}
    </View>
  );
}

export function TableNotificationCard({ tentName, body }: { tentName: string; body: string }): ReactNode {
  const { t } = useTranslation();
  const title = t('onboarding.example.notificationTitle', { tentName });
  return <NotificationCard title={title} body={body} time={t('onboarding.example.now')} />;
}

export function AlertCard({ tentName }: { tentName: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="name">{t('onboarding.example.alertName')}</Text>
        <Text variant="detail" color="secondaryText">
          {t('onboarding.example.alertSummary', { tentName })}
        </Text>
      </View>
      <SwitchTrack isOn />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.group, overflow: 'hidden', boxShadow: '0 8px 24px rgba(3, 16, 40, 0.35)' },
  // A shadow does not show on a dark ground.
  outlined: { borderWidth: 1, borderColor: 'rgba(255, 255, 255, 0.18)' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  texts: { flex: 1 },
});
