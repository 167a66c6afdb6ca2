import { isDeepStrictEqual } from 'node:util';

import { isDateInSeason, type Season } from '@festival-tables/domain';
import type { Logger } from 'pino';

import type { PortalAdapter } from '../portal-adapter.ts';
import type { PortalClient } from '../portal-client.ts';
import { buildPortalUrl } from '../portal-url.ts';
import { type AmbiguousArea, parseSlots } from './parse-slots.ts';

interface KaeferAdapterOptions {
  portal: { url: string };
  client: PortalClient;
  season: Season;
  apiKey: string;
  logger: Logger;
}

export function createKaeferAdapter(options: KaeferAdapterOptions): PortalAdapter {
  const { portal, client, season, apiKey, logger } = options;
  const request = {
    url: buildPortalUrl(portal.url, ['slot']),
    headers: {
      accept: 'application/vnd.iman.v1+json, application/json',
      'app-version': '1.0',
      'x-api-key': apiKey,
    },
  };
  let previousAmbiguousAreas: AmbiguousArea[] = [];

  return {
    async readIndex(context) {
      const { body } = await client.sendGet(request, context);
      const { offers, skippedRows, ambiguousAreas } = parseSlots(body);

      if (ambiguousAreas.length > 0 && !isDeepStrictEqual(ambiguousAreas, previousAmbiguousAreas)) {
        logger.warn({ ambiguousAreas }, 'Table sizes and capacity disagree; these areas are not listed');
      }
      previousAmbiguousAreas = ambiguousAreas;

      return { entries: [], offers: offers.filter(({ date }) => isDateInSeason(date, season)), skippedRows };
    },
  };
}
