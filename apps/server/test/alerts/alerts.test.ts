import { TEST_NOW } from '@festival-tables/domain/test/builders';
import { describe, expect, test } from 'vitest';

import { buildFestival, buildFestivalTent } from '../support/builders.ts';
import { startTestApi } from '../support/test-api.ts';
import { setUpTestDatabase } from '../support/test-database.ts';

const { database, databaseUrl } = await setUpTestDatabase();

const ALERT_ID = 'abcdef00-0000-4000-8000-000000000001';

async function createTestUser() {
  return (await startTestApi(databaseUrl)).createUser();
}

function saveAlerts(user, alertCount: number) {
  return Promise.all(Array.from({ length: alertCount }, () => user.saveAlert()));
}

describe('saving', () => {
  test('returns and lists the alert', async () => {
    const user = await createTestUser();
    const upload = {
      tentIds: ['tent-a'],
      dates: ['2026-09-19', '2026-10-04'],
      slots: ['evening'],
      bookingTypes: ['instant'],
      enabled: true,
    };

    const { status, body } = await user.saveAlert(upload, ALERT_ID);

    const expectedAlert = { ...upload, id: ALERT_ID, lastTriggeredAt: null };
    expect([status, body]).toEqual([200, expectedAlert]);
    expect(await user.listAlerts()).toEqual([expectedAlert]);
  });

  test('replaces the alert with the same id', async () => {
    const user = await createTestUser();
    await user.saveAlert({}, ALERT_ID);

    await user.saveAlert({ tentIds: ['tent-b'], enabled: false }, ALERT_ID);

    expect(await user.listAlerts()).toMatchObject([{ tentIds: ['tent-b'], enabled: false }]);
  });

  test('keeps lastTriggeredAt through an edit', async () => {
    const user = await createTestUser();
    await user.saveAlert({}, ALERT_ID);
    await database
      .insertInto('alertActivity')
      .values({
        userId: user.userId,
        alertId: ALERT_ID,
        lastTriggeredAt: new Date(TEST_NOW),
        windowEndsAt: new Date(TEST_NOW),
        windowMatchCount: 1,
      })
      .execute();

    const { body } = await user.saveAlert({ enabled: false }, ALERT_ID);

    expect(body.lastTriggeredAt).toBe(TEST_NOW);
    expect(await user.listAlerts()).toMatchObject([{ lastTriggeredAt: TEST_NOW }]);
  });

  test('sorts the lists and removes repeated values', async () => {
    const user = await createTestUser();

    const { body } = await user.saveAlert({ tentIds: ['tent-b', 'tent-a', 'tent-b'] });

    expect(body.tentIds).toEqual(['tent-a', 'tent-b']);
  });

  test('does not store a name', async () => {
    const user = await createTestUser();

    await user.saveAlert({ name: 'Birthday' });

    const rows = await database.selectFrom('alerts').selectAll().execute();
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain('Birthday');
  });

  test.each([
    ['a date before the season', { dates: ['2026-09-18'] }, 'dates'],
    ['a date after the season', { dates: ['2026-10-05'] }, 'dates'],
    ['an impossible date', { dates: ['2026-09-31'] }, 'dates.0'],
    ['an unknown tent', { tentIds: ['tent-z'] }, 'tentIds'],
    ['a tent id with quotes', { tentIds: ['tent-a', `'"}`] }, 'tentIds.1'],
    ['more than 100 tents', { tentIds: Array(101).fill('tent-a') }, 'tentIds'],
    ['more than 62 dates', { dates: Array(63).fill('2026-09-20') }, 'dates'],
    ['an unknown slot', { slots: ['night'] }, 'slots.0'],
    ['a missing field', { enabled: undefined }, 'enabled'],
    ['no criteria', { tentIds: [] }, 'body'],
    ['only a booking type', { tentIds: [], bookingTypes: ['instant'] }, 'body'],
  ])('refuses %s and keeps the stored alert', async (_description, overrides, expectedField) => {
    const user = await createTestUser();
    const { body: storedAlert } = await user.saveAlert({}, ALERT_ID);

    const { body } = await user.saveAlert(overrides, ALERT_ID);

    expect(body).toMatchObject({ status: 400, code: 'invalid_request', errors: [{ field: expectedField }] });
    expect(await user.listAlerts()).toEqual([storedAlert]);
  });

  test('refuses an id that is not a UUID', async () => {
    const user = await createTestUser();

    expect((await user.saveAlert({}, '42')).body).toMatchObject({ status: 400, errors: [{ field: 'id' }] });
  });
});

