import { useIsFocused } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { StatusBar } from 'expo-status-bar';
import { createContext, type ReactNode, type Ref, use } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastOutlet } from './toast-outlet';
import { SPACING } from './tokens';
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext } from './use-layout-scale';
import { useTheme } from './use-theme';

/** The part of the bottom safe area that neither a footer nor the tab bar covers. */
const ContentInsetContext = createContext(0);

interface ScreenProps {
  /** Stays above the content and applies the top safe area itself. */
  header?: ReactNode;
  /** Stays below the content, above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** `light` for a screen that starts with the blue header. */
  statusBarStyle?: 'auto' | 'light';
  children: ReactNode;
}

/** The root of every screen: background, status bar style, keyboard avoidance, footer and toasts. */
export function Screen({ header, footer, statusBarStyle = 'auto', children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const contentInset = footer ? 0 : bottomInset;
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms need the padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      collapsable={false}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {isFocused && <StatusBar style={statusBarStyle} />}
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{header}</MaxFontScaleContext>
      <View collapsable={false} style={styles.fill}>
        <ContentInsetContext value={contentInset}>{children}</ContentInsetContext>
        <ToastOutlet bottomInset={contentInset} />
      </View>
      {footer && (
        <View
          style={[
            styles.footer,
            {
              paddingBottom: Math.max(bottomInset, SPACING.md),
              backgroundColor: colors.surface,
              borderTopColor: colors.separator,
            },
          ]}
        >
          <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{footer}</MaxFontScaleContext>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

interface ScreenScrollViewProps {
  /** Scrolls with the content and spans the screen's full width. */
  header?: ReactNode;
  ref?: Ref<ScrollViewInstance>;
  children: ReactNode;
}

/** The scrolling content of a `Screen`, with the standard margins and a gap between sections. */
export function ScreenScrollView({ header, ref, children }: ScreenScrollViewProps): ReactNode {
  const contentInset = use(ContentInsetContext);
  return (
    <ScrollView
      ref={ref}
      // An Android sheet passes a drag to its content only when the content scrolls as a nested view.
      nestedScrollEnabled
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      {header}
      <View style={[styles.sections, { paddingBottom: contentInset + SPACING.xl }]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, borderTopWidth: 1 },
  scrollContent: { flexGrow: 1 },
  sections: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg },
});
