import type { ReactNode } from 'react';

import { StoreProvider } from '../../store/store-provider';
import { ToastProvider } from '../../ui/toast-context';
import { AccountProvider } from '../account/account-provider';
import { CrashReporting } from '../crash-reporting/crash-reporting';
import { FeedProvider } from '../feed/feed-provider';
import { SaveFailureToast } from '../storage/save-failure-toast';

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <ToastProvider>
      <StoreProvider>
        <CrashReporting />
        <SaveFailureToast />
        <FeedProvider>
          <AccountProvider>{children}</AccountProvider>
        </FeedProvider>
      </StoreProvider>
    </ToastProvider>
  );
}
