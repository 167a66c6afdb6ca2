import type { DeviceRegistration } from '@festival-tables/domain';

import { createObservable, type Observable } from '../../async/observable';
import { isPermanentError } from '../../services/account-api';
import type { PushToken } from '../../services/notifications';
import type { Services } from '../../services/services';
import type { SessionManager } from './session-manager';

export interface DeviceRegistrar {
  /** True when the server refused the device, as it does for a platform that it cannot send to. */
  isDeviceRefused: Observable<boolean>;
  /** Registers `token` unless the server has already answered the same registration since launch. */
  registerDevice: (token: PushToken) => Promise<void>;
  /** Makes the next `registerDevice` send its request. */
  invalidateRegistration: () => void;
}

export function createDeviceRegistrar(
  { accountApi, errorReporter, getLanguage }: Pick<Services, 'accountApi' | 'errorReporter' | 'getLanguage'>,
  sessionManager: SessionManager,
): DeviceRegistrar {
  const isDeviceRefused = createObservable(false);
  let answeredRegistration: DeviceRegistration | null = null;

  return {
    isDeviceRefused,
    async registerDevice({ value, platform }) {
      const registration = { pushToken: value, platform, language: getLanguage() };
      if (JSON.stringify(registration) === JSON.stringify(answeredRegistration)) return;

      await sessionManager.authorizeRequest(async (accessToken) => {
        try {
          await accountApi.registerDevice(accessToken, registration);
          isDeviceRefused.set(false);
        } catch (error) {
          if (!isPermanentError(error)) throw error;
          errorReporter.reportError(error);
          isDeviceRefused.set(true);
        }
      });
      answeredRegistration = registration;
    },
    invalidateRegistration() {
      answeredRegistration = null;
    },
  };
}
