import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { addDays, type Season, toFestivalTime } from '@festival-tables/domain';
import { z } from 'zod';

import rootPackage from '../../../package.json' with { type: 'json' };
import type { Festival } from '../src/configuration/festival.ts';
import { DEV_CONTACT_URL } from './simulator-watch.ts';

const MAIN_FILE = fileURLToPath(new URL('../src/main.ts', import.meta.url));
const HEAP_OPTIONS = rootPackage.scripts.start.split(' ').filter((word) => word.startsWith('--max-'));
const SEASON_DAY_COUNT = 16;
const TIME_ZONE = 'Europe/Berlin';

const startLogSchema = z.object({ msg: z.literal('Server started'), url: z.string() });

interface ServerProcessOptions {
  databaseUrl: string;
  /** Every portal URL must be on loopback. */
  festival: Festival;
  /** Must configure a push channel on loopback. Nothing is inherited from this process. */
  environment: Record<string, string>;
  /** Default: this checkout's `src/main.ts`. */
  mainFile?: string;
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** The JSON lines that the server has logged so far. */
  logLines: string[];
  /** Sends `signal`, by default SIGTERM. Returns the exit code, or null when the signal ended the process. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Runs the server as `npm start` does, on an ephemeral port. Rejects with its error output if it exits. */
export async function startServerProcess(options: ServerProcessOptions): Promise<ServerProcess> {
  const directory = await mkdtemp(join(tmpdir(), 'festival-tables-'));
  const festivalFile = join(directory, 'festival.json');
  await writeFile(festivalFile, JSON.stringify(options.festival));

  const child = spawn(process.execPath, [...HEAP_OPTIONS, options.mainFile ?? MAIN_FILE], {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      DATABASE_URL: options.databaseUrl,
      FESTIVAL_FILE: festivalFile,
      SESSION_SECRET: 'a-session-secret-for-loopback-servers',
      CONTACT_URL: DEV_CONTACT_URL,
      PORT: '0',
      ...options.environment,
    },
  });
  const closed = once(child, 'close').then(() => rm(directory, { recursive: true }));

  let errorOutput = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => (errorOutput += text));
  const logLines: string[] = [];
  const started = Promise.withResolvers<string>();
  createInterface(child.stdout).on('line', (line) => {
    logLines.push(line);
    const { data } = startLogSchema.safeParse(JSON.parse(line));
    if (data) started.resolve(data.url);
  });

  const url = await Promise.race([started.promise, closed]);
  if (typeof url !== 'string' || child.pid === undefined) {
    throw new Error(`Server exited with code ${String(child.exitCode)}: ${errorOutput}`);
  }
  child.stderr.pipe(process.stderr);

  return {
    url,
    pid: child.pid,
    logLines,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}

/** A server process runs on the real clock. This season starts tomorrow, so none of its shifts has ended. */
export function buildUpcomingSeason(): Season {
  const startDate = addDays(toFestivalTime(Date.now(), TIME_ZONE).date, 1);
  return { startDate, endDate: addDays(startDate, SEASON_DAY_COUNT - 1), timeZone: TIME_ZONE };
}
