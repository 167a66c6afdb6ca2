import { MAX_ALERT_NAME_LENGTH } from '@festival-tables/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { Section } from '../../ui/section';
import { RADIUS, SPACING } from '../../ui/tokens';
import { TEXT_STYLES } from '../../ui/typography';
import { useTheme } from '../../ui/use-theme';

export function AlertNameField({
  name,
  onChange,
}: {
  name: string;
  onChange: (name: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = TEXT_STYLES.body;
  const borderColor = isFocused ? colors.action : colors.separator;
  return (
    <Section title={t('alerts.editor.nameLabel')}>
      <TextInput
        aria-label={t('alerts.editor.nameLabel')}
        value={name}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={t('alerts.editor.namePlaceholder')}
        placeholderTextColor={colors.secondaryText}
        maxLength={MAX_ALERT_NAME_LENGTH}
        autoComplete="off"
        enterKeyHint="done"
        clearButtonMode="while-editing"
        // No line height: iOS would push a single line of text off center.
        style={[
          styles.input,
          { fontFamily, fontSize, color: colors.text, backgroundColor: colors.surface, borderColor },
        ]}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
