import type { TFunction } from 'i18next';

import type { FakeServiceOverrides } from '../fakes/create-fake-services';
import { createFakeNotifications } from '../fakes/fake-notifications';
import type { Scenario, ScenarioStep } from './scenario';

function createFirstLaunchServices(): FakeServiceOverrides {
  return {
    seed: { isOnboardingComplete: false },
    notifications: createFakeNotifications({ permission: 'undetermined' }),
  };
}

export const ONBOARDING_SCENARIOS: Scenario[] = ['board', 'alerts', 'independence', 'permission'].map(
  (panelName, panelIndex) => ({
    name: `onboarding-${panelName}`,
    createServices: createFirstLaunchServices,
    steps: (t: TFunction) =>
      Array<ScenarioStep>(panelIndex).fill({
        action: 'press',
        role: 'button',
        name: t('onboarding.continue'),
      }),
  }),
);
