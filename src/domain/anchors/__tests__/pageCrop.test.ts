import { fitCropToContent, getScriptCrop, listSamplePages } from '../pageCrop';

const CROP = { left: 0.2, width: 0.6 };

test('samples only pages that exist', () => {
  expect(listSamplePages(1)).toEqual([1]);
});

test('crops to the widest sampled page', () => {
  const crop = getScriptCrop([
    [0.4, 0, 0.2, 1],
    [0.15, 0, 0.7, 1],
  ]);
  expect(crop).toEqual({ left: expect.closeTo(0.14), width: expect.closeTo(0.72) });
});

test('keeps the crop of a page whose content is inside it', () => {
  expect(fitCropToContent(CROP, [0.3, 0, 0.3, 1])).toEqual(CROP);
});

test('shifts the crop for a page with a mirrored margin', () => {
  expect(fitCropToContent(CROP, [0.35, 0, 0.55, 1])).toEqual({ left: expect.closeTo(0.31), width: 0.6 });
});

test('widens the crop rather than cut off a wide page', () => {
  expect(fitCropToContent(CROP, [0, 0, 1, 1])).toEqual({ left: 0, width: 1 });
});
