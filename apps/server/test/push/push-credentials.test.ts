import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { loadApnsKey, loadFcmServiceAccount } from '../../src/push/push-credentials.ts';

const PEM_FORMAT = { type: 'pkcs8', format: 'pem' };
const EC_KEY = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export(PEM_FORMAT);
const RSA_KEY = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export(PEM_FORMAT);
const SERVICE_ACCOUNT = { project_id: 'project', client_email: 'sender@example.com', private_key: RSA_KEY };

async function writeTemporaryFile(content) {
  const directory = await mkdtemp(join(tmpdir(), 'push-credentials-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, 'credentials');
  await writeFile(path, content);
  return path;
}

test('loads an APNs key', async () => {
  const privateKey = await loadApnsKey(await writeTemporaryFile(EC_KEY));

  expect(privateKey.export(PEM_FORMAT)).toBe(EC_KEY);
});

test.each([
  ['is not a key', 'text'],
  ['is an RSA key', RSA_KEY],
])('refuses an APNs key that %s', async (_description, content) => {
  await expect(loadApnsKey(await writeTemporaryFile(content))).rejects.toThrow(/^APNS_KEY_FILE .* P-256/);
});

test('names the variable of a missing file', async () => {
  const missingPath = `${await writeTemporaryFile('')}-missing`;

  await expect(loadApnsKey(missingPath)).rejects.toThrow(/^Cannot read APNS_KEY_FILE/);
});

test('loads a service account that has a byte order mark', async () => {
  const path = await writeTemporaryFile(`\uFEFF${JSON.stringify(SERVICE_ACCOUNT)}`);

  expect(await loadFcmServiceAccount(path)).toEqual(SERVICE_ACCOUNT);
});

test.each([
  ['is not JSON', 'text'],
  ['has no project_id', JSON.stringify({ ...SERVICE_ACCOUNT, project_id: undefined })],
  ['has an invalid private_key', JSON.stringify({ ...SERVICE_ACCOUNT, private_key: 'text' })],
])('refuses a service account that %s', async (_description, content) => {
  await expect(loadFcmServiceAccount(await writeTemporaryFile(content))).rejects.toThrow(
    /^FCM_SERVICE_ACCOUNT_FILE .* must be a JSON file/,
  );
});
