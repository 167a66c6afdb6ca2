import { capitalizeText } from '@festival-tables/domain';
import { useRouter } from 'expo-router';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PicnicTableIcon } from 'phosphor-react-native/src/icons/PicnicTable';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import type { StoredAlert } from '../../store/alert-table';
import { Icon, type IconSource } from '../../ui/icon';
import { insertNoBreakSpaces } from '../../ui/no-break-spaces';
import { Switch } from '../../ui/switch';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-layout-scale';
import { AlertStatusChip } from './alert-status-chip';
import { SwipeableRow } from './swipeable-row';
import { useAlertDetails } from './use-alert-details';
import { useAlertActions } from './use-alerts';

interface AlertRowProps {
  alert: StoredAlert;
  /** The festival date, or null without a feed. */
  today: string | null;
  onDelete: (alert: StoredAlert) => void;
}

export function AlertRow({ alert, today, onDelete }: AlertRowProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const { setAlertEnabled, retryAlert } = useAlertActions();
  const { title, subtitle, label, statuses, matchCount, triggerText } = useAlertDetails(alert, today);

  const openEditor = (): void => router.navigate({ pathname: '/alert-editor', params: { id: alert.id } });
  const showMatches = (): void => router.navigate({ pathname: '/', params: { alertId: alert.id } });
  const toggleAlert = (): void => setAlertEnabled(alert.id, !alert.enabled);
  const toggleLabel = t(alert.enabled ? 'alerts.pause' : 'alerts.resume');

  function performAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'toggle') toggleAlert();
    else if (actionName === 'delete') onDelete(alert);
    else openEditor();
  }

  return (
    <SwipeableRow
      testID={`alert-swipe-${alert.id}`}
      leadingAction={{ label: toggleLabel, icon: alert.enabled ? PauseIcon : PlayIcon, onSwipe: toggleAlert }}
      onDelete={() => onDelete(alert)}
      onPress={openEditor}
    >
      <View style={[styles.row, isLargeText && styles.stackedRow]}>
        <View style={isLargeText ? styles.stackedContent : styles.content}>
          <View
            accessible
            role="button"
            aria-label={[label, ...statuses.map((status) => t(`alerts.status.${status}`))].join(', ')}
            accessibilityActions={[
              { name: 'activate' },
              { name: 'toggle', label: toggleLabel },
              { name: 'delete', label: t('alerts.delete') },
            ]}
            onAccessibilityAction={performAccessibilityAction}
          >
            <Text variant="name">{alert.name ?? insertNoBreakSpaces(title)}</Text>
            <Text variant="detail" color="secondaryText">
              {insertNoBreakSpaces(subtitle)}
            </Text>
            {statuses.length > 0 && (
              <View style={styles.line}>
                {statuses.map((status) => (
                  <AlertStatusChip key={status} status={status} />
                ))}
              </View>
            )}
          </View>
          {statuses.includes('failed') ? (
            <View style={styles.line}>
              <RowLink
                icon={ArrowClockwiseIcon}
                label={t('common.retry')}
                onPress={() => retryAlert(alert.id)}
              />
            </View>
          ) : (
            <ActivityLine matchCount={matchCount} triggerText={triggerText} onShowMatches={showMatches} />
          )}
        </View>
        <Switch label={t('alerts.switchLabel', { title })} isOn={alert.enabled} onChange={toggleAlert} />
      </View>
    </SwipeableRow>
  );
}

interface ActivityLineProps {
  matchCount: number;
  triggerText: string | null;
  onShowMatches: () => void;
}

function ActivityLine({ matchCount, triggerText, onShowMatches }: ActivityLineProps): ReactNode {
  const { t } = useTranslation();
  if (matchCount === 0 && triggerText === null) return null;

  return (
    <View style={styles.line}>
      {matchCount > 0 && (
        <RowLink
          icon={PicnicTableIcon}
          label={t('alerts.matches', { count: matchCount })}
          onPress={onShowMatches}
        />
      )}
      {triggerText !== null && (
        <Text variant="caption" color="secondaryText" style={styles.triggerText}>
          {capitalizeText(triggerText)}
        </Text>
      )}
    </View>
  );
}

function RowLink({
  icon,
  label,
  onPress,
}: {
  icon: IconSource;
  label: string;
  onPress: () => void;
}): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Icon source={icon} size={16} weight="bold" />
      <Text variant="captionStrong" color="action">
        {label}
      </Text>
    </Touchable>
  );
}

const LINK_OVERHANG = 13;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  stackedRow: { flexDirection: 'column', alignItems: 'flex-start', gap: SPACING.xs },
  content: { flex: 1 },
  stackedContent: { alignSelf: 'stretch' },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs, marginTop: 6 },
  triggerText: { flexShrink: 1, pointerEvents: 'none' },
  // A full touch target that takes the height of one line.
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginVertical: -LINK_OVERHANG,
    paddingVertical: LINK_OVERHANG,
    paddingRight: SPACING.sm,
  },
});
