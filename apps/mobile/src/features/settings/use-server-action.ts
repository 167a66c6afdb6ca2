import { useState } from 'react';

import { AccountApiError } from '../../services/account-api';
import { useServices } from '../../services/services-context';
import { useShowToast } from '../../ui/toast-context';

interface ServerAction {
  status: 'idle' | 'running' | 'failed';
  startAction: () => void;
}

/** Tracks an action that needs a connection, and shows `successMessage` when it has succeeded. */
export function useServerAction(action: () => Promise<void>, successMessage: string): ServerAction {
  const { connectivity, errorReporter, haptics } = useServices();
  const showToast = useShowToast();
  const [status, setStatus] = useState<ServerAction['status']>('idle');

  async function runAction(): Promise<void> {
    setStatus('running');
    try {
      await action();
      setStatus('idle');
      haptics.playEffect('success');
      showToast({ message: successMessage });
    } catch (error) {
      if (!(error instanceof AccountApiError)) errorReporter.reportError(error);
      setStatus('failed');
    }
  }

  return {
    status,
    startAction() {
      if (connectivity.isOnline()) void runAction();
      else setStatus('failed');
    },
  };
}
