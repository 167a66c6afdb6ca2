import { createHmac, randomBytes } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';

import { HOUR_MS, parseJson } from '@festival-tables/domain';
import { z } from 'zod';

import type { ProtocolContext } from './protocol.ts';

const SESSION_LIFETIME_MS = 2 * HOUR_MS;

const formStateSchema = z.object({ date: z.string().nullable(), booking_list_id: z.string().nullable() });
export type FormState = z.infer<typeof formStateSchema>;

// Livewire writes each PHP array as a pair of its content and its type.
const snapshotSchema = z.object({
  data: z.object({
    data: z.tuple(
      [z.object({ createBookingStepOneForm: z.tuple([formStateSchema], z.unknown()) })],
      z.unknown(),
    ),
  }),
});

export interface Session {
  id: string;
  csrfToken: string;
  setCookieHeaders: string[];
}

/** Tokens and checksums are signatures of the session id, so that a long run stores nothing. */
export interface LivewireSessions {
  createSession: () => Session;
  /** Returns null unless both cookies and the CSRF header belong to one session that has not expired. */
  findSession: (headers: IncomingHttpHeaders) => Session | null;
  createSnapshot: (state: FormState, session: Session) => string;
  /** Returns null for a snapshot that differs in any byte from one that was issued to `session`. */
  readSnapshot: (snapshot: string, session: Session) => FormState | null;
}

export function createLivewireSessions({ portal, clock }: ProtocolContext): LivewireSessions {
  const secret = randomBytes(16);

  function signText(text: string): string {
    return createHmac('sha256', secret).update(text).digest('hex');
  }

  function deriveSession(id: string): Session {
    return {
      id,
      csrfToken: signText(`csrf ${id}`),
      setCookieHeaders: [
        `XSRF-TOKEN=${signText(`xsrf ${id}`)}; Path=/; SameSite=Lax`,
        `festzelt_os_session=${id}; Path=/; HttpOnly; SameSite=Lax`,
      ],
    };
  }

  function createSnapshot(state: FormState, session: Session): string {
    const content = {
      data: { data: [{ createBookingStepOneForm: [state, { s: 'arr' }] }, { s: 'arr' }] },
      memo: { name: 'portal-page', path: 'reservierung/', errors: [] },
    };
    const checksum = signText(session.id + JSON.stringify(content));
    // PHP escapes slashes, so a client that parses and serializes the snapshot again changes it.
    return JSON.stringify({ ...content, checksum }).replaceAll('/', '\\/');
  }

  return {
    createSnapshot,

    createSession: () =>
      deriveSession([portal.sessionGeneration, clock.now(), randomBytes(8).toString('hex')].join('_')),

    findSession(headers) {
      const cookies = new URLSearchParams(headers.cookie?.replaceAll('; ', '&'));
      const session = deriveSession(cookies.get('festzelt_os_session') ?? '');
      const [generation, createdAtMs] = session.id.split('_');
      const isValid =
        cookies.get('XSRF-TOKEN') === signText(`xsrf ${session.id}`) &&
        headers['x-csrf-token'] === session.csrfToken &&
        Number(generation) === portal.sessionGeneration &&
        clock.now() - Number(createdAtMs) < SESSION_LIFETIME_MS;
      return isValid ? session : null;
    },

    readSnapshot(snapshot, session) {
      const state = parseSnapshotState(snapshot);
      return state && createSnapshot(state, session) === snapshot ? state : null;
    },
  };
}

/** Reads the state without verifying the checksum. */
export function parseSnapshotState(snapshot: string): FormState | null {
  return parseJson(snapshot, snapshotSchema)?.data.data[0].createBookingStepOneForm[0] ?? null;
}
