import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { DEFAULT_FESTIVAL_FILE, listLimiterGroups, loadFestival } from '../../src/configuration/festival.ts';
import { buildFestival, buildFestivalTent } from '../support/builders.ts';

async function loadFestivalText(text) {
  const directory = await mkdtemp(join(tmpdir(), 'festival-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, 'festival.json'), text);
  return loadFestival(join(directory, 'festival.json'));
}

test('ships one limiter for the four API tents and one for each other tent', async () => {
  const groups = listLimiterGroups(await loadFestival(DEFAULT_FESTIVAL_FILE));

  expect(groups.map((group) => group.tents.length)).toEqual([4, ...Array(15).fill(1)]);
});

test('gives an inactive tent no limiter', () => {
  expect(listLimiterGroups(buildFestival({ tents: [buildFestivalTent({ active: false })] }))).toEqual([]);
});

test('loads a file with a byte order mark and CRLF', async () => {
  const text = `\uFEFF${JSON.stringify(buildFestival(), null, 2).replaceAll('\n', '\r\n')}`;

  expect(await loadFestivalText(text)).toEqual(buildFestival());
});

test('names a file that does not exist', async () => {
  await expect(loadFestival('missing.json')).rejects.toThrow('Cannot load FESTIVAL_FILE missing.json');
});

test.each([
  [{ tents: [buildFestivalTent({ bookingUrl: 'http://portal.example' })] }, 'tents[0].bookingUrl'],
  [{ tents: [buildFestivalTent(), buildFestivalTent()] }, 'more than one entry with id "tent-a"'],
  [{ rateLimits: {} }, 'no entry for portal type "festzelt-api"'],
  [{ indexIntervalMs: 6000 }, 'indexIntervalMs must be at least 12000'],
  [{ indexInterval: 6000 }, 'Unrecognized key: "indexInterval"'],
])('refuses invalid file %#', async (fields, expectedMessage) => {
  await expect(loadFestivalText(JSON.stringify({ ...buildFestival(), ...fields }))).rejects.toThrow(
    expectedMessage,
  );
});
