import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import type { Environment, Infrastructure, TestServer } from './testServer.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

function spawnEntry(entry: string, environment: Environment): ChildProcessWithoutNullStreams {
  return spawn(process.execPath, ['--import', 'tsx', entry], { cwd: SERVER_DIRECTORY, env: environment });
}

async function getExitCode(child: ChildProcessWithoutNullStreams): Promise<number | null> {
  await once(child, 'exit');
  return child.exitCode;
}

export async function runEntry(
  entry: string,
  environment: Environment,
): Promise<{ exitCode: number | null; stderr: string }> {
  const child = spawnEntry(entry, environment);
  const [exitCode, stderr] = await Promise.all([getExitCode(child), text(child.stderr)]);
  return { exitCode, stderr };
}

interface ServerProcess extends TestServer {
  /** Sends SIGTERM, and resolves to the exit code. */
  terminate(): Promise<number | null>;
}

export async function startServerProcess(
  { environment, mailbox }: Infrastructure,
  overrides: Environment = {},
): Promise<ServerProcess> {
  const child = spawnEntry('src/server.ts', { ...environment, LOG_LEVEL: 'info', ...overrides });
  child.stderr.pipe(process.stderr);
  const exitCode = getExitCode(child);
  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line) as { msg: string; port: number };
      if (entry.msg === 'Listening') resolve(entry.port);
    });
    void exitCode.then((code) => reject(new Error(`The server exited with code ${code}`)));
  });

  function terminate(): Promise<number | null> {
    if (!child.killed) child.kill('SIGTERM');
    return exitCode;
  }

  return { url: `http://127.0.0.1:${port}`, mailbox, terminate, close: async () => void (await terminate()) };
}
