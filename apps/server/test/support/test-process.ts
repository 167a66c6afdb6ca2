import { onTestFinished } from 'vitest';

import { buildUpcomingSeason, startServerProcess } from '../../dev/server-process.ts';
import { startPortalSimulator } from '../../dev/simulator/portal-simulator.ts';
import { createSystemClock } from '../../src/clock.ts';
import { createApiClient } from './api-client.ts';
import { buildFestival, buildFestivalTent } from './builders.ts';

export const UPCOMING_SEASON = buildUpcomingSeason();

/** Starts the simulated portal of Tent A, polled several times a second, until the test ends. */
export async function startFastPortal() {
  const simulator = await startPortalSimulator({
    clock: createSystemClock(),
    festival: buildFestival({
      season: UPCOMING_SEASON,
      tents: [buildFestivalTent()],
      indexIntervalMs: 300,
      rateLimits: { 'festzelt-api': { minIntervalMs: 10, scope: 'shared' } },
    }),
  });
  onTestFinished(() => simulator.close());
  return {
    festival: simulator.festival,
    requests: simulator.requests,
    portal: simulator.getPortal('tent-a'),
  };
}

/** Runs the production entry in a child process until the test ends. */
export async function startTestProcess(options) {
  const server = await startServerProcess(options);
  onTestFinished(() => server.stop('SIGKILL'));
  return { ...server, api: createApiClient(server.url) };
}
