import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { Screen } from './screen';
import { Text } from './text';
import { SPACING } from './tokens';
import { useCloseScreen } from './use-close-screen';
import { useIsLargeText, useIsNarrowScreen } from './use-layout-scale';

interface SheetProps {
  title: string;
  /** A control before the close button. */
  accessory?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * The root of a route presented as `formSheet`. The sheet starts below the status bar on both platforms.
 * On iOS, react-native-screens stretches a scroll view over the whole sheet if it is the sheet's direct child
 * or its first descendant. The header and the non-collapsable views of `Screen` prevent that.
 */
export function Sheet({ title, accessory, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const header = (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <Text variant={isNarrowScreen ? 'heading' : 'subtitle'} role="heading" style={styles.title}>
          {title}
        </Text>
        {!isLargeText && accessory}
        <IconButton icon={XIcon} label={t('common.close')} onPress={closeScreen} />
      </View>
      {isLargeText && accessory}
    </View>
  );
  return (
    <Screen header={header} footer={footer} statusBarStyle="light">
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  titleLine: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  title: { flex: 1, paddingLeft: SPACING.xs },
});
