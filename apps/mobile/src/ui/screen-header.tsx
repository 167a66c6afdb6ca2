import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { Text } from './text';
import { MIN_TOUCH_SIZE, SPACING } from './tokens';

interface ScreenHeaderProps {
  title: string;
  /** Adds a back button before the title. */
  onBack?: () => void;
  accessory?: ReactNode;
}

export function ScreenHeader({ title, onBack, accessory }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      {onBack && <IconButton icon={CaretLeftIcon} label={t('common.back')} onPress={onBack} />}
      <Text variant={onBack ? 'subtitle' : 'title'} role="heading" style={styles.title}>
        {title}
      </Text>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE + 2 * SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  title: { flex: 1, paddingLeft: SPACING.xs },
});
