import { PicnicTableIcon } from 'phosphor-react-native/src/icons/PicnicTable';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { SPACING } from './tokens';
import { useTheme } from './use-theme';

interface NotificationCardProps {
  title: string;
  body: string;
  time?: string;
}

/** A picture of one of the app's notifications. Its parent draws the surface. */
export function NotificationCard({ title, body, time }: NotificationCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.card}>
      <View style={[styles.appIcon, { backgroundColor: colors.header }]}>
        <Icon source={PicnicTableIcon} color="onHeader" size={26} weight="bold" />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail">{body}</Text>
      </View>
      <Text variant="caption" color="secondaryText" style={styles.time}>
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  appIcon: { padding: SPACING.sm, borderRadius: 10 },
  texts: { flex: 1 },
  time: { alignSelf: 'flex-start' },
});
