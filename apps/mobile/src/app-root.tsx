/// <reference types="expo/types/metro-require" />
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesProvider } from './features/app-shell/services-provider';
import type { Services } from './services/services';

interface AppRootProps {
  services: Services;
  /** Defaults to the link that launched the app. */
  initialUrl?: string;
}

export function AppRoot({ services, initialUrl }: AppRootProps): ReactNode {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={require.context('./app')} location={initialUrl} />
    </ServicesProvider>
  );
}
