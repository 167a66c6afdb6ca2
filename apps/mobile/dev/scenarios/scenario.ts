import type { Language } from '@festival-tables/domain';
import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';

import type { FakeServiceOverrides } from '../fakes/create-fake-services';
import type { ScenarioStep } from './scenario-step';

export type { ScenarioStep };

/** A state of the app, for `npm run dev:app` and `npm run screenshots`. */
export interface Scenario {
  /** `<screen>-<state>`, unique among all scenarios. */
  name: string;
  path?: string;
  createServices?: () => FakeServiceOverrides;
  /** What a user does to reach the state. The screenshot run performs them; the picker lists them. */
  steps?: (t: TFunction) => ScenarioStep[];
  /** Renders in place of the app, for what lies outside it, such as a widget. */
  Preview?: ComponentType<{ language: Language }>;
}
