import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '../services/services-context';
import { type AppStore, openAppStore } from './app-store';
import { StoreContext } from './store-context';

/** Renders `children` once the phone's data is loaded. Throws to the error boundary when it cannot be. */
export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [store, setStore] = useState<AppStore | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  useEffect(() => {
    if (store) return;
    openAppStore(services).then(setStore, (error: unknown) => setFailure({ error }));
  }, [services, store]);

  if (failure) throw failure.error;
  return store && <StoreContext value={store}>{children}</StoreContext>;
}
