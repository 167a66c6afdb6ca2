import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

import { createDatabaseIfMissing, getDevDatabaseUrl } from '../apps/server/dev/database-admin.ts';
import { createDevLogger } from '../apps/server/dev/dev-logger.ts';
import { startDevServer } from '../apps/server/dev/dev-server.ts';
import { createSeededRandom } from '../apps/server/dev/simulator/random.ts';
import { makeRandomChange } from '../apps/server/dev/simulator/sample-data.ts';
import { runCommand } from '../apps/server/src/run-command.ts';

const API_PORT = process.env.DEV_API_PORT ?? '3000';
const APP_PORT = process.env.DEV_APP_PORT ?? '8081';
const TABLE_CHANGE_INTERVAL_MS = 3000;

/** Resolves when Expo has exited. Expo gets the terminal, so that its QR code and key commands work. */
async function runExpo(): Promise<void> {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [expoCli, 'start', 'dev', '--dev-client', '--port', APP_PORT], {
    cwd: 'apps/mobile',
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_DEV_API_PORT: API_PORT },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());
  await once(expo, 'exit');
  process.exitCode = expo.exitCode ?? 0;
}

await runCommand(async () => {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  // A phone on the same network must reach the API, so it listens on every interface.
  const { simulator, clock, stop } = await startDevServer({
    databaseUrl,
    host: '0.0.0.0',
    port: Number(API_PORT),
    logger: createDevLogger(),
  });
  const random = createSeededRandom(Date.now());
  const timer = setInterval(() => makeRandomChange(simulator, random, clock.now()), TABLE_CHANGE_INTERVAL_MS);

  const exampleTable = { tentId: 'schottenhamel', date: simulator.festival.season.endDate, shift: 'Abend' };
  console.log(`
  App preview   http://localhost:${APP_PORT}
  Feed          http://localhost:${API_PORT}/v1/feed
  Open a table  curl localhost:${API_PORT}/simulator/tables --json '${JSON.stringify(exampleTable)}'
`);

  try {
    await runExpo();
  } finally {
    clearInterval(timer);
    await stop();
  }
});
