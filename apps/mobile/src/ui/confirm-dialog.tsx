import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Text } from './text';
import { RADIUS, SPACING } from './tokens';
import { useTheme } from './use-theme';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that loses data. Android's back button and a tap outside cancel. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onCancel}
    >
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden accessible={false} onPress={onCancel} style={StyleSheet.absoluteFill} />
        <ScrollView
          alwaysBounceVertical={false}
          onAccessibilityEscape={onCancel}
          style={[styles.dialog, { backgroundColor: colors.surface }]}
          contentContainerStyle={styles.content}
        >
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="secondaryText" style={styles.message}>
            {message}
          </Text>
          <Button label={confirmLabel} variant="destructive" onPress={onConfirm} />
          <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: { flexGrow: 0, width: '100%', maxWidth: 360, maxHeight: '90%', borderRadius: RADIUS.sheet },
  content: { gap: SPACING.sm, padding: SPACING.lg + SPACING.xs },
  message: { paddingBottom: SPACING.sm },
});
