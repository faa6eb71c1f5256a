import { exportPdf } from '../support/exportPdf';
import { expect, test } from '../support/fixtures';
import { findText } from '../support/readPdf';

test('script + charts on A4 goes to the share sheet with charts next to their script pages', async ({
  demo,
}) => {
  const device = await demo.open('Export');

  const pdf = await exportPdf(device, 'Script + charts', 'A4');

  expect(pdf.fileName).toMatch(/^The Last Tram - Calling script - \d{4}-\d\d-\d\d\.pdf$/);
  const sheet = pdf.sheets.find(({ text }) => text.includes('A bell rings twice'))!;
  expect(sheet).toMatchObject({ width: 842, height: 595 });
  expect(findText(sheet, 'The queue').left).toBeGreaterThan(findText(sheet, 'rings').right);
});
