// Exports the iOS and Android release bundles, and fails if one is too large or contains dev or test code.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const APP_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'] as const;
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_SIZE_BYTES = 8 * BYTES_PER_MEGABYTE;
const ENTRY_SOURCE = '/apps/mobile/index.ts';

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function exportBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', '--source-maps', '--output-dir', outputDirectory, ...platformArguments],
    {
      cwd: APP_DIRECTORY,
      // The API URL is not part of a bundle, but the app's configuration requires one.
      env: { ...process.env, APP_VARIANT: 'release', API_URL: 'https://api.example.com' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function listProblems(bundlePath: string): string[] {
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  const projectSources = sources.filter((source) => !source.includes('/node_modules/'));
  const problems = projectSources
    .filter((source) => /\/(dev|test)\//.test(source))
    .map((source) => `the bundle contains ${source}`);
  // Guards the check above against a change in how the source map names files.
  if (!projectSources.includes(ENTRY_SOURCE)) problems.push(`the source map does not list ${ENTRY_SOURCE}`);

  const { size } = statSync(bundlePath);
  if (size > MAX_BYTECODE_SIZE_BYTES) {
    problems.push(`the bytecode must be at most ${MAX_BYTECODE_SIZE_BYTES} bytes, got ${size}`);
  }
  return problems;
}

exportBundles(OUTPUT_DIRECTORY);

const { fileMetadata } = metadataSchema.parse(readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json')));
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  console.log(`${platform}: ${(statSync(bundlePath).size / BYTES_PER_MEGABYTE).toFixed(2)} MB of bytecode`);
  for (const problem of listProblems(bundlePath)) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
