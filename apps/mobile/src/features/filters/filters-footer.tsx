import { type AlertValidationError, joinTextParts } from '@festival-tables/domain';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { SPACING } from '../../ui/tokens';
import { useIsLargeText, useIsNarrowScreen, useScaledWidth } from '../../ui/use-layout-scale';
import { AlertErrorBanner } from './alert-error-banner';

/** Below this screen width, "Anwenden · 700 Tische" does not fit beside the other button. */
const MIN_WIDTH_FOR_UNIT = 390;

interface FiltersFooterProps {
  matchCount: number;
  error: AlertValidationError | null;
  onSaveAsAlert: () => void;
  onApply: () => void;
}

export function FiltersFooter({ matchCount, error, onSaveAsAlert, onApply }: FiltersFooterProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const hasRoomForUnit = useScaledWidth() >= MIN_WIDTH_FOR_UNIT;
  const countText = hasRoomForUnit ? t('filters.tableCount', { count: matchCount }) : `${matchCount}`;
  return (
    <>
      {error && <AlertErrorBanner error={error} />}
      <View style={[styles.buttons, !isLargeText && styles.horizontal]}>
        <Button
          label={t('filters.saveAsAlert')}
          variant="secondary"
          icon={isNarrowScreen ? undefined : BellIcon}
          onPress={onSaveAsAlert}
        />
        <Button
          label={joinTextParts([t('filters.apply'), countText])}
          onPress={onApply}
          style={!isLargeText && styles.applyButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  horizontal: { flexDirection: 'row' },
  // Takes the remaining width, so that neither button moves when the count changes.
  applyButton: { flex: 1, paddingHorizontal: SPACING.xs },
});
