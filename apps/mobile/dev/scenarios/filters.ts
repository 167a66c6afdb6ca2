import { DAY_MS, MAX_ALERT_COUNT } from '@festival-tables/domain';
import { buildAlert, buildCriteria, TEST_NOW_MS } from '@festival-tables/domain/test/builders';
import type { TFunction } from 'i18next';

import { createFakeClock } from '../fakes/fake-clock';
import { createOfflineServices } from '../fakes/offline-services';
import type { Scenario, ScenarioStep } from './scenario';

const FILTER = buildCriteria({ dates: ['2026-09-21', '2026-09-22'], slots: ['midday'] });

function pressSaveAsAlert(t: TFunction): ScenarioStep[] {
  return [{ action: 'press', role: 'button', name: t('filters.saveAsAlert') }];
}

export const FILTERS_SCENARIOS: Scenario[] = [
  { name: 'filters-default', path: '/filters' },
  { name: 'filters-selections', path: '/filters', createServices: () => ({ seed: { filter: FILTER } }) },
  {
    name: 'filters-tents',
    path: '/filters',
    createServices: () => ({
      seed: { filter: buildCriteria({ tentIds: ['augustiner', 'braeurosl'], bookingTypes: ['instant'] }) },
    }),
    steps: () => [{ action: 'scrollTo', role: 'checkbox', name: 'Armbrustschützenzelt' }],
  },
  {
    name: 'filters-past-days',
    path: '/filters',
    createServices: () => ({
      clock: createFakeClock(TEST_NOW_MS + 5 * DAY_MS),
      seed: { filter: buildCriteria({ dates: ['2026-09-22', '2026-10-01'] }) },
    }),
  },
  {
    name: 'filters-alert-created',
    path: '/filters',
    createServices: () => ({ seed: { filter: FILTER } }),
    steps: pressSaveAsAlert,
  },
  { name: 'filters-error-empty', path: '/filters', steps: pressSaveAsAlert },
  {
    name: 'filters-error-duplicate',
    path: '/filters',
    createServices: () => ({ seed: { filter: FILTER, alerts: [buildAlert(FILTER)] } }),
    steps: pressSaveAsAlert,
  },
  {
    name: 'filters-error-limit',
    path: '/filters',
    createServices: () => ({
      seed: {
        filter: FILTER,
        alerts: Array.from({ length: MAX_ALERT_COUNT }, (_, index) =>
          buildAlert({ id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}` }),
        ),
      },
    }),
    steps: pressSaveAsAlert,
  },
  { name: 'filters-needs-connection', path: '/filters', createServices: createOfflineServices },
];
