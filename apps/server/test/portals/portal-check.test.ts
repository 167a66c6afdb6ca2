import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { expect, onTestFinished, test } from 'vitest';

import { DEV_CONTACT_URL } from '../../dev/simulator-watch.ts';
import { buildSimulatedShift, startSimulatedTent } from '../support/simulated-tent.ts';

const SCRIPT_PATH = fileURLToPath(new URL('../../src/portal-check.ts', import.meta.url));
const TWO_SHIFTS = [buildSimulatedShift({ id: 'A' }), buildSimulatedShift({ id: 'B', date: '2026-09-22' })];

/** Runs the command on a festival file that names only the simulator. */
async function runPortalCheck({ festival }, { tentId = 'tent-a', variables = {} } = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'portal-check-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const festivalFile = join(directory, 'festival.json');
  const rateLimits = { [festival.tents[0].portal.type]: { minIntervalMs: 5, scope: 'tent' } };
  await writeFile(festivalFile, JSON.stringify({ ...festival, rateLimits }));

  const env = { FESTIVAL_FILE: festivalFile, CONTACT_URL: DEV_CONTACT_URL, ...variables };
  return new Promise((resolve) => {
    execFile(process.execPath, [SCRIPT_PATH, tentId], { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}

test('prints the status, listings, skipped rows and request count', async () => {
  const { simulator } = await startSimulatedTent('festzelt-livewire', [
    buildSimulatedShift({ areas: [{ id: 1, label: 'Galerie', seats: 10 }] }),
    buildSimulatedShift({ id: '102', label: 'Spezial' }),
  ]);

  const { exitCode, stdout } = await runPortalCheck(simulator);

  expect(exitCode).toBe(0);
  expect(stdout.trimEnd().split('\n')).toEqual([
    'Status: ok',
    'Failed reads: 0',
    'Listings: 1',
    '  2026-09-21  ~11:00-16:30  midday "Mittag"  Galerie  10 seats  request',
    'Skipped rows: 1',
    expect.stringContaining('Spezial'),
    'Requests: 5',
  ]);
});

test('exits with 1 when the index read fails', async () => {
  const { simulator, portal } = await startSimulatedTent('festzelt-api');
  portal.injectFault({ type: 'maintenance' });

  expect(await runPortalCheck(simulator)).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining('Status: unrecognized\nFailed reads: 1\n  index: guestlists is not JSON'),
  });
});

test('prints the other entries and exits with 1 when one details read fails', async () => {
  const { simulator, portal } = await startSimulatedTent('festzelt-api', TWO_SHIFTS);
  portal.injectFault({ type: 'server-error', entryId: 'A' });

  expect(await runPortalCheck(simulator)).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining('Listings: 1\n  2026-09-22'),
  });
});

test('sends nothing more after a challenge', async () => {
  const { simulator, portal, listRequestKinds } = await startSimulatedTent('festzelt-api', TWO_SHIFTS);
  portal.injectFault({ type: 'challenge', entryId: 'A' });

  const { stdout } = await runPortalCheck(simulator);

  expect(stdout).toContain('Status: blocked');
  expect(listRequestKinds()).toEqual(['robots', 'index', 'details']);
});

test('reads Käfer with KAEFER_API_KEY', async () => {
  const { simulator } = await startSimulatedTent('kaefer');

  const { stdout } = await runPortalCheck(simulator, {
    variables: { KAEFER_API_KEY: simulator.kaeferApiKey },
  });

  expect(stdout).toContain('Listings: 1');
});

test.each([
  [{ tentId: 'tent-z' }, 'tentId must be one of tent-a, got "tent-z"'],
  [{ variables: { CONTACT_URL: '' } }, 'CONTACT_URL must be set'],
  [{}, 'KAEFER_API_KEY must be set'],
])('with %j it says "%s" and sends nothing', async (options, expectedMessage) => {
  const { simulator } = await startSimulatedTent('kaefer');

  const result = await runPortalCheck(simulator, options);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedMessage) });
  expect(simulator.requests).toEqual([]);
});
