import type { Clock } from '../../src/clock.ts';
import type { Festival } from '../../src/configuration/festival.ts';
import { type BurstLimit, createBurstCheck } from './burst-limit.ts';
import { SIMULATED_KAEFER_API_KEY } from './kaefer-protocol.ts';
import { type LoggedRequest, startPortalServer } from './portal-server.ts';
import { SimulatedPortal } from './simulated-portal.ts';

export interface PortalSimulator {
  /** The given festival, with a loopback URL in place of every portal's URL. */
  festival: Festival;
  kaeferApiKey: string;
  getPortal: (tentId: string) => SimulatedPortal;
  /** The requests of all tents, in order of arrival. */
  requests: LoggedRequest[];
  close: () => Promise<void>;
}

interface PortalSimulatorOptions {
  festival: Festival;
  clock: Clock;
  /** Responds with 429 above this rate. The API tents share one count, as the real ones do. Default: none. */
  burstLimit?: BurstLimit;
  /** With false, only forbidden requests are logged, so that a long run does not grow. */
  shouldLogReads?: boolean;
}

export async function startPortalSimulator(options: PortalSimulatorOptions): Promise<PortalSimulator> {
  const { festival, clock, burstLimit, shouldLogReads = true } = options;
  const portals = festival.tents.map((tent) => new SimulatedPortal(tent));
  const checkApiBurst = createBurstCheck(burstLimit, clock);
  const requests: LoggedRequest[] = [];

  function logRequest(request: LoggedRequest): void {
    if (shouldLogReads || request.kind === 'forbidden') requests.push(request);
  }

  const servers = await Promise.all(
    portals.map(async (portal) => {
      const { tent } = portal;
      const checkBurst =
        tent.portal.type === 'festzelt-api' ? checkApiBurst : createBurstCheck(burstLimit, clock);
      const { url, close } = await startPortalServer({ portal, festival, clock, checkBurst, logRequest });
      return { tent: { ...tent, portal: { ...tent.portal, url } }, close };
    }),
  );

  return {
    festival: { ...festival, tents: servers.map(({ tent }) => tent) },
    kaeferApiKey: SIMULATED_KAEFER_API_KEY,
    requests,

    getPortal(tentId) {
      const portal = portals.find(({ tent }) => tent.id === tentId);
      if (!portal) throw new RangeError(`The festival has no tent with id "${tentId}"`);
      return portal;
    },

    async close() {
      await Promise.all(servers.map((server) => server.close()));
    },
  };
}
