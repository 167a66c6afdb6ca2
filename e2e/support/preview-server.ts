import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const DEV_PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../../apps/mobile/dev');
const CONTENT_TYPES: Record<string, string> = { '.html': 'text/html', '.js': 'text/javascript' };

export interface PreviewServer {
  url: string;
  stop: () => void;
}

/** Builds the dev project's preview with `environment` and serves it on an ephemeral loopback port. */
export async function startPreviewServer(environment: Record<string, string>): Promise<PreviewServer> {
  const files = await exportPreview(environment);
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const requestedPath = decodeURIComponent(pathname);
    const filePath = files.has(requestedPath) ? requestedPath : '/index.html';
    response.writeHead(200, {
      'content-type': CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
      'cache-control': 'max-age=3600',
    });
    response.end(files.get(filePath));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const address = server.address();
  if (address === null || typeof address === 'string')
    throw new Error('The preview server has no TCP address');
  return { url: `http://127.0.0.1:${address.port}`, stop: () => server.close().closeAllConnections() };
}

/** Returns the content of each exported file by its URL path. */
async function exportPreview(environment: Record<string, string>): Promise<Map<string, Buffer>> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'festival-tables-preview-'));
  try {
    const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
    await promisify(execFile)(
      process.execPath,
      [expoCli, 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
      {
        cwd: DEV_PROJECT_DIRECTORY,
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
      },
    );

    const files = new Map<string, Buffer>();
    for (const entry of await readdir(outputDirectory, { recursive: true, withFileTypes: true })) {
      const filePath = path.join(entry.parentPath, entry.name);
      if (entry.isFile()) files.set(filePath.slice(outputDirectory.length), await readFile(filePath));
    }
    return files;
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
