import * as Sentry from '@sentry/react-native';

/** Sends nothing until it is enabled. No method throws. */
export interface ErrorReporter {
  setEnabled: (isEnabled: boolean) => void;
  setUserId: (userId: string | null) => void;
  reportError: (error: unknown) => void;
}

/** The native SDKs start with `Sentry.init` and stop with `Sentry.close`. Without a DSN, neither runs. */
export function createSentryErrorReporter(dsn: string | undefined): ErrorReporter {
  let isEnabled = false;
  let userId: string | null = null;
  let lastTransition = Promise.resolve();

  function applyUserId(): void {
    Sentry.setUser(userId === null ? null : { id: userId });
  }

  function startSentry(): void {
    if (!isEnabled) return;
    Sentry.init({
      dsn,
      // Breadcrumbs hold request URLs and console output. Sessions and client reports are usage data.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      beforeSend: (event) => (isEnabled ? event : null),
      // The native SDK drops a user that is set before it has started.
      onReady: applyUserId,
    });
  }

  return {
    setEnabled: (shouldEnable) => {
      if (dsn === undefined || shouldEnable === isEnabled) return;
      isEnabled = shouldEnable;
      // In sequence, because a `close` that finishes after the next `init` would stop the new native SDK.
      lastTransition = lastTransition.then(shouldEnable ? startSentry : Sentry.close).catch(console.warn);
    },
    setUserId: (nextUserId) => {
      userId = nextUserId;
      if (isEnabled) applyUserId();
    },
    reportError: (error) => {
      if (isEnabled) void lastTransition.then(() => Sentry.captureException(error));
    },
  };
}
