import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppRoot } from './app-root';
import type { Services } from './services/services';

/** `overlay` is rendered above the app. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  // RootNavigator hides the splash screen once the fonts and the store have loaded.
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <>
      <AppRoot services={services} />
      {overlay}
    </>
  ));
}
