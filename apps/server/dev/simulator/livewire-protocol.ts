import { parseJson } from '@festival-tables/domain';
import { z } from 'zod';

import {
  addHeaders,
  createHtmlResponse,
  createJsonResponse,
  createTextPage,
  type Fault,
  type SimulatedResponse,
} from './faults.ts';
import {
  FIELD_PREFIX,
  FORM_PATH,
  renderComponent,
  renderLandingContent,
  renderPage,
  UPDATE_PATH,
} from './livewire-html.ts';
import {
  createLivewireSessions,
  type FormState,
  parseSnapshotState,
  type Session,
} from './livewire-sessions.ts';
import type { Protocol, ProtocolContext, ReadRoute, SimulatedRequest } from './protocol.ts';

const BASE_PATH = '/';
const DATE_FIELD = `${FIELD_PREFIX}date`;
const SHIFT_FIELD = `${FIELD_PREFIX}booking_list_id`;

/** Accepts only what cannot hold a table: one of two fields, and no method call. */
const readOnlyUpdateSchema = z.strictObject({
  _token: z.string(),
  components: z.tuple([
    z.strictObject({
      snapshot: z.string(),
      updates: z
        .partialRecord(z.enum([DATE_FIELD, SHIFT_FIELD]), z.string())
        .refine((updates) => Object.keys(updates).length === 1),
      calls: z.tuple([]),
    }),
  ]),
});

export function createLivewireProtocol(context: ProtocolContext): Protocol {
  const { portal } = context;
  const sessions = createLivewireSessions(context);

  function createPageResponse(renderContent: (session: Session) => string): SimulatedResponse {
    const session = sessions.createSession();
    const html = renderPage({ portal, csrfToken: session.csrfToken, content: renderContent(session) });
    return addHeaders(createHtmlResponse(html), { 'set-cookie': session.setCookieHeaders });
  }

  function createFormResponse(faultType: Fault['type'] | undefined): SimulatedResponse {
    const state: FormState = { date: null, booking_list_id: null };
    return createPageResponse((session) =>
      renderComponent({ portal, state, faultType, snapshot: sessions.createSnapshot(state, session) }),
    );
  }

  function findPageRoute(pathname: string): ReadRoute | null {
    if (pathname === BASE_PATH && portal.options.hasLandingPage) {
      return { kind: 'landing-page', createResponse: () => createPageResponse(renderLandingContent) };
    }
    return [BASE_PATH, FORM_PATH].includes(pathname)
      ? { kind: 'index', createResponse: createFormResponse }
      : null;
  }

  function findUpdateRoute({ url, headers, body }: SimulatedRequest): ReadRoute | null {
    const update = parseJson(body, readOnlyUpdateSchema);
    if (!update) return null;

    const [{ snapshot, updates }] = update.components;
    const state: FormState = {
      date: updates[DATE_FIELD] ?? parseSnapshotState(snapshot)?.date ?? null,
      booking_list_id: updates[SHIFT_FIELD] ?? null,
    };
    return {
      kind: 'details',
      entryId: state.date ?? undefined,
      shiftId: state.booking_list_id ?? undefined,

      createResponse(faultType) {
        const hasRequiredHeaders =
          headers['content-type'] === 'application/json' &&
          headers['x-livewire'] === 'true' &&
          headers.referer?.startsWith(`${url.origin}/`);
        if (!hasRequiredHeaders) return createTextPage('Bad Request', 400);

        const session = sessions.findSession(headers);
        if (session?.csrfToken !== update._token) return createTextPage('Page Expired', 419);
        if (!sessions.readSnapshot(snapshot, session)) return createTextPage('Corrupt snapshot', 500);

        const effects = { returns: [], html: renderComponent({ portal, state, faultType }) };
        return createJsonResponse({
          components: [{ snapshot: sessions.createSnapshot(state, session), effects }],
          assets: [],
        });
      },
    };
  }

  return {
    basePath: BASE_PATH,

    findRoute(request) {
      const { method, url } = request;
      if (method === 'GET') return findPageRoute(url.pathname);
      return method === 'POST' && url.pathname === UPDATE_PATH ? findUpdateRoute(request) : null;
    },
  };
}
