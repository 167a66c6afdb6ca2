import type { AlertUpload, DeviceRegistration, ServerAlert, Session } from '@festival-tables/domain';

/** Every method rejects with an `AccountApiError`. */
export interface AccountApi {
  createSession: () => Promise<Session>;
  refreshSession: (refreshToken: string) => Promise<Session>;
  /** Deletes the user with their alerts and device. */
  deleteSession: (accessToken: string) => Promise<void>;
  registerDevice: (accessToken: string, device: DeviceRegistration) => Promise<void>;
  sendTestNotification: (accessToken: string) => Promise<void>;
  listAlerts: (accessToken: string) => Promise<ServerAlert[]>;
  saveAlert: (accessToken: string, alertId: string, alert: AlertUpload) => Promise<void>;
  deleteAlert: (accessToken: string, alertId: string) => Promise<void>;
}

export class AccountApiError extends Error {
  override readonly name = 'AccountApiError';
  /** The HTTP status, or null when no usable response arrived. */
  readonly status: number | null;

  constructor(status: number | null, message: string, options?: ErrorOptions) {
    super(message, options);
    this.status = status;
  }
}

const UNAUTHORIZED_STATUS = 401;
const RETRYABLE_CLIENT_STATUSES = [UNAUTHORIZED_STATUS, 408, 429];

export function isUnauthorizedError(error: unknown): boolean {
  return error instanceof AccountApiError && error.status === UNAUTHORIZED_STATUS;
}

/** True when the server refused the request itself, so that repeating it cannot succeed. */
export function isPermanentError(error: unknown): boolean {
  if (!(error instanceof AccountApiError) || error.status === null) return false;
  return error.status >= 400 && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}
