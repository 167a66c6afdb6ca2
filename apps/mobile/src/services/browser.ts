import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

export type BrowserChoice = 'in-app' | 'external';

export interface Browser {
  openUrl: (url: string, choice: BrowserChoice) => Promise<void>;
  /** Does nothing unless the in-app browser covers the app's screens. */
  closeInAppBrowser: () => Promise<void>;
}

export function createNativeBrowser(): Browser {
  // On iOS `openBrowserAsync` is pending until the browser closes, and a second call meanwhile resolves at
  // once. On Android every call resolves at once: the browser is a separate task and covers nothing.
  let pendingCallCount = 0;

  async function openInAppBrowser(url: string): Promise<void> {
    pendingCallCount += 1;
    try {
      // Without showInRecents, Android discards a half-filled booking form when the user switches apps.
      await openBrowserAsync(url, { showInRecents: true });
    } finally {
      pendingCallCount -= 1;
    }
  }

  return {
    openUrl: async (url, choice) => {
      if (choice === 'external') await Linking.openURL(url);
      else await openInAppBrowser(url);
    },
    closeInAppBrowser: async () => {
      if (pendingCallCount > 0) await dismissBrowser();
    },
  };
}
