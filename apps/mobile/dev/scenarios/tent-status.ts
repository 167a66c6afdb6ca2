import { MINUTE_MS, type TentStatus } from '@festival-tables/domain';
import { TEST_NOW_MS } from '@festival-tables/domain/test/builders';

import type { FakeServiceOverrides } from '../fakes/create-fake-services';
import { createOfflineServices } from '../fakes/offline-services';
import { buildSampleFeed } from '../fakes/sample-feeds';
import { buildSampleTents } from '../fakes/sample-tents';
import type { Scenario } from './scenario';

function serveStatuses(statuses: Record<string, TentStatus>): FakeServiceOverrides {
  return { feed: { ...buildSampleFeed(), tents: buildSampleTents(TEST_NOW_MS, statuses) } };
}

export const TENT_STATUS_SCENARIOS: Scenario[] = [
  { name: 'tent-status-live', path: '/tent-status' },
  { name: 'tent-status-all-checked', path: '/tent-status', createServices: () => serveStatuses({}) },
  {
    name: 'tent-status-failures',
    path: '/tent-status',
    createServices: () =>
      serveStatuses({
        boandlkramerei: 'unrecognized',
        hofbraeu: 'unreachable',
        poschner: 'blocked',
        schuetzenlisl: 'pending',
        'zur-bratwurst': 'disabled',
      }),
  },
  {
    name: 'tent-status-offline',
    path: '/tent-status',
    createServices: () => ({
      ...createOfflineServices(),
      seed: { feedCache: { feed: buildSampleFeed(TEST_NOW_MS - 27 * MINUTE_MS), clockOffsetMs: 0 } },
    }),
  },
  { name: 'tent-status-needs-connection', path: '/tent-status', createServices: createOfflineServices },
];
