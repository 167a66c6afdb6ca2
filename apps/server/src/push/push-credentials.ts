import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { ConfigurationError } from '../configuration/configuration-error.ts';

const serviceAccountSchema = z.object({
  project_id: z.string().min(1),
  client_email: z.string().min(1),
  private_key: z.string().min(1),
});
export type FcmServiceAccount = z.infer<typeof serviceAccountSchema>;

export async function loadApnsKey(path: string): Promise<KeyObject> {
  const text = await readCredentialFile('APNS_KEY_FILE', path);
  try {
    const privateKey = createPrivateKey(text);
    if (privateKey.asymmetricKeyDetails?.namedCurve !== 'prime256v1') throw new Error('Not a P-256 key');
    return privateKey;
  } catch (error) {
    throw new ConfigurationError(`APNS_KEY_FILE ${path} must be a .p8 file with a P-256 private key`, {
      cause: error,
    });
  }
}

export async function loadFcmServiceAccount(path: string): Promise<FcmServiceAccount> {
  const text = await readCredentialFile('FCM_SERVICE_ACCOUNT_FILE', path);
  try {
    const serviceAccount = serviceAccountSchema.parse(JSON.parse(text));
    createPrivateKey(serviceAccount.private_key);
    return serviceAccount;
  } catch {
    // No `cause`: a JSON syntax error quotes the file, which holds the key.
    throw new ConfigurationError(
      `FCM_SERVICE_ACCOUNT_FILE ${path} must be a JSON file with project_id, client_email and a valid private_key`,
    );
  }
}

async function readCredentialFile(variableName: string, path: string): Promise<string> {
  try {
    // TextDecoder drops the byte order mark that Windows editors write.
    return new TextDecoder().decode(await readFile(path));
  } catch (error) {
    throw new ConfigurationError(`Cannot read ${variableName} ${path}: ${String(error)}`, { cause: error });
  }
}
