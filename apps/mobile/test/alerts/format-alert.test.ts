import { buildAlert, buildFeed } from '@festival-tables/domain/test/builders';

import { formatAlert } from '../../src/features/alerts/format-alert';
import { createI18n } from '../../src/i18n/create-i18n';

test.each([
  [{ slots: [] }, 'Tent A · any time of day'],
  [{ slots: ['evening'] }, 'Tent A · evening'],
  [{ slots: ['evening'], name: 'Office' }, 'Office, Tent A · evening'],
])('the label of an alert with %j is its visible text', (overrides, expectedLabel) => {
  const alert = buildAlert({ tentIds: ['tent-a'], ...overrides });

  const { label } = formatAlert(alert, buildFeed().tents, 'en', createI18n('en').t);

  expect(label).toBe(expectedLabel);
});
