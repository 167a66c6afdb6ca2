import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useIsNarrowScreen } from '../../ui/use-layout-scale';
import { useTheme } from '../../ui/use-theme';

interface FiltersButtonProps {
  activeFilterCount: number;
  onPress: () => void;
}

export function FiltersButton({ activeFilterCount, onPress }: FiltersButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLabelHidden = useIsNarrowScreen();
  const isActive = activeFilterCount > 0;
  return (
    <Touchable
      aria-label={
        isActive
          ? t('board.header.activeFilters', { filterCount: activeFilterCount })
          : t('board.header.filters')
      }
      onPress={onPress}
      style={[styles.filters, { backgroundColor: colors.headerControl }]}
    >
      <Icon source={SlidersHorizontalIcon} color="onHeader" size={20} weight="bold" />
      {!isLabelHidden && (
        <Text variant="detailStrong" color="onHeader">
          {t('board.header.filters')}
        </Text>
      )}
      {isActive && (
        <View style={[styles.badge, { backgroundColor: colors.onHeader }]}>
          <Text variant="captionStrong" color="header">
            {activeFilterCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  filters: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
  },
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
