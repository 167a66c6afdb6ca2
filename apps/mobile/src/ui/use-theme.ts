import { useColorScheme } from 'react-native';

import { COLORS, type Colors } from './tokens';

interface Theme {
  colors: Colors;
  isDark: boolean;
}

export function useTheme(): Theme {
  const isDark = useColorScheme() === 'dark';
  return { colors: isDark ? COLORS.dark : COLORS.light, isDark };
}
