import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

// Runs e2e/samples on the files that a directory's manifest.json lists. Further arguments go to Playwright.

const [directory, ...playwrightArguments] = process.argv.slice(2);
const sampleDirectory = resolve(process.env.INIT_CWD ?? '.', directory ?? '');

if (directory === undefined || !existsSync(join(sampleDirectory, 'manifest.json'))) {
  console.error('Usage: npm run test:samples -- <directory with a manifest.json> [Playwright arguments]');
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', ...playwrightArguments],
  {
    env: { ...process.env, SAMPLE_DIRECTORY: sampleDirectory },
    stdio: 'inherit',
  },
);
process.exit(status ?? 1);
