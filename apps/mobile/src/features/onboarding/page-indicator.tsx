import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../ui/tokens';
import { useTheme } from '../../ui/use-theme';

export function PageIndicator({ pageIndex, pageCount }: { pageIndex: number; pageCount: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.progress', { step: pageIndex + 1, stepCount: pageCount })}
      style={styles.indicator}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.lozenge,
            { borderColor: colors.action },
            index === pageIndex && { backgroundColor: colors.action },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.md, paddingBottom: SPACING.lg },
  lozenge: { width: 9, height: 9, borderWidth: 1.5, transform: [{ rotate: '45deg' }] },
});
