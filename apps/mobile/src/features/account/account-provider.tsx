import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import { useServices } from '../../services/services-context';
import { useAppStore } from '../../store/store-context';
import { type Account, createAccount } from './account';

const AccountContext = createContext<Account | null>(null);

export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const store = useAppStore();
  const [account] = useState(() => createAccount(services, store));
  useEffect(() => account.start(), [account]);
  return <AccountContext value={account}>{children}</AccountContext>;
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires an AccountProvider');
  return account;
}
