// Renders assets/logo.svg into the PNG files that app.json names.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../dev/stack/chromium';

const ICON_SIZE = 1024;

/** Android crops an adaptive icon to its central 61%. */
const ICONS = [
  { fileName: 'icon.png', logoPercentage: 80, background: '#0d1117' },
  { fileName: 'adaptive-icon.png', logoPercentage: 56, background: 'transparent' },
  { fileName: 'splash-icon.png', logoPercentage: 100, background: 'transparent' },
];

async function generateIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const { fileName, logoPercentage, background } of ICONS) {
    const style = `body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} } svg { width: ${logoPercentage}vw }`;
    await page.setContent(`<style>${style}</style>${logo}`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: background === 'transparent' });
  }
  await browser.close();
}

void generateIcons();
