import {
  type AlertValidationError,
  type Criteria,
  formatCriteria,
  hasAlertCriteria,
  matchesCriteria,
} from '@festival-tables/domain';
import { PicnicTableIcon } from 'phosphor-react-native/src/icons/PicnicTable';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../i18n/use-language';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { insertNoBreakSpaces } from '../../ui/no-break-spaces';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/use-layout-scale';
import { useFeed } from '../feed/feed-provider';
import { AlertErrorBanner } from '../filters/alert-error-banner';

interface AlertEditorFooterProps {
  criteria: Criteria;
  error: AlertValidationError | null;
  onSave: () => void;
  /** Undefined for a new alert. */
  onDelete: (() => void) | undefined;
}

export function AlertEditorFooter({ criteria, error, onSave, onDelete }: AlertEditorFooterProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <>
      {error ? <AlertErrorBanner error={error} /> : <CriteriaSummary criteria={criteria} />}
      <View style={styles.buttons}>
        {onDelete && (
          <Button
            label={t('alerts.delete')}
            variant="destructiveText"
            icon={isLargeText ? undefined : TrashIcon}
            onPress={onDelete}
            style={styles.deleteButton}
          />
        )}
        <Button label={t('alerts.editor.save')} onPress={onSave} style={styles.saveButton} />
      </View>
    </>
  );
}

/** Repeats the selection, most of which is scrolled out of view, and counts the tables that match it. */
function CriteriaSummary({ criteria }: { criteria: Criteria }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const { feed, openListings } = useFeed();
  if (!hasAlertCriteria(criteria)) {
    return (
      <Text variant="detail" color="secondaryText" align="center">
        {t('alerts.editor.hint')}
      </Text>
    );
  }

  const count = openListings.filter((listing) => matchesCriteria(listing, criteria)).length;
  const color = count > 0 ? 'action' : 'secondaryText';
  return (
    <View accessible style={styles.summary}>
      {!isLargeText && (
        <Text variant="caption" color="secondaryText" align="center" numberOfLines={2}>
          {insertNoBreakSpaces(formatCriteria(criteria, feed?.tents ?? [], language))}
        </Text>
      )}
      <View style={styles.matchCount}>
        <Icon source={PicnicTableIcon} color={color} size={18} weight="bold" />
        <Text variant="detailStrong" color={color} style={styles.matchText}>
          {count > 0 ? t('alerts.editor.matches', { count }) : t('alerts.editor.noMatches')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  deleteButton: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  saveButton: { flexGrow: 3 },
  summary: { gap: 2 },
  matchCount: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  matchText: { flexShrink: 1 },
});
