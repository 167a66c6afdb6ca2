import { createObservable, type Observable } from '../../async/observable';
import { createRetryingTask } from '../../async/retrying-task';
import type { NotificationPermission, PushToken } from '../../services/notifications';
import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../services/unsubscribe';

/** Tracks what the platform grants: the notification permission and the push token. */
export interface PushAccess {
  /** Null until the platform has answered. */
  permission: Observable<NotificationPermission | null>;
  token: Observable<PushToken | null>;
  requestPermission: () => Promise<NotificationPermission>;
  start: () => Unsubscribe;
}

export function createPushAccess({
  notifications,
  appLifecycle,
  connectivity,
  errorReporter,
}: Pick<Services, 'notifications' | 'appLifecycle' | 'connectivity' | 'errorReporter'>): PushAccess {
  const permission = createObservable<NotificationPermission | null>(null);
  const token = createObservable<PushToken | null>(null);

  // Separate tasks: iOS leaves a token request unanswered for as long as it cannot reach APNs.
  const tokenTask = createRetryingTask(async () => {
    if (permission.get() !== 'granted' || token.get() || !connectivity.isOnline()) return;
    token.set(await notifications.getPushToken());
  }, errorReporter.reportError);
  const permissionTask = createRetryingTask(async () => {
    permission.set(await notifications.getPermission());
    tokenTask.requestRun();
  }, errorReporter.reportError);

  return {
    permission,
    token,
    async requestPermission() {
      const result = await notifications.requestPermission();
      permission.set(result);
      tokenTask.requestRun();
      return result;
    },
    start() {
      const subscriptions = [
        notifications.subscribeToPushToken(token.set),
        connectivity.subscribe(tokenTask.requestRun),
        // The user can change the permission in the system settings while the app is in the background.
        appLifecycle.subscribe(() => {
          if (appLifecycle.isInForeground()) permissionTask.requestRun();
        }),
      ];
      tokenTask.resume();
      permissionTask.resume();
      permissionTask.requestRun();

      return () => {
        for (const unsubscribe of subscriptions) unsubscribe();
        void tokenTask.pause();
        void permissionTask.pause();
      };
    },
  };
}
