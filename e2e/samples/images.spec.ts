import { extname } from 'node:path';
import { imageDimensionsFromData } from 'image-dimensions';
import { LIMITS } from '../../src/domain/limits';
import { fetchPlan, getBackdrop, getCanvas } from '../ground-plan/planCanvas';
import { expect, test, type TestProduction } from '../support/fixtures';
import { chooseTool } from '../support/stageInput';
import { listSamples, type Sample } from './manifest';

const samples = listSamples(/^images\//);

/** Returns the backdrop's bytes as another device downloads them, or null until they are on the server. */
async function downloadBackdrop(production: TestProduction): Promise<Buffer | null> {
  const { backdropFileKey } = (await fetchPlan(production)).groundPlan;
  if (!backdropFileKey) return null;
  const { files } = production.owner.session;
  const path = files.getPath(production.id, backdropFileKey);
  const byteCount = await files.storage.getSize(path);
  return byteCount === null ? null : Buffer.from(await files.storage.readBytes(path, 0, byteCount));
}

/** A PDF page has no pixel size of its own, so its size is in points. */
function getDisplayedSize({ expected }: Sample): [width: number, height: number] {
  return expected.displayedPageSizesPt?.[0] ?? [expected.displayedWidth!, expected.displayedHeight!];
}

for (const sample of samples.filter(({ expected }) => expected.outcome === 'import')) {
  test(`${sample.file} is stored upright, within the size limit and without EXIF`, async ({
    production,
  }, testInfo) => {
    const device = await production.open('Ground plan');

    await device.pickFile(() => device.tapButton('Choose file'), sample.path);
    await expect.poll(() => downloadBackdrop(production), { timeout: 60_000 }).not.toBeNull();

    const bytes = (await downloadBackdrop(production))!;
    const { width, height } = imageDimensionsFromData(bytes)!;
    const [displayedWidth, displayedHeight] = getDisplayedSize(sample);
    const sourceSide = sample.expected.pageCount ? Infinity : Math.max(displayedWidth, displayedHeight);
    expect(width / height).toBeCloseTo(displayedWidth / displayedHeight, 2);
    expect(Math.max(width, height)).toBe(Math.min(sourceSide, LIMITS.imageSidePixels));
    expect(bytes.includes('Exif')).toBe(false);

    await chooseTool(device.page, 'Select');
    await expect(getBackdrop(device.page)).toHaveJSProperty('naturalWidth', width);
    await getCanvas(device.page).screenshot({ path: testInfo.outputPath('backdrop.png') });
  });
}

for (const sample of samples.filter(({ expected }) => expected.outcome === 'reject-unsupported-type')) {
  test(`${sample.file} is refused with the name of its format`, async ({ production }) => {
    const device = await production.open('Ground plan');

    await device.pickFile(() => device.tapButton('Choose file'), sample.path);

    const formatName = extname(sample.file).slice(1);
    await expect(device.page.getByRole('alert')).toContainText(`${formatName} pictures cannot be opened`, {
      ignoreCase: true,
    });
  });
}
