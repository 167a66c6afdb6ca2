import { execFile } from 'node:child_process';
import { cp, mkdtemp, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const REPOSITORY_ROOT = path.join(import.meta.dirname, '../..');
const PROJECT_ENTRIES = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src', 'targets'];

/** Copies the app to a temporary directory, since `expo prebuild` writes into its project. */
export async function copyAppProject() {
  const projectRoot = await mkdtemp(path.join(tmpdir(), 'festival-tables-prebuild-'));
  for (const entry of PROJECT_ENTRIES) {
    await cp(path.join(REPOSITORY_ROOT, 'apps/mobile', entry), path.join(projectRoot, entry), {
      recursive: true,
    });
  }
  await symlink(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'));
  await writeFile(path.join(projectRoot, 'google-services.json'), '{}');
  return projectRoot;
}

/** The child process gets no build setting other than `settings`. */
export async function runPrebuild(projectRoot, settings, platform = 'all') {
  const { PATH, HOME } = process.env;
  await promisify(execFile)('npx', ['expo', 'prebuild', '--no-install', '--platform', platform], {
    cwd: projectRoot,
    env: { PATH, HOME, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  });
}
