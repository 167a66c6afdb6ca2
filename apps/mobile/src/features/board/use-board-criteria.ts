import { type Alert, type Criteria, EMPTY_CRITERIA } from '@festival-tables/domain';
import { useLocalSearchParams, useRouter } from 'expo-router';

import { useStoredValue } from '../../store/store-context';
import { useAlerts } from '../alerts/use-alerts';

export interface BoardCriteria {
  criteria: Criteria;
  /** The alert whose criteria stand in for the user's filter, which stays as it is. */
  alert: Alert | undefined;
  leaveAlert: () => void;
  resetFilter: () => void;
}

/** The route's `alertId` parameter selects an alert's matches. The id of a deleted alert is ignored. */
export function useBoardCriteria(): BoardCriteria {
  const router = useRouter();
  const { alertId } = useLocalSearchParams();
  const [filter, setFilter] = useStoredValue('filter');
  const alert = useAlerts().find(({ id }) => id === alertId);
  return {
    criteria: alert ?? filter,
    alert,
    leaveAlert: () => router.setParams({ alertId: undefined }),
    resetFilter: () => setFilter(EMPTY_CRITERIA),
  };
}
