import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, type Browser, type Page } from '@playwright/test';
import type { PreviewDevice } from '../../dev/stack/PreviewDevice';
import { LIMITS } from '../../src/domain/limits';
import { getPageImage } from '../script/scriptFixtures';

const PAGE_TIMEOUT_MS = 60_000;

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
export async function writeLargeScan(page: Page, path: string): Promise<number> {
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

/** From the empty Script screen: imports a scan written to `path`, and samples memory at every tenth page. */
export async function measurePagingMemory(
  browser: Browser,
  device: PreviewDevice,
  path: string,
): Promise<{ pageCount: number; firstHalfPeakMegabytes: number; secondHalfPeakMegabytes: number }> {
  const pageCount = await writeLargeScan(device.page, path);
  // The upload would be measured too.
  await device.setAirplaneMode(true);
  await device.pickFile(() => device.tapButton('Import PDF'), path);

  const megabytes: number[] = [];
  for (let page = 1; page < pageCount; page++) {
    await expect(getPageImage(device.page, page)).toBeInViewport({ timeout: PAGE_TIMEOUT_MS });
    if (page % 10 === 0) megabytes.push(await measureRendererMegabytes(browser, device.page));
    await device.tapButton('Next page');
  }
  const middleIndex = Math.floor(megabytes.length / 2);
  return {
    pageCount,
    firstHalfPeakMegabytes: Math.max(...megabytes.slice(0, middleIndex)),
    secondHalfPeakMegabytes: Math.max(...megabytes.slice(middleIndex)),
  };
}
