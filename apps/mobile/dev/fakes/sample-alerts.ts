import { type Alert, listSeasonDates, MINUTE_MS, SLOTS, toTimestamp } from '@festival-tables/domain';
import { buildAlert, TEST_NOW_MS, TEST_SEASON } from '@festival-tables/domain/test/builders';

export function getSampleAlertId(index: number): string {
  return `00000000-0000-4000-8000-${String(index + 1).padStart(12, '0')}`;
}

/** Gives each alert an id, and a creation time that lists the alerts in this order. */
export function buildAlerts(overrides: readonly Partial<Alert>[]): Alert[] {
  return overrides.map((alert, index) =>
    buildAlert({
      id: getSampleAlertId(index),
      createdAt: toTimestamp(TEST_NOW_MS - (index + 1) * MINUTE_MS),
      ...alert,
    }),
  );
}

/** Builds up to 96 alerts with distinct criteria that are valid for any tents of the test season. */
export function buildDistinctAlerts(alertCount: number): Alert[] {
  const criteria = listSeasonDates(TEST_SEASON).flatMap((date) =>
    SLOTS.flatMap((slot): Partial<Alert>[] => [
      { tentIds: [], dates: [date], slots: [slot] },
      { tentIds: [], dates: [date], slots: [slot], bookingTypes: ['instant'] },
    ]),
  );
  return buildAlerts(criteria.slice(0, alertCount));
}

/** Alerts for the tents of the sample feed. */
export function buildSampleAlerts(): Alert[] {
  return buildAlerts([
    {
      name: 'Team evening',
      tentIds: ['hacker', 'marstall', 'schottenhamel'],
      dates: ['2026-09-19', '2026-09-20', '2026-09-21'],
      slots: ['evening'],
      lastTriggeredAt: toTimestamp(TEST_NOW_MS - 29 * MINUTE_MS),
    },
    {
      tentIds: ['kaefer'],
      dates: ['2026-09-25', '2026-09-26'],
      slots: ['evening'],
      bookingTypes: ['instant', 'request'],
    },
    { tentIds: ['ochsenbraterei'], dates: ['2026-10-03'], slots: ['midday', 'afternoon'] },
    {
      name: 'Family Sunday',
      tentIds: [],
      dates: ['2026-09-27'],
      slots: ['midday'],
      bookingTypes: ['instant'],
      enabled: false,
    },
  ]);
}
