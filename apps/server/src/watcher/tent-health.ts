import type { TentStatus } from '@festival-tables/domain';

import type { PortalFailure } from '../portals/portal-error.ts';

const FAILURE_LIMIT = 3;

const FAILURE_STATUSES: Record<PortalFailure, TentStatus> = {
  blocked: 'blocked',
  'rate-limited': 'unreachable',
  unreachable: 'unreachable',
  unrecognized: 'unrecognized',
};

/** Index and details are judged apart: a readable index says nothing about the tables behind it. */
export interface TentHealth {
  indexStatus: TentStatus;
  consecutiveIndexFailureCount: number;
  detailsStatus: TentStatus;
  /** The entry id of each failed details read since the last successful one. */
  failedEntryIds: string[];
}

export function createTentHealth(status: TentStatus): TentHealth {
  return { indexStatus: status, consecutiveIndexFailureCount: 0, detailsStatus: status, failedEntryIds: [] };
}

export function getTentStatus({ indexStatus, detailsStatus }: TentHealth): TentStatus {
  return indexStatus === 'ok' || detailsStatus === 'blocked' ? detailsStatus : indexStatus;
}

export function isOutageStatus(status: TentStatus): boolean {
  return Object.values(FAILURE_STATUSES).includes(status);
}

export function recordIndexSuccess(health: TentHealth, entryCount: number): TentHealth {
  if (entryCount === 0) return createTentHealth('ok');
  return { ...health, indexStatus: 'ok', consecutiveIndexFailureCount: 0 };
}

export function recordIndexFailure(health: TentHealth, failure: PortalFailure): TentHealth {
  const failureCount = health.consecutiveIndexFailureCount + 1;
  const isOutage = failure === 'blocked' || failureCount >= FAILURE_LIMIT;
  return {
    ...health,
    indexStatus: isOutage ? FAILURE_STATUSES[failure] : health.indexStatus,
    consecutiveIndexFailureCount: failureCount,
  };
}

export function recordDetailsSuccess(health: TentHealth): TentHealth {
  return { ...health, detailsStatus: 'ok', failedEntryIds: [] };
}

export function recordDetailsFailure(
  health: TentHealth,
  failure: PortalFailure,
  entryId: string,
  entryCount: number,
): TentHealth {
  const failedEntryIds = [...health.failedEntryIds, entryId];
  // One broken entry is not an outage, unless the index has too few entries for three different ones to fail.
  const haveEnoughEntriesFailed = new Set(failedEntryIds).size >= Math.min(FAILURE_LIMIT, entryCount);
  const isOutage =
    failure === 'blocked' || (failedEntryIds.length >= FAILURE_LIMIT && haveEnoughEntriesFailed);
  return {
    ...health,
    detailsStatus: isOutage ? FAILURE_STATUSES[failure] : health.detailsStatus,
    failedEntryIds,
  };
}
