import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Illustration, type IllustrationName } from './illustrations/illustration';
import { Text } from './text';
import { SPACING } from './tokens';

const SHORT_SCREEN_HEIGHT = 700;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Centers itself in the free space. It does not scroll, so it belongs in a scroll view. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <View style={[styles.container, !isShortScreen && styles.raised]}>
      <Illustration name={illustration} height={isShortScreen ? 96 : 176} />
      <View style={styles.texts}>
        <Text variant={isShortScreen ? 'heading' : 'subtitle'} role="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant={isShortScreen ? 'detail' : 'body'} color="secondaryText" align="center">
            {message}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  raised: { paddingBottom: 2 * SPACING.xxl },
  texts: { alignSelf: 'stretch', gap: SPACING.sm },
  actions: { alignSelf: 'stretch', gap: SPACING.xs, paddingTop: SPACING.xs },
});
