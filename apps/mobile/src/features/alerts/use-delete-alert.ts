import { type Alert, SECOND_MS } from '@festival-tables/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/services-context';
import { useShowToast } from '../../ui/toast-context';
import { useAlertActions } from './use-alerts';

const UNDO_PERIOD_MS = 5 * SECOND_MS;
const SCREEN_READER_UNDO_PERIOD_MS = 20 * SECOND_MS;

/** Returns a function that deletes an alert and offers to undo that. */
export function useDeleteAlert(): (alert: Alert) => void {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { deleteAlert, restoreAlert } = useAlertActions();
  const showToast = useShowToast();
  const undoPeriodMs = useIsScreenReaderEnabled() ? SCREEN_READER_UNDO_PERIOD_MS : UNDO_PERIOD_MS;

  return (alert) => {
    deleteAlert(alert.id, undoPeriodMs);
    haptics.playEffect('warning');
    showToast({
      message: t('alerts.deleted'),
      action: { label: t('alerts.undo'), onPress: () => restoreAlert(alert) },
      durationMs: undoPeriodMs,
    });
  };
}

function useIsScreenReaderEnabled(): boolean {
  const { screenReader, errorReporter } = useServices();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    screenReader.isEnabled().then(setIsEnabled, errorReporter.reportError);
    return screenReader.subscribe(setIsEnabled);
  }, [screenReader, errorReporter]);
  return isEnabled;
}
