import { type Language, languageSchema } from '@festival-tables/domain';
import { useFonts } from 'expo-font';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { AppRoot } from '../src/app-root';
import { createI18n } from '../src/i18n/create-i18n';
import { FONT_SOURCES } from '../src/ui/typography';
import { createFakeServices } from './fakes/create-fake-services';
import { ScenarioPicker } from './scenario-picker';
import { SCENARIOS } from './scenarios';
import type { Scenario } from './scenarios/scenario';

interface Selection {
  scenario: Scenario;
  language: Language;
}

/** The app on fake services. A reload returns to the picker. */
export function ScenarioApp(): ReactNode {
  const [areFontsLoaded] = useFonts(FONT_SOURCES);
  const [selection, setSelection] = useState(readSelectionFromUrl);

  useEffect(() => {
    // `npm run screenshots` calls it in the page.
    Object.assign(globalThis, { describeScenarios });
  }, []);

  if (!areFontsLoaded) return null;
  if (selection) return <RunningScenario {...selection} />;
  return <ScenarioPicker onSelect={(scenario, language) => setSelection({ scenario, language })} />;
}

function RunningScenario({ scenario, language }: Selection): ReactNode {
  const [services] = useState(() =>
    createFakeServices({ getLanguage: () => language, ...scenario.createServices?.() }),
  );
  if (scenario.Preview) return <scenario.Preview language={language} />;
  return <AppRoot services={services} initialUrl={scenario.path ?? '/'} />;
}

function readSelectionFromUrl(): Selection | null {
  if (Platform.OS !== 'web') return null;
  const parameters = new URLSearchParams(window.location.search);
  const scenario = SCENARIOS.find(({ name }) => name === parameters.get('scenario'));
  const language = languageSchema.catch('en').parse(parameters.get('language'));
  return scenario ? { scenario, language } : null;
}

function describeScenarios(language: Language): object[] {
  const { t } = createI18n(language);
  return SCENARIOS.map(({ name, steps }) => ({ name, steps: steps?.(t) ?? [] }));
}
