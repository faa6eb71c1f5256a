import { truncate, writeFile } from 'node:fs/promises';
import { BYTES_PER_MEGABYTE, LIMITS } from '../../src/domain/limits';
import { getPageImage } from '../script/scriptFixtures';
import { expect, test } from '../support/fixtures';
import { measurePagingMemory, writeLargeScan } from '../support/largeScan';

/** Adds up the `length` of each read request that the PDF page sends to the app. */
const READ_COUNTER_SCRIPT = `
  let bridge;
  Object.defineProperty(window, 'ReactNativeWebView', {
    get: () => bridge,
    set(target) {
      bridge = {
        postMessage(message) {
          const { method, params } = JSON.parse(message);
          if (method === 'read') top.bytesRead = (top.bytesRead ?? 0) + params.length;
          target.postMessage(message);
        },
      };
    },
  });`;

test('a 50 MB scan opens without being read whole', async ({ production }, testInfo) => {
  const device = await production.open('Script');
  await writeLargeScan(device.page, testInfo.outputPath('scan.pdf'));
  await device.page.addInitScript(READ_COUNTER_SCRIPT);
  await device.pickFile(() => device.tapButton('Import PDF'), testInfo.outputPath('scan.pdf'));
  await expect(getPageImage(device.page, 1)).toBeVisible();

  const megabytesRead = (await device.page.evaluate<number>('bytesRead')) / BYTES_PER_MEGABYTE;
  console.log(`read ${megabytesRead.toFixed(1)} MB before the first page was shown`);
  expect(megabytesRead).toBeLessThan(LIMITS.scriptBytes / BYTES_PER_MEGABYTE / 3);
});

test('paging through a 50 MB scan keeps memory level', async ({ production, browser }, testInfo) => {
  test.setTimeout(600_000);
  const device = await production.open('Script');
  const memory = await measurePagingMemory(browser, device, testInfo.outputPath('scan.pdf'));
  expect(memory.secondHalfPeakMegabytes).toBeLessThan(1.2 * memory.firstHalfPeakMegabytes);
});

test('a file over 50 MB is rejected with the limit', async ({ production }, testInfo) => {
  const path = testInfo.outputPath('too-large.pdf');
  await writeFile(path, '%PDF-1.7');
  await truncate(path, LIMITS.scriptBytes + 1);
  const device = await production.open('Script');
  await device.pickFile(() => device.tapButton('Import PDF'), path);
  await expect(device.page.getByRole('alert')).toContainText('larger than 50 MB');
});
