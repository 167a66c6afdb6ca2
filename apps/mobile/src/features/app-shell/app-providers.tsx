import type { ReactNode } from 'react';

import { StoreProvider } from '../../store/store-provider';
import { ToastProvider } from '../../ui/toast-context';
import { AccountProvider } from '../account/account-provider';
import { FeedProvider } from '../feed/feed-provider';

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <ToastProvider>
      <StoreProvider>
        <FeedProvider>
          <AccountProvider>{children}</AccountProvider>
        </FeedProvider>
      </StoreProvider>
    </ToastProvider>
  );
}
