import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { useStoredValue } from '../../store/store-context';
import { RADIUS } from '../../ui/tokens';
import { OnboardingScreen } from '../onboarding/onboarding-screen';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  sheetAllowedDetents: [1],
  sheetGrabberVisible: true,
  sheetCornerRadius: RADIUS.sheet,
};

export function RootNavigator(): ReactNode {
  const [isOnboardingComplete, setOnboardingComplete] = useStoredValue('isOnboardingComplete');
  useEffect(() => hideSplashScreen(), []);

  // Onboarding replaces the navigator instead of being a route, so the router keeps a deep link's URL.
  if (!isOnboardingComplete) return <OnboardingScreen onComplete={() => setOnboardingComplete(true)} />;

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="filters" options={SHEET_OPTIONS} />
      <Stack.Screen name="tent-status" options={SHEET_OPTIONS} />
    </Stack>
  );
}