describe('the limit of 50', () => {
  test('holds under concurrent saves', async () => {
    const user = await createTestUser();

    const responses = await saveAlerts(user, 60);

    const refusals = responses
      .filter(({ status }) => status !== 200)
      .map(({ body }) => [body.status, body.code]);
    expect(refusals).toEqual(Array(10).fill([409, 'alert_limit_reached']));
    expect(await user.listAlerts()).toHaveLength(50);
  });

  test.each([ALERT_ID, ALERT_ID.toUpperCase()])('still allows an edit of %s', async (id) => {
    const user = await createTestUser();
    await user.saveAlert({}, ALERT_ID);
    await saveAlerts(user, 49);

    expect((await user.saveAlert({ enabled: false }, id)).status).toBe(200);
  });
});

describe('deleting', () => {
  test('removes only that alert', async () => {
    const user = await createTestUser();
    await user.saveAlert({}, ALERT_ID);
    const { body: otherAlert } = await user.saveAlert();

    const { status } = await user.sendRequest('DELETE', `/v1/alerts/${ALERT_ID}`);

    expect(status).toBe(204);
    expect(await user.listAlerts()).toEqual([otherAlert]);
  });

  test('answers 204 for an alert that does not exist', async () => {
    const user = await createTestUser();

    expect((await user.sendRequest('DELETE', `/v1/alerts/${ALERT_ID}`)).status).toBe(204);
  });
});

describe("another user's alert", () => {
  async function createOwnerAndOtherUser() {
    const api = await startTestApi(databaseUrl);
    const owner = await api.createUser();
    const { body: alert } = await owner.saveAlert({}, ALERT_ID);
    return { owner, alert, otherUser: await api.createUser() };
  }

  test('is not listed', async () => {
    const { otherUser } = await createOwnerAndOtherUser();

    expect(await otherUser.listAlerts()).toEqual([]);
  });

  test('is not changed by a save with its id', async () => {
    const { owner, alert, otherUser } = await createOwnerAndOtherUser();

    await otherUser.saveAlert({ enabled: false }, ALERT_ID);

    expect(await owner.listAlerts()).toEqual([alert]);
  });

  test('is not removed by a delete with its id', async () => {
    const { owner, alert, otherUser } = await createOwnerAndOtherUser();

    await otherUser.sendRequest('DELETE', `/v1/alerts/${ALERT_ID}`);

    expect(await owner.listAlerts()).toEqual([alert]);
  });
});

describe('an alert of an earlier season', () => {
  async function saveAlertAndChangeSeason() {
    const user = await createTestUser();
    const { body: alert } = await user.saveAlert({ dates: ['2026-09-20'] }, ALERT_ID);
    const festival = buildFestival({
      season: { startDate: '2027-09-18', endDate: '2027-10-03', timeZone: 'Europe/Berlin' },
      tents: [buildFestivalTent({ id: 'tent-new' })],
    });
    return { alert, token: user.accessToken, api: await startTestApi(databaseUrl, { festival }) };
  }

  test('stays listed', async () => {
    const { alert, token, api } = await saveAlertAndChangeSeason();

    expect((await api.sendRequest('GET', '/v1/alerts', { token })).body).toEqual({ alerts: [alert] });
  });

  test('can still be paused', async () => {
    const { alert, token, api } = await saveAlertAndChangeSeason();
    const pausedAlert = { ...alert, enabled: false };

    const { body } = await api.sendRequest('PUT', `/v1/alerts/${ALERT_ID}`, { token, body: pausedAlert });

    expect(body).toEqual(pausedAlert);
  });
});
