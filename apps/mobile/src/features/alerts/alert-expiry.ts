import {
  type Criteria,
  type CriteriaScope,
  getSeasonPhase,
  restrictCriteria,
  toFestivalTime,
} from '@festival-tables/domain';

export type AlertExpiry = 'seasonOver' | 'datesPassed' | 'tentsRemoved';

/** Returns why `criteria` can no longer match any table, or null while it can. */
export function getAlertExpiry(criteria: Criteria, scope: CriteriaScope, nowMs: number): AlertExpiry | null {
  if (getSeasonPhase(scope.season, nowMs) === 'after') return 'seasonOver';

  const seasonCriteria = restrictCriteria({ ...criteria, tentIds: [] }, scope);
  if (!seasonCriteria) return 'seasonOver';

  const today = toFestivalTime(nowMs, scope.season.timeZone).date;
  const lastDate = seasonCriteria.dates.at(-1);
  if (lastDate !== undefined && lastDate < today) return 'datesPassed';

  return restrictCriteria(criteria, scope) ? null : 'tentsRemoved';
}
