import { useMemo } from 'react';

import { useObservable } from '../../async/observable';
import type { StoredAlert } from '../../store/alert-table';
import { useAppStore } from '../../store/store-context';
import { useAccount } from '../account/account-provider';
import { type AlertActions, listLiveAlerts } from '../account/alert-actions';

/** Lists the user's alerts, newest first. */
export function useAlerts(): StoredAlert[] {
  const alerts = useObservable(useAppStore().alerts);
  return useMemo(() => listLiveAlerts(alerts), [alerts]);
}

export function useAlertActions(): AlertActions {
  return useAccount().alertActions;
}
