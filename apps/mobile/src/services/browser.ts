import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

export type BrowserChoice = 'in-app' | 'external';

export interface Browser {
  openUrl: (url: string, choice: BrowserChoice) => Promise<void>;
}

export function createNativeBrowser(): Browser {
  return {
    openUrl: async (url, choice) => {
      if (choice === 'external') await Linking.openURL(url);
      // Without showInRecents, Android discards a half-filled booking form when the user switches apps.
      else await openBrowserAsync(url, { showInRecents: true });
    },
  };
}
