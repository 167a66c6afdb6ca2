import { serializeBackup } from '@festival-tables/domain';
import { TEST_NOW_MS } from '@festival-tables/domain/test/builders';

import { createFakeConnectivity } from '../fakes/fake-device-state';
import { createFakeFilePicker } from '../fakes/fake-file-picker';
import { createFakeNotifications } from '../fakes/fake-notifications';
import { buildSampleAlerts } from '../fakes/sample-alerts';
import type { Scenario } from './scenario';

const pressImport: Scenario['steps'] = (t) => [
  { action: 'press', role: 'button', name: t('settings.backup.import') },
];

const SCENARIOS: Scenario[] = [
  { name: 'settings-notifications-on' },
  {
    name: 'settings-notifications-off',
    createServices: () => ({ notifications: createFakeNotifications({ permission: 'denied' }) }),
  },
  {
    name: 'settings-notifications-not-asked',
    createServices: () => ({ notifications: createFakeNotifications({ permission: 'undetermined' }) }),
  },
  {
    name: 'settings-test-failed',
    createServices: () => ({ connectivity: createFakeConnectivity({ isOnline: false }) }),
    steps: (t) => [{ action: 'press', role: 'button', name: t('settings.notifications.sendTest') }],
  },
  {
    name: 'settings-import-result',
    createServices: () => ({
      seed: { alerts: buildSampleAlerts().slice(0, 1) },
      filePicker: createFakeFilePicker(serializeBackup(buildSampleAlerts(), TEST_NOW_MS)),
    }),
    steps: pressImport,
  },
  {
    name: 'settings-import-error',
    createServices: () => ({ filePicker: createFakeFilePicker('Shopping list') }),
    steps: pressImport,
  },
  {
    name: 'settings-delete-data',
    steps: (t) => [{ action: 'press', role: 'button', name: t('settings.privacy.deleteData') }],
  },
  { name: 'settings-about', path: '/about' },
];

export const SETTINGS_SCENARIOS: Scenario[] = SCENARIOS.map((scenario) => ({
  path: '/settings',
  ...scenario,
}));
