import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { buildSync } from 'esbuild';

// Builds pdf-webview/ into one HTML file. A page loaded from file:// can fetch nothing, so
// pdf.js's worker, fonts, character maps and image decoders are inlined as base64.

const REPOSITORY_ROOT = join(__dirname, '..');
const OUTPUT_PATH = join(REPOSITORY_ROOT, 'assets/generated/pdf-webview.html');
const PDFJS_DIRECTORY = dirname(require.resolve('pdfjs-dist/package.json'));

const RESOURCE_PATTERNS = {
  cmaps: /\.bcmap$/,
  standard_fonts: /\.(pfb|ttf)$/,
  wasm: /^(jbig2|openjpeg)\.wasm$/,
};

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:",
  'worker-src blob:',
  'font-src data: blob:',
  'img-src data: blob:',
  "style-src 'unsafe-inline'",
].join('; ');

function bundleScript(entryPath: string): Buffer {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16.4', 'chrome100'],
    // pdf.js reads import.meta only under Node.
    logOverride: { 'empty-import-meta': 'silent' },
    write: false,
  });
  return Buffer.from(outputFiles[0]!.contents);
}

function renderResource(name: string, content: Buffer): string {
  return `<script type="text/plain" id="${name}">${content.toString('base64')}</script>`;
}

const resources = Object.entries(RESOURCE_PATTERNS).flatMap(([directory, pattern]) =>
  readdirSync(join(PDFJS_DIRECTORY, directory))
    .filter((name) => pattern.test(name))
    .map((name) => renderResource(name, readFileSync(join(PDFJS_DIRECTORY, directory, name)))),
);

const html = [
  '<!doctype html>',
  '<html lang="en">',
  '<meta charset="utf-8">',
  `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
  '<title>PDF engine</title>',
  '<body>',
  ...resources,
  renderResource('worker.js', bundleScript(join(PDFJS_DIRECTORY, 'legacy/build/pdf.worker.mjs'))),
  `<script>${bundleScript(join(REPOSITORY_ROOT, 'pdf-webview/main.ts')).toString()}</script>`,
].join('\n');

mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, html);
