import NetInfo from '@react-native-community/netinfo';

import { createObservable } from '../async/observable';
import type { AppLifecycle } from './app-lifecycle';
import type { Unsubscribe } from './unsubscribe';

export interface Connectivity {
  /** True until the phone is known to be offline. */
  isOnline: () => boolean;
  subscribe: (onChange: () => void) => Unsubscribe;
}

export function createNativeConnectivity(apiUrl: string, appLifecycle: AppLifecycle): Connectivity {
  // Android reports reachability itself. On iOS netinfo probes a URL, by default one of Google's.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    // Any response proves a connection: a 502 means that the server is down, not that the phone is offline.
    reachabilityTest: () => Promise.resolve(true),
  });

  const isOnline = createObservable(true);
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    isOnline.set(isConnected !== false && isInternetReachable !== false);
  });
  // iOS sends no network events to a suspended app.
  appLifecycle.subscribe(() => {
    if (appLifecycle.isInForeground()) void NetInfo.refresh();
  });

  return { isOnline: isOnline.get, subscribe: isOnline.subscribe };
}
