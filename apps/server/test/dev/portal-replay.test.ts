import { spawnSync } from 'node:child_process';
import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { addDays } from '@festival-tables/domain';
import { expect, test } from 'vitest';

import shippedFestival from '../../config/festival.json' with { type: 'json' };

const REPLAY_FILE = join(import.meta.dirname, '../../dev/portal-replay.ts');
const { startDate } = shippedFestival.season;

/** One evening shift on the season's first day, recorded `daysBefore` days earlier. */
function buildSnapshotLine(daysBefore, areaIds) {
  const hours = { start: `${startDate}T15:00:00Z`, end: `${startDate}T20:30:00Z` };
  const areas = areaIds.map((id) => ({ id, label: 'Galerie', ...hours }));
  return JSON.stringify({
    recordedAt: `${addDays(startDate, -daysBefore)}T12:00:00Z`,
    guestlists: [{ uid: 'evening', date: startDate, shift: { label: 'Abend' }, areas }],
  });
}

async function replayLines(lines) {
  await using directory = await mkdtempDisposable(join(tmpdir(), 'festival-tables-'));
  const path = join(directory.path, 'recording.jsonl');
  await writeFile(path, lines.join('\n'));
  return spawnSync(process.execPath, [REPLAY_FILE, path], { encoding: 'utf8' });
}

test('counts the first, distinct and later listings of a recording', async () => {
  const lines = [buildSnapshotLine(3, [1, 2]), buildSnapshotLine(2, [2, 3]), buildSnapshotLine(1, [1, 3])];

  expect(await replayLines(lines)).toMatchObject({
    status: 0,
    stdout: '2 first listings, 3 distinct, 2 later openings\nThe feed equaled 3 of 3 snapshots\n',
  });
});

test('fails when the feed differs from a snapshot', async () => {
  // The feed has one listing per area id.
  expect(await replayLines([buildSnapshotLine(1, [1, 1])])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('The feed differed after the snapshots of'),
  });
});

test('names the line that is not a snapshot', async () => {
  expect(await replayLines([buildSnapshotLine(1, [1]), '{'])).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Line 2 of .* is not a snapshot/),
  });
});

test('refuses a recording of another season, which would match an empty feed', async () => {
  const line = buildSnapshotLine(1, [1]).replaceAll(startDate, '2001-09-22');

  expect(await replayLines([line])).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^The recording has no date in the season/),
  });
});
