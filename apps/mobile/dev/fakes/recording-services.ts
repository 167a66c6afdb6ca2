import type { FeedSummary } from '@festival-tables/domain';

import type { Browser, BrowserChoice } from '../../src/services/browser';
import type { ErrorReporter } from '../../src/services/error-reporter';
import type { HapticEffect, Haptics } from '../../src/services/haptics';
import type { HomeWidget } from '../../src/services/home-widget';
import type { Sharing } from '../../src/services/sharing';

/** Fakes of the services that the app only sends to. Each records its calls. */
export interface RecordingServices {
  browser: Browser & { isInAppBrowserOpen: boolean; openedUrls: { url: string; choice: BrowserChoice }[] };
  errorReporter: ErrorReporter & { isEnabled: boolean; userId: string | null; reportedErrors: unknown[] };
  haptics: Haptics & { playedEffects: HapticEffect[] };
  homeWidget: HomeWidget & { summaries: FeedSummary[] };
  sharing: Sharing & { sharedTexts: string[]; sharedFiles: { fileName: string; content: string }[] };
}

export function createRecordingServices(): RecordingServices {
  const services: RecordingServices = {
    browser: {
      openedUrls: [],
      isInAppBrowserOpen: false,
      openUrl: (url, choice) => {
        services.browser.isInAppBrowserOpen = choice === 'in-app';
        return recordCall(services.browser.openedUrls, { url, choice });
      },
      closeInAppBrowser: () => {
        services.browser.isInAppBrowserOpen = false;
        return Promise.resolve();
      },
    },
    errorReporter: {
      isEnabled: false,
      userId: null,
      reportedErrors: [],
      setEnabled: (isEnabled) => {
        services.errorReporter.isEnabled = isEnabled;
      },
      setUserId: (userId) => {
        services.errorReporter.userId = userId;
      },
      reportError: (error) => {
        if (services.errorReporter.isEnabled) services.errorReporter.reportedErrors.push(error);
      },
    },
    haptics: {
      playedEffects: [],
      playEffect: (effect) => services.haptics.playedEffects.push(effect),
    },
    homeWidget: {
      summaries: [],
      writeCache: (summary) => recordCall(services.homeWidget.summaries, summary),
    },
    sharing: {
      sharedTexts: [],
      sharedFiles: [],
      shareText: (text) => recordCall(services.sharing.sharedTexts, text),
      shareJsonFile: (fileName, content) => recordCall(services.sharing.sharedFiles, { fileName, content }),
    },
  };
  return services;
}

function recordCall<Call>(calls: Call[], call: Call): Promise<void> {
  calls.push(call);
  return Promise.resolve();
}
