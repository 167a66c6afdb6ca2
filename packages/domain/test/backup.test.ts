import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  type Alert,
  alertSchema,
  listSeasonDates,
  matchesCriteria,
  mergeBackup,
  parseBackup,
  serializeBackup,
  SLOTS,
} from '../src/index.ts';
import { criteriaArbitrary, listingArbitrary, PROPERTY_SEED } from './arbitraries.ts';
import { buildAlert, buildFeed, TEST_NOW, TEST_NOW_MS, TEST_SEASON } from './builders.ts';

const NEW_ID = '00000000-0000-4000-8000-0000000000ff';
const HEADER = { format: 'alerts-backup', version: 1 };

function mergeEntries(alerts: unknown[], existingAlerts: Alert[] = []) {
  return mergeBackup({
    backup: { format: 'alerts-backup', version: 1, alerts },
    existingAlerts,
    scope: buildFeed(),
    nowMs: TEST_NOW_MS,
    createAlertId: () => NEW_ID,
  });
}

describe('serializeBackup', () => {
  test('writes the format, the version, the time and the alerts without their sync state', () => {
    const storedAlert = { ...buildAlert(), serverSyncState: 'pending' };

    const text = serializeBackup([storedAlert], TEST_NOW_MS);

    expect(JSON.parse(text)).toEqual({ ...HEADER, exportedAt: TEST_NOW, alerts: [buildAlert()] });
  });
});

describe('parseBackup', () => {
  const text = serializeBackup([buildAlert()], TEST_NOW_MS);

  test.each([
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['another key order', JSON.stringify({ alerts: [buildAlert()], version: 1, format: 'alerts-backup' })],
    ['an extra key', JSON.stringify({ ...HEADER, device: 'phone', alerts: [buildAlert()] })],
  ])('reads a backup with %s', (_description, variant) => {
    expect(parseBackup(variant)).toEqual({ ...HEADER, alerts: [buildAlert()] });
  });

  test.each([
    ['an empty file', ''],
    ['a truncated file', text.slice(0, -10)],
    ['JSON null', 'null'],
    ['another format', JSON.stringify({ ...HEADER, format: 'bookmarks', alerts: [] })],
    ['another version', JSON.stringify({ ...HEADER, version: 2, alerts: [] })],
    ['no alert list', JSON.stringify(HEADER)],
    ['deeply nested arrays', '['.repeat(500_000)],
    ['more than 10,000 entries', JSON.stringify({ ...HEADER, alerts: Array(10_001).fill(0) })],
  ])('refuses %s', (_description, invalidText) => {
    expect(parseBackup(invalidText)).toBeNull();
  });
});

