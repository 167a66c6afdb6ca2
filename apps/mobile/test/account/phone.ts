import type { Criteria } from '@festival-tables/domain';
import { buildCriteria, buildFeed } from '@festival-tables/domain/test/builders';

import {
  createFakeServices,
  type FakeServiceOverrides,
  type FakeServices,
} from '../../dev/fakes/create-fake-services';
import { createAccount } from '../../src/features/account/account';
import { listLiveAlerts } from '../../src/features/account/alert-actions';
import { openAppStore } from '../../src/store/app-store';

export const UNDO_PERIOD_MS = 5000;

/** Builds the services of a phone that has a cached feed, and a server that enforces that feed's season. */
export function createPhoneServices({ seed, ...overrides }: FakeServiceOverrides = {}) {
  const feed = buildFeed();
  const services = createFakeServices({
    seed: { feedCache: { feed, clockOffsetMs: 0 }, ...seed },
    ...overrides,
  });
  services.accountApi.scope = feed;
  return services;
}

/** Starts the store and the account without any UI. Needs fake timers. */
export async function launchPhone(services: FakeServices = createPhoneServices()) {
  const store = await openAppStore(services);
  const account = createAccount(services, store);
  const stop = account.start();
  await advanceTimers(0);

  const listAlerts = () => listLiveAlerts(store.alerts.get());
  return {
    services,
    server: services.accountApi,
    store,
    account,
    actions: account.alertActions,
    listAlerts,
    /** Ends the account's subscriptions and timers. It sends no further request. */
    stop,
    /** Saves a new alert, lets the sync run and returns the alert. */
    async createAlert(criteria: Partial<Criteria> = { slots: ['evening'] }, name?: string) {
      const knownIds = listAlerts().map(({ id }) => id);
      account.alertActions.saveAlert({ criteria: buildCriteria(criteria), name });
      await advanceTimers(0);
      return listAlerts().filter(({ id }) => !knownIds.includes(id))[0];
    },
    countRequests: (operation: string) =>
      services.accountApi.requests.filter((request) => request.operation === operation).length,
  };
}

export function advanceTimers(durationMs: number) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function respondAtOnce<Result>(_request: unknown, respond: () => Result) {
  return respond();
}

export function respondAfter(delayMs: number) {
  return async <Result>(_request: unknown, respond: () => Result) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return respond();
  };
}
