import { type Alert, DAY_MS, MAX_ALERT_COUNT, toTimestamp } from '@festival-tables/domain';
import { buildCriteria, TEST_NOW_MS } from '@festival-tables/domain/test/builders';

import type { FakeServiceOverrides } from '../fakes/create-fake-services';
import { createFakeAccountApi, failOperation, type RequestInterceptor } from '../fakes/fake-account-api';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakeConnectivity } from '../fakes/fake-device-state';
import { createFakeNotifications } from '../fakes/fake-notifications';
import { createFakeStorePersistence } from '../fakes/fake-store-persistence';
import {
  buildAlerts,
  buildDistinctAlerts,
  buildSampleAlerts,
  getSampleAlertId,
} from '../fakes/sample-alerts';
import { buildSampleFeed } from '../fakes/sample-feeds';
import type { Scenario } from './scenario';

const seedAlerts = (alerts: Alert[] = buildSampleAlerts()): FakeServiceOverrides => ({ seed: { alerts } });

function interceptRequests(interceptRequest: RequestInterceptor): FakeServiceOverrides {
  return { ...seedAlerts(), accountApi: Object.assign(createFakeAccountApi(), { interceptRequest }) };
}

function failAlertUpload(alertIndex: number, status: number): FakeServiceOverrides {
  const failSave = failOperation('saveAlert', status);
  return interceptRequests((request, respond) =>
    request.alertId === getSampleAlertId(alertIndex) ? failSave(request, respond) : respond(),
  );
}

// The status appears after a second, and the screenshot run advances its clock only between steps.
const waitForPendingStatus: Scenario['steps'] = (t) => [
  { action: 'scrollTo', role: 'heading', name: t('alerts.title') },
  { action: 'waitForText', text: t('alerts.status.pending') },
];

const LIST_SCENARIOS: Omit<Scenario, 'path'>[] = [
  { name: 'alerts-empty' },
  { name: 'alerts-list', createServices: () => seedAlerts() },
  {
    name: 'alerts-long-summaries',
    createServices: () =>
      seedAlerts(
        buildAlerts([
          {
            name: 'Anniversary weekend with the whole family and the neighbours',
            tentIds: ['armbrustschuetzen', 'augustiner', 'hacker', 'marstall', 'schottenhamel'],
            dates: ['2026-09-19', '2026-09-20', '2026-09-23', '2026-09-30', '2026-10-01', '2026-10-03'],
            slots: ['midday', 'afternoon', 'evening'],
            lastTriggeredAt: toTimestamp(TEST_NOW_MS - DAY_MS),
          },
          { tentIds: ['armbrustschuetzen', 'augustiner', 'schottenhamel'] },
          { tentIds: [], slots: ['evening'] },
        ]),
      ),
  },
  {
    name: 'alerts-swipe-delete',
    createServices: () => seedAlerts(),
    steps: () => [{ action: 'drag', role: 'button', name: 'Käfer', distance: -110 }],
  },
  {
    name: 'alerts-swipe-pause',
    createServices: () => seedAlerts(),
    steps: () => [{ action: 'drag', role: 'button', name: 'Käfer', distance: 110 }],
  },
  {
    name: 'alerts-undo',
    createServices: () => seedAlerts(),
    steps: (t) => [
      { action: 'press', role: 'button', name: 'Käfer' },
      { action: 'press', role: 'button', name: t('alerts.delete') },
      { action: 'waitForText', text: t('alerts.deleted') },
    ],
  },
  {
    name: 'alerts-pending',
    createServices: () => failAlertUpload(1, 503),
    steps: waitForPendingStatus,
  },
  { name: 'alerts-failed', createServices: () => failAlertUpload(1, 400) },
  {
    name: 'alerts-notifications-off',
    createServices: () => ({
      ...seedAlerts(),
      notifications: createFakeNotifications({ permission: 'denied' }),
    }),
  },
  {
    name: 'alerts-notifications-not-asked',
    createServices: () => ({ notifications: createFakeNotifications({ permission: 'undetermined' }) }),
  },
  {
    name: 'alerts-device-refused',
    createServices: () => interceptRequests(failOperation('registerDevice', 400)),
  },
  {
    name: 'alerts-dates-passed',
    createServices: () => ({ ...seedAlerts(), clock: createFakeClock(TEST_NOW_MS + 8 * DAY_MS) }),
  },
  {
    name: 'alerts-season-over',
    createServices: () => ({ ...seedAlerts(), clock: createFakeClock(TEST_NOW_MS + 20 * DAY_MS) }),
  },
  {
    name: 'alerts-offline',
    createServices: () => ({
      connectivity: createFakeConnectivity({ isOnline: false }),
      seed: {
        feedCache: { feed: buildSampleFeed(), clockOffsetMs: 0 },
        alerts: buildSampleAlerts().map((alert, index) => ({
          ...alert,
          serverSyncState: index === 2 ? 'pending' : 'synced',
          isDeleted: index === 1,
        })),
      },
    }),
    steps: waitForPendingStatus,
  },
  {
    name: 'alerts-storage-full',
    createServices: () => ({
      storePersistence: Object.assign(
        createFakeStorePersistence({ isOnboardingComplete: true, alerts: buildSampleAlerts() }),
        { failsToSave: true },
      ),
    }),
  },
];

