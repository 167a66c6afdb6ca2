import { useObservable } from '../../async/observable';
import type { NotificationPermission } from '../../services/notifications';
import { useServices } from '../../services/services-context';
import { useAccount } from './account-provider';

interface NotificationPermissionState {
  /** Null until the platform has answered. */
  permission: NotificationPermission | null;
  /** Shows the system's prompt. Never rejects. */
  requestPermission: () => Promise<void>;
  /** Shows the prompt if the user has not answered it yet, and the system settings otherwise. */
  changePermission: () => void;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { notifications, errorReporter } = useServices();
  const { pushAccess } = useAccount();
  const permission = useObservable(pushAccess.permission);

  async function requestPermission(): Promise<void> {
    await pushAccess.requestPermission().catch(errorReporter.reportError);
  }

  function changePermission(): void {
    if (permission === 'undetermined') void requestPermission();
    else notifications.openSystemSettings().catch(errorReporter.reportError);
  }

  return { permission, requestPermission, changePermission };
}
