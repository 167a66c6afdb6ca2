import { isDateInSeason, type Season } from '@festival-tables/domain';
import { CookieJar } from 'tough-cookie';

import type { LivewireSession } from '../livewire-update.ts';
import type { IndexEntry, PortalAdapter, PortalRead, ReadContext } from '../portal-adapter.ts';
import type { PortalClient } from '../portal-client.ts';
import { PortalError } from '../portal-error.ts';
import { type FormPage, parsePage } from './parse-page.ts';
import { readDate } from './read-date.ts';

const PAGE_HEADERS = { accept: 'text/html', 'accept-language': 'de' };

type OpenForm = FormPage & LivewireSession;

interface LivewireAdapterOptions {
  portal: { url: string };
  client: PortalClient;
  season: Season;
}

export function createLivewireAdapter({ portal, client, season }: LivewireAdapterOptions): PortalAdapter {
  /** Saves the request for the landing page once the form behind it is known. */
  let linkedFormUrl: URL | null = null;

  /** Starts a session with its own cookie jar, so that reads in progress keep theirs. */
  async function openForm(context: ReadContext): Promise<OpenForm> {
    const cookieJar = new CookieJar();
    async function fetchPage(url: URL): Promise<ReturnType<typeof parsePage>> {
      const response = await client.sendGet({ url, headers: PAGE_HEADERS, cookieJar }, context);
      return parsePage(response.body, response.url);
    }

    try {
      const knownFormUrl = linkedFormUrl;
      let page = await fetchPage(knownFormUrl ?? new URL(portal.url));
      if (page.kind === 'other' && page.formLink && !knownFormUrl) {
        linkedFormUrl = page.formLink;
        page = await fetchPage(page.formLink);
      }
      if (page.kind === 'other') throw new PortalError('unrecognized', `${portal.url} shows no booking form`);
      return { ...page, cookieJar };
    } catch (error) {
      // The form may have moved, so the next read starts at the landing page again.
      if (error instanceof PortalError && error.failure === 'unrecognized') linkedFormUrl = null;
      throw error;
    }
  }

  /** The entries share `session` until one of them finds it expired. */
  function createEntries(dates: string[], session: LivewireSession): IndexEntry[] {
    let currentSession = session;

    async function readDetails(date: string, context: ReadContext): Promise<PortalRead> {
      const read = await readDate({ client, session: currentSession, date }, context);
      if (read) return read;

      currentSession = await openForm(context);
      const secondRead = await readDate({ client, session: currentSession, date }, context);
      if (secondRead) return secondRead;
      throw new PortalError('unrecognized', `${portal.url} rejects a new session with status 419`);
    }

    return dates.map((date) => ({
      id: date,
      date,
      shiftLabel: null,
      bookingType: 'request',
      readDetails: (context) => readDetails(date, context),
    }));
  }

  return {
    async readIndex(context) {
      const form = await openForm(context);
      const dates = form.dates.filter((date) => isDateInSeason(date, season));
      return { entries: createEntries(dates, form), offers: [], skippedRows: form.skippedRows };
    },
  };
}
