import { createContext, use } from 'react';

import { useObservable } from '../async/observable';
import type { StoredValues } from './app-data';
import type { AppStore } from './app-store';

export const StoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error('useAppStore requires a StoreProvider');
  return store;
}

/** Like `useState`, for a value that is shared by all screens and outlives the process. */
export function useStoredValue<Name extends keyof StoredValues>(
  name: Name,
): [StoredValues[Name], (value: StoredValues[Name]) => void] {
  const storedValue = useAppStore().values[name];
  return [useObservable(storedValue), storedValue.set];
}
