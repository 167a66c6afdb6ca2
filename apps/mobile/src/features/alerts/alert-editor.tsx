import {
  type Alert,
  type AlertValidationError,
  areCriteriaEqual,
  countActiveFilterGroups,
  type Criteria,
  EMPTY_CRITERIA,
  type FeedSnapshot,
  restrictCriteria,
} from '@festival-tables/domain';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Screen, ScreenScrollView } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useShowToast } from '../../ui/toast-context';
import { useCloseScreen } from '../../ui/use-close-screen';
import { useNow } from '../feed/feed-provider';
import { CriteriaForm } from '../filters/criteria-form';
import { AlertEditorFooter } from './alert-editor-footer';
import { AlertNameField } from './alert-name-field';
import { OutdatedCriteriaBanner } from './outdated-criteria-banner';
import { useAlertActions } from './use-alerts';
import { useDeleteAlert } from './use-delete-alert';
import { useDiscardGuard } from './use-discard-guard';

interface AlertEditorProps {
  feed: FeedSnapshot;
  /** Undefined for a new alert. */
  alert: Alert | undefined;
  initialCriteria: Criteria;
}

export function AlertEditor({ feed, alert, initialCriteria }: AlertEditorProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const nowMs = useNow();
  const { haptics } = useServices();
  const { saveAlert } = useAlertActions();
  const deleteAlert = useDeleteAlert();

  const initialName = alert?.name ?? '';
  const [name, setName] = useState(initialName);
  const [criteria, setCriteria] = useState(initialCriteria);
  const [error, setError] = useState<AlertValidationError | null>(null);
  const guard = useDiscardGuard(name !== initialName || !areCriteriaEqual(criteria, initialCriteria));
  const returnToAlerts = (): void => guard.leaveScreen(() => router.dismissTo('/alerts'));

  function changeCriteria(nextCriteria: Criteria): void {
    setCriteria(nextCriteria);
    setError(null);
  }

  function saveDraft(): void {
    // Dates and tents of an earlier season go once the user has chosen others; alone they stay.
    const validationError = saveAlert({
      id: alert?.id,
      name,
      criteria: restrictCriteria(criteria, feed) ?? criteria,
    });
    setError(validationError);
    haptics.playEffect(validationError ? 'warning' : 'success');
    if (validationError) return;

    showToast({ message: t(alert ? 'alerts.saved' : 'filters.alertCreated') });
    returnToAlerts();
  }

  function deleteAndReturn(existingAlert: Alert): void {
    deleteAlert(existingAlert);
    returnToAlerts();
  }

  const resetButton = (
    <Button
      label={t('alerts.editor.reset')}
      variant="text"
      isDisabled={countActiveFilterGroups(criteria) === 0}
      onPress={() => changeCriteria(EMPTY_CRITERIA)}
    />
  );
  const title = t(alert ? 'alerts.editor.editTitle' : 'alerts.newAlert');
  return (
    <Screen
      header={<ScreenHeader title={title} onBack={closeScreen} accessory={resetButton} />}
      footer={
        <AlertEditorFooter
          criteria={criteria}
          error={error}
          onSave={saveDraft}
          onDelete={alert && (() => deleteAndReturn(alert))}
        />
      }
    >
      <ScreenScrollView>
        <OutdatedCriteriaBanner criteria={criteria} feed={feed} onChange={changeCriteria} />
        <AlertNameField name={name} onChange={setName} />
        <CriteriaForm
          criteria={criteria}
          onChange={changeCriteria}
          season={feed.season}
          tents={feed.tents}
          nowMs={nowMs}
        />
      </ScreenScrollView>
      <ConfirmDialog
        isVisible={guard.isAsking}
        title={t('alerts.editor.discardTitle')}
        message={t('alerts.editor.discardMessage')}
        confirmLabel={t('alerts.editor.discard')}
        cancelLabel={t('alerts.editor.keepEditing')}
        onConfirm={guard.discardChanges}
        onCancel={guard.keepEditing}
      />
    </Screen>
  );
}
