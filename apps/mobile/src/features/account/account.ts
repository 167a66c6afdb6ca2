import type { Observable } from '../../async/observable';
import { createRetryingTask } from '../../async/retrying-task';
import { AccountApiError } from '../../services/account-api';
import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../services/unsubscribe';
import type { AppData } from '../../store/app-data';
import { type AlertActions, createAlertActions } from './alert-actions';
import { createDeviceRegistrar } from './device-registrar';
import { createPushAccess, type PushAccess } from './push-access';
import { createSessionManager } from './session-manager';
import { syncAlerts } from './sync-alerts';

/** The anonymous user: keeps the session, the device and the alerts on the server up to date. */
export interface Account {
  alertActions: AlertActions;
  pushAccess: PushAccess;
  isDeviceRefused: Observable<boolean>;
  sendTestNotification: () => Promise<void>;
  /** Rejects, leaving the phone's data as it is, unless the server confirms. */
  deleteAccount: () => Promise<void>;
  start: () => Unsubscribe;
}

export function createAccount(services: Services, { values, alerts }: AppData): Account {
  const { accountApi, appLifecycle, connectivity, errorReporter, notifications } = services;
  const syncTask = createRetryingTask(syncAccount, (error) => {
    if (!(error instanceof AccountApiError)) errorReporter.reportError(error);
  });
  const sessionManager = createSessionManager({ services, installId: values.installId, onSessionCreated });
  const deviceRegistrar = createDeviceRegistrar(services, sessionManager);
  const pushAccess = createPushAccess(services);
  const alertActions = createAlertActions({ services, alerts, requestSync: syncTask.requestRun });

  function onSessionCreated(): void {
    values.isAccountDeleted.set(false);
    deviceRegistrar.invalidateRegistration();
    for (const { id } of alerts.get()) alerts.updateAlert(id, { serverSyncState: 'pending' });
    syncTask.requestRun();
  }

  async function syncAccount(): Promise<void> {
    const session = await sessionManager.getSession();
    const token = pushAccess.permission.get() === 'granted' ? pushAccess.token.get() : null;
    // Registering without any alert takes the token from the user of an earlier installation.
    const isSessionNeeded = alerts.get().length > 0 || (token !== null && !values.isAccountDeleted.get());
    if (!connectivity.isOnline() || (!session && !isSessionNeeded)) return;

    try {
      if (token) await deviceRegistrar.registerDevice(token);
    } finally {
      const scope = values.feedCache.get()?.feed;
      const getUndoableAlertId = alertActions.undoableAlertId.get;
      if (scope) await syncAlerts({ services, sessionManager, alerts, scope, getUndoableAlertId });
    }
  }

  function subscribeToScope(onChange: () => void): Unsubscribe {
    const serializeScope = (): string => {
      const feed = values.feedCache.get()?.feed;
      return JSON.stringify([feed?.season, feed?.tents.map((tent) => tent.id)]);
    };
    let previousScope = serializeScope();
    return values.feedCache.subscribe(() => {
      const scope = serializeScope();
      if (scope !== previousScope) onChange();
      previousScope = scope;
    });
  }

  function onLifecycleChange(): void {
    // A suspended app runs no timer, and the deleted alert would fire until the next launch.
    if (appLifecycle.isInForeground()) syncTask.requestRun();
    else alertActions.endUndoPeriod();
  }

  return {
    alertActions,
    pushAccess,
    isDeviceRefused: deviceRegistrar.isDeviceRefused,
    async sendTestNotification() {
      const token = pushAccess.token.get();
      if (!token) throw new Error('The platform has not issued a push token');
      // The server may have dropped the token as dead, which is what this test is for.
      deviceRegistrar.invalidateRegistration();
      await deviceRegistrar.registerDevice(token);
      await sessionManager.authorizeRequest(accountApi.sendTestNotification);
    },
    async deleteAccount() {
      // A sync in progress would get a 401 and upload the alerts to a new user.
      await syncTask.pause();
      try {
        await sessionManager.deleteSession();
        alertActions.endUndoPeriod();
        alerts.removeAllAlerts();
        values.isAccountDeleted.set(true);
      } finally {
        syncTask.resume();
        syncTask.requestRun();
      }
    },
    start() {
      const subscriptions = [
        pushAccess.permission.subscribe(syncTask.requestRun),
        pushAccess.token.subscribe(syncTask.requestRun),
        pushAccess.start(),
        connectivity.subscribe(syncTask.requestRun),
        appLifecycle.subscribe(onLifecycleChange),
        // A notification means that an alert has a new `lastTriggeredAt`.
        notifications.subscribeToArrivals(syncTask.requestRun),
        subscribeToScope(syncTask.requestRun),
      ];
      syncTask.resume();
      syncTask.requestRun();

      return () => {
        for (const unsubscribe of subscriptions) unsubscribe();
        void syncTask.pause();
        alertActions.endUndoPeriod();
      };
    },
  };
}
