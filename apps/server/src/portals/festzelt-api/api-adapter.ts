import { isDateInSeason, type Season } from '@festival-tables/domain';

import type { IndexEntry, PortalAdapter, ReadContext } from '../portal-adapter.ts';
import type { PortalClient } from '../portal-client.ts';
import { buildPortalUrl } from '../portal-url.ts';
import {
  type Guestlist,
  parseDefinitions,
  parseGuestlistPage,
  parseGuestlists,
} from './parse-api-responses.ts';

/** A page has 100 rows, and a season of 16 days has about 50 shifts. */
const MAX_PAGE_COUNT = 5;

interface ApiAdapterOptions {
  portal: { url: string; companyId: string };
  client: PortalClient;
  season: Season;
}

export function createApiAdapter({ portal, client, season }: ApiAdapterOptions): PortalAdapter {
  const headers = {
    'x-festzelt-os-company': portal.companyId,
    accept: 'application/json',
    'accept-language': 'de',
  };

  async function fetchIndexRows(context: ReadContext): Promise<{ rawRows: unknown[]; isComplete: boolean }> {
    let rawRows: unknown[] = [];
    for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber++) {
      const url = buildPortalUrl(portal.url, ['guestlists']);
      if (pageNumber > 1) url.searchParams.set('page', String(pageNumber));

      const page = parseGuestlistPage((await client.sendGet({ url, headers }, context)).body);
      rawRows = rawRows.concat(page.rawRows);
      if (!page.hasNextPage) return { rawRows, isComplete: true };
    }
    return { rawRows, isComplete: false };
  }

  function createEntry(guestlist: Guestlist): IndexEntry {
    return {
      ...guestlist,
      async readDetails(context) {
        const url = buildPortalUrl(portal.url, ['guestlists', guestlist.id, 'definitions']);
        const { body } = await client.sendGet({ url, headers }, context);
        return parseDefinitions(body, guestlist, season);
      },
    };
  }

  return {
    async readIndex(context) {
      const { rawRows, isComplete } = await fetchIndexRows(context);
      const { guestlists, skippedRows } = parseGuestlists(rawRows);
      // A skipped row without ids stands for any listing, so the unread pages cause no miss.
      if (!isComplete) skippedRows.push({ reason: `guestlists exceeds ${MAX_PAGE_COUNT} pages` });

      const entries = guestlists.filter(({ date }) => isDateInSeason(date, season)).map(createEntry);
      return { entries, offers: [], skippedRows };
    },
  };
}
