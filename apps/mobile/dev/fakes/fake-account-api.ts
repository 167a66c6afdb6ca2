import {
  type AlertUpload,
  alertUploadSchema,
  areCriteriaEqual,
  type CriteriaScope,
  type DeviceRegistration,
  MAX_ALERT_COUNT,
  restrictCriteria,
  type ServerAlert,
  type Session,
} from '@festival-tables/domain';

import { type AccountApi, AccountApiError } from '../../src/services/account-api';

interface FakeRequest {
  operation: keyof AccountApi;
  alertId?: string;
}

/** Stands between app and server. It may delay `respond`, throw instead of it, or throw after it. */
export type RequestInterceptor = <Result>(
  request: FakeRequest,
  respond: () => Result,
) => Result | Promise<Result>;

interface FakeUser {
  session: Session;
  device: DeviceRegistration | null;
  alerts: Map<string, ServerAlert>;
}

export interface FakeAccountApi extends AccountApi {
  /** The existing users, oldest first. */
  users: FakeUser[];
  requests: FakeRequest[];
  interceptRequest: RequestInterceptor;
  /** When set, an alert with a date or tent outside it gets status 400. */
  scope: CriteriaScope | null;
  onTestNotification: () => void;
  /** Lists the alerts of the newest user. */
  getAlerts: () => ServerAlert[];
  expireAccessTokens: () => void;
}

/** An in-memory server that answers as docs/api.md describes. */
export function createFakeAccountApi(): FakeAccountApi {
  let sequenceNumber = 0;
  const createId = (): string => `00000000-0000-4000-9000-${String(++sequenceNumber).padStart(12, '0')}`;

  async function handleRequest<Result>(request: FakeRequest, respond: () => Result): Promise<Result> {
    api.requests.push(request);
    return api.interceptRequest(request, respond);
  }

  function getUser(tokenName: 'accessToken' | 'refreshToken', token: string): FakeUser {
    const user = api.users.find(({ session }) => session[tokenName] === token);
    if (!user) throw new AccountApiError(401, `${tokenName} is expired or unknown`);
    return user;
  }

  function isValidAlert(alert: AlertUpload): boolean {
    const criteria = api.scope ? restrictCriteria(alert, api.scope) : alert;
    return (
      alertUploadSchema.safeParse(alert).success && criteria !== null && areCriteriaEqual(criteria, alert)
    );
  }

  const api: FakeAccountApi = {
    users: [],
    requests: [],
    interceptRequest: (_request, respond) => respond(),
    scope: null,
    onTestNotification: () => undefined,
    getAlerts: () => [...(api.users.at(-1)?.alerts.values() ?? [])],
    expireAccessTokens() {
      for (const user of api.users) user.session = { ...user.session, accessToken: createId() };
    },

    createSession: () =>
      handleRequest({ operation: 'createSession' }, () => {
        const tokens = { accessToken: createId(), refreshToken: createId() };
        const session = { userId: createId(), ...tokens, expiresAt: '2099-01-01T00:00:00.000Z' };
        api.users.push({ session, device: null, alerts: new Map() });
        return session;
      }),
    refreshSession: (refreshToken) =>
      handleRequest({ operation: 'refreshSession' }, () => ({
        ...getUser('refreshToken', refreshToken).session,
      })),
    deleteSession: (accessToken) =>
      handleRequest({ operation: 'deleteSession' }, () => {
        const deletedUser = getUser('accessToken', accessToken);
        api.users = api.users.filter((user) => user !== deletedUser);
      }),
    registerDevice: (accessToken, device) =>
      handleRequest({ operation: 'registerDevice' }, () => {
        const owner = getUser('accessToken', accessToken);
        for (const user of api.users) {
          if (user.device?.pushToken === device.pushToken) user.device = null;
        }
        owner.device = device;
      }),
    sendTestNotification: (accessToken) =>
      handleRequest({ operation: 'sendTestNotification' }, () => {
        if (!getUser('accessToken', accessToken).device)
          throw new AccountApiError(409, 'The user has no device');
        api.onTestNotification();
      }),
    listAlerts: (accessToken) =>
      handleRequest({ operation: 'listAlerts' }, () => [
        ...getUser('accessToken', accessToken).alerts.values(),
      ]),
    saveAlert: (accessToken, alertId, alert) =>
      handleRequest({ operation: 'saveAlert', alertId }, () => {
        const { alerts } = getUser('accessToken', accessToken);
        if (!isValidAlert(alert)) throw new AccountApiError(400, `Alert ${alertId} is invalid`);
        if (!alerts.has(alertId) && alerts.size >= MAX_ALERT_COUNT) {
          throw new AccountApiError(409, `The user has ${MAX_ALERT_COUNT} alerts`);
        }
        const lastTriggeredAt = alerts.get(alertId)?.lastTriggeredAt ?? null;
        alerts.set(alertId, { ...alert, id: alertId, lastTriggeredAt });
      }),
    deleteAlert: (accessToken, alertId) =>
      handleRequest({ operation: 'deleteAlert', alertId }, () => {
        getUser('accessToken', accessToken).alerts.delete(alertId);
      }),
  };
  return api;
}

/** Builds an interceptor that answers `operation` with `status`; null stands for a network error. */
export function failOperation(operation: keyof AccountApi, status: number | null): RequestInterceptor {
  return (request, respond) => {
    if (request.operation === operation) throw new AccountApiError(status, `${operation} failed`);
    return respond();
  };
}
