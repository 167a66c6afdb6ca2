import { createI18n } from '../../src/i18n/create-i18n';
import * as german from '../../src/i18n/de';
import * as english from '../../src/i18n/en';

/** Lists "key: placeholder" for each placeholder of a catalog. A singular may spell its count out. */
function listPlaceholders(catalog: object, keyPrefix = ''): string[] {
  return Object.entries(catalog)
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? (value.match(/{{\w+}}|<\w+>/g) ?? []).map((placeholder) => `${keyPrefix}${key}: ${placeholder}`)
        : listPlaceholders(value, `${keyPrefix}${key}.`),
    )
    .filter((entry) => !entry.endsWith('_one: {{count}}'))
    .sort();
}

test('German texts have the placeholders of the English ones', () => {
  expect(listPlaceholders(german)).toEqual(listPlaceholders(english));
});

test.each([
  ['en', 0, '0 tables'],
  ['en', 1, '1 table'],
  ['en', 2, '2 tables'],
  ['de', 0, '0 Tische'],
  ['de', 1, '1 Tisch'],
  ['de', 21, '21 Tische'],
] as const)('selects the %s plural form of %i without Intl.PluralRules', (language, count, expectedText) => {
  expect(Intl).not.toHaveProperty('PluralRules');
  expect(createI18n(language).t('filters.tableCount', { count })).toBe(expectedText);
});

test('inserts a value as plain text', () => {
  const text = createI18n('en').t('onboarding.example.notificationTitle', {
    tentName: '<b>A & $t(common.back)',
  });

  expect(text).toBe('Table free: <b>A & $t(common.back)');
});
