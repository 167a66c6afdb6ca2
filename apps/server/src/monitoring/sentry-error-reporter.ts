import {
  defaultStackParser,
  linkedErrorsIntegration,
  makeNodeTransport,
  NodeClient,
  Scope,
} from '@sentry/node';

import type { ErrorReporter } from './error-reporter.ts';

const FLUSH_TIMEOUT_MS = 2000;

interface SentryErrorReporter extends ErrorReporter {
  /** Sends the reports that are still queued. */
  close: () => Promise<void>;
}

/** Reports an error's type, message, stack, causes and tags. Without `dsn` it sends nothing. */
export function createSentryErrorReporter(dsn: string | undefined): SentryErrorReporter {
  // `Sentry.init` would instrument the process globally and attach requests and breadcrumbs to each report.
  const client = new NodeClient({
    dsn,
    transport: makeNodeTransport,
    stackParser: defaultStackParser,
    integrations: [linkedErrorsIntegration()],
    dataCollection: {
      userInfo: false,
      cookies: false,
      httpHeaders: false,
      httpBodies: [],
      urlQueryParams: false,
      databaseQueryData: false,
      hostName: false,
      stackFrameVariables: false,
    },
  });
  const scope = new Scope();
  scope.setClient(client);
  client.init();

  return {
    reportError(error, tags) {
      scope.captureException(error, { captureContext: { tags } });
    },
    async close() {
      await client.close(FLUSH_TIMEOUT_MS);
    },
  };
}
