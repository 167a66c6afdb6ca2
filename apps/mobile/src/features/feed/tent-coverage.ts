import type { FeedTent } from '@festival-tables/domain';

/** The numbers of "17 of 19 tents checked". */
export function getTentCoverage(tents: readonly FeedTent[]): { checkedCount: number; tentCount: number } {
  const activeTents = tents.filter((tent) => tent.active);
  return {
    checkedCount: activeTents.filter((tent) => tent.status === 'ok').length,
    tentCount: activeTents.length,
  };
}
