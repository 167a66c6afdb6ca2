import { type Criteria, normalizeCriteria } from './criteria.ts';
import { isDateInSeason, type Season } from './season.ts';
import type { Tent } from './tent.ts';

/** The dates and tents that criteria may name. A feed is one. */
export interface CriteriaScope {
  season: Season;
  tents: readonly Pick<Tent, 'id'>[];
}

/**
 * Drops the dates and tents that are outside `scope`. Returns null when that empties a list, because an
 * empty list would select every value.
 */
export function restrictCriteria(criteria: Criteria, { season, tents }: CriteriaScope): Criteria | null {
  const dates = criteria.dates.filter((date) => isDateInSeason(date, season));
  const tentIds = criteria.tentIds.filter((tentId) => tents.some((tent) => tent.id === tentId));
  if (dates.length === 0 && criteria.dates.length > 0) return null;
  if (tentIds.length === 0 && criteria.tentIds.length > 0) return null;
  return normalizeCriteria({ ...criteria, dates, tentIds });
}
