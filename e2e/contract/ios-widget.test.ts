import { readFileSync } from 'node:fs';

import { feedSummarySchema, summarizeFeed } from '@festival-tables/domain';
import { buildFeed, buildListing } from '@festival-tables/domain/test/builders';
import { expect, test } from 'vitest';

import { widget as germanTexts } from '../../apps/mobile/src/i18n/de/widget.ts';
import { widget as englishTexts } from '../../apps/mobile/src/i18n/en/widget.ts';

const readWidgetFile = (fileName) =>
  readFileSync(new URL(`../../apps/mobile/targets/widget/${fileName}`, import.meta.url), 'utf8');

/** The `[key, type]` pairs of each Decodable struct, by its name. */
const STRUCTS = new Map(
  [...readWidgetFile('FeedSummary.swift').matchAll(/struct (\w+): Decodable \{([^}]*)\}/g)].map(
    ([, name, body]) => [name, [...body.matchAll(/let (\w+): (.+)/g)].map(([, key, type]) => [key, type])],
  ),
);
const JSON_TYPES = { String: 'string', Double: 'number' };

const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));

/** Does what Swift's JSONDecoder does with the structs: keeps their keys, and throws on a missing or mistyped one. */
function decodeAsSwift(value, type) {
  if (type.endsWith('?')) return value === null ? null : decodeAsSwift(value, type.slice(0, -1));
  if (type.startsWith('[String: ')) return mapValues(value, (item) => decodeAsSwift(item, type.slice(9, -1)));
  if (type.startsWith('[')) return value.map((item) => decodeAsSwift(item, type.slice(1, -1)));
  if (STRUCTS.has(type)) {
    return Object.fromEntries(
      STRUCTS.get(type).map(([key, keyType]) => [key, decodeAsSwift(value[key], keyType)]),
    );
  }
  if (typeof value !== JSON_TYPES[type])
    throw new TypeError(`Expected ${type}, got ${JSON.stringify(value)}`);
  return value;
}

/** The app writes this JSON to the app group, and the server sends it. */
const toJson = (feed) => JSON.parse(JSON.stringify(feedSummarySchema.parse(summarizeFeed(feed))));

test.each([
  ['counts', buildFeed({ listings: [buildListing()] })],
  ['a notice', buildFeed({ generatedAt: '2026-11-01T12:00:00Z' })],
])('the Swift structs decode all content of a summary with %s', (_description, feed) => {
  const json = toJson(feed);

  expect(decodeAsSwift(json, 'FeedSummary')).toEqual({ staleAtMs: json.staleAtMs, content: json.content });
});

test('acceptance 12: the Swift structs decode "42 free · 17 instant · 9 tents"', () => {
  const listings = Array.from({ length: 42 }, (_, index) =>
    buildListing({ tentId: `tent-${index % 9}`, bookingType: index < 17 ? 'instant' : 'request' }),
  );

  const summary = decodeAsSwift(toJson(buildFeed({ listings })), 'FeedSummary');

  expect(summary.content.en.headline).toBe('42 free · 17 instant · 9 tents');
});

test("the texts in the Swift code have the app's German translations", () => {
  const swiftCode = readWidgetFile('SummaryView.swift') + readWidgetFile('TablesWidget.swift');
  const { strings } = JSON.parse(readWidgetFile('Localizable.xcstrings'));

  const translations = [...swiftCode.matchAll(/(?:Text|DisplayName|description)\("(.+?)"\)/g)].map(
    ([, text]) => [text, strings[text].localizations.de.stringUnit.value],
  );

  expect(translations).toEqual(
    ['noDataCaption', 'noDataTitle', 'smallName', 'description'].map((key) => [
      englishTexts[key],
      germanTexts[key],
    ]),
  );
});
