// Exports the iOS and Android bundles into dist/, and verifies that each is Hermes bytecode of shipped code only.
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { REPOSITORY_ROOT, spawnExpo } from '../dev/stack/expoCli';

const OUTPUT_DIRECTORY = join(REPOSITORY_ROOT, 'dist');
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const UNSHIPPED_SOURCE_PATTERN = /^\/?(dev|server|e2e|benchmarks)\/|node_modules\/react-native-web\//;

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Value;
}

function verifyBundle(platform: string, bundlePath: string): void {
  const bundle = readFileSync(join(OUTPUT_DIRECTORY, bundlePath));
  if (bundle.toString('hex', 0, HERMES_MAGIC_HEX.length / 2) !== HERMES_MAGIC_HEX) {
    throw new Error(`${bundlePath} is not Hermes bytecode`);
  }
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes('/src/App.tsx'))
    throw new Error(`the source map of ${bundlePath} lacks /src/App.tsx`);
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
  if (unshippedSources.length > 0) throw new Error(`${bundlePath} contains ${unshippedSources.join(', ')}`);
  console.log(
    `${platform}: ${bundle.length} bytes of Hermes bytecode from ${sources.length} modules, none from dev/`,
  );
}

async function exportPhoneBundles(): Promise<void> {
  const args = [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ];
  const [exitCode] = await once(
    spawnExpo(args, { cwd: REPOSITORY_ROOT, stdio: ['ignore', 'ignore', 'inherit'] }),
    'exit',
  );
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
  const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>('metadata.json');
  for (const platform of ['ios', 'android']) verifyBundle(platform, fileMetadata[platform]!.bundle);
}

void exportPhoneBundles();
