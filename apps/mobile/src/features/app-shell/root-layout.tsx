import { useFonts } from 'expo-font';
import { ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_SOURCES } from '../../ui/typography';
import { AppProviders } from './app-providers';
import { RootNavigator } from './root-navigator';
import { useNavigationTheme } from './use-navigation-theme';

export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const navigationTheme = useNavigationTheme();
  // After a font error the app runs on the system font.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider value={navigationTheme}>
          <AppProviders>
            <RootNavigator />
          </AppProviders>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
