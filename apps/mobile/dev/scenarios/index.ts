import { ALERT_SCENARIOS } from './alerts';
import { BOARD_SCENARIOS } from './board';
import { FILTERS_SCENARIOS } from './filters';
import { LISTING_DETAIL_SCENARIOS } from './listing-detail';
import { ONBOARDING_SCENARIOS } from './onboarding';
import type { Scenario } from './scenario';
import { SETTINGS_SCENARIOS } from './settings';
import { TENT_STATUS_SCENARIOS } from './tent-status';
import { WIDGET_SCENARIOS } from './widget';

export const SCENARIOS: Scenario[] = [
  ...ALERT_SCENARIOS,
  ...BOARD_SCENARIOS,
  ...FILTERS_SCENARIOS,
  ...LISTING_DETAIL_SCENARIOS,
  ...ONBOARDING_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...TENT_STATUS_SCENARIOS,
  ...WIDGET_SCENARIOS,
  { name: 'unknown-link', path: '/no-such-page' },
];
