import type { FeedTent, TentStatus } from '@festival-tables/domain';
import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { PauseCircleIcon } from 'phosphor-react-native/src/icons/PauseCircle';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-layout-scale';

const STATUS_ICONS: Record<TentStatus, IconSource> = {
  ok: CheckCircleIcon,
  pending: ClockIcon,
  unreachable: WarningCircleIcon,
  blocked: LockSimpleIcon,
  unrecognized: QuestionIcon,
  disabled: PauseCircleIcon,
};

interface TentStatusRowProps {
  tent: FeedTent;
  statusText: string;
  freeCount: number;
  onPress: () => void;
}

export function TentStatusRow({ tent, statusText, freeCount, onPress }: TentStatusRowProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const countText = freeCount > 0 ? t('tentStatus.freeCount', { count: freeCount }) : null;
  const count = countText !== null && <Text variant="name">{countText}</Text>;
  return (
    <Touchable
      role="link"
      aria-label={[tent.name, statusText, countText].filter(Boolean).join(', ')}
      accessibilityHint={t('tentStatus.openHint')}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="name">{tent.name}</Text>
        <View style={styles.status}>
          <View style={styles.statusIcon}>
            <Icon source={STATUS_ICONS[tent.status]} color="secondaryText" size={16} />
          </View>
          <Text variant="detail" color="secondaryText" style={styles.statusText}>
            {statusText}
          </Text>
        </View>
        {isLargeText && count}
      </View>
      {!isLargeText && count}
      <Icon source={ArrowSquareOutIcon} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14, paddingVertical: 11 },
  texts: { flex: 1 },
  status: { flexDirection: 'row', gap: SPACING.xs },
  statusIcon: { paddingTop: 3 },
  statusText: { flex: 1 },
});
