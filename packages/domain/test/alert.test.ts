import { expect, test } from 'vitest';

import { validateAlert } from '../src/index.ts';
import { buildAlert, buildCriteria } from './builders.ts';

function buildOtherAlerts(alertCount) {
  return Array.from({ length: alertCount }, (_, index) => buildAlert({ tentIds: [`tent-${index}`] }));
}

test.each([{ tentIds: ['tent-a'] }, { dates: ['2026-09-20'] }, { slots: ['evening'] }])(
  'accepts %o alone',
  (fields) => {
    expect(validateAlert(buildCriteria(fields), [])).toBeNull();
  },
);

test.each([{}, { bookingTypes: ['instant'] }])('refuses %o as empty', (fields) => {
  expect(validateAlert(buildCriteria(fields), [])).toBe('empty');
});

test('refuses the criteria of an alert with another name and order as a duplicate', () => {
  const otherAlert = buildAlert({ name: 'Team evening', tentIds: ['tent-b', 'tent-a'] });

  expect(validateAlert(buildCriteria({ tentIds: ['tent-a', 'tent-b'] }), [otherAlert])).toBe('duplicate');
});

test('accepts the 50th alert', () => {
  expect(validateAlert(buildCriteria({ slots: ['evening'] }), buildOtherAlerts(49))).toBeNull();
});

test('refuses the 51st alert', () => {
  expect(validateAlert(buildCriteria({ slots: ['evening'] }), buildOtherAlerts(50))).toBe('limit');
});
