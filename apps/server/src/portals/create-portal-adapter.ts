import type { Season } from '@festival-tables/domain';
import type { Logger } from 'pino';

import { createApiAdapter } from './festzelt-api/api-adapter.ts';
import { createLivewireAdapter } from './festzelt-livewire/livewire-adapter.ts';
import { createKaeferAdapter } from './kaefer/kaefer-adapter.ts';
import type { PortalAdapter } from './portal-adapter.ts';
import { createPortalClient, type PortalClientOptions } from './portal-client.ts';

interface PortalAdapterOptions extends PortalClientOptions {
  season: Season;
  logger: Logger;
  kaeferApiKey: string | null | undefined;
}

/** Returns null when the tent's portal needs a key that is not configured. */
export function createPortalAdapter(options: PortalAdapterOptions): PortalAdapter | null {
  const { tent, season, kaeferApiKey } = options;
  const { portal } = tent;
  const client = createPortalClient(options);
  const logger = options.logger.child({ tentId: tent.id });

  switch (portal.type) {
    case 'festzelt-api':
      return createApiAdapter({ portal, client, season });
    case 'festzelt-livewire':
      return createLivewireAdapter({ portal, client, season });
    case 'kaefer':
      return kaeferApiKey
        ? createKaeferAdapter({ portal, client, season, apiKey: kaeferApiKey, logger })
        : null;
  }
}
