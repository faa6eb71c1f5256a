import { chromium, type Browser, type Page } from '@playwright/test';
import cors from 'cors';
import express from 'express';
import { getChromiumLaunchOptions } from './chromium';
import { startHttpService, type Service } from './listen';

const POINTS_PER_INCH = 72;

async function printHtml(
  page: Page,
  html: string,
  widthPoints: number,
  heightPoints: number,
): Promise<Buffer> {
  await page.setContent(html);
  return page.pdf({
    width: `${widthPoints / POINTS_PER_INCH}in`,
    height: `${heightPoints / POINTS_PER_INCH}in`,
    printBackground: true,
  });
}

/** Stands in for expo-print in the preview: prints the HTML of `POST /print` with Chromium. */
export async function startPrintService(port = 0): Promise<Service> {
  let browserPromise: Promise<Browser> | undefined;
  const idlePages: Page[] = [];
  const app = express()
    .use(cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/ }))
    .post('/print', express.text({ limit: '200mb' }), async (request, response) => {
      browserPromise ??= chromium.launch(getChromiumLaunchOptions());
      const { width, height } = request.query;
      const page =
        idlePages.pop() ??
        (await (await browserPromise).newPage({ javaScriptEnabled: false, offline: true }));
      // A busy client could otherwise reuse a connection that has just timed out.
      response.set('Connection', 'close');
      response.type('pdf').send(await printHtml(page, request.body, Number(width), Number(height)));
      idlePages.push(page);
    });
  const service = await startHttpService(app, port);
  return {
    url: service.url,
    async stop() {
      await service.stop();
      await (await browserPromise)?.close();
    },
  };
}
