import type { Clock } from '../clock.ts';
import { createApnsGateway } from '../push/apns-gateway.ts';
import { createFcmGateway } from '../push/fcm-gateway.ts';
import { loadApnsKey, loadFcmServiceAccount } from '../push/push-credentials.ts';
import type { PushGateways } from '../push/push-gateway.ts';
import type { Environment } from './environment.ts';

/** Reads the credential files and creates a gateway for each configured channel. */
export async function loadPushGateways(environment: Environment, clock: Clock): Promise<PushGateways> {
  const gateways: PushGateways = {};

  const { APNS_KEY_FILE: keyFile, APNS_KEY_ID: keyId, APNS_TEAM_ID: teamId, APNS_TOPIC: topic } = environment;
  if (keyFile && keyId && teamId && topic) {
    const privateKey = await loadApnsKey(keyFile);
    gateways.ios = createApnsGateway({
      origin: environment.APNS_ORIGIN,
      privateKey,
      keyId,
      teamId,
      topic,
      clock,
    });
  }

  if (environment.FCM_SERVICE_ACCOUNT_FILE) {
    const serviceAccount = await loadFcmServiceAccount(environment.FCM_SERVICE_ACCOUNT_FILE);
    gateways.android = createFcmGateway({ origin: environment.FCM_ORIGIN, serviceAccount, clock });
  }
  return gateways;
}
