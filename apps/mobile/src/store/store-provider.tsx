import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '../services/services-context';
import { type AppStore, NewerSchemaError, openAppStore } from './app-store';
import { StoreContext } from './store-context';

type LoadState =
  | { status: 'loading' }
  | { status: 'loaded'; store: AppStore }
  | { status: 'failed'; isSchemaNewer: boolean };

/** Renders `children` once the phone's data is loaded. */
export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [state, setState] = useState<LoadState>({ status: 'loading' });

  useEffect(() => {
    if (state.status === 'loaded') return state.store.close;
    if (state.status === 'failed') return;
    openAppStore(services).then(
      (store) => setState({ status: 'loaded', store }),
      (error: unknown) => setState({ status: 'failed', isSchemaNewer: error instanceof NewerSchemaError }),
    );
  }, [services, state]);

  if (state.status !== 'loaded') return null;
  return <StoreContext value={state.store}>{children}</StoreContext>;
}
