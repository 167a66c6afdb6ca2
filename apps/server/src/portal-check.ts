import { createSystemClock } from './clock.ts';
import { ConfigurationError } from './configuration/configuration-error.ts';
import { parsePortalEnvironment } from './configuration/environment.ts';
import { type Festival, type FestivalTent, loadFestival } from './configuration/festival.ts';
import { createLogger } from './monitoring/logger.ts';
import { createMetrics } from './monitoring/metrics.ts';
import { checkPortal, type PortalCheck } from './portals/check-portal.ts';
import { createPortalAdapter } from './portals/create-portal-adapter.ts';
import { createPortalTransport } from './portals/portal-transport.ts';
import { runCommand } from './run-command.ts';
import { createRateLimiter } from './watcher/rate-limiter.ts';
import { type OfferedListing, resolveOffers } from './watcher/resolve-offers.ts';

async function runPortalCheck(tentIds: string[]): Promise<void> {
  const environment = parsePortalEnvironment(process.env);
  const festival = await loadFestival(environment.FESTIVAL_FILE);
  const tent = selectTent(tentIds, festival);

  const clock = createSystemClock();
  const transport = createPortalTransport({ contactUrl: environment.CONTACT_URL });
  const adapter = createPortalAdapter({
    tent,
    season: festival.season,
    sendRequest: transport.sendRequest,
    clock,
    logger: createLogger(process.stderr),
    metrics: createMetrics(),
    kaeferApiKey: environment.KAEFER_API_KEY,
  });
  if (!adapter) throw new ConfigurationError(`Tent "${tent.id}" is disabled: KAEFER_API_KEY must be set`);

  const { signal } = new AbortController();
  const minIntervalMs = festival.rateLimits[tent.portal.type]?.minIntervalMs ?? festival.indexIntervalMs;
  const limiter = createRateLimiter({ minIntervalMs, firstSlotAtMs: clock.now(), clock, signal });
  let requestCount = 0;
  async function acquireRequestSlot(): Promise<void> {
    await limiter.acquireSlot({ kind: 'new-entry' });
    requestCount += 1;
  }

  console.error(`Reading ${tent.portal.url} (${tent.portal.type}), one request every ${minIntervalMs} ms`);
  const check = await checkPortal({
    adapter,
    context: { acquireRequestSlot, signal },
    onDetailsRead: ({ date }, entryNumber, entryCount) =>
      console.error(`Entry ${entryNumber} of ${entryCount}: ${date}`),
  });
  await transport.close();

  console.log([...formatCheck(check, tent, festival), `Requests: ${requestCount}`].join('\n'));
  if (check.status !== 'ok') process.exitCode = 1;
}

function selectTent(tentIds: string[], { tents }: Festival): FestivalTent {
  const tent = tents.find(({ id }) => id === tentIds[0]);
  if (tent && tentIds.length === 1) return tent;
  throw new ConfigurationError(
    `Usage: npm run portal:check -- <tentId>\ntentId must be one of ${tents.map(({ id }) => id).join(', ')}, got "${tentIds.join(' ')}"`,
  );
}

function formatCheck(check: PortalCheck, tent: FestivalTent, festival: Festival): string[] {
  const { listings, skippedRows } = resolveOffers(check, tent, festival);
  return [
    `Status: ${check.status}`,
    ...formatSection('Failed reads', check.failures),
    ...formatSection('Listings', listings.map(formatListing).sort()),
    ...formatSection(
      'Skipped rows',
      skippedRows.map((row) => JSON.stringify(row)),
    ),
  ];
}

// A portal's text must not reach the terminal as an escape sequence.
function formatSection(title: string, lines: string[]): string[] {
  return [`${title}: ${lines.length}`, ...lines.map((line) => `  ${line.replaceAll(/\p{Cc}/gu, ' ')}`)];
}

function formatListing(listing: OfferedListing): string {
  return [
    listing.date,
    `${listing.isTimeEstimated ? '~' : ''}${listing.startTime}-${listing.endTime}`,
    `${listing.slot} "${listing.shiftLabel}"`,
    listing.area ?? 'no area',
    listing.seats === null ? 'seats unknown' : `${listing.seats} seats`,
    listing.bookingType,
  ].join('  ');
}

await runCommand(() => runPortalCheck(process.argv.slice(2)));