const NEW_ALERT_FILTER = buildCriteria({ dates: ['2026-09-21', '2026-09-22'], slots: ['midday'] });
const PREFILLED_EDITOR_PATH = '/alert-editor?prefill=filters';
const EXISTING_EDITOR_PATH = `/alert-editor?id=${getSampleAlertId(0)}`;
const pressSave: Scenario['steps'] = (t) => [
  { action: 'press', role: 'button', name: t('alerts.editor.save') },
];

const EDITOR_SCENARIOS: Scenario[] = [
  { name: 'alert-editor-new', path: '/alert-editor' },
  {
    name: 'alert-editor-prefilled',
    path: PREFILLED_EDITOR_PATH,
    createServices: () => ({ seed: { filter: NEW_ALERT_FILTER } }),
  },
  { name: 'alert-editor-existing', path: EXISTING_EDITOR_PATH, createServices: () => seedAlerts() },
  { name: 'alert-editor-validation-error', path: '/alert-editor', steps: pressSave },
  {
    name: 'alert-editor-duplicate',
    path: PREFILLED_EDITOR_PATH,
    createServices: () => ({ seed: { filter: NEW_ALERT_FILTER, alerts: buildAlerts([NEW_ALERT_FILTER]) } }),
    steps: pressSave,
  },
  {
    name: 'alert-editor-limit',
    path: PREFILLED_EDITOR_PATH,
    createServices: () => ({
      seed: { filter: NEW_ALERT_FILTER, alerts: buildDistinctAlerts(MAX_ALERT_COUNT) },
    }),
    steps: pressSave,
  },
  {
    name: 'alert-editor-discard',
    path: '/alert-editor',
    steps: (t) => [
      { action: 'type', role: 'textbox', name: t('alerts.editor.nameLabel'), text: 'Birthday' },
      { action: 'press', role: 'button', name: t('common.back') },
    ],
  },
  {
    name: 'alert-editor-earlier-season',
    path: EXISTING_EDITOR_PATH,
    createServices: () =>
      seedAlerts(buildAlerts([{ tentIds: ['hacker'], dates: ['2025-09-27', '2025-09-28'] }])),
  },
  {
    name: 'alert-editor-no-feed',
    path: '/alert-editor',
    createServices: () => ({ connectivity: createFakeConnectivity({ isOnline: false }) }),
  },
  { name: 'alert-editor-missing', path: EXISTING_EDITOR_PATH },
];

export const ALERT_SCENARIOS: Scenario[] = [
  ...LIST_SCENARIOS.map((scenario) => ({ ...scenario, path: '/alerts' })),
  ...EDITOR_SCENARIOS,
];
