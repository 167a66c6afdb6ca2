import { buildAlert, buildCriteria, buildFeed } from '@festival-tables/domain/test/builders';
import { createStore, type Store } from 'tinybase/store';

import { createFakeServices, type FakeServices } from '../../dev/fakes/create-fake-services';
import { buildAlerts, getSampleAlertId } from '../../dev/fakes/sample-alerts';
import { NewerSchemaError, openAppStore } from '../../src/store/app-store';

function editSavedUserData({ storePersistence }: FakeServices, edit: (store: Store) => void) {
  const store = createStore().setJson(storePersistence.savedContents.get('user-data') ?? '');
  edit(store);
  storePersistence.savedContents.set('user-data', store.getJson());
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('has crash reporting on and no filter at first', async () => {
  const { values } = await openAppStore(createFakeServices());

  expect(values.isCrashReportingEnabled.get()).toBe(true);
  expect(values.filter.get()).toEqual({ tentIds: [], dates: [], slots: [], bookingTypes: [] });
});

test('keeps values across a restart', async () => {
  const services = createFakeServices();
  const { values } = await openAppStore(services);
  values.isCrashReportingEnabled.set(false);
  values.filter.set(buildCriteria({ slots: ['evening'] }));
  await jest.advanceTimersByTimeAsync(0);

  const reopenedStore = await openAppStore(services);

  expect(reopenedStore.values.isCrashReportingEnabled.get()).toBe(false);
  expect(reopenedStore.values.filter.get().slots).toEqual(['evening']);
});

test.each(['\uFFFD{', '\uFFFC', '"quoted" \\ 🍺'])(
  'keeps the alert name %j across a restart',
  async (name) => {
    const services = createFakeServices();
    const { alerts } = await openAppStore(services);
    alerts.addAlerts([{ ...buildAlert({ name }), serverSyncState: 'pending', isDeleted: false }]);
    await jest.advanceTimersByTimeAsync(0);

    const reopenedStore = await openAppStore(services);

    expect(reopenedStore.alerts.get()).toMatchObject([{ name }]);
  },
);

test('does not rewrite the user data for a new feed', async () => {
  const services = createFakeServices();
  const { values } = await openAppStore(services);
  services.storePersistence.savedContents.clear();

  values.feedCache.set({ feed: buildFeed(), clockOffsetMs: 0 });
  await jest.advanceTimersByTimeAsync(0);

  expect([...services.storePersistence.savedContents.keys()]).toEqual(['feed-cache']);
});

test.each(['{"id":', '{"id":1}'])('skips the damaged row %s and keeps the others', async (json) => {
  const services = createFakeServices({ seed: { alerts: buildAlerts([{}, { name: 'Intact' }]) } });
  editSavedUserData(services, (store) => store.setCell('alerts', getSampleAlertId(0), 'json', json));

  const { alerts } = await openAppStore(services);

  expect(alerts.get()).toMatchObject([{ name: 'Intact' }]);
});

test('reads a damaged value as its default', async () => {
  const services = createFakeServices();
  editSavedUserData(services, (store) => store.setValue('browserChoice', '"lynx"'));

  const { values } = await openAppStore(services);

  expect(values.browserChoice.get()).toBe('in-app');
});

test('refuses a newer schema version and leaves it untouched', async () => {
  const services = createFakeServices();
  editSavedUserData(services, (store) => store.setValue('schemaVersion', 2));
  const savedJson = services.storePersistence.savedContents.get('user-data');

  await expect(openAppStore(services)).rejects.toThrow(NewerSchemaError);

  await jest.advanceTimersByTimeAsync(0);
  expect(services.storePersistence.savedContents.get('user-data')).toBe(savedJson);
});

test('reports a failed save until a retry succeeds', async () => {
  const services = createFakeServices();
  const store = await openAppStore(services);
  services.storePersistence.failsToSave = true;
  store.values.browserChoice.set('external');
  await jest.advanceTimersByTimeAsync(0);
  expect(store.hasSaveFailed.get()).toBe(true);

  services.storePersistence.failsToSave = false;
  await jest.advanceTimersByTimeAsync(5000);

  expect(store.hasSaveFailed.get()).toBe(false);
  expect(services.storePersistence.savedContents.get('user-data')).toContain('external');
});