describe('mergeBackup', () => {
  test('keeps everything but the id, and drops extra keys', () => {
    const alert = buildAlert({ name: 'Käfer 🍺', enabled: false, lastTriggeredAt: TEST_NOW });

    const merge = mergeEntries([{ ...alert, color: 'blue' }]);

    expect(merge).toEqual({ importedAlerts: [{ ...alert, id: NEW_ID }], skipReasons: [] });
  });

  test('imports an entry that has only criteria and the switch', () => {
    const entry = { tentIds: ['tent-a'], dates: [], slots: [], bookingTypes: [], enabled: true };

    expect(mergeEntries([entry]).importedAlerts).toEqual([buildAlert({ id: NEW_ID })]);
  });

  test('converts a time with an offset to UTC', () => {
    const merge = mergeEntries([buildAlert({ createdAt: '2026-09-01T12:00:00+02:00' })]);

    expect(merge.importedAlerts).toMatchObject([{ createdAt: '2026-09-01T10:00:00.000Z' }]);
  });

  test('imports an entry whose id belongs to another alert', () => {
    const merge = mergeEntries([buildAlert({ slots: ['midday'] })], [buildAlert({ slots: ['evening'] })]);

    expect(merge.importedAlerts).toMatchObject([{ id: NEW_ID, slots: ['midday'] }]);
  });

  test('skips a duplicate of an existing alert, whatever its name and order', () => {
    const entry = buildAlert({ name: 'Other', tentIds: ['tent-b', 'tent-a'] });

    const merge = mergeEntries([entry], [buildAlert({ tentIds: ['tent-a', 'tent-b'] })]);

    expect(merge.skipReasons).toEqual(['duplicate']);
  });

  test('skips a duplicate inside the file', () => {
    const merge = mergeEntries([buildAlert({ name: 'First' }), buildAlert({ name: 'Second' })]);

    expect(merge).toMatchObject({ importedAlerts: [{ name: 'First' }], skipReasons: ['duplicate'] });
  });

  test('skips the export of an existing alert that names a removed tent', () => {
    const alert = buildAlert({ tentIds: ['removed-tent', 'tent-a'] });

    expect(mergeEntries([alert], [alert]).skipReasons).toEqual(['duplicate']);
  });

  test('drops dates outside the season and unknown tents', () => {
    const entry = buildAlert({
      dates: ['2026-09-18', '2026-09-19', '2026-10-05'],
      tentIds: ['tent-a', 'unknown'],
    });

    expect(mergeEntries([entry]).importedAlerts).toMatchObject([
      { dates: ['2026-09-19'], tentIds: ['tent-a'] },
    ]);
  });

  test.each([{ dates: ['2025-09-20'] }, { tentIds: ['unknown'], slots: [SLOTS[0]] }])(
    'skips %j, which dropping would widen',
    (criteria) => {
      expect(mergeEntries([buildAlert(criteria)]).skipReasons).toEqual(['outOfScope']);
    },
  );

  test.each([
    ['no criteria', { tentIds: [] }],
    ['a missing list', { dates: undefined }],
    ['an unknown slot', { slots: ['night'] }],
    ['an impossible date', { dates: ['2026-09-31'] }],
  ])('skips an entry with %s and imports the next', (_description, changes) => {
    const merge = mergeEntries([{ ...buildAlert(), ...changes }, buildAlert({ name: 'Valid' })]);

    expect(merge).toMatchObject({ importedAlerts: [{ name: 'Valid' }], skipReasons: ['invalid'] });
  });

  test('stops at 50 alerts', () => {
    const alerts = listSeasonDates(TEST_SEASON).flatMap((date) =>
      [[], ...SLOTS.map((slot) => [slot])].map((slots) => buildAlert({ dates: [date], slots })),
    );

    const merge = mergeEntries(alerts.slice(48, 53), alerts.slice(0, 48));

    expect(merge.importedAlerts).toHaveLength(2);
    expect(merge.skipReasons).toEqual(['limit', 'limit', 'limit']);
  });

  test('never makes an alert match a listing that its entry does not', async () => {
    const property = fc.property(criteriaArbitrary, listingArbitrary, (criteria, listing) => {
      const { importedAlerts } = mergeEntries([buildAlert(criteria)]);

      const isWidened =
        importedAlerts.some((alert) => matchesCriteria(listing, alert)) &&
        !matchesCriteria(listing, criteria);
      expect(isWidened).toBe(false);
    });

    await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 500 });
  });

  test('imports nothing from the same file a second time', async () => {
    const property = fc.property(fc.array(criteriaArbitrary.map(buildAlert)), (entries) => {
      const { importedAlerts } = mergeEntries(entries);

      expect(mergeEntries(entries, importedAlerts).importedAlerts).toEqual([]);
    });

    await fc.assert(property, { seed: PROPERTY_SEED });
  });

  test('yields only valid alerts from a backup with a corrupted field', async () => {
    const fieldName = fc.constantFrom(...Object.keys(buildAlert()));
    const entry = fc
      .tuple(fieldName, fc.jsonValue())
      .map(([name, value]) => ({ ...buildAlert(), [name]: value }));
    const property = fc.property(fc.array(fc.oneof(entry, fc.jsonValue())), (entries) => {
      const { importedAlerts, skipReasons } = mergeEntries(entries);

      expect(importedAlerts.map((alert) => alertSchema.parse(alert))).toEqual(importedAlerts);
      expect(importedAlerts.length + skipReasons.length).toBe(entries.length);
    });

    await fc.assert(property, { seed: PROPERTY_SEED });
  });

  test('never imports more than the one alert of a backup with corrupted text', async () => {
    const text = serializeBackup([buildAlert()], TEST_NOW_MS);
    const property = fc.property(fc.nat(text.length), fc.nat(8), fc.string(), (index, length, insertion) => {
      const backup = parseBackup(text.slice(0, index) + insertion + text.slice(index + length));

      expect(mergeEntries(backup?.alerts ?? []).importedAlerts.length).toBeLessThanOrEqual(1);
    });

    await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 1000 });
  });
});
