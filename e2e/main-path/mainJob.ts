import type { PreviewDevice } from '../../dev/stack/PreviewDevice';
import { expectMarkerAt, getCanvas, getCenter, toPagePoint } from '../charts/chartFixtures';
import { getBackdrop } from '../ground-plan/planCanvas';
import { findPhraseCenter } from '../samples/findPhraseCenter';
import { getFlag, getPageImage, goToPage, waitUntilSheetCloses } from '../script/scriptFixtures';
import { exportPdf, type SharedPdf } from '../support/exportPdf';
import { createLogin, expect, test } from '../support/fixtures';
import { dragFinger } from '../support/stageInput';

const TITLE = 'Spring Musical';
const CUE_PAGE = 3;

interface MainJobFiles {
  plan: Parameters<PreviewDevice['pickFile']>[1];
  scriptPath: string;
  /** Words on one line of page 3. */
  phrase: string;
}

async function importPlan(device: PreviewDevice, { plan }: MainJobFiles): Promise<void> {
  await device.openSection('Ground plan');
  await device.pickFile(() => device.tapButton('Choose photo'), plan);
  await expect(getBackdrop(device.page)).toBeVisible();
  await device.goBack();
}

async function addPerformers(device: PreviewDevice): Promise<void> {
  await device.openSection('Cast & objects');
  for (const name of ['Mara', 'Tobias']) {
    await device.tapButton('Add performer');
    await device.fillField('Name', name);
    await device.tapButton('Save');
    await waitUntilSheetCloses(device.page);
  }
  await device.goBack();
}

async function drawCharts(device: PreviewDevice): Promise<void> {
  const { page } = device;
  await device.openSection('Charts');
  await device.tapButton('Add the first chart');
  await getCanvas(page).waitFor();
  for (const [name, x] of [
    ['Mara', -2],
    ['Tobias', 2],
  ] as const) {
    await dragFinger(
      page,
      await getCenter(page.getByRole('button', { name })),
      await toPagePoint(page, x, 5),
    );
    await expectMarkerAt(page, name, x, 5);
  }
  await device.tapButton('Add a chart after this one');
  await page.getByRole('heading', { name: 'Chart 2' }).waitFor();
  for (const [name, x] of [
    ['Mara', -2],
    ['Tobias', 2],
  ] as const) {
    await dragFinger(page, await toPagePoint(page, x, 5), await toPagePoint(page, x / 2, 2));
    await expectMarkerAt(page, name, x / 2, 2);
  }
  await device.goBack();
  await device.goBack();
}

async function annotateScript(device: PreviewDevice, { scriptPath, phrase }: MainJobFiles): Promise<void> {
  const { page } = device;
  const point = (await findPhraseCenter(scriptPath, CUE_PAGE, phrase))!;
  async function selectPhrase(): Promise<void> {
    const box = (await getPageImage(page, CUE_PAGE).boundingBox())!;
    await page.touchscreen.tap(box.x + point.x * box.width, box.y + point.y * box.height);
  }

  await device.openSection('Script');
  await device.pickFile(() => device.tapButton('Import PDF'), scriptPath);
  await goToPage(device, CUE_PAGE);
  await selectPhrase();
  await device.tapButton('Light');
  await device.fillField('Number', 'LQ 5');
  await device.tapButton('Add cue');
  await waitUntilSheetCloses(page);
  await selectPhrase();
  await device.tapButton('Chart');
  await device.tapButton(/^Chart 2/);
  await waitUntilSheetCloses(page);
  await device.goBack();
}

async function readCallingScript(device: PreviewDevice): Promise<void> {
  await device.openSection('Calling script');
  await goToPage(device, CUE_PAGE);
  await expect(getFlag(device.page, 'LQ 5').first()).toBeInViewport();
  await expect(device.page.getByRole('button', { name: 'Open chart 2' }).first()).toBeInViewport();
  await device.goBack();
}

async function exportCallingScript(device: PreviewDevice): Promise<SharedPdf> {
  await device.openSection('Export');
  const pdf = await exportPdf(device, 'Script + charts');
  await device.goBack();
  return pdf;
}

/** Does the whole job as a new user on `device`, then prints the book there and on `secondDevice`. */
export async function runMainJob(
  device: PreviewDevice,
  secondDevice: PreviewDevice,
  files: MainJobFiles,
): Promise<SharedPdf[]> {
  const login = createLogin();
  await device.signUp(login);
  await device.createProduction(TITLE);
  await device.openProduction(TITLE);
  await test.step('import the plan', () => importPlan(device, files));
  await test.step('add the performers', () => addPerformers(device));
  await test.step('draw two charts', () => drawCharts(device));
  await test.step('cue the script', () => annotateScript(device, files));
  await test.step('read the calling script', () => readCallingScript(device));
  const pdf = await test.step('export', () => exportCallingScript(device));

  await device.waitUntilSynced();
  await secondDevice.signIn(login);
  await secondDevice.openProduction(TITLE);
  await secondDevice.waitUntilSynced();
  // With no connection, the second book can only come from rows and files that have synced.
  await secondDevice.setAirplaneMode(true);
  return [pdf, await test.step('export on the second device', () => exportCallingScript(secondDevice))];
}

export function expectCueSheet({ sheets }: SharedPdf, phrase: string): void {
  const sheet = sheets.find(({ text }) => text.includes(phrase) && text.includes('LQ 5'));
  expect(sheet?.text).toMatch(/Chart 2/);
  expect(sheet?.text).toMatch(/Mara.*Tobias/);
}
