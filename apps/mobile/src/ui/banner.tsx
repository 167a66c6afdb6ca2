import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { type ColorName, RADIUS, SPACING } from './tokens';
import { useAnnouncement } from './use-announcement';
import { useIsLargeText } from './use-layout-scale';
import { useTheme } from './use-theme';

const TONES = {
  neutral: { fill: 'neutralTint', accent: 'secondaryText' },
  action: { fill: 'actionTint', accent: 'action' },
  error: { fill: 'destructiveTint', accent: 'destructiveText' },
} satisfies Record<string, { fill: ColorName; accent: ColorName }>;

interface BannerProps {
  icon: IconSource;
  title: string;
  message?: string;
  /** An `error` is also announced to screen readers. */
  tone?: keyof typeof TONES;
  /** A `bar` spans the screen; a `card` is rounded. */
  shape?: 'card' | 'bar';
  action?: { label: string; onPress: () => void };
  /** `below` suits a long action label. */
  actionPosition?: 'end' | 'below';
}

export function Banner({
  icon,
  title,
  message,
  tone = 'neutral',
  shape = 'card',
  action,
  actionPosition = 'end',
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const isActionBelow = useIsLargeText() || actionPosition === 'below';
  const { fill, accent } = TONES[tone];
  useAnnouncement(tone === 'error' ? title : null);

  const button = action && (
    <Button {...action} variant="text" size="small" align={isActionBelow ? 'start' : 'center'} />
  );
  return (
    <View style={[styles.banner, styles[shape], { backgroundColor: colors[fill] }]}>
      <View style={isActionBelow && styles.iconBesideTitle}>
        <Icon source={icon} color={accent} size={20} />
      </View>
      <View style={styles.content}>
        <View
          accessible
          role={tone === 'error' ? 'alert' : undefined}
          style={[styles.texts, button && isActionBelow && styles.textsAboveAction]}
        >
          <Text variant="detailStrong" color={tone === 'error' ? accent : 'text'}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" color="secondaryText">
              {message}
            </Text>
          )}
        </View>
        {isActionBelow && button}
      </View>
      {!isActionBelow && button}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  card: { borderRadius: RADIUS.button, paddingHorizontal: 14 },
  bar: { paddingHorizontal: SPACING.lg + SPACING.xs },
  iconBesideTitle: { alignSelf: 'flex-start', paddingTop: SPACING.md },
  content: { flex: 1, alignItems: 'flex-start' },
  texts: { alignSelf: 'stretch', paddingVertical: 10 },
  textsAboveAction: { paddingBottom: 0 },
});
