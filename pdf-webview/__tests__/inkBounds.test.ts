import { findInkBounds } from '../inkBounds';

const SIDE = 100;
const TEXT_BOUNDS = [0.19, 0.29, 0.42, 0.22];

function isText(x: number, y: number): boolean {
  return x >= 20 && x < 60 && y >= 30 && y < 50;
}

function findBounds(isInk: (x: number, y: number) => boolean, paperLuminance = 255) {
  const data = new Uint8ClampedArray(SIDE * SIDE * 4).map((_value, index) => {
    const pixelIndex = Math.floor(index / 4);
    return isInk(pixelIndex % SIDE, Math.floor(pixelIndex / SIDE)) ? 0 : paperLuminance;
  });
  return findInkBounds({ width: SIDE, height: SIDE, data });
}

test('finds the text on grey paper', () => {
  expect(findBounds(isText, 190)).toEqual(TEXT_BOUNDS);
});

test('ignores the shadow at the edge of a scan', () => {
  expect(findBounds((x, y) => isText(x, y) || x < 4)).toEqual(TEXT_BOUNDS);
});

test('ignores a speck of dust', () => {
  expect(findBounds((x, y) => isText(x, y) || (x === 90 && y === 90))).toEqual(TEXT_BOUNDS);
});

test('returns the whole of a blank page', () => {
  expect(findBounds(() => false)).toEqual([0, 0, 1, 1]);
});
