import { randomUUID } from 'expo-crypto';

import { createNativeAppLifecycle } from '../../src/services/app-lifecycle';
import type { Connectivity } from '../../src/services/connectivity';
import type { PickedFile } from '../../src/services/file-picker';
import { createHttpAccountApi } from '../../src/services/http-account-api';
import { createHttpFeedSource } from '../../src/services/http-feed-source';
import { getDeviceLanguage } from '../../src/services/language';
import type { SecureStorage } from '../../src/services/secure-storage';
import type { Services } from '../../src/services/services';
import type { StorePersistence } from '../../src/services/store-persistence';
import { createFakeScreenReader } from '../fakes/fake-screen-reader';

/** The real HTTP services, and browser stand-ins for what only a phone has. */
export function createPreviewServices(apiUrl: string): Omit<Services, 'notifications'> {
  return {
    accountApi: createHttpAccountApi(apiUrl),
    appLifecycle: createNativeAppLifecycle(),
    browser: {
      openUrl: (url) => runAsync(() => window.open(url, '_blank', 'noopener')),
      closeInAppBrowser: () => Promise.resolve(),
    },
    clock: { now: () => Date.now() },
    connectivity: createBrowserConnectivity(),
    errorReporter: {
      setEnabled: ignoreCall,
      setUserId: ignoreCall,
      reportError: (error) => console.warn(error),
    },
    feedSource: createHttpFeedSource(apiUrl),
    filePicker: { pickFile: uploadFile },
    haptics: { playEffect: ignoreCall },
    homeWidget: { writeCache: () => Promise.resolve() },
    screenReader: createFakeScreenReader(),
    secureStorage: createLocalSecureStorage(),
    sharing: { shareText: (text) => navigator.clipboard.writeText(text), shareJsonFile: downloadJsonFile },
    storePersistence: createLocalStorePersistence(),
    createUuid: randomUUID,
    getLanguage: getDeviceLanguage,
  };
}

function runAsync(callback: () => void): Promise<void> {
  callback();
  return Promise.resolve();
}

function ignoreCall(): undefined {
  return undefined;
}

function createBrowserConnectivity(): Connectivity {
  return {
    isOnline: () => navigator.onLine,
    subscribe: (onChange) => {
      const abortController = new AbortController();
      window.addEventListener('online', () => onChange(), { signal: abortController.signal });
      window.addEventListener('offline', () => onChange(), { signal: abortController.signal });
      return () => abortController.abort();
    },
  };
}

function createLocalSecureStorage(): SecureStorage {
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(key)),
    setItem: (key, value) => runAsync(() => localStorage.setItem(key, value)),
    deleteItem: (key) => runAsync(() => localStorage.removeItem(key)),
  };
}

function createLocalStorePersistence(): StorePersistence {
  return {
    createPersister: (name, store) =>
      Promise.resolve({
        load: () => {
          const json = localStorage.getItem(name);
          if (json !== null) store.setJson(json);
          return Promise.resolve();
        },
        save: () => runAsync(() => localStorage.setItem(name, store.getJson())),
      }),
  };
}

async function uploadFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });

  const file = input.files?.[0];
  if (!file) return null;
  return { byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

function downloadJsonFile(fileName: string, content: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:application/json;charset=utf-8,${encodeURIComponent(content)}`;
  link.download = fileName;
  link.click();
  return Promise.resolve();
}
