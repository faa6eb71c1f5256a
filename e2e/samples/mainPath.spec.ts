import { copyFile } from 'node:fs/promises';
import { expectCueSheet, runMainJob } from '../main-path/mainJob';
import { test } from '../support/fixtures';
import { listSamples } from './manifest';

const [plan] = listSamples(/plan-palette\.png$/);

for (const script of listSamples(/full-script\.pdf$/)) {
  test(`the main job works with ${script.file}`, async ({ openDevice }, testInfo) => {
    const files = { plan: plan!.path, scriptPath: script.path, phrase: script.expected.sampleText!.text };

    const pdfs = await runMainJob(await openDevice(), await openDevice(), files);

    await copyFile(pdfs[0]!.path, testInfo.outputPath('book.pdf'));
    for (const pdf of pdfs) expectCueSheet(pdf, files.phrase);
  });
}
