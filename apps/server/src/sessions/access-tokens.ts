import { HOUR_MS, SECOND_MS, type Session, toTimestamp } from '@festival-tables/domain';
import { errors, jwtVerify, SignJWT } from 'jose';

import type { Clock } from '../clock.ts';

const ALGORITHM = 'HS256';
const LIFETIME_MS = HOUR_MS;

export interface AccessTokens {
  issueToken: (userId: string) => Promise<Pick<Session, 'accessToken' | 'expiresAt'>>;
  /** Returns the user id, or null when `token` is malformed, altered, unsigned or expired. */
  verifyToken: (token: string) => Promise<string | null>;
}

export async function createAccessTokens(sessionSecret: string, clock: Clock): Promise<AccessTokens> {
  // jose would import any other form of the secret again for each token.
  const key = await crypto.subtle.importKey(
    'raw',
    Buffer.from(sessionSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  return {
    async issueToken(userId) {
      const expiresAtSeconds = Math.floor((clock.now() + LIFETIME_MS) / SECOND_MS);
      const accessToken = await new SignJWT()
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(userId)
        .setExpirationTime(expiresAtSeconds)
        .sign(key);
      return { accessToken, expiresAt: toTimestamp(expiresAtSeconds * SECOND_MS) };
    },

    async verifyToken(token) {
      try {
        const { payload } = await jwtVerify(token, key, {
          algorithms: [ALGORITHM],
          requiredClaims: ['exp'],
          currentDate: new Date(clock.now()),
        });
        return payload.sub ?? null;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
