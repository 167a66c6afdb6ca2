import { type Criteria, type CriteriaScope, restrictCriteria } from '@festival-tables/domain';

export type AlertExpiry = 'seasonOver' | 'datesPassed' | 'tentsRemoved';

/** Returns why `criteria` can no longer match any table, or null while it can. `today` is a festival date. */
export function getAlertExpiry(criteria: Criteria, scope: CriteriaScope, today: string): AlertExpiry | null {
  const seasonCriteria = restrictCriteria({ ...criteria, tentIds: [] }, scope);
  if (!seasonCriteria || scope.season.endDate < today) return 'seasonOver';

  const lastDate = seasonCriteria.dates.at(-1);
  if (lastDate !== undefined && lastDate < today) return 'datesPassed';

  return restrictCriteria(criteria, scope) ? null : 'tentsRemoved';
}
