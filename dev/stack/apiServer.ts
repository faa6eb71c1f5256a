import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Service } from './listen';
import { waitUntil } from './waitUntil';

const SERVER_DIRECTORY = join(__dirname, '../../server');

/** Node's arguments. `build` is what a deployment runs, and needs `buildApiServer` first. */
const ENTRY_ARGUMENTS = { source: ['--import', 'tsx', 'src/server.ts'], build: ['dist/server.js'] };

export type ServerEntry = keyof typeof ENTRY_ARGUMENTS;

export interface ApiServer extends Service {
  processId: number;
}

async function checkIsReady(url: string): Promise<boolean> {
  try {
    return (await fetch(`${url}/health/ready`)).ok;
  } catch {
    return false;
  }
}

export async function buildApiServer(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY });
}

/** Migrates the database and runs the real server in a child process. `settings` is its environment. */
export async function startApiServer(
  settings: Record<string, string> & { PORT: string },
  entry: ServerEntry = 'source',
): Promise<ApiServer> {
  if (!existsSync(join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error('The packages of the server are not installed. Run: npm ci --prefix server');
  }
  const options = { cwd: SERVER_DIRECTORY, env: { ...process.env, ...settings } };
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/migrate.ts'], options);
  const child = spawn(process.execPath, ENTRY_ARGUMENTS[entry], {
    ...options,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  const url = `http://127.0.0.1:${settings.PORT}`;
  await waitUntil('the server is ready', () => {
    if (child.exitCode !== null) throw new Error(`the server exited with code ${child.exitCode}`);
    return checkIsReady(url);
  });
  return {
    url,
    processId: child.pid!,
    async stop() {
      child.kill();
      await exitPromise;
    },
  };
}
