import type { Tent } from '@festival-tables/domain';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Group } from '../../ui/group';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { toggleValue } from './toggle-value';

interface TentListProps {
  tents: readonly Tent[];
  selectedIds: readonly string[];
  onChange: (tentIds: string[]) => void;
}

export function TentList({ tents, selectedIds, onChange }: TentListProps): ReactNode {
  const { t } = useTranslation();
  const listedTents = tents
    .filter((tent) => tent.active || selectedIds.includes(tent.id))
    .sort((left, right) => left.sortOrder - right.sortOrder);
  return (
    <Group>
      <TentOption
        label={t('filters.allTents')}
        isSelected={selectedIds.length === 0}
        onPress={() => onChange([])}
      />
      {listedTents.map((tent) => (
        <TentOption
          key={tent.id}
          label={tent.name}
          isSelected={selectedIds.includes(tent.id)}
          onPress={() => onChange(toggleValue(selectedIds, tent.id))}
        />
      ))}
    </Group>
  );
}

interface TentOptionProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function TentOption({ label, isSelected, onPress }: TentOptionProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      feedback="highlight"
      onPress={onPress}
      style={styles.option}
    >
      <Text variant="name" style={styles.label}>
        {label}
      </Text>
      {isSelected ? (
        <Icon source={CheckCircleIcon} weight="fill" size={24} />
      ) : (
        <Icon source={CircleIcon} color="secondaryText" size={24} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14, paddingVertical: 13 },
  label: { flex: 1 },
});
