import {
  type AlertValidationError,
  type Criteria,
  hasAlertCriteria,
  matchesCriteria,
} from '@festival-tables/domain';
import { PicnicTableIcon } from 'phosphor-react-native/src/icons/PicnicTable';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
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
      {error ? <AlertErrorBanner error={error} /> : <MatchCount criteria={criteria} />}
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

function MatchCount({ criteria }: { criteria: Criteria }): ReactNode {
  const { t } = useTranslation();
  const { openListings } = useFeed();
  const hasCriteria = hasAlertCriteria(criteria);
  const count = openListings.filter((listing) => matchesCriteria(listing, criteria)).length;

  if (!hasCriteria || count === 0) {
    return (
      <Text variant="detail" color="secondaryText" align="center">
        {t(hasCriteria ? 'alerts.editor.noMatches' : 'alerts.editor.hint')}
      </Text>
    );
  }
  return (
    <View style={styles.matchCount}>
      <Icon source={PicnicTableIcon} size={18} weight="bold" />
      <Text variant="detailStrong" color="action" style={styles.matchText}>
        {t('alerts.editor.matches', { count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  deleteButton: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  saveButton: { flexGrow: 3 },
  matchCount: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  matchText: { flexShrink: 1 },
});
