import type { Browser } from '@playwright/test';
import { grayscale, PDFDocument } from '@cantoo/pdf-lib';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const PLAN_SVG = `<svg viewBox="0 0 100 70" preserveAspectRatio="none" style="position: fixed; inset: 0; width: 100%; height: 100%"
  fill="none" stroke="black" stroke-width="0.5">
  <path d="M4 58V4H96V58H84M4 58H16Q50 74 84 58M30 4V16H70V4M40 16V20H60V16M4 24H14M4 40H14M96 24H86M96 40H86" />
  <circle cx="50" cy="40" r="13" />
</svg>`;

/** Returns a PNG of a ground plan in black lines on a transparent background. */
export async function createPlanPng(
  browser: Browser,
  size = { width: 1000, height: 700 },
): Promise<TestFile> {
  const page = await browser.newPage({ viewport: size });
  await page.setContent(PLAN_SVG);
  const buffer = await page.screenshot({ omitBackground: true });
  await page.close();
  return { name: 'plan.png', mimeType: 'image/png', buffer };
}

/** Returns a PDF of three drawings: portrait, landscape at 2:1, and portrait. */
export async function createDrawingSetPdf(): Promise<TestFile> {
  const document = await PDFDocument.create();
  for (const [index, width] of [400, 1200, 400].entries()) {
    const page = document.addPage([width, 600]);
    page.drawRectangle({ x: 30, y: 30, width: width - 60, height: 540, color: grayscale(0.9) });
    page.drawText(`Sheet ${index + 1}`, { x: 60, y: 480, size: 64 });
  }
  return { name: 'drawings.pdf', mimeType: 'application/pdf', buffer: Buffer.from(await document.save()) };
}
