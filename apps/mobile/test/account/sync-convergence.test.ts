import { type Criteria, MINUTE_MS, normalizeCriteria, validateAlert } from '@festival-tables/domain';
import { criteriaArbitrary, PROPERTY_SEED } from '@festival-tables/domain/test/arbitraries';
import * as fc from 'fast-check';

import type { RequestInterceptor } from '../../dev/fakes/fake-account-api';
import type { FakeServices } from '../../dev/fakes/create-fake-services';
import { AccountApiError } from '../../src/services/account-api';
import type { StoredAlert } from '../../src/store/alert-table';
import { advanceTimers, createPhoneServices, launchPhone, UNDO_PERIOD_MS } from './phone';

const alertIndex = fc.nat(3);
const criteria = criteriaArbitrary.map((value) => ({
  ...value,
  tentIds: value.tentIds.filter((tentId) => tentId !== 'tent-c'),
}));

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    ...(['create', 'create', 'edit', 'toggle', 'toggle', 'delete', 'undo'] as const),
    ...(['restart', 'toggleConnection', 'expireTokens', 'loseSession', 'leaveForeground'] as const),
  ),
  alertIndex,
  criteria,
  waitMs: fc.constantFrom(0, 50, 150, 250, 6000),
});

const faultArbitrary = fc.constantFrom('none', 'none', 'none', 'lostRequest', 'lostResponse', 'serverError');

interface ExpectedAlert extends Criteria {
  enabled: boolean;
}

/** Each request takes 100 ms to reach the server and 100 ms to return, and consumes one of `faults`. */
function createFaultyNetwork(faults: string[]): RequestInterceptor {
  const waitForTransit = () => new Promise((resolve) => setTimeout(resolve, 100));
  return async (_request, respond) => {
    const fault = faults.shift();
    await waitForTransit();
    if (fault === 'lostRequest') throw new AccountApiError(null, 'The request was lost');
    if (fault === 'serverError') throw new AccountApiError(503, 'The server failed');
    const response = respond();
    await waitForTransit();
    if (fault === 'lostResponse') throw new AccountApiError(null, 'The response was lost');
    return response;
  };
}

function indexAlerts(alerts: readonly (ExpectedAlert & { id: string })[]) {
  return new Map(alerts.map((alert) => [alert.id, { ...normalizeCriteria(alert), enabled: alert.enabled }]));
}

async function restartPhone(phone: Awaited<ReturnType<typeof launchPhone>>, services: FakeServices) {
  phone.stop();
  // A killed process runs no timer, so its requests in flight never complete.
  jest.clearAllTimers();
  return launchPhone(services);
}

beforeEach(() => jest.useFakeTimers());

test('phone and server end with the alerts that the user set, whatever fails in between', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 5, maxLength: 30, size: 'max' }),
    fc.array(faultArbitrary, { maxLength: 40, size: 'max' }),
    async (steps, faults) => {
      jest.clearAllTimers();
      const services = createPhoneServices();
      const { accountApi, appLifecycle, connectivity } = services;
      const remainingFaults = [...faults];
      accountApi.interceptRequest = createFaultyNetwork(remainingFaults);
      let phone = await launchPhone(services);
      const expectedAlerts = new Map<string, ExpectedAlert>();
      let deletedAlert: StoredAlert | null = null;

      for (const step of steps) {
        const alert = phone.listAlerts().at(step.alertIndex);
        const stepCriteria = normalizeCriteria(step.criteria);

        if (step.type === 'create' && phone.actions.saveAlert({ criteria: stepCriteria }) === null) {
          const [createdAlert] = phone.listAlerts().filter(({ id }) => !expectedAlerts.has(id));
          expectedAlerts.set(createdAlert.id, { ...stepCriteria, enabled: true });
        }
        if (
          step.type === 'edit' &&
          alert &&
          !phone.actions.saveAlert({ id: alert.id, criteria: stepCriteria })
        ) {
          expectedAlerts.set(alert.id, { ...stepCriteria, enabled: alert.enabled });
        }
        if (step.type === 'toggle' && alert) {
          phone.actions.setAlertEnabled(alert.id, !alert.enabled);
          expectedAlerts.set(alert.id, { ...normalizeCriteria(alert), enabled: !alert.enabled });
        }
        if (step.type === 'delete' && alert) {
          phone.actions.deleteAlert(alert.id, UNDO_PERIOD_MS);
          expectedAlerts.delete(alert.id);
          deletedAlert = alert;
        }
        if (step.type === 'undo' && deletedAlert) {
          phone.actions.restoreAlert(deletedAlert);
          if (validateAlert(deletedAlert, [...expectedAlerts.values()]) === null) {
            expectedAlerts.set(deletedAlert.id, {
              ...normalizeCriteria(deletedAlert),
              enabled: deletedAlert.enabled,
            });
          }
          deletedAlert = null;
        }
        if (step.type === 'restart') phone = await restartPhone(phone, services);
        if (step.type === 'toggleConnection') connectivity.setOnline(!connectivity.isOnline());
        if (step.type === 'expireTokens') accountApi.expireAccessTokens();
        if (step.type === 'leaveForeground') appLifecycle.setInForeground(false);
        if (step.type === 'loseSession') {
          accountApi.users = [];
          // The phone learns of it from its next request.
          appLifecycle.setInForeground(true);
        }
        await advanceTimers(step.waitMs);
      }

      remainingFaults.length = 0;
      if (!connectivity.isOnline()) connectivity.setOnline(true);
      await advanceTimers(2 * MINUTE_MS);

      const user = accountApi.users.find(({ session }) => session.userId === services.errorReporter.userId);
      expect(indexAlerts(phone.store.alerts.get())).toEqual(expectedAlerts);
      expect(indexAlerts([...(user?.alerts.values() ?? [])])).toEqual(expectedAlerts);
      expect(phone.listAlerts().filter((alert) => alert.serverSyncState !== 'synced')).toEqual([]);
      expect(accountApi.users.filter(({ device }) => device)).toEqual([user]);
    },
  );

  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 150 });
});
