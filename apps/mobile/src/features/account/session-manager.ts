import { parseJson, type Session, sessionSchema } from '@festival-tables/domain';

import type { WritableObservable } from '../../async/observable';
import { isUnauthorizedError } from '../../services/account-api';
import type { Services } from '../../services/services';

const SESSION_KEY = 'session';

export interface SessionManager {
  /** Resolves with null when this installation has not signed in. Sends no request. */
  getSession: () => Promise<Session | null>;
  /** Calls `request` with an access token, signing in first if needed, and once more after a 401. */
  authorizeRequest: <Result>(request: (accessToken: string) => Promise<Result>) => Promise<Result>;
  /** Deletes the user on the server, then the tokens. */
  deleteSession: () => Promise<void>;
}

export function createSessionManager({
  services: { accountApi, secureStorage, errorReporter, createUuid },
  installId,
  onSessionCreated,
}: {
  services: Pick<Services, 'accountApi' | 'secureStorage' | 'errorReporter' | 'createUuid'>;
  installId: WritableObservable<string | null>;
  /** Reports a new user, for whom the server has no alerts and no device yet. */
  onSessionCreated: () => void;
}): SessionManager {
  let session: Session | null = null;
  let loading: Promise<void> | null = null;
  let renewal: Promise<Session> | null = null;

  async function loadSession(): Promise<void> {
    if (installId.get() === null) {
      // The iOS keychain outlives an uninstall. Its user's alerts would keep firing, unseen by this app.
      await secureStorage.deleteItem(SESSION_KEY);
      installId.set(createUuid());
      return;
    }
    const json = await secureStorage.getItem(SESSION_KEY);
    setSession(json === null ? null : (parseJson(json, sessionSchema) ?? null));
  }

  function setSession(nextSession: Session | null): void {
    session = nextSession;
    errorReporter.setUserId(session?.userId ?? null);
  }

  async function getSession(): Promise<Session | null> {
    // A locked keychain fails to read. That must end in a retry, not in a second user.
    loading ??= loadSession().catch((error: unknown) => {
      loading = null;
      throw error;
    });
    await loading;
    return session;
  }

  /** Resolves with null when the server no longer knows the user. */
  async function refreshSession({ refreshToken }: Session): Promise<Session | null> {
    try {
      return await accountApi.refreshSession(refreshToken);
    } catch (error) {
      if (isUnauthorizedError(error)) return null;
      throw error;
    }
  }

  async function refreshOrCreateSession(): Promise<Session> {
    const refreshedSession = session && (await refreshSession(session));
    const nextSession = refreshedSession ?? (await accountApi.createSession());
    // A session that cannot be stored still serves until the app exits.
    await secureStorage.setItem(SESSION_KEY, JSON.stringify(nextSession)).catch(errorReporter.reportError);
    setSession(nextSession);
    if (!refreshedSession) onSessionCreated();
    return nextSession;
  }

  /** Concurrent callers share one renewal, and a caller whose session is already replaced causes none. */
  async function renewSession(rejectedSession: Session | null): Promise<Session> {
    if (session && session !== rejectedSession) return session;
    renewal ??= refreshOrCreateSession().finally(() => {
      renewal = null;
    });
    return renewal;
  }

  async function deleteUser(currentSession: Session): Promise<void> {
    try {
      await accountApi.deleteSession(currentSession.accessToken);
    } catch (error) {
      if (!isUnauthorizedError(error)) throw error;
      const refreshedSession = await refreshSession(currentSession);
      if (refreshedSession) await accountApi.deleteSession(refreshedSession.accessToken);
    }
  }

  return {
    getSession,
    async authorizeRequest(request) {
      const currentSession = (await getSession()) ?? (await renewSession(null));
      try {
        return await request(currentSession.accessToken);
      } catch (error) {
        if (!isUnauthorizedError(error)) throw error;
        const renewedSession = await renewSession(currentSession);
        return request(renewedSession.accessToken);
      }
    },
    async deleteSession() {
      const currentSession = await getSession();
      if (currentSession) await deleteUser(currentSession);
      await secureStorage.deleteItem(SESSION_KEY);
      setSession(null);
    },
  };
}
