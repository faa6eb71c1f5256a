import { execFileSync } from 'node:child_process';
import { truncate, writeFile } from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import type { Browser, Page } from '@playwright/test';
import { BYTES_PER_MEGABYTE, LIMITS } from '../../src/domain/limits';
import { getPageImage } from '../script/scriptFixtures';
import { expect, test } from '../support/fixtures';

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

/** A 200 dpi page of grainy text. */
async function drawScannedPage(page: Page): Promise<Uint8Array> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1700, height: 2200 });
    const context = canvas.getContext('2d')!;
    const paper = context.createImageData(canvas.width, canvas.height);
    for (let index = 0; index < paper.data.length; index += 4) {
      paper.data.fill(235 + Math.random() * 20, index, index + 3)[index + 3] = 255;
    }
    context.putImageData(paper, 0, 0);
    context.font = '36px monospace';
    for (let y = 200; y < 2000; y += 60)
      context.fillText('Nobody has lit that lamp since the ferry stopped.', 250, y);
    return canvas.toDataURL('image/jpeg', 0.6);
  });
  return new Uint8Array(Buffer.from(dataUrl.split(',')[1]!, 'base64'));
}

/** Writes a scan just under the size limit, and returns its page count. */
async function writeLargeScan(page: Page, path: string): Promise<number> {
  const jpeg = await drawScannedPage(page);
  const pageCount = Math.floor((0.99 * LIMITS.scriptBytes) / jpeg.length);
  const document = await PDFDocument.create();
  for (let index = 0; index < pageCount; index++) {
    document.addPage([612, 792]).drawImage(await document.embedJpg(jpeg), { width: 612, height: 792 });
  }
  await writeFile(path, await document.save({ useObjectStreams: false }));
  return pageCount;
}

/** The resident memory of the largest renderer process, which holds the app, the PDF page and its worker. */
async function measureRendererMegabytes(browser: Browser, page: Page): Promise<number> {
  // The browser would otherwise keep the decoded images of pages that the app no longer shows.
  const pageSession = await page.context().newCDPSession(page);
  await pageSession.send('Memory.simulatePressureNotification', { level: 'critical' });
  await page.requestGC();
  const { processInfo } = await (await browser.newBrowserCDPSession()).send('SystemInfo.getProcessInfo');
  const processIds = processInfo.filter(({ type }) => type === 'renderer').map(({ id }) => id);
  const kilobytes = execFileSync('ps', ['-o', 'rss=', '-p', processIds.join(',')], { encoding: 'utf8' });
  return Math.round(Math.max(...kilobytes.trim().split(/\s+/).map(Number)) / 1024);
}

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
  const pageCount = await writeLargeScan(device.page, testInfo.outputPath('scan.pdf'));
  // The upload would be measured too.
  await device.setAirplaneMode(true);
  await device.pickFile(() => device.tapButton('Import PDF'), testInfo.outputPath('scan.pdf'));

  const megabytes: number[] = [];
  for (let page = 1; page < pageCount; page++) {
    await expect(getPageImage(device.page, page)).toBeInViewport();
    if (page % 10 === 0) megabytes.push(await measureRendererMegabytes(browser, device.page));
    await device.tapButton('Next page');
  }
  console.log(`renderer memory in MB at every tenth of ${pageCount} pages: ${megabytes.join(' ')}`);
  const middleIndex = Math.floor(megabytes.length / 2);
  expect(Math.max(...megabytes.slice(middleIndex))).toBeLessThan(
    1.2 * Math.max(...megabytes.slice(0, middleIndex)),
  );
});

test('a file over 50 MB is rejected with the limit', async ({ production }, testInfo) => {
  const path = testInfo.outputPath('too-large.pdf');
  await writeFile(path, '%PDF-1.7');
  await truncate(path, LIMITS.scriptBytes + 1);
  const device = await production.open('Script');
  await device.pickFile(() => device.tapButton('Import PDF'), path);
  await expect(device.page.getByRole('alert')).toContainText('larger than 50 MB');
});
