import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from './app-root';
import type { Services } from './services/services';

export function registerApp(services: Services): void {
  // RootNavigator hides the splash screen once the fonts and the store have loaded.
  void preventAutoHideAsync();
  registerRootComponent(() => <AppRoot services={services} />);
}
