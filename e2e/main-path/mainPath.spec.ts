import { writeFile } from 'node:fs/promises';
import { typesetDemoScript } from '../../dev/demo/demoScript';
import { test } from '../support/fixtures';
import { createPlanPng } from '../support/testImages';
import { expectCueSheet, runMainJob } from './mainJob';

test('a new user prints a calling script with its cue and chart, on two devices', async ({
  browser,
  openDevice,
}, testInfo) => {
  const scriptPath = testInfo.outputPath('script.pdf');
  await writeFile(scriptPath, (await typesetDemoScript()).bytes);
  const files = { plan: await createPlanPng(browser), scriptPath, phrase: 'the buses are very clean' };

  const pdfs = await runMainJob(await openDevice(), await openDevice(), files);

  for (const pdf of pdfs) expectCueSheet(pdf, files.phrase);
});
