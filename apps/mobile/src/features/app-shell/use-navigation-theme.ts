import { DefaultTheme, type Theme } from 'expo-router';

import { useTheme } from '../../ui/use-theme';

export function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.action,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.separator,
      notification: colors.destructive,
    },
  };
}
