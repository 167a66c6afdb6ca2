import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { Text } from './text';
import { MIN_TOUCH_SIZE, SPACING } from './tokens';
import { useIsLargeText } from './use-layout-scale';

interface ScreenHeaderProps {
  title: string;
  /** Adds a back button before the title. */
  onBack?: () => void;
  accessory?: ReactNode;
}

export function ScreenHeader({ title, onBack, accessory }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // At large text sizes no room is left between two controls.
  const isTitleBelow = useIsLargeText() && Boolean(onBack && accessory);
  const heading = (
    <Text variant={onBack ? 'subtitle' : 'title'} role="heading" style={styles.title}>
      {title}
    </Text>
  );
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <View style={styles.controlLine}>
        {onBack && <IconButton icon={CaretLeftIcon} label={t('common.back')} onPress={onBack} />}
        <View style={styles.center}>{!isTitleBelow && heading}</View>
        {accessory}
      </View>
      {isTitleBelow && heading}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  controlLine: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  center: { flex: 1 },
  title: { paddingLeft: SPACING.xs },
});
