import type { Language } from '@festival-tables/domain';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { createI18n } from '../src/i18n/create-i18n';
import { Group } from '../src/ui/group';
import { Row } from '../src/ui/row';
import { Section } from '../src/ui/section';
import { Switch } from '../src/ui/switch';
import { Text } from '../src/ui/text';
import { SPACING } from '../src/ui/tokens';
import { useTheme } from '../src/ui/use-theme';
import { SCENARIOS } from './scenarios';
import type { Scenario, ScenarioStep } from './scenarios/scenario';

interface ScenarioPickerProps {
  onSelect: (scenario: Scenario, language: Language) => void;
}

export function ScenarioPicker({ onSelect }: ScenarioPickerProps): ReactNode {
  const { colors } = useTheme();
  const [isGerman, setIsGerman] = useState(false);
  const language = isGerman ? 'de' : 'en';
  const { t } = useMemo(() => createI18n(language), [language]);
  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.content}>
      <Text variant="title" role="heading">
        Scenarios
      </Text>
      <Group>
        <Row label="German" accessory={<Switch label="German" isOn={isGerman} onChange={setIsGerman} />} />
      </Group>
      <Section title="Reload the app to return here">
        <Group>
          {SCENARIOS.map((scenario) => (
            <Row
              key={scenario.name}
              label={scenario.name}
              description={scenario.steps && formatSteps(scenario.steps(t))}
              onPress={() => onSelect(scenario, language)}
            />
          ))}
        </Group>
      </Section>
    </ScrollView>
  );
}

function formatSteps(steps: readonly ScenarioStep[]): string | undefined {
  const texts = steps.flatMap((step) =>
    step.action === 'waitForText' ? [] : `${step.action} “${step.name}”`,
  );
  return texts.length > 0 ? `Then ${texts.join(', ')}` : undefined;
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: (initialWindowMetrics?.insets.top ?? 0) + SPACING.lg,
    paddingBottom: (initialWindowMetrics?.insets.bottom ?? 0) + SPACING.lg,
  },
});
