import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import express from 'express';
import { REPOSITORY_ROOT, spawnExpo } from './expoCli';
import { startHttpService, type Service } from './listen';

const PREVIEW_DIRECTORY = join(REPOSITORY_ROOT, 'dev');

async function exportPreview(): Promise<void> {
  execFileSync('npm', ['run', '--silent', 'build:webview'], { cwd: REPOSITORY_ROOT, stdio: 'inherit' });
  // Unminified, so that stack traces and profiles name their functions.
  const child = spawnExpo(['export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}

/** Builds the dev entry in production mode and serves it. SKIP_PREVIEW_BUILD=1 reuses the last build. */
export async function servePreviewBuild(): Promise<Service> {
  if (!process.env.SKIP_PREVIEW_BUILD) await exportPreview();
  return startHttpService(
    express().use(express.static(join(PREVIEW_DIRECTORY, 'dist'), { dotfiles: 'allow' })),
    0,
  );
}
